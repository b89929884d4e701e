import type { TextBox } from './boxes';

/** A point in the log, from which an element's content is read when the element ends. */
export interface ContentPosition {
  textIndex: number;
  contentIndex: number;
  lineNumber: number;
}

/** The text of a document so far, and the lines that it is on. */
export class ContentLog {
  private readonly textBoxes: TextBox[] = [];
  /** The line number of each piece of visible content. */
  private readonly lineNumbers: number[] = [];
  private lineNumber = 0;

  getPosition(): ContentPosition {
    return {
      textIndex: this.textBoxes.length,
      contentIndex: this.lineNumbers.length,
      lineNumber: this.lineNumber,
    };
  }

  addText(box: TextBox): void {
    this.textBoxes.push(box);
    const content = box.text.trim();
    if (box.style.preservesWhitespace && content.includes('\n')) this.addMultilineContent();
    else if (content !== '') this.lineNumbers.push(this.lineNumber);
  }

  /** Records content that cannot share a line, such as a divider. */
  addMultilineContent(): void {
    this.lineNumbers.push(this.lineNumber, this.lineNumber + 1);
    this.endLine();
  }

  endLine(): void {
    this.lineNumber += 1;
  }

  /** Records that the content since `start` continues the line that was open there. */
  joinLines(start: ContentPosition): void {
    this.lineNumber = start.lineNumber;
    if (this.isEmpty(start)) return;
    this.lineNumbers.length = start.contentIndex;
    this.lineNumbers.push(start.lineNumber);
  }

  /** Replaces the text since `start`. It takes the style of its first part. */
  replaceText(start: ContentPosition, text: string): void {
    for (const box of this.textBoxes.splice(start.textIndex + 1)) box.text = '';
    const firstBox = this.textBoxes[start.textIndex];
    if (firstBox) firstBox.text = text;
  }

  getText(start: ContentPosition): string {
    return this.textBoxes
      .slice(start.textIndex)
      .map((box) => box.text)
      .join('');
  }

  isEmpty(start: ContentPosition): boolean {
    return this.lineNumbers.length === start.contentIndex;
  }

  isMultiline(start: ContentPosition): boolean {
    return !this.isEmpty(start) && this.lineNumbers[start.contentIndex] !== this.lineNumbers.at(-1);
  }
}
