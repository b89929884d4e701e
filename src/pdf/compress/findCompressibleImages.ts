import { PDFRef, PDFStream, type PDFDict } from 'pdf-lib/cjs';

import { getStreamFilters } from '../core/decodeStream';
import type { LazyContext } from '../core/LazyContext';
import type { PdfDocument } from '../core/pdfDocument';
import { getArray, getDict, getName, getNumber, getStream } from '../core/pdfObjects';
import { getPageFrame } from '../getPageFrame';
import { getDotsPerInch, isTooLargeToDecode } from '../image/imageQuality';
import { PAPER_SIZES, type Size } from '../pageSizes';
import type { PixelSize } from '../renderer';
import { ColorSpaceReader, type ImageColors } from './ColorSpaceReader';

export interface CompressibleImage extends PixelSize, ImageColors {
  pdfContext: LazyContext;
  ref: PDFRef;
  stream: PDFStream;
  byteCount: number;
  /** The area that the image is assumed to cover. Its real position would need the page content. */
  area: Size;
}

// A smaller image cannot save enough to be worth its loss of quality.
const MIN_IMAGE_BYTES = 8 * 1024;
const MAX_SCREEN_DOTS_PER_INCH = 100;
const MAX_OFFICE_PAPER_EDGE_POINTS = 1224;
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

function hasContinuousTones(imageDict: PDFDict): boolean {
  if (getStreamFilters(imageDict).at(-1)?.name === 'JPXDecode') {
    // Readers disagree on whether /Decode applies to JPEG 2000.
    return getArray(imageDict, 'Decode') === undefined;
  }
  return (getNumber(imageDict, 'BitsPerComponent') ?? 0) >= 8;
}

/** Converters often size a page from its photo's pixels. Such a page is read at paper size. */
function getAssumedArea(image: PixelSize, pageSize: Size): Size {
  const isSizedFromPixels =
    Math.max(pageSize.width, pageSize.height) > MAX_OFFICE_PAPER_EDGE_POINTS &&
    getDotsPerInch(image, pageSize) <= MAX_SCREEN_DOTS_PER_INCH;
  return isSizedFromPixels ? PAPER_SIZES.a4 : pageSize;
}

async function describeImage(
  pdfContext: LazyContext,
  ref: PDFRef,
  stream: PDFStream,
  pageSize: Size,
  colorSpaceReader: ColorSpaceReader,
): Promise<CompressibleImage | undefined> {
  const { dict } = stream;
  const size = {
    widthPixels: getNumber(dict, 'Width') ?? 0,
    heightPixels: getNumber(dict, 'Height') ?? 0,
  };
  const byteCount = getNumber(dict, 'Length') ?? 0;
  if (size.widthPixels < 1 || size.heightPixels < 1 || isTooLargeToDecode(size)) return undefined;
  if (byteCount < MIN_IMAGE_BYTES || !hasSupportedFilters(dict)) return undefined;
  if (hasDependentMask(dict) || !hasContinuousTones(dict)) return undefined;
  const colors = await colorSpaceReader.readImageColors(dict);
  if (!colors) return undefined;
  return {
    ...size,
    ...colors,
    pdfContext,
    ref,
    stream,
    byteCount,
    area: getAssumedArea(size, pageSize),
  };
}

/** Largest first, so that an image on several pages is sized for the largest of them. */
function listPagesByArea({ pages }: PdfDocument): (Size & { dict: PDFDict })[] {
  const sizedPages = [];
  for (const page of pages) {
    const { width, height } = getPageFrame(page);
    sizedPages.push({ width, height, dict: page.dict });
  }
  return sizedPages.sort(
    (first, second) => second.width * second.height - first.width * first.height,
  );
}

/** Lists the images of the pages and their forms that keep their appearance as an RGB JPEG. */
export async function findCompressibleImages(document: PdfDocument): Promise<CompressibleImage[]> {
  const candidates: CompressibleImage[] = [];
  const softMasks = new Set<PDFStream | undefined>();
  const colorSpaceReader = new ColorSpaceReader(document.context);
  const visited = new Set<PDFDict | PDFRef>();

  for (const page of listPagesByArea(document)) {
    // The loop also visits the forms that it appends.
    const resourceOwners = [page.dict];
    for (const owner of resourceOwners) {
      const xObjects = getDict(getDict(owner, 'Resources'), 'XObject');
      if (!xObjects || visited.has(xObjects)) continue;
      visited.add(xObjects);

      for (const ref of xObjects.values()) {
        const stream = document.context.lookup(ref);
        if (!(ref instanceof PDFRef) || !(stream instanceof PDFStream) || visited.has(ref))
          continue;
        visited.add(ref);
        if (getName(stream.dict, 'Subtype') === 'Form') {
          resourceOwners.push(stream.dict);
          continue;
        }
        softMasks.add(getStream(stream.dict, 'SMask'));
        const image = await describeImage(document.context, ref, stream, page, colorSpaceReader);
        if (image) candidates.push(image);
      }
    }
  }
  // A soft mask has to stay gray.
  return candidates.filter(({ stream }) => !softMasks.has(stream));
}
