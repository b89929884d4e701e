import type { Box } from '../geometry';
import type { Size } from '../pageSizes';

export type MarginKind = 'Header' | 'Footer';

export interface MarginPosition {
  alignment: 'left' | 'center' | 'right';
  /** The distance from the top or bottom edge, in points. */
  inset: number;
}

/** A margin without one has the default position. */
export type MarginPositions = Partial<Record<MarginKind, MarginPosition>>;

interface MarginLineLayout {
  fontSize: number;
  baseline: number;
  box: Box;
}

export const MARGIN_FONT_SIZE = 10;
export const MARGIN_POINTS = 24;
export const ASCENT_EM = 0.73;
export const DESCENT_EM = 0.21;
export const LINE_HEIGHT_EM = 1.3;
// On a page whose shorter edge is below this, the margin and the font shrink in proportion.
const MIN_FULL_SIZE_EDGE_POINTS = 144;
const FREE_WIDTH_SHARES = { left: 0, center: 0.5, right: 1 };

/** Centered, and one line further in for each line that an earlier run put in the same margin. */
export function getDefaultPosition(earlierLineCount: number): MarginPosition {
  const inset = MARGIN_POINTS + earlierLineCount * LINE_HEIGHT_EM * MARGIN_FONT_SIZE;
  return { alignment: 'center', inset };
}

export function layOutMarginLine(
  widthEm: number,
  kind: MarginKind,
  position: MarginPosition,
  frame: Size,
): MarginLineLayout {
  const scale = Math.min(1, Math.min(frame.width, frame.height) / MIN_FULL_SIZE_EDGE_POINTS);
  const margin = MARGIN_POINTS * scale;
  const maxWidth = frame.width - 2 * margin;
  const fontSize = Math.min(MARGIN_FONT_SIZE * scale, maxWidth / widthEm);
  const width = widthEm * fontSize;
  const height = (ASCENT_EM + DESCENT_EM) * fontSize;
  const inset = position.inset * scale;

  const left = margin + FREE_WIDTH_SHARES[position.alignment] * (maxWidth - width);
  const bottom = kind === 'Header' ? frame.height - inset - height : inset;
  return {
    fontSize,
    baseline: bottom + DESCENT_EM * fontSize,
    box: { left, bottom, right: left + width, top: bottom + height },
  };
}
