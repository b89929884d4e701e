import { PDFArray, PDFDict, PDFName, PDFNumber, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import { NAME_TREE, NUMBER_TREE, readLookupTree, type TreeEntry } from '../catalog/lookupTrees';
import type { LazyContext } from '../core/LazyContext';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getNumber, getOneOrMany } from '../core/pdfObjects';
import { RefMap } from '../core/RefMap';

const CHILDREN = PDFName.of('K');
const OBJECT = PDFName.of('Obj');
const PAGE = PDFName.of('Pg');
const PARENT = PDFName.of('P');
const REFERENCES = PDFName.of('Ref');
/** The entries that repeat or describe the content of an element. */
export const ELEMENT_TEXT_KEYS = ['ActualText', 'AF', 'Alt', 'E', 'Phoneme', 'T'].map((key) =>
  PDFName.of(key),
);
const PAGE_BOUND_KEYS = [PAGE, OBJECT, PDFName.of('MCID'), ...ELEMENT_TEXT_KEYS];

/**
 * What pruning needs of an element, a marked-content reference or an object reference. The parsed
 * dictionary would take several times the memory, so it is not kept.
 */
export interface StructureNode {
  /** The object as its container lists it: a reference or a dictionary. */
  entry: PDFObject;
  parent: StructureNode | undefined;
  /** The value of /P. */
  parentEntry: PDFObject | undefined;
  /** Its own or its inherited page. */
  pageRef: PDFObject | undefined;
  /** The value of /Obj. */
  object: PDFObject | undefined;
  /** A marked-content id is among its children. */
  hasMarkedContent: boolean;
  /** It names a page or some content, or repeats some. */
  isPageBound: boolean;
}

export interface StructureTree {
  root: PDFDict;
  /** In pre-order. */
  nodes: StructureNode[];
  nodesByRef: RefMap<StructureNode>;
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
): RefMap<PDFRef> {
  const valueByKey = new Map<number | undefined, PDFObject>(
    parentTree.map(({ sortKey, value }) => [sortKey, value]),
  );
  const pageRefByElement = new RefMap<PDFRef>();
  for (const page of pages) {
    const elements = context.lookup(valueByKey.get(getNumber(page.dict, 'StructParents')));
    if (!(elements instanceof PDFArray)) continue;
    for (const element of elements.asArray()) {
      if (element instanceof PDFRef) pageRefByElement.set(element, page.ref);
    }
  }
  return pageRefByElement;
}

/** A direct child is identified by the parsed object, so a container that has one stays parsed. */
function listChildren(
  context: LazyContext,
  entry: PDFObject,
  container: PDFDict | PDFArray,
): PDFObject[] {
  const value = container instanceof PDFDict ? container.get(CHILDREN) : container;
  if (!value) return [];
  const children = value instanceof PDFArray ? value.asArray() : [value];
  const hasDirectChild = children.some(
    (child) => !(child instanceof PDFRef || isMarkedContentId(child)),
  );
  if (hasDirectChild && entry instanceof PDFRef) context.assign(entry, container);
  return children;
}

/** Iterative, so neither a cycle nor the depth of the tree matters. */
function readNodes(document: PdfDocument, tree: StructureTree): void {
  const { context } = document;
  const pageRefByElement = mapElementsToPages(document, tree.parentTree);
  const visitedRefs = new RefMap<boolean>();
  const stack: Pick<StructureNode, 'entry' | 'parent'>[] = getOneOrMany(tree.root, 'K')
    .map((entry) => ({ entry, parent: undefined }))
    .reverse();

  function addNode(
    entry: PDFObject,
    dict: PDFDict,
    parent: StructureNode | undefined,
  ): StructureNode {
    const listedPageRef = entry instanceof PDFRef ? pageRefByElement.get(entry) : undefined;
    const node = {
      entry,
      parent,
      parentEntry: dict.get(PARENT),
      pageRef: dict.get(PAGE) ?? listedPageRef ?? parent?.pageRef,
      object: dict.get(OBJECT),
      hasMarkedContent: false,
      isPageBound: PAGE_BOUND_KEYS.some((key) => dict.has(key)),
    };
    tree.nodes.push(node);
    if (entry instanceof PDFRef) tree.nodesByRef.set(entry, node);
    if (dict.has(REFERENCES)) {
      if (entry instanceof PDFRef) context.assign(entry, dict);
      tree.referringElements.push(dict);
    }
    return node;
  }

  for (let next = stack.pop(); next; next = stack.pop()) {
    const { entry, parent } = next;
    if (entry instanceof PDFRef) {
      if (visitedRefs.get(entry)) continue;
      visitedRefs.set(entry, true);
    }
    const value = entry instanceof PDFRef ? context.peekObject(entry) : entry;
    if (!(value instanceof PDFDict || value instanceof PDFArray)) continue;
    const owner = value instanceof PDFDict ? addNode(entry, value, parent) : parent;
    for (const child of listChildren(context, entry, value).reverse()) {
      if (!isMarkedContentId(child)) stack.push({ entry: child, parent: owner });
      else if (owner) owner.hasMarkedContent = true;
    }
  }
}

/** Returns undefined if the document has no tags. */
export function readStructureTree(document: PdfDocument): StructureTree | undefined {
  const root = getDict(document.catalog, 'StructTreeRoot');
  if (!root) return undefined;
  const tree: StructureTree = {
    root,
    nodes: [],
    nodesByRef: new RefMap(),
    referringElements: [],
    parentTree: readLookupTree(NUMBER_TREE, getDict(root, 'ParentTree')),
    idTree: readLookupTree(NAME_TREE, getDict(root, 'IDTree')),
  };
  readNodes(document, tree);
  return tree;
}
