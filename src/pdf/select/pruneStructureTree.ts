import { PDFArray, PDFDict, PDFName, PDFNull, type PDFObject } from 'pdf-lib/cjs';

import type { TreeNode } from '../catalog/flattenTree';
import { buildLookupTree, NAME_TREE, NUMBER_TREE, type TreeEntry } from '../catalog/lookupTrees';
import { getOneOrMany } from '../core/pdfObjects';
import {
  combineCoverage,
  getPageCoverage,
  type Coverage,
  type PageSelection,
} from './pageSelection';
import { pruneTree } from './pruneTree';
import { isMarkedContentId, type StructureTree } from './readStructureTree';

const OBJECT = PDFName.of('Obj');
/** The entries that repeat or describe the content of an element. */
const TEXT_KEYS = ['ActualText', 'AF', 'Alt', 'E', 'Phoneme', 'T'].map((key) => PDFName.of(key));
const PAGE_BOUND_KEYS = [PDFName.of('Pg'), OBJECT, PDFName.of('MCID'), ...TEXT_KEYS];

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

function pruneElements(
  selection: PageSelection,
  { nodes, pageRefs, hasMarkedContent }: StructureTree,
): void {
  const { editor } = selection;
  const keptAnnotations = new Set(selection.keptAnnotations.map(({ entry }) => entry));

  function getCoverage(
    { dict }: TreeNode,
    childrenCoverage: Coverage,
    nodeIndex: number,
  ): Coverage {
    const object = dict.get(OBJECT);
    if (object && editor.isOmitted(object)) return 'removed';
    if (object && keptAnnotations.has(object)) return 'kept';
    const pageCoverage = getPageCoverage(selection, pageRefs[nodeIndex]);
    if (hasMarkedContent[nodeIndex]) return combineCoverage(pageCoverage, childrenCoverage);
    if (childrenCoverage !== 'unknown') return childrenCoverage;
    // An empty element with no page of its own, such as a blank table cell, follows its parent.
    return PAGE_BOUND_KEYS.some((key) => dict.has(key)) ? pageCoverage : 'unknown';
  }

  const mixedNodes = pruneTree(selection, nodes, 'P', getCoverage);
  for (const [nodeIndex, { dict }] of mixedNodes) {
    trimElement(selection, dict, getPageCoverage(selection, pageRefs[nodeIndex]) === 'removed');
  }
}

/** A value is one element, or an array of elements that is indexed by marked-content id. */
function filterParentTree(
  { context }: PageSelection,
  parentTree: readonly TreeEntry<number>[],
  isKept: (element: PDFObject) => boolean,
): TreeEntry<number>[] {
  const keptEntries: TreeEntry<number>[] = [];
  for (const entry of parentTree) {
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
export function pruneStructureTree(selection: PageSelection, tree: StructureTree): void {
  const { context, editor } = selection;
  const { root } = tree;
  pruneElements(selection, tree);
  editor.removeOmittedElements(root, 'K');

  const keptElements = new Set<PDFObject>();
  for (const { entry } of tree.nodes) {
    if (!editor.isOmitted(entry)) keptElements.add(entry);
  }
  const isKept = (element: PDFObject): boolean => keptElements.has(element);
  for (const element of tree.referringElements) {
    editor.setEntry(element, 'Ref', context.obj(getOneOrMany(element, 'Ref').filter(isKept)));
  }

  const parents = filterParentTree(selection, tree.parentTree, isKept);
  editor.setEntry(root, 'ParentTree', buildLookupTree(NUMBER_TREE, parents, context));
  if (tree.idTree.length > 0) {
    const ids = tree.idTree.filter(({ value }) => isKept(value));
    editor.setEntry(root, 'IDTree', buildLookupTree(NAME_TREE, ids, context));
  }
}
