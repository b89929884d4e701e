export const ALIGNMENTS = ['left', 'center', 'right', 'justify'] as const;
export const TEXT_SIZES = ['small', 'normal', 'large', 'heading'] as const;

export type Alignment = (typeof ALIGNMENTS)[number];
export type TextSize = (typeof TEXT_SIZES)[number];

export interface Marks {
  readonly bold: boolean;
  readonly italic: boolean;
  readonly underline: boolean;
  readonly size: TextSize;
}

export interface TextRun {
  /** Never empty, and without line breaks. */
  text: string;
  marks: Marks;
}

/** One line of the note. A blank line has no runs. Adjacent runs differ in their marks. */
export interface Paragraph {
  type: 'paragraph';
  /** null follows the direction of the text. */
  alignment: Alignment | null;
  runs: TextRun[];
}

interface Divider {
  type: 'divider';
}

export interface List {
  type: 'list';
  ordered: boolean;
  /** At least one item, each with at least one block. */
  items: Block[][];
}

export type Block = Paragraph | Divider | List;
export type NoteTree = Block[];

export interface NoteDocument {
  /** One line, or empty. */
  title: string;
  tree: NoteTree;
}

/** One handler for each block type, so that the compiler keeps every serializer complete. */
export type BlockHandlers<Result, Context> = {
  [Type in Block['type']]: (block: Extract<Block, { type: Type }>, context: Context) => Result;
};

export const PLAIN_MARKS: Marks = { bold: false, italic: false, underline: false, size: 'normal' };

export function dispatchBlock<Result, Context>(
  handlers: BlockHandlers<Result, Context>,
  block: Block,
  context: Context,
): Result {
  switch (block.type) {
    case 'paragraph':
      return handlers.paragraph(block, context);
    case 'divider':
      return handlers.divider(block, context);
    case 'list':
      return handlers.list(block, context);
  }
}

function areMarksEqual(first: Marks, second: Marks): boolean {
  return (
    first.bold === second.bold &&
    first.italic === second.italic &&
    first.underline === second.underline &&
    first.size === second.size
  );
}

/** Appends `text` to `runs`, extending the last run if it has the same marks. */
export function appendRun(runs: TextRun[], text: string, marks: Marks): void {
  if (text === '') return;
  const lastRun = runs[runs.length - 1];
  if (lastRun && areMarksEqual(lastRun.marks, marks)) lastRun.text += text;
  else runs.push({ text, marks });
}

/** Returns every paragraph in reading order, including those in lists. */
function listParagraphs(blocks: readonly Block[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  function visitBlock(block: Block): void {
    if (block.type === 'paragraph') paragraphs.push(block);
    if (block.type === 'list') block.items.forEach((item) => item.forEach(visitBlock));
  }
  blocks.forEach(visitBlock);
  return paragraphs;
}

export function getParagraphText(paragraph: Paragraph): string {
  return paragraph.runs.map((run) => run.text).join('');
}

/** Returns one line for each paragraph. List markers and dividers are not text. */
export function getBodyText(tree: NoteTree): string {
  return listParagraphs(tree).map(getParagraphText).join('\n');
}
