import { PDFName, type PDFObject, type PDFRef } from 'pdf-lib/cjs';

import { listAnnotations } from '../catalog/annotations';
import { copyEntries } from '../catalog/copyEntries';
import { getDestinationName } from '../catalog/destinations';
import { indexDocument, type DocumentIndex } from '../catalog/documentIndex';
import { buildLookupTree, NAME_TREE } from '../catalog/lookupTrees';
import { getPage, setPages } from '../core/pageTree';
import type { PdfPage } from '../core/pdfDocument';
import { getDict, getName } from '../core/pdfObjects';
import type { Replacements } from '../core/PdfWriter';
import { createPageSelection } from '../select/pageSelection';
import { pruneRemovedPages } from '../select/pruneRemovedPages';
import { readStructureTree } from '../select/readStructureTree';
import type { TextScrubber } from './createTextScrubber';
import { listDestinationTargets } from './destinationTargets';
import { listAnnotationsUnder } from './listAnnotationsUnder';
import type { PagePlan } from './planRedaction';

const GEOMETRY_KEYS = ['MediaBox', 'CropBox', 'Rotate', 'UserUnit'];

/** Returns an empty page with the geometry of `page`, and those of its links that no mark touches. */
function createBlankPage(page: PdfPage, { marks }: PagePlan): PdfPage {
  const { context } = page.dict;
  const markedDicts = new Set(listAnnotationsUnder(page, marks).map(({ dict }) => dict));
  const links = listAnnotations([page])
    .filter(({ dict }) => getName(dict, 'Subtype') === 'Link' && !markedDicts.has(dict))
    .map(({ entry }) => entry);
  const entries = { Type: 'Page', Annots: links.length > 0 ? links : undefined };
  const dict = copyEntries(page.dict, context.obj(entries), GEOMETRY_KEYS);
  return { ref: context.register(dict), dict };
}

/**
 * Points links and bookmarks at the new pages. They no longer go by a name that holds a term, nor
 * by the name of a position on an old page, which is often made from a heading.
 */
function retargetDestinations(
  index: DocumentIndex,
  newRefByOldRef: ReadonlyMap<PDFObject | undefined, PDFRef>,
  scrubText: TextScrubber,
): void {
  for (const { owner, key, name, destination } of listDestinationTargets(index)) {
    const newRef = newRefByOldRef.get(destination?.get(0));
    if (!newRef && !scrubText(name ?? '')) continue;
    const copy = destination?.clone();
    if (newRef) copy?.set(0, newRef);
    if (copy) owner.set(key, copy);
    else owner.delete(key);
  }
}

function removeDestinationNames(index: DocumentIndex, scrubText: TextScrubber): void {
  const { catalog, context } = index.document;
  const hasTerm = (key: PDFObject): boolean => Boolean(scrubText(getDestinationName(key) ?? ''));
  const legacyDestinations = getDict(catalog, 'Dests');
  for (const key of legacyDestinations?.keys().filter(hasTerm) ?? [])
    legacyDestinations?.delete(key);

  const entries = index.nameTrees.get('Dests') ?? [];
  const keptEntries = entries.filter(({ key }) => !hasTerm(key));
  if (keptEntries.length === entries.length) return;
  const tree = buildLookupTree(NAME_TREE, keptEntries, context);
  getDict(catalog, 'Names')?.set(PDFName.of('Dests'), tree);
}

/**
 * Replaces the page of each plan by an empty one, and prunes the old pages as Remove Pages does.
 * Resolves with the writer's replacements.
 */
export async function replacePages(
  index: DocumentIndex,
  plans: readonly PagePlan[],
  scrubText: TextScrubber,
): Promise<Replacements> {
  const { document } = index;
  const allPages = [...document.pages];
  const outputIndexes = [...allPages.keys()];
  const newRefByOldRef = new Map<PDFObject | undefined, PDFRef>();
  for (const plan of plans) {
    const oldPage = getPage(document, plan.pageIndex);
    const newPage = createBlankPage(oldPage, plan);
    newRefByOldRef.set(oldPage.ref, newPage.ref);
    outputIndexes[plan.pageIndex] = allPages.push(newPage) - 1;
  }
  retargetDestinations(index, newRefByOldRef, scrubText);
  removeDestinationNames(index, scrubText);

  const selection = createPageSelection(
    indexDocument({ ...document, pages: allPages }),
    outputIndexes,
  );
  await pruneRemovedPages(selection, readStructureTree(document));
  setPages(document, selection.keptPages);
  return selection.editor.replacements;
}
