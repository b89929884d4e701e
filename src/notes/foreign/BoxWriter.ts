import type { NoteTree } from '../noteTree';
import { MAX_LIST_DEPTH, NoteTreeBuilder } from '../NoteTreeBuilder';
import type { Box, ContainerBox } from './boxes';
import { LineWriter } from './LineWriter';
import { BULLET, findFirstNumber } from './listLayout';
import { traverseTree, type Visit } from './traverseTree';

// A tab can be narrower than a space, and would not show which column a value is in.
const CELL_SEPARATOR = ' | ';

type Content = Box | { type: 'cellSeparator' };

/** Writes a tree of boxes as the blocks of a note. */
export class BoxWriter {
  private readonly builder = new NoteTreeBuilder();
  private readonly lines = new LineWriter(this.builder);
  /** One for each open list. A `text` list has markers that a note's list would change. */
  private readonly listKinds: ('note' | 'text')[] = [];

  *writeTree(root: Box): Generator<void, NoteTree> {
    const visit = { children: [root], onLeave: (): void => this.lines.endLine() };
    yield* traverseTree<Content>(visit, (content) => this.enterContent(content));
    return this.builder.tree;
  }

  private enterContent(content: Content): Visit<Content> | undefined {
    switch (content.type) {
      case 'text':
        this.lines.addText(content.text, content.style);
        return undefined;
      case 'lineBreak':
        this.lines.addLineBreak(content.style.alignment);
        return undefined;
      case 'cellSeparator':
        this.lines.addSeparator(CELL_SEPARATOR);
        return undefined;
      case 'divider':
        this.endMarkedLine();
        if (!this.lines.isJoiningLines()) this.builder.addDivider();
        return undefined;
      case 'inline':
      case 'inlineBlock':
        return this.enterInline(content);
      case 'block':
        return this.enterBlock(content);
      case 'row':
        return this.enterRow(content);
      case 'list':
        return this.enterList(content);
      case 'item':
        return this.enterItem(content);
    }
  }

  private enterInline({ type, children, gapBefore, gapAfter }: ContainerBox): Visit<Content> {
    this.lines.addGap(gapBefore);
    if (type === 'inlineBlock') this.lines.startJoiningLines();
    const onLeave = (): void => {
      if (type === 'inlineBlock') this.lines.stopJoiningLines();
      this.lines.addGap(gapAfter);
    };
    return { children, onLeave };
  }

  private enterBlock({ children }: ContainerBox): Visit<Content> {
    this.lines.endLine();
    return { children, onLeave: () => this.lines.endLine() };
  }

  private enterRow({ children, style }: ContainerBox): Visit<Content> {
    this.lines.endLine();
    this.lines.startJoiningLines(style.alignment);
    return {
      children: children.flatMap((cell): Content[] => [{ type: 'cellSeparator' }, cell]).slice(1),
      onLeave: () => {
        this.lines.stopJoiningLines();
        this.lines.endLine();
      },
    };
  }

  private enterList(list: ContainerBox): Visit<Content> {
    const { children, markers = [] } = list;
    if (markers.length === 0) return this.enterBlock(list);
    this.endMarkedLine();
    const isNoteList = !this.lines.isJoiningLines() && this.openNoteList(markers);
    this.listKinds.push(isNoteList ? 'note' : 'text');
    const onLeave = (): void => {
      this.lines.endLine();
      if (this.listKinds.pop() === 'note') this.builder.closeList();
    };
    return { children, onLeave };
  }

  /** Returns false, and opens nothing, unless a note's list would display `markers`. */
  private openNoteList(markers: string[]): boolean {
    const firstNumber = findFirstNumber(markers);
    if (firstNumber === 1 || markers.every((marker) => marker === BULLET)) {
      this.builder.openList(firstNumber === 1);
      return true;
    }
    // Notion and Word for the web write a list element for each item.
    return firstNumber !== undefined && this.builder.resumeNumberedList(firstNumber);
  }

  private enterItem({ children, marker = BULLET, style }: ContainerBox): Visit<Content> {
    this.endMarkedLine();
    const isNoteItem = this.listKinds.at(-1) === 'note' && !this.lines.isJoiningLines();
    if (isNoteItem) this.builder.openItem();
    else this.lines.addMarker(this.getIndentation() + marker);
    const onLeave = (): void => {
      this.endMarkedLine();
      if (isNoteItem) this.builder.closeItem(style.alignment);
    };
    return { children, onLeave };
  }

  /** Returns a tab for each `text` list between the current one and the nearest note list. */
  private getIndentation(): string {
    const depth = this.listKinds.length - this.listKinds.lastIndexOf('note') - 2;
    return this.lines.isJoiningLines()
      ? ''
      : '\t'.repeat(Math.min(Math.max(0, depth), MAX_LIST_DEPTH));
  }

  /** Ends the line, on which an item without text so far leaves its marker. */
  private endMarkedLine(): void {
    this.lines.flushMarker(null);
    this.lines.endLine();
  }
}
