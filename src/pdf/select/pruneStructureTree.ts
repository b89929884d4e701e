import { PDFArray, PDFDict, PDFName, PDFNull, PDFNumber, type PDFObject } from 'pdf-lib/cjs';

import { flattenTree, type TreeNode } from '../catalog/flattenTree';
import {
  buildLookupTree,
  NAME_TREE,
  NUMBER_TREE,
  readLookupTree,
  type TreeEntry,
} from '../catalog/lookupTrees';
import { getDict, getNumber, getOneOrMany } from '../core/pdfObjects';
import {
  combineCoverage,
  getPageCoverage,
  type Coverage,
  type PageSelection,
} from './pageSelection';
import { pruneTree } from './pruneTree';

const OBJECT = PDFName.of('Obj');
const PAGE = PDFName.of('Pg');
const REFERENCES = PDFName.of('Ref');
/** The entries that repeat or describe the content of an element. */
const TEXT_KEYS = ['ActualText', 'AF', 'Alt', 'E', 'Phoneme', 'T'].map((key) => PDFName.of(key));
const PAGE_BOUND_KEYS = [PAGE, OBJECT, PDFName.of('MCID'), ...TEXT_KEYS];

function isMarkedContentId(child: PDFObject): boolean {
  return child instanceof PDFNumber;
}

/** Some producers omit Pg, so that only the parent tree gives the page of an element. */
async function mapElementsToPages(
  { context, index, slicer }: PageSelection,
  parentTree: readonly TreeEntry<number>[],
): Promise<Map<PDFObject, PDFObject>> {
  const valueByKey = new Map<number | undefined, PDFObject>(
    parentTree.map(({ sortKey, value }) => [sortKey, value]),
  );
  const pageRefByElement = new Map<PDFObject, PDFObject>();
  for (const page of index.document.pages) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const elements = context.lookup(valueByKey.get(getNumber(page.dict, 'StructParents')));
    if (!(elements instanceof PDFArray)) continue;
    for (const element of elements.asArray()) pageRefByElement.set(element, page.ref);
  }
  return pageRefByElement;
}

/** Maps each node to the coverage of the page that its marked content is on. */
async function locateNodes(
  selection: PageSelection,
  nodes: readonly TreeNode[],
  parentTree: readonly TreeEntry<number>[],
): Promise<Map<TreeNode | undefined, Coverage | undefined>> {
  const pageRefByElement = await mapElementsToPages(selection, parentTree);
  const coverageByNode = new Map<TreeNode | undefined, Coverage | undefined>();
  for (const node of nodes) {
    if (selection.slicer.isSliceExpired()) await selection.slicer.yieldToEventLoop();
    const pageRef = node.dict.get(PAGE) ?? pageRefByElement.get(node.entry);
    const coverage = pageRef
      ? getPageCoverage(selection, pageRef)
      : coverageByNode.get(node.parent);
    coverageByNode.set(node, coverage);
  }
  return coverageByNode;
}

function getElementCoverage(
  element: PDFDict,
  pageCoverage: Coverage,
  childrenCoverage: Coverage,
): Coverage {
  if (getOneOrMany(element, 'K').some(isMarkedContentId)) {
    return combineCoverage(pageCoverage, childrenCoverage);
  }
  if (childrenCoverage !== 'unknown') return childrenCoverage;
  // An empty element with no page of its own, such as a blank table cell, follows its parent.
  return PAGE_BOUND_KEYS.some((key) => element.has(key)) ? pageCoverage : 'unknown';
}

/** The text of an element that spans kept and removed pages cannot be divided, so it is deleted. */
function trimElement(
  { context, editor }: PageSelection,
  element: PDFDict,
  isOwnPageRemoved: boolean,
): void {
  const keptChildren = getOneOrMany(element, 'K').filter((child) =>
    isMarkedContentId(child) ? !isOwnPageRemoved : !editor.isOmitted(child),
  );
  editor.setEntry(element, 'K', context.obj(keptChildren));
  editor.deleteEntries(element, ...TEXT_KEYS);
  for (const entry of getOneOrMany(element, 'A')) {
    const attributes = context.lookup(entry);
    if (attributes instanceof PDFDict) editor.deleteEntries(attributes, 'Summary');
  }
}

async function pruneElements(
  selection: PageSelection,
  nodes: readonly TreeNode[],
  parentTree: readonly TreeEntry<number>[],
): Promise<void> {
  const { editor, slicer } = selection;
  const pageCoverageByNode = await locateNodes(selection, nodes, parentTree);
  const keptAnnotations = new Set(selection.keptAnnotations.map(({ entry }) => entry));
  const mixedNodes = await pruneTree(selection, nodes, (node, childrenCoverage) => {
    const object = node.dict.get(OBJECT);
    if (editor.isOmitted(object)) return 'removed';
    if (object && keptAnnotations.has(object)) return 'kept';
    return getElementCoverage(
      node.dict,
      pageCoverageByNode.get(node) ?? 'unknown',
      childrenCoverage,
    );
  });
  for (const node of mixedNodes) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    trimElement(selection, node.dict, pageCoverageByNode.get(node) === 'removed');
  }
}

/** A value is one element, or an array of elements that is indexed by marked-content id. */
async function filterParentTree(
  { context, slicer }: PageSelection,
  parentTree: readonly TreeEntry<number>[],
  isKept: (element: PDFObject) => boolean,
): Promise<TreeEntry<number>[]> {
  const keptEntries: TreeEntry<number>[] = [];
  for (const entry of parentTree) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const value = context.lookup(entry.value);
    if (isKept(entry.value)) {
      keptEntries.push(entry);
    } else if (value instanceof PDFArray && value.asArray().some(isKept)) {
      const elements = value.asArray().map((element) => (isKept(element) ? element : PDFNull));
      keptEntries.push({ ...entry, value: context.register(context.obj(elements)) });
    }
  }
  return keptEntries;
}

/** Removes the tags of removed pages, and their entries in the parent tree and the id tree. */
export async function pruneStructureTree(selection: PageSelection): Promise<void> {
  const { catalog, context, editor, slicer } = selection;
  const root = getDict(catalog, 'StructTreeRoot');
  if (!root) return;
  const nodes = await flattenTree(context, getOneOrMany(root, 'K'), 'K', slicer);
  const parentTree = await readLookupTree(NUMBER_TREE, getDict(root, 'ParentTree'), slicer);
  await pruneElements(selection, nodes, parentTree);
  editor.removeOmittedElements(root, 'K');

  const keptElements = new Set<PDFObject>();
  const referringElements: PDFDict[] = [];
  for (const { entry, dict } of nodes) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    if (editor.isOmitted(entry)) continue;
    keptElements.add(entry);
    if (dict.has(REFERENCES)) referringElements.push(dict);
  }
  const isKept = (element: PDFObject): boolean => keptElements.has(element);
  for (const element of referringElements) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    editor.setEntry(element, 'Ref', context.obj(getOneOrMany(element, 'Ref').filter(isKept)));
  }

  const keptParents = await filterParentTree(selection, parentTree, isKept);
  editor.setEntry(
    root,
    'ParentTree',
    await buildLookupTree(NUMBER_TREE, keptParents, context, slicer),
  );
  const ids = await readLookupTree(NAME_TREE, getDict(root, 'IDTree'), slicer);
  if (ids.length > 0) {
    const keptIds = ids.filter(({ value }) => isKept(value));
    editor.setEntry(root, 'IDTree', await buildLookupTree(NAME_TREE, keptIds, context, slicer));
  }
}
