import type { TextMatch } from '../../../notes/findMatches';
import { getMatchRange, type MatchCursor } from '../model/MatchCursor';
import { getDomRange } from './domPositions';
import type { LineRenderer } from './LineRenderer';
import { sliceNearViewport } from './sliceNearViewport';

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

  private getMatchDomRange(match: TextMatch): Range {
    return getDomRange(this.renderer, getMatchRange(match));
  }

  private createBoxes(match: TextMatch, isCurrent: boolean): HTMLElement[] {
    const origin = this.layer.getBoundingClientRect();
    return [...this.getMatchDomRange(match).getClientRects()]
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
    if (this.cursor.getMatches().length === 0) return [];
    // Measuring a match in any other section would force that section's layout.
    const { startIndex, endIndex } = this.renderer.sections.findLinesNearViewport();
    const matches = this.cursor
      .getMatches()
      .filter(({ lineIndex }) => lineIndex >= startIndex && lineIndex < endIndex);
    return sliceNearViewport(matches, (match) =>
      this.getMatchDomRange(match).getBoundingClientRect(),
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
