import { PDFName, PDFNumber, PDFRawStream } from 'pdf-lib/cjs';

import { createMemorySink, createMemorySource } from '../../utils/byteStreams';
import { getStreamFilters } from '../core/decodeStream';
import { readStreamBytes } from '../core/InputStream';
import { setPages } from '../core/pageTree';
import { createPdfDocument } from '../core/pdfDocument';
import { getArray, getNumber } from '../core/pdfObjects';
import { PdfWriter } from '../core/PdfWriter';
import { createImagePage } from '../image/imagePages';
import { createResampleRequest, type QualityLevel } from '../image/imageQuality';
import { parseJpeg } from '../image/parseJpeg';
import { POINTS_PER_INCH } from '../pageSizes';
import type { EncodedImage, ResampleRequest } from '../renderer';
import { RenderError } from '../RenderError';
import type { ToolContext } from '../toolContext';
import type { CompressibleImage } from './findCompressibleImages';

// A result that saves less than a tenth is not worth another generation of JPEG loss.
const MAX_SIZE_RATIO = 0.9;
const DECODE = PDFName.of('Decode');
const SAMPLE_KEYS = ['Subtype', 'Width', 'Height', 'BitsPerComponent', 'Filter', 'DecodeParms'].map(
  PDFName.of,
);

/** A browser cannot be given a palette or the /ColorTransform parameter. */
function isPlainJpeg({ stream, palette }: CompressibleImage): boolean {
  const [filter, ...otherFilters] = getStreamFilters(stream.dict);
  return (
    filter?.name === 'DCTDecode' &&
    otherFilters.length === 0 &&
    !palette &&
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

/** Returns a PDF that shows the raw samples or palette entries, at one point per requested pixel. */
async function createSamplePdf(
  { pdfContext: context, stream, componentCount, palette }: CompressibleImage,
  request: ResampleRequest,
): Promise<Uint8Array> {
  const samples = stream.clone();
  const keptKeys = palette ? [...SAMPLE_KEYS, DECODE] : SAMPLE_KEYS;
  for (const key of samples.dict.keys()) {
    if (!keptKeys.includes(key)) samples.dict.delete(key);
  }
  const deviceSpace = PDFName.of(componentCount === 1 ? 'DeviceGray' : 'DeviceRGB');
  samples.dict.set(
    PDFName.of('ColorSpace'),
    palette ? context.obj(['Indexed', deviceSpace, ...palette]) : deviceSpace,
  );

  const document = createPdfDocument(context);
  const pageSize = { width: request.widthPixels, height: request.heightPixels };
  setPages(document, [createImagePage(context, context.register(samples), { pageSize })]);
  const sink = createMemorySink();
  await new PdfWriter(document, sink, { reportProgress: () => {} }).finish();
  return sink.getBytes();
}

/** Lets pdf.js decode the other filters, such as Flate and JPEG 2000. */
async function resampleWithPdfJs(
  image: CompressibleImage,
  request: ResampleRequest,
  context: ToolContext,
): Promise<EncodedImage | undefined> {
  const source = createMemorySource(await createSamplePdf(image, request));
  const document = await context.renderer.openDocument(source, undefined);
  try {
    const { jpegQuality } = request;
    return await document.renderPageImage({
      pageIndex: 0,
      dotsPerInch: POINTS_PER_INCH,
      jpegQuality,
    });
  } catch (error) {
    if (error instanceof RenderError && error.code === 'pageUndecodable') return undefined;
    throw error;
  } finally {
    document.close();
  }
}

/** The samples were resampled raw, so the color space, /Decode and masks still apply to them. */
function createReplacement(
  { stream, componentCount, rgbColorSpace, palette }: CompressibleImage,
  jpeg: EncodedImage,
): PDFRawStream {
  const dict = stream.dict.clone();
  dict.set(PDFName.of('Width'), PDFNumber.of(jpeg.widthPixels));
  dict.set(PDFName.of('Height'), PDFNumber.of(jpeg.heightPixels));
  dict.set(PDFName.of('BitsPerComponent'), PDFNumber.of(8));
  dict.set(PDFName.of('Filter'), PDFName.of('DCTDecode'));
  dict.delete(PDFName.of('DecodeParms'));
  dict.set(PDFName.of('ColorSpace'), rgbColorSpace);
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
    : await resampleWithPdfJs(image, request, context);
  if (!jpeg || jpeg.bytes.length > image.byteCount * MAX_SIZE_RATIO) return undefined;
  return createReplacement(image, jpeg);
}
