import { addHeaderFooter } from '../../../src/pdf/tools/addHeaderFooter';
import { addPageNumbers } from '../../../src/pdf/tools/addPageNumbers';
import { buildRawPdf, formatStream, toText } from '../../support/buildPdf';
import { buildSinglePagePdf } from '../../support/buildSinglePagePdf';
import { measureInkMargins, renderPixels, setUpRenderer } from '../../support/pagePixels';
import { readPages, readPageTexts } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';

const renderer = setUpRenderer();

async function addFooter(pdf: Uint8Array, footer = 'Footer'): Promise<Uint8Array> {
  const { output } = await runTool((context) =>
    addHeaderFooter(createPdfInput(pdf), { header: '', footer }, context),
  );
  return output;
}

/** Resolves with the position of each text on the first page, as pdf.js shows that page. */
async function readTextPositions(pdf: Uint8Array) {
  const [positions] = await readPages(pdf, async (page) => {
    const viewport = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    return Array.from(items).flatMap((item) => {
      if (!('str' in item) || item.str.trim() === '') return [];
      const [a, b, c, d, x, y] = pdfjs.Util.transform(viewport.transform, item.transform);
      return {
        text: item.str,
        isUpright: a > 0 && b === 0 && c === 0 && d < 0,
        fontSize: Math.round(a),
        centerOffset: Math.round(Math.abs(x + (item.width * page.userUnit - viewport.width) / 2)),
        baselineHeight: Math.round(viewport.height - y),
      };
    });
  });
  return positions!;
}

const EXPECTED_FOOTER = {
  text: 'Footer',
  isUpright: true,
  fontSize: 10,
  centerOffset: 0,
  baselineHeight: 26,
};

test.each([
  '/MediaBox[0 0 400 600]',
  '/MediaBox[0 0 400 600]/CropBox[30 50 330 500]/Rotate 90',
  '/MediaBox[0 0 400 600]/CropBox[30 50 330 500]/Rotate 180',
  '/MediaBox[0 0 400 600]/CropBox[30 50 330 500]/Rotate -90',
  '/MediaBox[-100 200 300 800]',
  '/MediaBox[400 600 0 0]',
  '/MediaBox[0 0 400 600]/CropBox[-50 -50 300 900]',
  '/MediaBox[0 0 400 600]/CropBox[700 700 900 900]',
  '/MediaBox[0 0 40 60]/UserUnit 10/Rotate 90',
  '/MediaBox[0 0 400]',
  '',
])('a stamp is upright and centered on a page with "%s"', async (pageEntries) => {
  const output = await addFooter(buildSinglePagePdf({ pageEntries }));

  expect(await readTextPositions(output)).toEqual([EXPECTED_FOOTER]);
});

test.each([
  ['an unrestored flip', '1 0 0 -1 0 600 cm'],
  ['15 unclosed saves', '0.9 0 0 0.9 5 5 cm q '.repeat(15)],
  ['excess restores', 'Q Q Q Q 2 0 0 2 0 0 cm'],
  ['a clip', '0 500 10 10 re W n'],
  ['text state', '3 Tr 20 Tc 50 Tz 9 Ts'],
  ['a final comment', '2 0 0 2 0 0 cm % no line end'],
])('a stamp is unaffected by content that leaves %s', async (_description, content) => {
  const expectedPixels = await renderPixels(renderer, await addFooter(buildSinglePagePdf()));

  const pixels = await renderPixels(renderer, await addFooter(buildSinglePagePdf({ content })));

  expect(measureInkMargins(pixels)).toEqual(measureInkMargins(expectedPixels));
});

test.each([0, 0.3, 0.6, 1])('a stamp has contrast on a page of gray %d', async (gray) => {
  const output = await addFooter(buildSinglePagePdf({ content: `${gray} g 0 0 400 600 re f` }));

  const { getPixel } = await renderPixels(renderer, output);

  const footerRow = Array.from({ length: 400 }, (_, x) => getPixel(x, 571)[1]!);
  expect(Math.max(...footerRow) - Math.min(...footerRow)).toBeGreaterThan(128);
});

test('a stamp stays inside a very small page', async () => {
  const output = await addFooter(buildSinglePagePdf({ pageEntries: '/MediaBox[0 0 40 30]' }));

  expect(await readTextPositions(output)).toEqual([
    { ...EXPECTED_FOOTER, fontSize: 2, baselineHeight: 5 },
  ]);
});

test('inherited resources keep their entries, and a page without content is stamped', async () => {
  const pdf = buildRawPdf([
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R 4 0 R]/Count 2/MediaBox[0 0 400 600]/Resources<</XObject<</Stamp1 6 0 R>>>>>>',
    '<</Type/Page/Parent 2 0 R/Contents[5 0 R]>>',
    '<</Type/Page/Parent 2 0 R>>',
    formatStream('/Stamp1 Do'),
    formatStream(
      'BT /F1 12 Tf 50 500 Td (Body) Tj ET',
      '/Subtype/Form/BBox[0 0 400 600]/Resources<</Font<</F1<</Subtype/Type1/BaseFont/Courier>>>>>>',
    ),
  ]);

  expect(await readPageTexts(await addFooter(pdf))).toEqual(['Body Footer', 'Footer']);
});

test('pages that share one /Contents array get their own stamps', async () => {
  const page = '<</Type/Page/Parent 2 0 R/MediaBox[0 0 400 600]/Contents 5 0 R>>';
  const pdf = buildRawPdf([
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R 4 0 R]/Count 2>>',
    page,
    page,
    '[6 0 R]',
    formatStream(''),
  ]);

  const { output } = await runTool((context) =>
    addPageNumbers(createPdfInput(pdf), { format: 'n', startNumber: 1 }, context),
  );

  expect(await readPageTexts(output)).toEqual(['1', '2']);
});

test('a second stamp in the same margin goes one line above the first', async () => {
  const output = await addFooter(await addFooter(buildSinglePagePdf()), 'Second');

  expect(await readTextPositions(output)).toEqual([
    EXPECTED_FOOTER,
    { ...EXPECTED_FOOTER, text: 'Second', baselineHeight: 39 },
  ]);
});

test('stamping again does not nest the content deeper', async () => {
  const countSaves = (pdf: Uint8Array) => toText(pdf).match(/^q$/gm)?.length;

  const output = await addFooter(await addFooter(await addFooter(buildSinglePagePdf())));

  expect(countSaves(output)).toBe(20);
});

test('saves and restores stay balanced', async () => {
  const text = toText(await addFooter(await addFooter(buildSinglePagePdf())));

  expect(text.match(/\bQ\b/g)).toHaveLength(text.match(/\bq\b/g)!.length);
});

test('a stamp is marked as an artifact', async () => {
  const output = await addFooter(buildSinglePagePdf());

  const [content] = await readPages(output, (page) =>
    page.getTextContent({ includeMarkedContent: true }),
  );

  expect(content!.items[0]).toMatchObject({ tag: 'Artifact' });
});
