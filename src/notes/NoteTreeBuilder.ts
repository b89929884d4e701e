import {
  appendRun,
  type Alignment,
  type Block,
  type List,
  type Marks,
  type NoteTree,
  type Paragraph,
} from './noteTree';

export const MAX_LIST_DEPTH = 20;

export const LINE_BREAK = /\r\n?|[\n\v\f\u2028\u2029]/;
// A line break, or a character that `addText` replaces.
const SPECIAL_CHARACTER = /[\0\n-\r\u00a0\u2028\u2029]/;

/** Builds a valid `NoteTree` from content in reading order. */
export class NoteTreeBuilder {
  readonly tree: NoteTree = [];
  private readonly openLists: List[] = [];
  /** Open lists beyond MAX_LIST_DEPTH. Their items join the deepest list. */
  private flattenedListCount = 0;
  private paragraph: Paragraph | null = null;

  isLineOpen(): boolean {
    return this.paragraph !== null;
  }

  /** Adds `text` verbatim. Each line break in it ends a paragraph. */
  addText(text: string, marks: Marks, alignment: Alignment | null): void {
    if (text !== '' && !SPECIAL_CHARACTER.test(text)) {
      appendRun(this.openLine(alignment).runs, text, marks);
      return;
    }
    // Editing engines write no-break spaces in place of typed spaces, and never render U+0000.
    const lines = text
      .replace(/\u00a0/g, ' ')
      .replace(/\0/g, '')
      .split(LINE_BREAK);
    lines.forEach((line, index) => {
      if (index > 0) this.addLineBreak(alignment);
      if (line !== '') appendRun(this.openLine(alignment).runs, line, marks);
    });
  }

  /** Ends the open line, or adds a blank line if none is open, as `<br>` does. */
  addLineBreak(alignment: Alignment | null): void {
    this.openLine(alignment);
    this.endLine();
  }

  openLine(alignment: Alignment | null): Paragraph {
    if (!this.paragraph) {
      this.paragraph = { type: 'paragraph', alignment, runs: [] };
      this.getContainer().push(this.paragraph);
    }
    return this.paragraph;
  }

  endLine(): void {
    this.paragraph = null;
  }

  addDivider(): void {
    this.endLine();
    this.getContainer().push({ type: 'divider' });
  }

  isListOpen(): boolean {
    return this.openLists.length > 0;
  }

  openList(ordered: boolean): void {
    const list: List = { type: 'list', ordered, items: [] };
    if (this.openLists.length < MAX_LIST_DEPTH) this.getContainer().push(list);
    this.enterList(list);
  }

  /** Reopens the numbered list that has just ended, unless its next number is not `nextNumber`. */
  resumeNumberedList(nextNumber: number): boolean {
    const list = this.getContainer().at(-1);
    const canResume = list?.type === 'list' && list.ordered && list.items.length + 1 === nextNumber;
    if (canResume) this.enterList(list);
    return canResume;
  }

  closeList(): void {
    this.endLine();
    if (this.flattenedListCount > 0) {
      this.flattenedListCount -= 1;
      return;
    }
    this.closeItem(null);
    if (this.openLists.pop()?.items.length === 0) this.getContainer().pop();
  }

  openItem(): void {
    this.closeItem(null);
    this.getOpenItems()?.push([]);
  }

  /** An item without content gets a blank line with `alignment`. */
  closeItem(alignment: Alignment | null): void {
    const items = this.getOpenItems();
    if (items?.[items.length - 1]?.length === 0) this.openLine(alignment);
    this.endLine();
  }

  private enterList(list: List): void {
    this.endLine();
    if (this.openLists.length < MAX_LIST_DEPTH) this.openLists.push(list);
    else this.flattenedListCount += 1;
  }

  private getOpenItems(): Block[][] | undefined {
    return this.openLists[this.openLists.length - 1]?.items;
  }

  /** Content directly inside a list, such as `<ul><li>a</li><ul>…`, belongs to its last item. */
  private getContainer(): Block[] {
    const items = this.getOpenItems();
    if (!items) return this.tree;
    const lastItem = items[items.length - 1] ?? [];
    if (items.length === 0) items.push(lastItem);
    return lastItem;
  }
}
