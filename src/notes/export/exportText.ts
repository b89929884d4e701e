import {
  dispatchBlock,
  getParagraphText,
  type Block,
  type BlockHandlers,
  type NoteDocument,
} from '../noteTree';
import { formatListItem } from './formatListItem';

const BLOCK_HANDLERS: BlockHandlers<string, null> = {
  paragraph: getParagraphText,
  divider: () => '--------------------',
  list: ({ ordered, items }) =>
    items
      .map((item, index) => formatListItem(ordered ? `${index + 1}.` : '•', formatBlocks(item)))
      .join('\n'),
};

function formatBlocks(blocks: Block[]): string {
  return blocks.map((block) => dispatchBlock(BLOCK_HANDLERS, block, null)).join('\n');
}

export function exportText({ title, tree }: NoteDocument): string {
  return `${[title, formatBlocks(tree)].filter(Boolean).join('\n\n')}\n`;
}
