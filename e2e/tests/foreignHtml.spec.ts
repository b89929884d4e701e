// Chromium is the reference: a note has the words that it displays, and has them as far apart.
import { expect, test, type Page } from '@playwright/test';
import fc from 'fast-check';

import { exportText } from '../../src/notes/export/exportText';
import { parseForeignHtml } from '../../src/notes/foreign/parseForeignHtml';
import { getBodyText } from '../../src/notes/noteTree';

const RUN_OPTIONS = { seed: 14, numRuns: 150 };
const WORD_PLACEHOLDER = '@';
const STYLESHEET = `
  body { font: 10px/12px monospace; white-space: nowrap }
  td, div, span { vertical-align: top }
  p, h3, ul, ol { margin: 0; font-size: 10px }
  .block { display: block }
  .gone, section > .unused { display: none }
  .row { display: flex; gap: 8px }
  .row.stack { flex-direction: column }
  .grid { display: grid; grid-template-columns: repeat(2, max-content); column-gap: 8px }
  .reader { position: absolute; width: 1px; height: 1px; overflow: hidden; clip: rect(0 0 0 0) }`;

function wrapIn(startTags: string[], content: fc.Arbitrary<string>, maxLength = 3) {
  return fc
    .tuple(fc.constantFrom(...startTags), fc.array(content, { minLength: 1, maxLength }))
    .map(([tag, parts]) => `<${tag}>${parts.join('')}</${tag.split(' ')[0]}>`);
}

const word = fc.constantFrom('@', '@', ' @', '@\n');
const inline = fc.oneof(
  word,
  wrapIn(['b', 'i', 'span class="unused"', 'label style="margin: 0 6px"'], word, 2),
  wrapIn(['span class="gone"', 'span class="reader"', 'span hidden'], word, 1),
);

function buildTable(cellContent: fc.Arbitrary<string>) {
  const cell = wrapIn(['td', 'td', 'td colspan="2"'], fc.oneof(cellContent, fc.constant('')), 1);
  return wrapIn(['table'], wrapIn(['tr'], cell));
}

/** Every cell and every child of a row holds one line, so each line of the source has a line. */
const oneLineBlock = wrapIn(['p', 'div', 'span class="block"'], inline);
const { simpleBlock } = fc.letrec<{ simpleBlock: string }>((tie) => ({
  simpleBlock: fc.oneof(
    { maxDepth: 2 },
    oneLineBlock,
    inline,
    buildTable(fc.oneof(inline, oneLineBlock)),
    wrapIn(
      ['div class="row"', 'div class="row stack"', 'div class="grid"'],
      wrapIn(['span', 'div'], inline),
      4,
    ),
    wrapIn(['ul', 'ol', 'ol start="4"'], wrapIn(['li'], tie('simpleBlock'), 2)),
  ),
}));

const { anyBlock } = fc.letrec<{ anyBlock: string }>((tie) => ({
  anyBlock: fc.oneof(
    { maxDepth: 2 },
    simpleBlock,
    buildTable(tie('anyBlock')),
    wrapIn(['div', 'section', 'div class="row"', 'div class="grid"'], tie('anyBlock')),
    wrapIn(['ol type="a"'], wrapIn(['li', 'li class="row"'], tie('anyBlock'), 2), 2),
  ),
}));

const { numberedList } = fc.letrec<{ numberedList: string }>((tie) => ({
  numberedList: wrapIn(
    [
      'ol',
      'ol start="3"',
      'ol start="9" reversed',
      'ol type="A" start="26"',
      'ol type="i"',
      'ol style="list-style: lower-greek"',
    ],
    wrapIn(
      ['li', 'li', 'li value="14"'],
      fc.oneof(
        { maxDepth: 2 },
        fc.constant('@'),
        tie('numberedList').map((list) => `@${list}`),
      ),
      1,
    ),
  ),
}));

function buildDocument(blocks: string[]): string {
  let wordCount = 0;
  const body = blocks.join('').replaceAll(WORD_PLACEHOLDER, () => `w${(wordCount += 1)}x`);
  return `<!doctype html><style>${STYLESHEET}</style><body>${body}`;
}

/** Returns the visible words, joined by nothing, a space or a newline as their positions are. */
async function readRenderedText(page: Page, html: string): Promise<string> {
  return page.evaluate((source) => {
    document.open();
    document.write(source);
    document.close();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    let text = '';
    let previousBox: DOMRect | undefined;
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const match of node.textContent!.matchAll(/w\d+x/g)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const box = range.getBoundingClientRect();
        if (box.width === 0 || node.parentElement!.offsetWidth <= 1) continue;
        if (previousBox && Math.abs(box.top - previousBox.top) > 6) text += '\n';
        else if (previousBox && Math.abs(box.left - previousBox.right) > 1) text += ' ';
        text += match[0];
        previousBox = box;
      }
    }
    return text;
  }, html);
}

/** Returns the note's words in the notation of `readRenderedText`. */
function readNoteText(html: string): string {
  return getBodyText(parseForeignHtml(html))
    .split('\n')
    .flatMap((line) => line.match(/(?:w\d+x)+/g)?.join(' ') ?? [])
    .join('\n');
}

test('a note has the words and lines that Chromium displays', async ({ page }) => {
  const property = fc.asyncProperty(fc.array(simpleBlock, { maxLength: 5 }), async (blocks) => {
    const html = buildDocument(blocks);
    expect(readNoteText(html)).toBe(await readRenderedText(page, html));
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('in nested layouts, words are joined only where Chromium joins them', async ({ page }) => {
  const property = fc.asyncProperty(fc.array(anyBlock, { maxLength: 3 }), async (blocks) => {
    const html = buildDocument(blocks);
    expect(readNoteText(html).split(/\s/)).toEqual(
      (await readRenderedText(page, html)).split(/\s/),
    );
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('each item has the marker that Chromium displays', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const property = fc.asyncProperty(
    fc.array(numberedList, { minLength: 1, maxLength: 3 }),
    async (lists) => {
      const html = buildDocument(lists);
      await page.setContent(html);
      // Markers are not in the DOM, but they are in the layout tree.
      const { documents, strings } = await session.send('DOMSnapshot.captureSnapshot', {
        computedStyles: [],
      });
      const renderedText = documents[0]!.layout.text.map((index) => strings[index] ?? '').join(' ');

      const noteText = exportText({ title: '', tree: parseForeignHtml(html) });
      expect(noteText.match(/\S+/g)).toEqual(renderedText.match(/\S+/g));
    },
  );
  await fc.assert(property, { ...RUN_OPTIONS, numRuns: 40 });
});
