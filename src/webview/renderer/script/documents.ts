import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { POINTS_PER_INCH } from '../../../pdf/pageSizes';
import type { PageImage, PageImageRequest, PageThumbnail } from '../../../pdf/renderer';
import { UNIT_RECT, type Rect } from '../../../utils/geometry';
import type { OpenResult, SourceHandle } from '../messages';
import { encodeJpegUri, fitCanvasSize, runWithCanvas, sendJpegOutput } from './canvas';
import { loadPdf, type LoadingPdf } from './loadPdf';
import { startLossReport } from './startLossReport';

const THUMBNAIL_JPEG_QUALITY = 0.85;

const documentsBySourceId = new Map<number, LoadingPdf>();

async function summarizeDocument(loading: Promise<PDFDocumentProxy>): Promise<OpenResult> {
  try {
    const lossReport = startLossReport();
    const pdf = await loading;
    return {
      pageCount: pdf.numPages,
      isEncrypted: (await pdf.getPermissions()) !== null,
      hasMissingPages: lossReport.arePagesLost,
    };
  } catch (error) {
    return { failure: (error as Error).name === 'PasswordException' ? 'password' : 'unreadable' };
  }
}

export async function openDocument(
  params: SourceHandle & { password?: string },
): Promise<OpenResult> {
  const loading = loadPdf(params, params.password);
  try {
    const summary = summarizeDocument(loading.task.promise);
    const result = await Promise.race([summary, loading.readFailure]);
    if (!('failure' in result)) documentsBySourceId.set(params.sourceId, loading);
    return result;
  } finally {
    if (!documentsBySourceId.has(params.sourceId)) void loading.task.destroy();
  }
}

export async function closeDocument({ sourceId }: { sourceId: number }): Promise<void> {
  // Not awaited: after a read failure, pdf.js never finishes the work that `destroy` waits for.
  void documentsBySourceId.get(sourceId)?.task.destroy();
  documentsBySourceId.delete(sourceId);
}

/** Resolves with `null` if the page object cannot be parsed. */
async function runWithPage<Result>(
  sourceId: number,
  pageIndex: number,
  operation: (page: PDFPageProxy) => Promise<Result>,
): Promise<Result | null> {
  const loading = documentsBySourceId.get(sourceId);
  if (!loading) throw new Error(`no open document has sourceId ${sourceId}`);
  const pdf = await loading.task.promise;
  const pendingPage = pdf.getPage(pageIndex + 1).catch(() => null);
  const page = await Promise.race([pendingPage, loading.readFailure]);
  if (!page) return null;
  try {
    return await Promise.race([operation(page), loading.readFailure]);
  } finally {
    page.cleanup();
  }
}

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

export function renderThumbnail(params: {
  sourceId: number;
  pageIndex: number;
  maxEdgePixels: number;
  region?: Rect;
}): Promise<PageThumbnail | null> {
  const { region = UNIT_RECT } = params;
  return runWithPage(params.sourceId, params.pageIndex, (page) => {
    const viewport = page.getViewport({ scale: 1 });
    const width = viewport.width * region.width;
    const height = viewport.height * region.height;
    const scale = params.maxEdgePixels / Math.max(width, height);
    const size = fitCanvasSize(width * scale, height * scale);
    return runWithCanvas(size, async ({ canvas }) => {
      await paintPage(page, canvas, region);
      return { ...size, uri: encodeJpegUri(canvas, THUMBNAIL_JPEG_QUALITY) };
    });
  });
}

export function renderPageImage(
  params: PageImageRequest & { sourceId: number },
): Promise<Omit<PageImage, 'bytes'> | null> {
  return runWithPage(params.sourceId, params.pageIndex, (page) => {
    const { width, height } = page.getViewport({ scale: 1 });
    const scale = params.dotsPerInch / POINTS_PER_INCH;
    const size = fitCanvasSize(width * scale, height * scale);
    return runWithCanvas(size, async ({ canvas }) => {
      const lossReport = startLossReport();
      await paintPage(page, canvas);
      if (lossReport.isContentLost) return null;
      await sendJpegOutput(canvas, params.jpegQuality);
      return { ...size, widthPoints: width, heightPoints: height };
    });
  });
}
