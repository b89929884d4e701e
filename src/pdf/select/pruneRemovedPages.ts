import { PDFName, PDFStream, type PDFObject } from 'pdf-lib/cjs';

import { copyXmpWithout } from '../catalog/xmpMetadata';
import { getDict, getName, getOneOrMany } from '../core/pdfObjects';
import { getPageCoverage, type PageSelection } from './pageSelection';
import { pruneActions } from './pruneActions';
import { pruneAttachments } from './pruneAttachments';
import { pruneForm } from './pruneForm';
import { pruneNames } from './pruneNames';
import { pruneOutline } from './pruneOutline';
import { pruneResources } from './pruneResources';
import { pruneStructureTree } from './pruneStructureTree';
import { pruneThreads } from './pruneThreads';
import type { StructureTree } from './readStructureTree';

const XMP_THUMBNAIL_PATTERN = /(?:xmp|xap):(?:PageInfo|Thumbnails)/;
const ANNOTATION_PAGE = PDFName.of('P');

/** Some editors leave copies of a page outside the page tree, so its content is omitted too. */
async function omitPages(selection: PageSelection): Promise<void> {
  const { context, editor, keptPages, removedPages, slicer } = selection;
  const keptStreams = new Set<PDFObject>();
  for (const { dict } of keptPages) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    for (const entry of getOneOrMany(dict, 'Contents')) keptStreams.add(entry);
  }
  for (const page of removedPages) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    editor.omitObject(page.ref);
    for (const entry of getOneOrMany(page.dict, 'Contents')) {
      const stream = context.lookup(entry);
      const isOnlyPageContent = stream instanceof PDFStream && !getName(stream.dict, 'Subtype');
      if (isOnlyPageContent && !keptStreams.has(entry)) editor.omitObject(entry);
    }
  }
}

/**
 * Deletes data that covers all pages and that cannot be divided: applications' private copies of
 * the document, web capture and print job records, and the page thumbnails in XMP.
 */
async function deleteWholeDocumentData(selection: PageSelection): Promise<void> {
  const { catalog, editor, slicer } = selection;
  editor.deleteEntries(catalog, 'DPartRoot', 'PieceInfo', 'SpiderInfo');
  editor.deleteEntries(getDict(catalog, 'Names'), 'IDS', 'URLS');
  for (const page of selection.keptPages) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    editor.deleteEntries(page.dict, 'DPart', 'PieceInfo');
  }
  const metadata = await copyXmpWithout(catalog, XMP_THUMBNAIL_PATTERN, slicer);
  if (metadata) editor.setEntry(catalog, 'Metadata', metadata);
}

/** A popup belongs to its parent annotation, whichever page lists it. */
async function pruneAnnotations(selection: PageSelection): Promise<void> {
  const { editor, slicer } = selection;
  for (const { entry } of selection.removedAnnotations) editor.omitObject(entry);
  let hasOrphanedPopup = false;
  for (const { entry, dict } of selection.keptAnnotations) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    if (getPageCoverage(selection, dict.get(ANNOTATION_PAGE)) === 'removed') {
      editor.deleteEntries(dict, ANNOTATION_PAGE);
    }
    if (getName(dict, 'Subtype') === 'Popup' && editor.isOmitted(dict.get(PDFName.Parent))) {
      editor.omitObject(entry);
      hasOrphanedPopup = true;
    }
  }
  if (!hasOrphanedPopup) return;
  for (const page of selection.keptPages) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    editor.removeOmittedElements(page.dict, 'Annots');
  }
}

/** Removes the removed pages from every structure that refers to them or repeats their content. */
export async function pruneRemovedPages(
  selection: PageSelection,
  structureTree: StructureTree | undefined,
): Promise<void> {
  await omitPages(selection);
  await deleteWholeDocumentData(selection);
  await pruneAnnotations(selection);
  await pruneAttachments(selection);
  await pruneForm(selection);
  await pruneThreads(selection);
  // The remaining steps read which objects the steps above have omitted.
  if (structureTree) await pruneStructureTree(selection, structureTree);
  const removedDestinationNames = await pruneNames(selection);
  const prunedOwners = await pruneActions(selection, removedDestinationNames);
  await pruneOutline(selection, prunedOwners);
  await pruneResources(selection);
}
