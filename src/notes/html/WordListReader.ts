import { MAX_LIST_DEPTH, type NoteTreeBuilder } from '../NoteTreeBuilder';
import type { HtmlElement } from './elementStyle';

// Matches "1.", "1.2", "a)" and "iv.", but not the letter "o" that Word uses as a bullet.
const ORDERED_MARKER = /\d|\S[.)]/;

/** Returns the 1-based list level of a Word list paragraph, or 0 for any other element. */
export function getWordListLevel({ name, declarations }: HtmlElement): number {
  const match = name === 'p' ? declarations.get('mso-list')?.match(/level(\d+)/) : null;
  return match ? Math.min(Number(match[1]), MAX_LIST_DEPTH) : 0;
}

/**
 * Word writes a list item as a paragraph with an `mso-list` level, whose first text is the rendered
 * marker. Only the marker tells the list type, so the item opens when the content after it starts.
 */
export class WordListReader {
  private readonly builder: NoteTreeBuilder;
  private level = 0;
  private marker = '';
  private state: 'outside' | 'beforeContent' | 'inMarker' | 'inContent' = 'outside';

  constructor(builder: NoteTreeBuilder) {
    this.builder = builder;
  }

  isInParagraph(): boolean {
    return this.state !== 'outside';
  }

  startParagraph(level: number): void {
    this.level = level;
    this.marker = '';
    this.state = 'beforeContent';
  }

  startMarker(): void {
    if (this.state === 'beforeContent') this.state = 'inMarker';
  }

  endMarker(): void {
    if (this.state === 'inMarker') this.state = 'beforeContent';
  }

  /** Returns true if `text` is the marker or its padding, which is not content. */
  consumeText(text: string): boolean {
    if (this.state === 'inMarker') {
      this.marker += text;
      return true;
    }
    if (this.state === 'beforeContent' && text.trim() === '') return true;
    this.startContent();
    return false;
  }

  startContent(): void {
    if (this.state === 'outside' || this.state === 'inContent') return;
    for (let level = 1; level < this.level; level += 1) this.builder.resumeList();
    this.builder.resumeList(ORDERED_MARKER.test(this.marker));
    this.builder.openItem();
    this.state = 'inContent';
  }

  endParagraph(): void {
    this.startContent();
    for (let level = 0; level < this.level; level += 1) this.builder.closeList();
    this.state = 'outside';
  }
}
