import { isComment, isTag, type AnyNode, type Element } from 'domhandler';
import { find } from 'domutils';

import type { HtmlElement } from '../html/elementStyle';
import { MAX_LIST_DEPTH } from '../NoteTreeBuilder';
import { createContainer, isBlankText, type Box, type ContainerBox } from './boxes';
import { formatCounter } from './css/counters';

export const BULLET = '•';

const BULLET_STYLE = /^$|disc|circle|square|initial|^["']/;
// Matches "1.", "1.2", "a)" and "IV", but not a single letter, which Word draws as a bullet.
const ORDERED_MARKER = /\p{N}|\p{L}\S/u;

function parseInteger(attribute: string | undefined): number | undefined {
  const value = Number.parseInt(attribute ?? '', 10);
  return Number.isNaN(value) ? undefined : value;
}

/** Numbers the items of one `ol` or `ul` element. */
export class ListNumbering {
  /** The marker of each item so far. */
  readonly markers: string[] = [];
  private readonly step: number;
  private nextValue: number;

  constructor({ attribs, children }: Element) {
    this.step = 'reversed' in attribs ? -1 : 1;
    const firstValue = this.step < 0 ? children.filter(isTag).length : 1;
    this.nextValue = parseInteger(attribs.start) ?? firstValue;
  }

  /** Returns the marker of the next item, or an empty string if its style displays none. */
  formatNextMarker({ attributes }: HtmlElement, listStyleType: string): string {
    const value = parseInteger(attributes.value) ?? this.nextValue;
    this.nextValue = value + this.step;
    if (listStyleType === 'none') return '';
    return BULLET_STYLE.test(listStyleType) ? BULLET : `${formatCounter(value, listStyleType)}.`;
  }
}

/** Reduces a marker that the source has written out to a number or `BULLET`. */
export function normalizeMarker(text: string): string {
  const marker = text.replace(/\s+/g, ' ').trim();
  return ORDERED_MARKER.test(marker) ? marker : BULLET;
}

/** Returns the first number if `markers` count up from it, as a note's numbered list does. */
export function findFirstNumber(markers: string[]): number | undefined {
  const firstNumber = parseInteger(markers[0]) ?? NaN;
  const isSequence = markers.every((marker, index) => marker === `${firstNumber + index}.`);
  return isSequence ? firstNumber : undefined;
}

/** Word writes a list item as a paragraph. Returns its 1-based level, or 0 for any other element. */
export function getWordListLevel({ name, declarations }: HtmlElement): number {
  const match = name === 'p' ? declarations.get('mso-list')?.match(/level(\d+)/) : null;
  return match ? Math.min(Number(match[1]), MAX_LIST_DEPTH) : 0;
}

function isWordMarkerStart(node: AnyNode): boolean {
  if (isComment(node)) return node.data === '[if !supportLists]';
  return isTag(node) && /mso-list:\s*ignore/i.test(node.attribs.style ?? '');
}

/** Returns the nodes in which Word has written out the marker of a list paragraph. */
export function findWordMarkerNodes(paragraph: Element): AnyNode[] {
  const [start] = find(isWordMarkerStart, paragraph.children, true, 1);
  if (!start || isTag(start)) return start ? [start] : [];
  const nodes: AnyNode[] = [];
  for (let node = start.next; node; node = node.next) {
    if (isComment(node)) return nodes;
    nodes.push(node);
  }
  return [];
}

function canContinueList({ markers = [] }: ContainerBox, marker: string): boolean {
  return (markers[0] === BULLET) === (marker === BULLET) && marker !== '1.';
}

function appendItem(siblings: Box[], item: ContainerBox, level: number): void {
  const lastBox = siblings.findLast((box) => !isBlankText(box));
  const list = lastBox?.type === 'list' ? lastBox : undefined;
  const parentItem = list?.children.at(-1);
  const marker = item.marker ?? BULLET;
  if (level > 1 && parentItem?.type === 'item') {
    appendItem(parentItem.children, item, level - 1);
  } else if (list && canContinueList(list, marker)) {
    list.children.push(item);
    list.markers?.push(marker);
  } else {
    siblings.push({ ...createContainer('list', item.style, [item]), markers: [marker] });
  }
}

/**
 * Wraps in lists those children of `parent` that are items without a list element, as Word's
 * paragraphs and the items of a copied selection are. `levels` holds the 1-based level of each.
 */
export function groupLooseItems(parent: ContainerBox, levels: ReadonlyMap<Box, number>): void {
  const siblings: Box[] = [];
  // The source's levels of the lists that the last item is in. A selection can start at any level.
  let openLevels: number[] = [];
  for (const child of parent.children) {
    const level = levels.get(child);
    if (child.type === 'item' && level !== undefined) {
      openLevels = [...openLevels.filter((openLevel) => openLevel < level), level];
      appendItem(siblings, child, openLevels.length);
    } else if (openLevels.length === 0 || !isBlankText(child)) {
      openLevels = [];
      siblings.push(child);
    }
  }
  parent.children = siblings;
}
