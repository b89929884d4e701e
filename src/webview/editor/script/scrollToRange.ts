import type { TextRange } from '../model/editorState';
import { getDomRange } from './domPositions';
import type { LineRenderer } from './LineRenderer';

/** Where a range that is out of view ends up. */
export type ScrollAlignment = 'nearest' | 'center';

const MAX_MARGIN_PIXELS: Record<ScrollAlignment, number> = { nearest: 16, center: Infinity };

function measureRangeEnd(renderer: LineRenderer, range: TextRange): DOMRect {
  // A caret in a blank line has no rectangle of its own.
  return (
    [...getDomRange(renderer, range).getClientRects()].at(-1) ??
    renderer.getElement(range.end.lineIndex).getBoundingClientRect()
  );
}

function scrollToRectangle(
  scroller: Element,
  { top, bottom }: DOMRect,
  alignment: ScrollAlignment,
): void {
  const { clientHeight } = scroller;
  const margin = Math.min(MAX_MARGIN_PIXELS[alignment], (clientHeight - (bottom - top)) / 2);
  const maxBottom = clientHeight - Math.min(margin, MAX_MARGIN_PIXELS.nearest);
  if (bottom > maxBottom) scroller.scrollTop += bottom - (clientHeight - margin);
  else if (top < 0) scroller.scrollTop += top - margin;
}

/** Scrolls `scroller` if it does not show the end of `range`. */
export function scrollToRange(
  scroller: Element,
  renderer: LineRenderer,
  range: TextRange,
  alignment: ScrollAlignment,
): void {
  renderer.sections.layOutRange(range);
  do {
    scrollToRectangle(scroller, measureRangeEnd(renderer, range), alignment);
  } while (renderer.sections.layOutViewport());
}

export function isRangeInViewport(renderer: LineRenderer, range: TextRange): boolean {
  const { top, bottom } = getDomRange(renderer, range).getBoundingClientRect();
  return bottom >= 0 && top <= innerHeight;
}
