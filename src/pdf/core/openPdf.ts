import { PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import type { ProgressContext } from '../../utils/progress';
import { PdfError } from '../PdfError';
import type { PdfInput } from '../toolContext';
import { readLock } from './encryption/pdfLock';
import { LazyContext } from './LazyContext';
import { readPageTree } from './pageTree';
import type { ObjectLoader } from './parse/ObjectLoader';
import type { PdfDocument, PdfPage } from './pdfDocument';
import { getArray, getDict, getName, getOneOrMany } from './pdfObjects';
import { readPdfFile, type PdfFile } from './readPdfFile';

/** Rejects if damage has taken a page's content, images or fonts, which would leave it blank. */
function checkPageContents(pages: readonly PdfPage[], { loader, isXrefRebuilt }: PdfFile): void {
  if (!isXrefRebuilt && !loader.mayHaveMalformedObjects()) return;
  // In an intact file, a reference to an object that does not exist is a valid null.
  function isLost(value: PDFObject | undefined): boolean {
    if (!(value instanceof PDFRef) || loader.context.lookup(value)) return false;
    return isXrefRebuilt || loader.isMalformed(value);
  }

  const checkedResources = new Set<PDFDict | undefined>();
  for (const [pageIndex, { dict }] of pages.entries()) {
    const resources = getDict(dict, 'Resources');
    const hasLostResource =
      !checkedResources.has(resources) &&
      ['XObject', 'Font'].some((category) => getDict(resources, category)?.values().some(isLost));
    const values = [dict.get(PDFName.Resources), ...getOneOrMany(dict, 'Contents')];
    if (hasLostResource || values.some(isLost)) {
      throw new PdfError('damagedPages', { pageNumber: pageIndex + 1 });
    }
    checkedResources.add(resources);
  }
}

/** Points a trailer whose /Root is wrong at the file's catalog, if it has only one. */
function repairRoot(loader: ObjectLoader): void {
  if (getDict(getDict(loader.trailer, 'Root'), 'Pages')) return;
  const catalogRefs: PDFRef[] = [];
  for (const ref of loader.getRefs()) {
    const object = loader.context.peekObject(ref);
    if (object instanceof PDFDict && getName(object, 'Type') === 'Catalog') catalogRefs.push(ref);
  }
  if (catalogRefs.length === 1) loader.trailer.set(PDFName.of('Root'), catalogRefs[0]!);
}

export async function loadDocument(
  file: PdfFile,
  { reportProgress }: ProgressContext,
): Promise<PdfDocument> {
  const { loader, version } = file;
  const { context, trailer } = loader;
  await loader.loadAllObjects(reportProgress);
  if (file.isXrefRebuilt) repairRoot(loader);
  const catalogRef = trailer.get(PDFName.of('Root'));
  const catalog = context.lookup(catalogRef);
  if (!(catalogRef instanceof PDFRef) || !(catalog instanceof PDFDict)) {
    throw new PdfError('unreadable', { reason: 'no catalog' });
  }
  const pages = readPageTree(catalog);
  checkPageContents(pages, file);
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
  pdfContext = new LazyContext(),
): Promise<PdfDocument> {
  // A damaged file is loaded twice, and the progress must not fall back.
  let progress = 0;
  function reportProgress(fraction: number): void {
    progress = Math.max(progress, fraction);
    context.reportProgress(progress);
  }
  const document = await readPdfFile(input, pdfContext, async (file) => ({
    ...(await loadDocument(file, { reportProgress })),
    fileName: input.name,
    lock:
      file.encryption && !input.dropsLock ? readLock(file.encryption, input.password) : undefined,
  }));
  reportProgress(1);
  return document;
}
