import type { TextRange } from '../model/editorState';
import { getDomRange } from './domPositions';
import type { LineRenderer } from './LineRenderer';

const MARGIN_PIXELS = 16;

function scrollByCurrentLayout(scroller: Element, renderer: LineRenderer, range: TextRange): void {
  // A caret in a blank line has no rectangle of its own.
  const { top, bottom } =
    [...getDomRange(renderer, range).getClientRects()].at(-1) ??
    renderer.getElement(range.end.lineIndex).getBoundingClientRect();
  const margin = Math.min(MARGIN_PIXELS, (scroller.clientHeight - (bottom - top)) / 2);
  const maxBottom = scroller.clientHeight - margin;
  if (bottom > maxBottom) scroller.scrollTop += bottom - maxBottom;
  else if (top < 0) scroller.scrollTop += top - margin;
}

/** Scrolls `scroller` by the least distance that shows the end of `range`. */
export function scrollToRange(scroller: Element, renderer: LineRenderer, range: TextRange): void {
  renderer.sections.layOutRange(range);
  do {
    scrollByCurrentLayout(scroller, renderer, range);
  } while (renderer.sections.layOutViewport());
}

export function isRangeInViewport(renderer: LineRenderer, range: TextRange): boolean {
  const { top, bottom } = getDomRange(renderer, range).getBoundingClientRect();
  return bottom >= 0 && top <= innerHeight;
}
