import { HtmlRenderer, Parser } from 'commonmark';
import fc from 'fast-check';

import { exportMarkdown } from '../../../src/notes/export/exportMarkdown';
import { parseForeignHtml } from '../../../src/notes/foreign/parseForeignHtml';
import { getParagraphText, type Block } from '../../../src/notes/noteTree';
import { parseNoteHtml } from '../../../src/notes/parseNote';
import { noteTreeArbitrary } from '../../support/noteArbitraries';

function convertToMarkdown(html: string, title = ''): string {
  return exportMarkdown({ title, tree: parseNoteHtml(html) });
}

function renderCommonMark(markdown: string): string {
  return new HtmlRenderer().render(new Parser().parse(markdown));
}

/** Parses `markdown` with the reference implementation, keeping the whitespace of text nodes. */
function parseCommonMark(markdown: string): Block[] {
  const renderer = new HtmlRenderer();
  renderer.text = ({ literal }: { literal: string }) =>
    renderer.lit(`<span style="white-space:pre">${renderer.esc(literal)}</span>`);
  return parseForeignHtml(renderer.render(new Parser().parse(markdown)));
}

/** Reduces blocks to what Markdown keeps: no blank lines, and no marks on whitespace. */
function describeBlocks(blocks: Block[]): unknown[] {
  return blocks.flatMap((block): unknown[] => {
    if (block.type === 'divider') return ['divider'];
    if (block.type === 'list') {
      return [{ ordered: block.ordered, items: block.items.map(describeBlocks) }];
    }
    const text = getParagraphText(block).trimEnd();
    const emphasis = block.runs
      .map((run) =>
        run.text.replace(/\S/g, `${Number(run.marks.bold) * 2 + Number(run.marks.italic)}`),
      )
      .join('')
      .trimEnd();
    return text === '' ? [] : [{ text, emphasis }];
  });
}

test.each([
  ['whitespace outside emphasis', '<b>big </b>world', '**big** world'],
  ['italic and bold italic', '<i>a</i> <b><i>b</i></b>', '*a* ***b***'],
  ['no underline or alignment', '<p style="text-align:right"><u>a</u></p>', 'a'],
  ['a bullet list', '<ul><li>a</li><li>b</li></ul>', '- a\n- b'],
  ['nested lists', '<ol><li>a<ul><li>b</li></ul></li><li>c</li></ol>', '1. a\n   - b\n2. c'],
  [
    'an address without escapes',
    'https://example.org/~kim/list_(old).',
    '<https://example.org/~kim/list_(old)>.',
  ],
  ['prices unescaped', '$3 and $12', '$3 and $12'],
  ['a divider', '<hr>', '---'],
  ['lines and blank lines', '<p>a</p><p>b</p><p></p><p>c</p>', 'a  \nb\n\nc'],
  ['a line of heading size', '<span class="size-heading">a</span>', '## a'],
  [
    'harmless punctuation unescaped',
    '#tag snake_case R&amp;D 1.5 (a) -5!',
    '#tag snake_case R&D 1.5 (a) -5!',
  ],
])('writes %s', (_name, html, expectedMarkdown) => {
  expect(convertToMarkdown(html)).toBe(`${expectedMarkdown}\n`);
});

test.each([
  ['a*1.5 + b*1.5', '<p>a*1.5 + b*1.5</p>\n'],
  ['1986. A year', '<p>1986. A year</p>\n'],
  ['<p>Total</p><hr>', '<p>Total</p>\n<hr />\n'],
])('CommonMark reads %s back as text', (html, expectedHtml) => {
  expect(renderCommonMark(convertToMarkdown(html))).toBe(expectedHtml);
});

test('keeps markup in a title as text', () => {
  expect(renderCommonMark(convertToMarkdown('', '<script> *a* #'))).toBe(
    '<h1>&lt;script&gt; *a* #</h1>\n',
  );
});

test('CommonMark reads back the same text, bold, italic, dividers and lists', () => {
  const property = fc.property(noteTreeArbitrary, (tree) => {
    const parsedTree = parseCommonMark(exportMarkdown({ title: '', tree }));
    expect(describeBlocks(parsedTree)).toEqual(describeBlocks(tree));
  });
  fc.assert(property, { seed: 3, numRuns: 1000 });
});
