import { PDFName, PDFStream, type PDFObject } from 'pdf-lib/cjs';

import { copyXmpWithout, XMP_THUMBNAIL_PATTERN } from '../catalog/xmpMetadata';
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

const ANNOTATION_PAGE = PDFName.of('P');

/** Some editors leave copies of a page outside the page tree, so its content is omitted too. */
function omitPages(selection: PageSelection): void {
  const { context, editor, keptPages, removedPages } = selection;
  const keptStreams = new Set<PDFObject>();
  for (const { dict } of keptPages) {
    for (const entry of getOneOrMany(dict, 'Contents')) keptStreams.add(entry);
  }
  for (const page of removedPages) {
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
  const { catalog, editor } = selection;
  editor.deleteEntries(catalog, 'DPartRoot', 'PieceInfo', 'SpiderInfo');
  editor.deleteEntries(getDict(catalog, 'Names'), 'IDS', 'URLS');
  for (const page of selection.keptPages) {
    editor.deleteEntries(page.dict, 'DPart', 'PieceInfo');
  }
  const metadata = await copyXmpWithout(catalog, XMP_THUMBNAIL_PATTERN);
  if (metadata) editor.setEntry(catalog, 'Metadata', metadata);
}

/** A popup belongs to its parent annotation, whichever page lists it. */
function pruneAnnotations(selection: PageSelection): void {
  const { editor } = selection;
  for (const { entry } of selection.removedAnnotations) editor.omitObject(entry);
  let hasOrphanedPopup = false;
  for (const { entry, dict } of selection.keptAnnotations) {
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
    editor.removeOmittedElements(page.dict, 'Annots');
  }
}

/** Removes the removed pages from every structure that refers to them or repeats their content. */
export async function pruneRemovedPages(
  selection: PageSelection,
  structureTree: StructureTree | undefined,
): Promise<void> {
  omitPages(selection);
  await deleteWholeDocumentData(selection);
  pruneAnnotations(selection);
  pruneAttachments(selection);
  pruneForm(selection);
  pruneThreads(selection);
  // The remaining steps read which objects the steps above have omitted.
  if (structureTree) pruneStructureTree(selection, structureTree);
  const removedDestinationNames = pruneNames(selection);
  const prunedOwners = pruneActions(selection, removedDestinationNames);
  pruneOutline(selection, prunedOwners);
  await pruneResources(selection);
}
