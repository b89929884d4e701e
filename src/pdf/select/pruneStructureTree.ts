import { PDFArray, PDFDict, PDFNull, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import { buildLookupTree, NAME_TREE, NUMBER_TREE, type TreeEntry } from '../catalog/lookupTrees';
import { getOneOrMany } from '../core/pdfObjects';
import {
  combineCoverage,
  getPageCoverage,
  type Coverage,
  type PageSelection,
} from './pageSelection';
import { pruneTree } from './pruneTree';
import {
  ELEMENT_TEXT_KEYS,
  isMarkedContentId,
  type StructureNode,
  type StructureTree,
} from './readStructureTree';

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
  editor.deleteEntries(element, ...ELEMENT_TEXT_KEYS);
  for (const entry of getOneOrMany(element, 'A')) {
    const attributes = context.lookup(entry);
    if (attributes instanceof PDFDict) editor.deleteEntries(attributes, 'Summary');
  }
}

function pruneElements(selection: PageSelection, { nodes }: StructureTree): void {
  const { editor } = selection;
  const keptAnnotations = new Set(selection.keptAnnotations.map(({ entry }) => entry));

  function getCoverage(
    { object, pageRef, hasMarkedContent, isPageBound }: StructureNode,
    childrenCoverage: Coverage,
  ): Coverage {
    if (object && editor.isOmitted(object)) return 'removed';
    if (object && keptAnnotations.has(object)) return 'kept';
    const pageCoverage = getPageCoverage(selection, pageRef);
    if (hasMarkedContent) return combineCoverage(pageCoverage, childrenCoverage);
    if (childrenCoverage !== 'unknown') return childrenCoverage;
    // An empty element with no page of its own, such as a blank table cell, follows its parent.
    return isPageBound ? pageCoverage : 'unknown';
  }

  const mixedNodes = pruneTree(selection, nodes, (node) => node.parentEntry, getCoverage);
  for (const { entry, pageRef } of mixedNodes) {
    const dict = selection.context.lookup(entry, PDFDict);
    trimElement(selection, dict, getPageCoverage(selection, pageRef) === 'removed');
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

  const isKept = (element: PDFObject): boolean =>
    element instanceof PDFRef &&
    tree.nodesByRef.get(element) !== undefined &&
    !editor.isOmitted(element);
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
