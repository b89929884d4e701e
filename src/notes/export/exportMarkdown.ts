import {
  dispatchBlock,
  PLAIN_MARKS,
  type Block,
  type BlockHandlers,
  type NoteDocument,
  type TextRun,
} from '../noteTree';
import { formatListItem } from './formatListItem';
import { formatMarkdownLine, MARKDOWN_SEPARATOR } from './markdownInline';

interface MarkdownBlock {
  kind: 'line' | 'heading' | 'divider' | 'bulletList' | 'orderedList';
  source: string;
}

const MARKER_WITH_TEXT = /^\S+ /;

const BLOCK_HANDLERS: BlockHandlers<MarkdownBlock, null> = {
  paragraph({ runs }) {
    const source = formatMarkdownLine(runs);
    return source !== '' && runs.every(isHeadingRun)
      ? createHeading('##', source)
      : { kind: 'line', source };
  },
  divider: () => ({ kind: 'divider', source: '---' }),
  list: ({ ordered, items }) => ({
    kind: ordered ? 'orderedList' : 'bulletList',
    source: items
      .map((item, index) => formatListItem(ordered ? `${index + 1}.` : '-', formatItem(item)))
      .join('\n'),
  }),
};

function isHeadingRun({ text, marks }: TextRun): boolean {
  return marks.size === 'heading' || text.trim() === '';
}

function createHeading(marker: string, line: string): MarkdownBlock {
  // Unescaped, a final run of `#` would be parsed as the heading's closing sequence.
  return { kind: 'heading', source: `${marker} ${line.replace(/(\s)(#+)$/, '$1\\$2')}` };
}

function convertBlocks(blocks: Block[]): MarkdownBlock[] {
  return blocks.map((block) => dispatchBlock(BLOCK_HANDLERS, block, null));
}

function getJoiner(previous: MarkdownBlock, next: MarkdownBlock, isAdjacent: boolean): string {
  const isList = next.kind === 'bulletList' || next.kind === 'orderedList';
  if (isList && previous.kind === next.kind) return `\n\n${MARKDOWN_SEPARATOR}\n\n`;
  if (previous.kind === 'line' && isAdjacent) {
    // Two trailing spaces make a hard line break.
    if (next.kind === 'line') return '  \n';
    // An empty item cannot interrupt a paragraph.
    if (isList && MARKER_WITH_TEXT.test(next.source)) return '\n';
  }
  return '\n\n';
}

function joinBlocks(blocks: MarkdownBlock[]): string {
  const parts: string[] = [];
  let previous: MarkdownBlock | undefined;
  blocks.forEach((block, index) => {
    if (block.source === '') return;
    if (previous) parts.push(getJoiner(previous, block, previous === blocks[index - 1]));
    parts.push(block.source);
    previous = block;
  });
  return parts.join('');
}

function formatItem(item: Block[]): string {
  const blocks = convertBlocks(item);
  const firstKind = blocks.find((block) => block.source !== '')?.kind;
  // On the marker's own line, `- ---` and `- - -` would be parsed as a divider.
  const prefix = firstKind === 'divider' || firstKind === 'bulletList' ? '\n' : '';
  return prefix + joinBlocks(blocks);
}

/** Returns CommonMark. A line that is wholly of heading size becomes a heading. */
export function exportMarkdown({ title, tree }: NoteDocument): string {
  const titleLine = formatMarkdownLine([{ text: title, marks: PLAIN_MARKS }]);
  const titleBlocks = titleLine === '' ? [] : [createHeading('#', titleLine)];
  return `${joinBlocks(titleBlocks.concat(convertBlocks(tree)))}\n`;
}
