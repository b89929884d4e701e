import { findMatches, type SearchQuery, type TextMatch } from '../../../notes/findMatches';
import { findTermMatches } from '../../../notes/search/findTermMatches';
import type { ReplaceScope, SearchStatus } from '../messages';
import {
  comparePositions,
  createLineRange,
  type EditorState,
  type TextPosition,
  type TextRange,
} from './editorState';
import { getLineText, type Line } from './lines';

const NOTE_START: TextPosition = { lineIndex: 0, offset: 0 };

export function getMatchRange({ lineIndex, start, end }: TextMatch): TextRange {
  return createLineRange(lineIndex, start, end);
}

/** The matches of a search. The current one is the first at or after an anchor position. */
export class MatchCursor {
  private query: SearchQuery | null = null;
  /** The folded words of a search in the notes list, which apply while there is no `query`. */
  private terms: readonly string[] = [];
  private lines: readonly Line[] = [];
  private matches: readonly TextMatch[] = [];
  private anchor = NOTE_START;
  private replacedCount = 0;

  isActive(): boolean {
    return this.query !== null;
  }

  getMatches(): readonly TextMatch[] {
    return this.matches;
  }

  getStatus(): SearchStatus | null {
    if (!this.query?.text) return null;
    const { matches, replacedCount } = this;
    return { matchCount: matches.length, matchIndex: this.getCurrentIndex(), replacedCount };
  }

  private getCurrentIndex(): number {
    const index = this.matches.findIndex(
      (match) => comparePositions(getMatchRange(match).start, this.anchor) >= 0,
    );
    return Math.max(index, 0);
  }

  getCurrentMatch(): TextMatch | undefined {
    return this.matches[this.getCurrentIndex()];
  }

  setQuery(query: SearchQuery | null): void {
    this.query = query;
    this.terms = [];
    this.anchor = NOTE_START;
    this.updateMatches();
  }

  setTerms(terms: readonly string[]): void {
    this.terms = terms;
    this.updateMatches();
  }

  setLines(lines: readonly Line[]): void {
    if (lines === this.lines) return;
    this.lines = lines;
    this.updateMatches();
  }

  /** Continues from the caret in `state`, which skips any match inside the inserted text. */
  recordReplacement(state: EditorState, scope: ReplaceScope): void {
    const replacedCount = scope === 'all' ? this.matches.length : 0;
    this.setLines(state.lines);
    this.anchor = scope === 'all' ? NOTE_START : state.selection.end;
    this.replacedCount = replacedCount;
  }

  /** Makes the first match at or after `position` the current one. */
  moveTo(position: TextPosition): void {
    this.anchor = position;
  }

  /** Wraps around at both ends. */
  stepMatch(step: 1 | -1): void {
    const match = this.matches.at((this.getCurrentIndex() + step) % this.matches.length);
    if (match) this.anchor = getMatchRange(match).start;
    this.replacedCount = 0;
  }

  private updateMatches(): void {
    const { query, terms, lines } = this;
    if (query) this.matches = findMatches(lines.map(getLineText), query);
    else this.matches = terms.length > 0 ? findTermMatches(lines.map(getLineText), terms) : [];
    this.replacedCount = 0;
  }
}
