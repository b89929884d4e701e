import { PLAIN_MARKS, type Alignment, type Marks } from '../noteTree';
import { LINE_BREAK, type NoteTreeBuilder } from '../NoteTreeBuilder';
import type { Gap, TextStyle } from './boxes';

const STRIKE_DELIMITER = '~~';
const COLLAPSIBLE_WHITESPACE = /[ \t\n\f\r]+/g;
const ATTACHES_TO_PREVIOUS = /^[\s.,;:!?%)\]}’”»]/;
const ATTACHES_TO_NEXT = /[\s([{‘“«]$/;

/** Writes inline content as a browser lays it out, with its whitespace collapsed. */
export class LineWriter {
  private readonly builder: NoteTreeBuilder;
  /** Written only if more text follows on the line. */
  private pendingGap: Gap = 'none';
  private gapMarks = PLAIN_MARKS;
  /** A list marker, written before the next content even if that is in a nested block. */
  private pendingMarker = '';
  /** Set while a run of struck text is open. */
  private strikeMarks: Marks | null = null;
  private lastText = '';
  /** One for each enclosing box whose lines are joined. */
  private readonly joinedAlignments: (Alignment | null | undefined)[] = [];

  constructor(builder: NoteTreeBuilder) {
    this.builder = builder;
  }

  isJoiningLines(): boolean {
    return this.joinedAlignments.length > 0;
  }

  /** Until `stopJoiningLines`, a line break is a space. `alignment` overrides that of the text. */
  startJoiningLines(alignment?: Alignment | null): void {
    this.joinedAlignments.push(alignment);
  }

  stopJoiningLines(): void {
    this.joinedAlignments.pop();
  }

  addText(text: string, style: TextStyle): void {
    if (!style.preservesWhitespace) return this.addCollapsedText(text, style);
    text.split(LINE_BREAK).forEach((line, index) => {
      if (index > 0) this.addLineBreak(style.alignment);
      // Collapsing leaves the outer spaces of struck text outside its delimiters.
      if (style.isStruck) this.addCollapsedText(line, style);
      else if (line !== '') this.addContent(line, style);
    });
  }

  addGap(gap: Gap, marks = PLAIN_MARKS): void {
    if (gap === 'none' || this.pendingGap === 'space') return;
    this.pendingGap = gap;
    this.gapMarks = marks;
  }

  /** Writes `separator` in place of any gap, even at the start of a line. */
  addSeparator(separator: string): void {
    this.closeStrike();
    this.flushMarker(null);
    this.pendingGap = 'none';
    this.writeText(separator, PLAIN_MARKS, null);
  }

  addMarker(marker: string): void {
    this.pendingMarker = marker;
  }

  flushMarker(alignment: Alignment | null): void {
    if (this.pendingMarker === '') return;
    this.closeStrike();
    this.flushGap(this.pendingMarker);
    this.writeText(this.pendingMarker, PLAIN_MARKS, alignment);
    this.pendingMarker = '';
    this.addGap('space');
  }

  addLineBreak(alignment: Alignment | null): void {
    this.flushMarker(alignment);
    if (!this.isJoiningLines()) this.builder.openLine(alignment);
    this.endLine();
  }

  endLine(): void {
    if (this.isJoiningLines()) return this.addGap('space');
    this.closeStrike();
    this.builder.endLine();
    this.lastText = '';
  }

  private addCollapsedText(sourceText: string, style: TextStyle): void {
    const text = sourceText.replace(COLLAPSIBLE_WHITESPACE, ' ');
    if (text.startsWith(' ')) this.addGap('space', style.marks);
    const content = text.replace(/^ | $/g, '');
    if (content === '') return;
    // Word and mail clients write a blank line as `<p>&nbsp;</p>`.
    const isPlaceholder = content === '\u00a0' && (this.isJoiningLines() || this.lastText === '');
    if (!isPlaceholder) this.addContent(content, style);
    else if (!this.isJoiningLines()) this.builder.openLine(style.alignment);
    if (isPlaceholder || text.endsWith(' ')) this.addGap('space', style.marks);
  }

  private addContent(text: string, { marks, alignment, isStruck }: TextStyle): void {
    if (!isStruck) this.closeStrike();
    this.flushMarker(alignment);
    this.flushGap(text);
    if (isStruck && !this.strikeMarks) this.writeText(STRIKE_DELIMITER, marks, alignment);
    this.strikeMarks = isStruck ? marks : null;
    this.writeText(text, marks, alignment);
  }

  private flushGap(nextText: string): void {
    const { pendingGap, lastText } = this;
    this.pendingGap = 'none';
    if (pendingGap === 'none' || lastText === '') return;
    const isRedundant =
      pendingGap === 'margin'
        ? ATTACHES_TO_NEXT.test(lastText.slice(-1)) || ATTACHES_TO_PREVIOUS.test(nextText)
        : lastText.endsWith(' ') || nextText.startsWith(' ');
    if (!isRedundant) this.writeText(' ', this.gapMarks, null);
  }

  private closeStrike(): void {
    if (this.strikeMarks) this.writeText(STRIKE_DELIMITER, this.strikeMarks, null);
    this.strikeMarks = null;
  }

  private writeText(text: string, marks: Marks, alignment: Alignment | null): void {
    const [joinedAlignment = alignment] = this.joinedAlignments;
    this.builder.addText(text, marks, joinedAlignment);
    this.lastText = text;
  }
}
