import type { TextMatch } from '../../../notes/findMatches';
import { createLineRange } from '../model/editorState';
import type { MatchCursor } from '../model/MatchCursor';
import { getClientRectangles } from './domPositions';
import { getOverscanBounds } from './getOverscanBounds';
import type { LineRenderer } from './LineRenderer';

/**
 * Draws the matches near the viewport as boxes behind the text. The editable DOM stays untouched,
 * and the CSS Custom Highlight API would need iOS 17.2.
 */
export class HighlightLayer {
  private readonly layer = document.createElement('div');
  private readonly renderer: LineRenderer;
  private readonly cursor: MatchCursor;
  private isDrawScheduled = false;

  constructor(renderer: LineRenderer, cursor: MatchCursor) {
    this.renderer = renderer;
    this.cursor = cursor;
    this.layer.id = 'highlights';
    this.layer.setAttribute('aria-hidden', 'true');
    renderer.root.before(this.layer);
  }

  scheduleDraw(): void {
    if (this.isDrawScheduled) return;
    this.isDrawScheduled = true;
    requestAnimationFrame(() => {
      this.isDrawScheduled = false;
      this.drawMatches();
    });
  }

  private measureMatch({ lineIndex, start, end }: TextMatch): DOMRect[] {
    return getClientRectangles(this.renderer, createLineRange(lineIndex, start, end));
  }

  /** Binary search for the first match that ends below the client coordinate `y`. */
  private findMatchIndexBelow(matches: readonly TextMatch[], y: number): number {
    let low = 0;
    let high = matches.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const match = matches[middle];
      if (match && this.measureMatch(match).every(({ bottom }) => bottom < y)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private createBoxes(match: TextMatch, isCurrent: boolean): HTMLElement[] {
    const origin = this.layer.getBoundingClientRect();
    return this.measureMatch(match)
      .filter(({ width }) => width > 0)
      .map(({ left, top, width, height }) => {
        const box = document.createElement('mark');
        box.classList.toggle('current', isCurrent);
        box.style.left = `${left - origin.left}px`;
        box.style.top = `${top - origin.top}px`;
        box.style.width = `${width}px`;
        box.style.height = `${height}px`;
        return box;
      });
  }

  private listMatchesNearViewport(): readonly TextMatch[] {
    if (!this.cursor.isActive()) return [];
    // Measuring a match in any other section would force that section's layout.
    const { startIndex, endIndex } = this.renderer.sections.findLinesNearViewport();
    const matches = this.cursor
      .getMatches()
      .filter(({ lineIndex }) => lineIndex >= startIndex && lineIndex < endIndex);
    const { top, bottom } = getOverscanBounds();
    return matches.slice(
      this.findMatchIndexBelow(matches, top),
      this.findMatchIndexBelow(matches, bottom),
    );
  }

  private drawMatches(): void {
    const currentMatch = this.cursor.getCurrentMatch();
    const boxes = this.listMatchesNearViewport().flatMap((match) =>
      this.createBoxes(match, match === currentMatch),
    );
    this.layer.replaceChildren(...boxes);
  }
}
