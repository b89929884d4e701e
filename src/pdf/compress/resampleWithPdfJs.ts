import { PDFName, type PDFContext, type PDFObject } from 'pdf-lib/cjs';

import { createMemorySink, createMemorySource } from '../../utils/byteStreams';
import { setPages } from '../core/pageTree';
import { createPdfDocument } from '../core/pdfDocument';
import { PdfWriter } from '../core/PdfWriter';
import { encodeCmykJpeg } from '../image/encodeCmykJpeg';
import { createImagePage } from '../image/imagePages';
import { POINTS_PER_INCH } from '../pageSizes';
import type {
  EncodedImage,
  PixelSize,
  Renderer,
  RendererDocument,
  ResampleRequest,
} from '../renderer';
import { skipDamagedPage } from '../RenderError';
import { runWithDocument } from '../runWithDocument';
import type { CompressibleImage } from './findCompressibleImages';

const SAMPLE_KEYS = ['Subtype', 'Width', 'Height', 'BitsPerComponent', 'Filter', 'DecodeParms'].map(
  PDFName.of,
);
const SAMPLE_PAGE = { pageIndex: 0, dotsPerInch: POINTS_PER_INCH };

/** Returns a PDF that shows the raw samples or palette entries, at one point per requested pixel. */
async function createSamplePdf(
  { pdfContext: context, stream, palette }: CompressibleImage,
  size: PixelSize,
  colorSpace: PDFObject,
): Promise<Uint8Array> {
  const samples = stream.clone();
  const keptKeys = palette ? [...SAMPLE_KEYS, PDFName.of('Decode')] : SAMPLE_KEYS;
  for (const key of samples.dict.keys()) {
    if (!keptKeys.includes(key)) samples.dict.delete(key);
  }
  samples.dict.set(
    PDFName.of('ColorSpace'),
    palette ? context.obj(['Indexed', colorSpace, ...palette]) : colorSpace,
  );

  const document = createPdfDocument(context);
  const pageSize = { width: size.widthPixels, height: size.heightPixels };
  setPages(document, [createImagePage(context, context.register(samples), { pageSize })]);
  const sink = createMemorySink();
  await new PdfWriter(document, sink, { reportProgress: () => {} }).finish();
  return sink.getBytes();
}

/** A color space that shows, as R, G and B, the three of four inks that PostScript `code` leaves. */
function createInkSpace(context: PDFContext, code: string): PDFObject {
  const transform = context.stream(`{${code}}`, {
    FunctionType: 4,
    Domain: [0, 1, 0, 1, 0, 1, 0, 1],
    Range: [0, 1, 0, 1, 0, 1],
  });
  return context.obj(['DeviceN', ['C', 'M', 'Y', 'K'], 'DeviceRGB', context.register(transform)]);
}

async function renderJpeg(
  image: CompressibleImage,
  request: ResampleRequest,
  renderer: Renderer,
): Promise<EncodedImage> {
  const { jpegQuality } = request;
  async function renderSamples(
    colorSpace: PDFObject,
    render: (document: RendererDocument) => Promise<EncodedImage>,
  ): Promise<EncodedImage> {
    const source = createMemorySource(await createSamplePdf(image, request, colorSpace));
    return runWithDocument(renderer, { source }, render);
  }
  if (image.componentCount !== 4) {
    const colorSpace = PDFName.of(image.componentCount === 1 ? 'DeviceGray' : 'DeviceRGB');
    return renderSamples(colorSpace, (document) =>
      document.renderPageImage({ ...SAMPLE_PAGE, jpegQuality }),
    );
  }

  // Each reader converts CMYK to RGB in its own way, so the picture keeps its inks.
  const renderInks = (code: string): Promise<EncodedImage> =>
    renderSamples(createInkSpace(image.pdfContext, code), (document) =>
      document.renderPagePixels(SAMPLE_PAGE),
    );
  const { bytes: cmy, ...size } = await renderInks('pop');
  const { bytes: black } = await renderInks('4 1 roll pop');
  return { ...size, bytes: encodeCmykJpeg({ ...size, cmy, black }, jpegQuality) };
}

/** Lets pdf.js decode what a browser cannot. Resolves with undefined if it cannot either. */
export function resampleWithPdfJs(
  image: CompressibleImage,
  request: ResampleRequest,
  renderer: Renderer,
): Promise<EncodedImage | undefined> {
  return renderJpeg(image, request, renderer).catch(skipDamagedPage);
}
