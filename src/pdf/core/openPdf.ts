import { PDFContext, PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../../utils/TimeSlicer';
import { PdfError } from '../PdfError';
import type { PdfInput, ProgressContext } from '../toolContext';
import { readPageTree } from './pageTree';
import type { PdfDocument, PdfPage } from './pdfDocument';
import { getArray, getDict, getOneOrMany } from './pdfObjects';
import { readPdfFile, type PdfFile } from './readPdfFile';

/** Rejects if damage has taken a page's content or images, which would leave it silently blank. */
async function checkPageContents(
  pages: readonly PdfPage[],
  { loader, isXrefRebuilt }: PdfFile,
  slicer: TimeSlicer,
): Promise<void> {
  if (!isXrefRebuilt && loader.malformedRefs.size === 0) return;
  // In an intact file, a reference to an object that does not exist is a valid null.
  function isLost(value: PDFObject): boolean {
    if (!(value instanceof PDFRef)) return false;
    return isXrefRebuilt ? !loader.context.lookup(value) : loader.malformedRefs.has(value);
  }

  const xObjectDicts = new Set<PDFDict | undefined>();
  for (const { dict } of pages) {
    const xObjects = getDict(getDict(dict, 'Resources'), 'XObject');
    const hasLostXObject = !xObjectDicts.has(xObjects) && xObjects?.values().some(isLost);
    if (hasLostXObject || getOneOrMany(dict, 'Contents').some(isLost)) {
      throw new PdfError('damagedPages');
    }
    xObjectDicts.add(xObjects);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
}

export async function loadDocument(
  file: PdfFile,
  { slicer, reportProgress }: ProgressContext,
): Promise<PdfDocument> {
  const { loader, version } = file;
  const { context, trailer } = loader;
  await loader.loadAllObjects(reportProgress);
  const catalogRef = trailer.get(PDFName.of('Root'));
  const catalog = context.lookup(catalogRef);
  if (!(catalogRef instanceof PDFRef) || !(catalog instanceof PDFDict)) {
    throw new PdfError('unreadable', { reason: 'no catalog' });
  }
  const pages = await readPageTree(catalog, slicer);
  await checkPageContents(pages, file, slicer);
  return {
    context,
    catalogRef,
    catalog,
    info: getDict(trailer, 'Info'),
    fileId: getArray(trailer, 'ID'),
    version,
    usesObjectStreams: loader.hasObjectStreams(),
    isEncrypted: file.encryptionKey !== undefined,
    pages,
  };
}

/**
 * Parses and decrypts every object of `input` into `pdfContext`. Stream data stays in the file, so
 * `input.source` must remain readable until the document has been written.
 */
export async function openPdf(
  input: PdfInput,
  context: ProgressContext,
  pdfContext = PDFContext.create(),
): Promise<PdfDocument> {
  const { slicer } = context;
  // A damaged file is loaded twice, and the progress must not fall back.
  let progress = 0;
  function reportProgress(fraction: number): void {
    progress = Math.max(progress, fraction);
    context.reportProgress(progress);
  }
  const document = await readPdfFile(input, pdfContext, slicer, (file) =>
    loadDocument(file, { slicer, reportProgress }),
  );
  reportProgress(1);
  return document;
}
