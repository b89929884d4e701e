import { PDFName, PDFNumber, PDFRawStream } from 'pdf-lib/cjs';

import { getStreamFilters } from '../core/decodeStream';
import { readStreamBytes } from '../core/InputStream';
import { getArray, getNumber } from '../core/pdfObjects';
import { createResampleRequest, type QualityLevel } from '../image/imageQuality';
import { parseJpeg } from '../image/parseJpeg';
import type { EncodedImage, ResampleRequest } from '../renderer';
import type { ToolContext } from '../toolContext';
import type { CompressibleImage } from './findCompressibleImages';
import { resampleWithPdfJs } from './resampleWithPdfJs';

// A result that saves less than a tenth is not worth another generation of JPEG loss.
const MAX_SIZE_RATIO = 0.9;
const DECODE = PDFName.of('Decode');

/** A browser cannot be given a palette or the /ColorTransform parameter, and converts CMYK. */
function isPlainJpeg({ stream, palette, componentCount }: CompressibleImage): boolean {
  const [filter, ...otherFilters] = getStreamFilters(stream.dict);
  return (
    filter?.name === 'DCTDecode' &&
    otherFilters.length === 0 &&
    !palette &&
    componentCount !== 4 &&
    getNumber(filter.parameters, 'ColorTransform') !== 0
  );
}

/** Uses the browser's own decoder, which is many times faster than that of pdf.js. */
async function resampleJpeg(
  image: CompressibleImage,
  request: ResampleRequest,
  { renderer }: ToolContext,
): Promise<EncodedImage | undefined> {
  const parsed = parseJpeg(await readStreamBytes(image.stream));
  // This data has no EXIF orientation or color profile, which a browser would apply.
  const jpeg = typeof parsed === 'string' ? undefined : parsed.pdfImage;
  const matchesDictionary =
    jpeg?.componentCount === image.componentCount &&
    jpeg.widthPixels === image.widthPixels &&
    jpeg.heightPixels === image.heightPixels;
  return matchesDictionary ? renderer.resampleImage(jpeg.bytes, request) : undefined;
}

/** The samples were resampled raw, so the color space, /Decode and masks still apply to them. */
function createReplacement(
  { stream, componentCount, jpegColorSpace, palette }: CompressibleImage,
  jpeg: EncodedImage,
): PDFRawStream {
  const dict = stream.dict.clone();
  dict.set(PDFName.of('Width'), PDFNumber.of(jpeg.widthPixels));
  dict.set(PDFName.of('Height'), PDFNumber.of(jpeg.heightPixels));
  dict.set(PDFName.of('BitsPerComponent'), PDFNumber.of(8));
  dict.set(PDFName.of('Filter'), PDFName.of('DCTDecode'));
  dict.delete(PDFName.of('DecodeParms'));
  dict.set(PDFName.of('ColorSpace'), jpegColorSpace);
  if (palette) {
    // It applied to the palette indexes.
    dict.delete(DECODE);
  } else if (componentCount === 1) {
    const range = getArray(dict, 'Decode')?.asArray().slice(0, 2);
    if (range) dict.set(DECODE, dict.context.obj([...range, ...range, ...range]));
  }
  return PDFRawStream.of(dict, jpeg.bytes);
}

/** Resolves with `undefined` if the image cannot be decoded or would not become smaller. */
export async function recompressImage(
  image: CompressibleImage,
  level: QualityLevel,
  context: ToolContext,
): Promise<PDFRawStream | undefined> {
  const request = createResampleRequest(image, image.area, level);
  const jpeg = isPlainJpeg(image)
    ? await resampleJpeg(image, request, context)
    : await resampleWithPdfJs(image, request, context.renderer);
  if (!jpeg || jpeg.bytes.length > image.byteCount * MAX_SIZE_RATIO) return undefined;
  return createReplacement(image, jpeg);
}
