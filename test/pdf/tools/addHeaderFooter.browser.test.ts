import { addHeaderFooter, type HeaderFooterOptions } from '../../../src/pdf/tools/addHeaderFooter';
import { buildPdf, toText } from '../../support/buildPdf';
import { buildSinglePagePdf } from '../../support/buildSinglePagePdf';
import { measureInkMargins, renderPixels, setUpRenderer } from '../../support/pagePixels';
import { readPageTexts } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';

const renderer = setUpRenderer();

async function stampPdf(
  texts: Partial<HeaderFooterOptions>,
  pdf = buildSinglePagePdf(),
): Promise<Uint8Array> {
  const options = { header: '', footer: '', ...texts };
  const { output } = await runTool(
    (context) => addHeaderFooter(createPdfInput(pdf), options, context),
    { renderer },
  );
  return output;
}

test('adds the header and the footer to every page', async () => {
  const output = await stampPdf({ header: 'Top', footer: 'End' }, await buildPdf({ pageCount: 2 }));

  expect(await readPageTexts(output)).toEqual(['Page 1 Top End', 'Page 2 Top End']);
});

test('keeps a margin of 24 points above the header and below the footer', async () => {
  const output = await stampPdf({ header: 'Typing', footer: 'Typing' });

  const { top, bottom } = measureInkMargins(await renderPixels(renderer, output));

  expect(Math.abs(top - 24)).toBeLessThanOrEqual(1);
  expect(Math.abs(bottom - 24)).toBeLessThanOrEqual(1);
});

test.each([') Tj (draft \\ <7> %', 'Café – “5 €”'])('writes %s as real text', async (header) => {
  const output = await stampPdf({ header });

  expect(await readPageTexts(output)).toEqual([header]);
  expect(toText(output)).not.toContain('/ImageMask');
});

test('composes accents and turns line breaks into spaces', async () => {
  expect(await readPageTexts(await stampPdf({ header: 'Cafe\u0301\r\nmenu' }))).toEqual([
    'Café menu',
  ]);
});

describe.each(['Łódź ₹500', 'Копия', '机密', 'Done ✅'])('the text %s', (footer) => {
  test('is drawn centered in the margin', async () => {
    const margins = measureInkMargins(await renderPixels(renderer, await stampPdf({ footer })));

    expect(Math.abs(margins.left - margins.right)).toBeLessThanOrEqual(2);
    expect(Math.abs(margins.bottom - 24)).toBeLessThanOrEqual(3);
  });

  test('stays searchable', async () => {
    expect(await readPageTexts(await stampPdf({ footer }))).toEqual([footer]);
  });
});

test.each(['טיוטה סודית', 'سري للغاية', 'עותק 12 מתוך 30', 'Confidential draft טיוטה'])(
  'the right-to-left text %s is extracted in reading order',
  async (footer) => {
    expect(await readPageTexts(await stampPdf({ footer }))).toEqual([footer]);
  },
);

test.each(['W', 'Ж'])('shrinks 100 letters %s to the space between the margins', async (letter) => {
  const output = await stampPdf({ header: letter.repeat(100) });

  const { left, right } = measureInkMargins(await renderPixels(renderer, output));

  expect(Math.abs(left - 24)).toBeLessThanOrEqual(1);
  expect(Math.abs(right - 24)).toBeLessThanOrEqual(1);
});

test('stores the picture of a text once for all pages', async () => {
  const output = await stampPdf({ footer: 'Копия' }, await buildPdf({ pageCount: 20 }));

  expect(toText(output).match(/\/ImageMask/g)).toHaveLength(1);
});
