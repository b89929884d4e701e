import { PDFArray, PDFName, PDFNumber, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import { flattenTree, type TreeNode } from '../catalog/flattenTree';
import { NAME_TREE, NUMBER_TREE, readLookupTree, type TreeEntry } from '../catalog/lookupTrees';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getNumber, getOneOrMany } from '../core/pdfObjects';

const PAGE = PDFName.of('Pg');
const REFERENCES = PDFName.of('Ref');

export interface StructureTree {
  root: PDFDict;
  /** Elements, marked-content references and object references, in pre-order. */
  nodes: TreeNode[];
  /** For each of `nodes`, its own or its inherited page. */
  pageRefs: (PDFObject | undefined)[];
  /** For each of `nodes`, whether a marked-content id is among its children. */
  hasMarkedContent: boolean[];
  /** The elements that have a Ref entry. */
  referringElements: PDFDict[];
  parentTree: TreeEntry<number>[];
  idTree: TreeEntry<string>[];
}

export function isMarkedContentId(child: PDFObject): boolean {
  return child instanceof PDFNumber;
}

/** Some producers omit Pg, so that only the parent tree gives the page of an element. */
function mapElementsToPages(
  { context, pages }: PdfDocument,
  parentTree: readonly TreeEntry<number>[],
): Map<PDFObject | undefined, PDFObject> {
  const valueByKey = new Map<number | undefined, PDFObject>(
    parentTree.map(({ sortKey, value }) => [sortKey, value]),
  );
  const pageRefByElement = new Map<PDFObject | undefined, PDFObject>();
  for (const page of pages) {
    const elements = context.lookup(valueByKey.get(getNumber(page.dict, 'StructParents')));
    if (!(elements instanceof PDFArray)) continue;
    for (const element of elements.asArray()) pageRefByElement.set(element, page.ref);
  }
  return pageRefByElement;
}

/** Returns undefined if the document has no tags. */
export function readStructureTree(document: PdfDocument): StructureTree | undefined {
  const root = getDict(document.catalog, 'StructTreeRoot');
  if (!root) return undefined;
  const tree: StructureTree = {
    root,
    nodes: flattenTree(document.context, getOneOrMany(root, 'K'), 'K'),
    pageRefs: [],
    hasMarkedContent: [],
    referringElements: [],
    parentTree: readLookupTree(NUMBER_TREE, getDict(root, 'ParentTree')),
    idTree: readLookupTree(NAME_TREE, getDict(root, 'IDTree')),
  };
  const pageRefByElement = mapElementsToPages(document, tree.parentTree);
  for (const { entry, dict, parent } of tree.nodes) {
    const pageRef =
      dict.get(PAGE) ?? pageRefByElement.get(entry) ?? pageRefByElement.get(parent?.entry);
    if (pageRef) pageRefByElement.set(entry, pageRef);
    tree.pageRefs.push(pageRef);
    tree.hasMarkedContent.push(getOneOrMany(dict, 'K').some(isMarkedContentId));
    if (dict.has(REFERENCES)) tree.referringElements.push(dict);
  }
  return tree;
}
