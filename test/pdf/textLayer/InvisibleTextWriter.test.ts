import { PDFDocument, PDFName } from 'pdf-lib/cjs';

import { registerContent } from '../../../src/pdf/contentStream';
import type { WordPlacement } from '../../../src/pdf/text/pageLayout';
import { InvisibleTextWriter } from '../../../src/pdf/textLayer/InvisibleTextWriter';
import { readLayout, readLayoutText } from '../../support/readLayout';
import { readPageTexts } from '../../support/readPdf';

const PLACEMENT = { x: 50, y: 100, angle: 0, width: 60, ascent: 8, descent: 2 };

async function buildPdfWithWords(words: WordPlacement[]) {
  const document = await PDFDocument.create();
  const page = document.addPage([400, 600]);
  const writer = new InvisibleTextWriter(document.context);
  page.node.setXObject(PDFName.of('Text'), writer.createForm(words, page.getSize()));
  page.node.addContentStream(registerContent(document.context, '/Text Do'));
  writer.finishFont();
  return document.save();
}

test.each(['Zażółć(1)', 'Привет', '東京都', 'שלום', '𠮷野家'])(
  'pdf.js extracts %s',
  async (text) => {
    const bytes = await buildPdfWithWords([{ ...PLACEMENT, text }]);

    expect(await readPageTexts(bytes)).toEqual([text]);
  },
);

test('a word has the position, direction and width that it was given', async () => {
  const bytes = await buildPdfWithWords([{ ...PLACEMENT, text: 'skewed', angle: 0.5 }]);

  expect((await readLayout(bytes)).words).toMatchObject([
    { x: 50, y: 100, angle: expect.closeTo(0.5), width: expect.closeTo(60) },
  ]);
});

test('words that touch stay separate', async () => {
  const bytes = await buildPdfWithWords([
    { ...PLACEMENT, text: 'first' },
    { ...PLACEMENT, text: 'second', x: 110 },
  ]);

  expect(await readLayoutText(bytes)).toBe('first second');
});
