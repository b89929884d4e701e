import { PDFName, PDFNumber, type PDFContext, type PDFDict, type PDFRef } from 'pdf-lib/cjs';

import { getDict, getNumber } from '../core/pdfObjects';
import { copyEntries } from './copyEntries';

const PARENT = PDFName.of('Parent');
const FIRST = PDFName.of('First');
const LAST = PDFName.of('Last');
const PREVIOUS = PDFName.of('Prev');
const NEXT = PDFName.of('Next');
const COUNT = PDFName.of('Count');
/** The entries of a bookmark other than those that link it into the tree. */
const ITEM_KEYS = ['Title', 'A', 'Dest', 'SE', 'C', 'F'];

export interface OutlineItem {
  dict: PDFDict;
  parent: OutlineItem | undefined;
}

interface OutputNode {
  ref: PDFRef;
  dict: PDFDict;
  isOpen: boolean;
  /** The descendants that are visible when this node is open. */
  visibleCount: number;
  parent?: OutputNode;
  lastChild?: OutputNode;
}

/** Lists the bookmarks in pre-order, each once. */
export function readOutline(catalog: PDFDict): OutlineItem[] {
  const root = getDict(catalog, 'Outlines');
  const items: OutlineItem[] = [];
  const visited = new Set([root]);
  const stack: Partial<OutlineItem>[] = [{ dict: getDict(root, 'First') }];
  for (let next = stack.pop(); next; next = stack.pop()) {
    const { dict, parent } = next;
    if (!dict || visited.has(dict)) continue;
    visited.add(dict);
    const item = { dict, parent };
    items.push(item);
    stack.push({ dict: getDict(dict, 'Next'), parent });
    stack.push({ dict: getDict(dict, 'First'), parent: item });
  }
  return items;
}

function createNode(dict: PDFDict, isOpen: boolean): OutputNode {
  return { ref: dict.context.register(dict), dict, isOpen, visibleCount: 0 };
}

function appendChild(parent: OutputNode, child: OutputNode): void {
  if (parent.lastChild) {
    parent.lastChild.dict.set(NEXT, child.ref);
    child.dict.set(PREVIOUS, parent.lastChild.ref);
  } else {
    parent.dict.set(FIRST, child.ref);
  }
  parent.dict.set(LAST, child.ref);
  child.dict.set(PARENT, parent.ref);
  parent.lastChild = child;
  child.parent = parent;
}

/**
 * Links copies of `items`, given in pre-order, into a new outline. Returns its root, or undefined
 * if there are no items.
 */
export function buildOutline(
  items: readonly OutlineItem[],
  context: PDFContext,
): PDFRef | undefined {
  if (items.length === 0) return undefined;
  const root = createNode(context.obj({ Type: 'Outlines' }), true);
  const nodeByItem = new Map<OutlineItem | undefined, OutputNode>();
  for (const item of items) {
    const dict = copyEntries(item.dict, context.obj({}), ITEM_KEYS);
    const node = createNode(dict, (getNumber(item.dict, 'Count') ?? 0) > 0);
    appendChild(nodeByItem.get(item.parent) ?? root, node);
    nodeByItem.set(item, node);
  }
  for (const { dict, isOpen, visibleCount, parent } of [root, ...nodeByItem.values()].reverse()) {
    if (visibleCount > 0) dict.set(COUNT, PDFNumber.of(isOpen ? visibleCount : -visibleCount));
    if (parent) parent.visibleCount += isOpen ? visibleCount + 1 : 1;
  }
  return root.ref;
}
