import { PDFDict, PDFName, PDFRef } from 'pdf-lib/cjs';

import { getArray, getDict, getElements } from '../core/pdfObjects';
import { getPageCoverage, type PageSelection } from './pageSelection';

const FIRST_BEAD = PDFName.of('F');
const NEXT_BEAD = PDFName.of('N');
const PREVIOUS_BEAD = PDFName.of('V');
const BEAD_PAGE = PDFName.of('P');
const BEAD_THREAD = PDFName.of('T');

function pruneThread(selection: PageSelection, threadRef: PDFRef, visited: Set<PDFDict>): void {
  const { context, editor } = selection;
  const thread = context.lookup(threadRef);
  if (!(thread instanceof PDFDict) || !getDict(thread, 'F')) return;

  const keptBeads: { ref: PDFRef; dict: PDFDict }[] = [];
  let ref = thread.get(FIRST_BEAD);
  while (ref instanceof PDFRef) {
    const dict = context.lookup(ref);
    if (!(dict instanceof PDFDict) || visited.has(dict)) break;
    visited.add(dict);
    const coverage = getPageCoverage(selection, dict.get(BEAD_PAGE));
    if (coverage === 'kept') keptBeads.push({ ref, dict });
    if (coverage === 'removed') editor.omitObject(ref);
    ref = dict.get(NEXT_BEAD);
  }

  if (keptBeads.length === 0) editor.omitObject(threadRef);
  editor.setEntry(thread, FIRST_BEAD, keptBeads[0]?.ref);
  for (const [index, { dict }] of keptBeads.entries()) {
    editor.setEntry(dict, BEAD_THREAD, threadRef);
    editor.setEntry(dict, PREVIOUS_BEAD, keptBeads.at(index - 1)?.ref);
    editor.setEntry(dict, NEXT_BEAD, keptBeads[(index + 1) % keptBeads.length]?.ref);
  }
}

/** Unlinks the beads on removed pages from the circular list of each article thread. */
export function pruneThreads(selection: PageSelection): void {
  const visitedBeads = new Set<PDFDict>();
  for (const threadRef of new Set(getElements(getArray(selection.catalog, 'Threads')))) {
    if (threadRef instanceof PDFRef) pruneThread(selection, threadRef, visitedBeads);
  }
  selection.editor.removeOmittedElements(selection.catalog, 'Threads');
}
