import { escapeHtmlText } from './html/escapeHtmlText';
import { getSizeClass } from './noteStylesheet';
import {
  dispatchBlock,
  getBodyText,
  type Block,
  type BlockHandlers,
  type NoteTree,
  type Paragraph,
  type TextRun,
} from './noteTree';

export interface NoteBody {
  bodyHtml: string;
  bodyText: string;
}

interface HtmlDialect {
  blankLineContent: string;
  itemAttributes: string;
}

const STORED_DIALECT: HtmlDialect = { blankLineContent: '', itemAttributes: '' };
// An empty block has no height and takes no caret, and CSS cannot move a marker to the text's side.
const DISPLAY_DIALECT: HtmlDialect = { blankLineContent: '<br>', itemAttributes: ' dir="auto"' };

const BLOCK_HANDLERS: BlockHandlers<string, HtmlDialect> = {
  paragraph(paragraph, dialect) {
    const style = paragraph.alignment ? ` style="text-align:${paragraph.alignment}"` : '';
    return `<p${style}>${serializeLine(paragraph, dialect)}</p>`;
  },
  divider: () => '<hr>',
  list({ ordered, items }, dialect) {
    const tag = ordered ? 'ol' : 'ul';
    const content = items
      .map((item) => `<li${dialect.itemAttributes}>${serializeItem(item, dialect)}</li>`)
      .join('');
    return `<${tag}>${content}</${tag}>`;
  },
};

function serializeRun({ text, marks }: TextRun): string {
  let html = escapeHtmlText(text);
  if (marks.underline) html = `<u>${html}</u>`;
  if (marks.italic) html = `<i>${html}</i>`;
  if (marks.bold) html = `<b>${html}</b>`;
  if (marks.size !== 'normal') html = `<span class="${getSizeClass(marks.size)}">${html}</span>`;
  return html;
}

function serializeLine({ runs }: Paragraph, dialect: HtmlDialect): string {
  return runs.length === 0 ? dialect.blankLineContent : runs.map(serializeRun).join('');
}

function serializeItem(blocks: Block[], dialect: HtmlDialect): string {
  const [firstBlock, ...otherBlocks] = blocks;
  const isInline =
    firstBlock?.type === 'paragraph' &&
    firstBlock.alignment === null &&
    (firstBlock.runs.length > 0 || otherBlocks.length === 0);
  return isInline
    ? serializeLine(firstBlock, dialect) + serializeBlocks(otherBlocks, dialect)
    : serializeBlocks(blocks, dialect);
}

function serializeBlocks(blocks: Block[], dialect: HtmlDialect): string {
  return blocks.map((block) => dispatchBlock(BLOCK_HANDLERS, block, dialect)).join('');
}

/** Returns the two body fields of a stored note. */
export function serializeNoteBody(tree: NoteTree): NoteBody {
  return { bodyHtml: serializeBlocks(tree, STORED_DIALECT), bodyText: getBodyText(tree) };
}

/** Returns HTML to render or edit under `NOTE_STYLESHEET`. It parses back to the same tree. */
export function serializeDisplayHtml(tree: NoteTree): string {
  return serializeBlocks(tree, DISPLAY_DIALECT);
}
