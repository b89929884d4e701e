import { PDFStream, type PDFDict, type PDFRef } from 'pdf-lib/cjs';

import { getStreamFilters } from '../core/decodeStream';
import { getStreamLength } from '../core/InputStream';
import type { LazyContext } from '../core/LazyContext';
import type { PdfDocument } from '../core/pdfDocument';
import { getArray, getNumber, getStream } from '../core/pdfObjects';
import { isTooLargeToDecode } from '../image/imageQuality';
import type { PixelSize } from '../renderer';
import { ColorSpaceReader, type ImageColors } from './ColorSpaceReader';
import { measureDrawnImages, type DrawnArea } from './measureDrawnImages';

export interface CompressibleImage extends PixelSize, ImageColors {
  pdfContext: LazyContext;
  ref: PDFRef;
  stream: PDFStream;
  byteCount: number;
  area: DrawnArea;
}

// A smaller image cannot save enough to be worth its loss of quality.
const MIN_IMAGE_BYTES = 8 * 1024;
// pdf.js garbles some other data without a warning, such as Brotli with a predictor.
const SUPPORTED_FILTERS = [
  'ASCII85Decode',
  'ASCIIHexDecode',
  'DCTDecode',
  'FlateDecode',
  'JPXDecode',
  'LZWDecode',
  'RunLengthDecode',
];

function hasSupportedFilters(imageDict: PDFDict): boolean {
  return getStreamFilters(imageDict).every(({ name }) => SUPPORTED_FILTERS.includes(name));
}

/** A color key needs exact sample values, and a premultiplied mask needs the same dimensions. */
function hasDependentMask(imageDict: PDFDict): boolean {
  return (
    getArray(imageDict, 'Mask') !== undefined ||
    getArray(getStream(imageDict, 'SMask')?.dict, 'Matte') !== undefined ||
    (getNumber(imageDict, 'SMaskInData') ?? 0) !== 0
  );
}

function isJpeg2000(imageDict: PDFDict): boolean {
  return getStreamFilters(imageDict).at(-1)?.name === 'JPXDecode';
}

function hasContinuousTones(imageDict: PDFDict): boolean {
  if (isJpeg2000(imageDict)) {
    // Readers disagree on whether /Decode applies to JPEG 2000.
    return getArray(imageDict, 'Decode') === undefined;
  }
  return (getNumber(imageDict, 'BitsPerComponent') ?? 0) >= 8;
}

async function describeImage(
  pdfContext: LazyContext,
  ref: PDFRef,
  stream: PDFStream,
  area: DrawnArea,
  colorSpaceReader: ColorSpaceReader,
): Promise<CompressibleImage | undefined> {
  const { dict } = stream;
  const size = {
    widthPixels: getNumber(dict, 'Width') ?? 0,
    heightPixels: getNumber(dict, 'Height') ?? 0,
  };
  const byteCount = getStreamLength(stream);
  if (size.widthPixels < 1 || size.heightPixels < 1 || isTooLargeToDecode(size)) return undefined;
  if (byteCount < MIN_IMAGE_BYTES || !hasSupportedFilters(dict)) return undefined;
  if (hasDependentMask(dict) || !hasContinuousTones(dict)) return undefined;
  const colors = await colorSpaceReader.readImageColors(dict);
  // A JPEG 2000 decoder may convert the inks, or take the fourth for transparency.
  if (!colors || (colors.componentCount === 4 && isJpeg2000(dict))) return undefined;
  return {
    ...size,
    ...colors,
    pdfContext,
    ref,
    stream,
    byteCount,
    area,
  };
}

/** Lists the drawn images that keep their appearance as a JPEG. */
export async function findCompressibleImages(document: PdfDocument): Promise<CompressibleImage[]> {
  const { context } = document;
  const candidates: CompressibleImage[] = [];
  const softMasks = new Set<PDFStream | undefined>();
  const colorSpaceReader = new ColorSpaceReader(context);
  for (const [ref, area] of await measureDrawnImages(document)) {
    const stream = context.lookup(ref, PDFStream);
    softMasks.add(getStream(stream.dict, 'SMask'));
    const image = await describeImage(context, ref, stream, area, colorSpaceReader);
    if (image) candidates.push(image);
  }
  // A soft mask has to stay gray.
  return candidates.filter(({ stream }) => !softMasks.has(stream));
}
