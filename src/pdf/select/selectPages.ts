import { scaleProgress, type ProgressContext } from '../../utils/progress';
import { listDocumentAttachments } from '../attachments/listAttachments';
import {
  nameOptionalAttachments,
  removeOptionalAttachments,
  type AttachmentOptions,
} from '../attachments/optionalAttachments';
import { normalizeDestinations } from '../catalog/destinations';
import { indexDocument } from '../catalog/documentIndex';
import { buildPageLabels } from '../catalog/pageLabels';
import { openPdf } from '../core/openPdf';
import { setPages } from '../core/pageTree';
import { getDict } from '../core/pdfObjects';
import { writePdf } from '../core/writePdf';
import type { OutputContext, PdfInput } from '../toolContext';
import { createPageSelection, type PageSelection } from './pageSelection';
import { pruneRemovedPages } from './pruneRemovedPages';
import { readStructureTree, type StructureTree } from './readStructureTree';

const OPEN_END_PROGRESS = 0.5;

/** Updates the entries that identify pages by their position. */
function updatePagePositions(
  { catalog, context, editor, index }: PageSelection,
  pageIndexes: readonly number[],
): void {
  const labels = pageIndexes.map((pageIndex) => index.pageLabels[pageIndex]);
  editor.setEntry(catalog, 'PageLabels', buildPageLabels(labels, context));
  editor.deleteEntries(getDict(catalog, 'ViewerPreferences'), 'PrintPageRange');
  // XFA repeats the original pages and all field values. Viewers use the AcroForm fields without it.
  editor.deleteEntries(index.form, 'XFA');
  editor.deleteEntries(catalog, 'NeedsRendering');
}

/**
 * Opens `input` and writes one output for each list that `listOutputPages` returns. A list holds
 * distinct zero-based page indexes in output order.
 */
export async function selectPages(
  input: PdfInput,
  context: OutputContext,
  listOutputPages: (allPageIndexes: number[]) => (readonly number[])[],
  options: AttachmentOptions = {},
): Promise<void> {
  const document = await openPdf(input, scaleProgress(context, 0, OPEN_END_PROGRESS));
  const outputs = listOutputPages([...document.pages.keys()]);
  if (outputs.some(({ length }) => length < document.pages.length)) {
    removeOptionalAttachments(document, listDocumentAttachments(document), options);
  }
  const index = indexDocument(document);
  normalizeDestinations(index);

  const writeContext = scaleProgress(context, OPEN_END_PROGRESS, 1);
  let structureTree: StructureTree | undefined;
  let selection: PageSelection | undefined;
  for (const [outputIndex, pageIndexes] of outputs.entries()) {
    selection?.editor.undoEdits();
    selection = createPageSelection(index, pageIndexes);
    if (selection.removedPages.length > 0) {
      structureTree ??= readStructureTree(document);
      await pruneRemovedPages(selection, structureTree);
    }
    updatePagePositions(selection, pageIndexes);
    const output = { ...document };
    setPages(output, selection.keptPages);
    await writePdf(
      output,
      scaleProgress(writeContext, outputIndex / outputs.length, (outputIndex + 1) / outputs.length),
      { replacements: selection.editor.replacements },
    );
  }
}

/** Names the attachments that `selectPages` leaves out along with any page. */
export async function listUnpagedAttachments(
  input: PdfInput,
  context: ProgressContext,
): Promise<string[]> {
  return nameOptionalAttachments(listDocumentAttachments(await openPdf(input, context)));
}
