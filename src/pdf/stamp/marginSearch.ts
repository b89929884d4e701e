import type { Size } from '../pageSizes';
import { hasOverlap, type Rectangle } from '../text/pageLayout';
import {
  getDefaultPosition,
  layOutMarginLine,
  MARGIN_FONT_SIZE,
  MARGIN_POINTS,
  type MarginKind,
  type MarginPosition,
} from './marginLayout';

export interface PageMargins extends Size {
  /** Whatever the page shows in its top and bottom margins. */
  inkBounds: Rectangle[];
  /** How many lines earlier runs have put in each margin. */
  earlierLineCounts?: Record<MarginKind, number>;
}

export interface MarginLine {
  kind: MarginKind;
  widthEm: number;
}

// Many printers cannot print nearer to the edge than the first of these.
const INSETS = [12, 15, 18, 21, 24, 30, 36, 42, 48, 54, 60];
export const MARGIN_DEPTH = Math.max(...INSETS) + 2 * MARGIN_FONT_SIZE;
// As a move, a corner of the margin counts as this many points.
const CORNER_DISTANCE = 7;
// A line that is nearer than this to the page's own print reads as a part of it.
const CLEARANCE = { x: 12, y: 1.5 };

function getDistanceFromDefault({ alignment, inset }: MarginPosition): number {
  return Math.abs(inset - MARGIN_POINTS) + (alignment === 'center' ? 0 : CORNER_DISTANCE);
}

const POSITIONS = (['center', 'right', 'left'] as const)
  .flatMap((alignment) => INSETS.map((inset) => ({ alignment, inset })))
  .sort((first, second) => getDistanceFromDefault(first) - getDistanceFromDefault(second));

function isTaken(
  page: PageMargins,
  { kind, widthEm }: MarginLine,
  position = getDefaultPosition(page.earlierLineCounts?.[kind] ?? 0),
  clearance = { x: 0, y: 0 },
): boolean {
  const { box } = layOutMarginLine(widthEm, kind, position, page);
  const bounds = {
    left: box.left - clearance.x,
    right: box.right + clearance.x,
    top: page.height - box.top - clearance.y,
    bottom: page.height - box.bottom + clearance.y,
  };
  return page.inkBounds.some((ink) => hasOverlap(ink, bounds));
}

/** Returns the index of the first page on which `line` would print over ink, or -1. */
export function findTakenPage(
  pages: readonly PageMargins[],
  line: MarginLine,
  position?: MarginPosition,
): number {
  return pages.findIndex((page) => isTaken(page, line, position));
}

/** Returns the position nearest to the default one that is free on every page. */
export function findFreePosition(
  pages: readonly PageMargins[],
  line: MarginLine,
): MarginPosition | undefined {
  return POSITIONS.find(
    (position) => !pages.some((page) => isTaken(page, line, position, CLEARANCE)),
  );
}
