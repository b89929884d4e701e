import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { fitCanvasSize } from '../../../pdf/image/fitCanvasSize';
import { POINTS_PER_INCH } from '../../../pdf/pageSizes';
import type {
  PageImage,
  PageImageRequest,
  PagePixelsRequest,
  PageThumbnail,
} from '../../../pdf/renderer';
import { RenderError } from '../../../pdf/RenderError';
import { findInkBounds } from '../../../pdf/stamp/findInkBounds';
import { MARGIN_DEPTH, type PageMargins } from '../../../pdf/stamp/marginSearch';
import { UNIT_RECT } from '../../../utils/geometry';
import type { ThumbnailRequest } from '../messages';
import { encodeJpeg, encodeJpegUri, runWithCanvas } from './canvas';
import { startLossReport } from './startLossReport';

const THUMBNAIL_JPEG_QUALITY = 0.85;

/** Stretches `region` over the whole canvas, whose size was rounded to whole pixels. */
function paintPage(
  page: PDFPageProxy,
  canvas: HTMLCanvasElement,
  region = UNIT_RECT,
): Promise<void> {
  const width = canvas.width / region.width;
  const height = canvas.height / region.height;
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const transform = [1, 0, 0, height / viewport.height, -region.x * width, -region.y * height];
  return page.render({ canvas, viewport, transform }).promise;
}

export function renderThumbnail(
  page: PDFPageProxy,
  { maxEdgePixels, region = UNIT_RECT }: ThumbnailRequest,
): Promise<PageThumbnail> {
  const viewport = page.getViewport({ scale: 1 });
  const width = viewport.width * region.width;
  const height = viewport.height * region.height;
  const scale = maxEdgePixels / Math.max(width, height);
  const size = fitCanvasSize(width * scale, height * scale);
  return runWithCanvas(size, async ({ canvas }) => {
    await paintPage(page, canvas, region);
    return { ...size, uri: encodeJpegUri(canvas, THUMBNAIL_JPEG_QUALITY) };
  });
}

function renderWholePage(
  page: PDFPageProxy,
  dotsPerInch: number,
  readBytes: (context: CanvasRenderingContext2D) => Uint8Array,
): Promise<PageImage> {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = dotsPerInch / POINTS_PER_INCH;
  const size = fitCanvasSize(width * scale, height * scale);
  return runWithCanvas(size, async (context) => {
    const lossReport = startLossReport();
    await paintPage(page, context.canvas);
    if (lossReport.isContentLost)
      throw new RenderError('pageUndecodable', { page: page.pageNumber });
    return { ...size, bytes: readBytes(context), widthPoints: width, heightPoints: height };
  });
}

export function renderPageImage(
  page: PDFPageProxy,
  { dotsPerInch, jpegQuality }: PageImageRequest,
): Promise<PageImage> {
  return renderWholePage(page, dotsPerInch, ({ canvas }) => encodeJpeg(canvas, jpegQuality));
}

export function renderPagePixels(
  page: PDFPageProxy,
  { dotsPerInch }: PagePixelsRequest,
): Promise<PageImage> {
  return renderWholePage(page, dotsPerInch, (context) => {
    const { width, height } = context.canvas;
    return new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
  });
}

/** Draws only the top and bottom margins, at one pixel for each point. */
export function readPageMargins(page: PDFPageProxy): Promise<PageMargins> {
  const { width, height } = page.getViewport({ scale: 1 });
  const size = fitCanvasSize(width, height);
  const scale = height / size.heightPixels;
  const depthPixels = Math.min(size.heightPixels, Math.ceil(MARGIN_DEPTH / scale));
  const stripTops = [0, size.heightPixels - depthPixels];
  return runWithCanvas(size, async (context) => {
    for (const stripTop of stripTops) context.rect(0, stripTop, size.widthPixels, depthPixels);
    context.clip();
    context.beginPath();
    await paintPage(page, context.canvas);
    const inkBounds = stripTops.flatMap((stripTop) =>
      findInkBounds(context.getImageData(0, stripTop, size.widthPixels, depthPixels)).map(
        ({ left, top, right, bottom }) => ({
          left: left * scale,
          top: (stripTop + top) * scale,
          right: right * scale,
          bottom: (stripTop + bottom) * scale,
        }),
      ),
    );
    return { width, height, inkBounds };
  });
}
