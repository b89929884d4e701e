import { addHeaderFooter } from '../../../src/pdf/tools/addHeaderFooter';
import { addPageNumbers } from '../../../src/pdf/tools/addPageNumbers';
import { addWatermark } from '../../../src/pdf/tools/addWatermark';
import { buildLabeledPdf } from '../../support/buildLabeledPdf';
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
  ['40 unclosed saves', '0.9 0 0 0.9 5 5 cm q '.repeat(40)],
  ['30 excess restores', `${'Q '.repeat(30)}2 0 0 2 0 0 cm`],
  ['an open string', 'q 0.1 0 0 0.1 0 0 cm BT (cut (off\\'],
  ['an open array and hexadecimal string', 'BT [(a) 3 <41'],
  ['an open dictionary', '/Span <</MCID 0'],
  ['an unpainted clipping path', '0 0 10 10 re W'],
  [
    'a save after an inline image that holds a parenthesis',
    'q 0 0 0 0 0 0 cm BI /W 4/H 1/BPC 8/CS/G ID (Q Q EI Q 0.1 0 0 0.1 0 0 cm q',
  ],
  ['a clip', '0 500 10 10 re W n'],
  ['text state', '3 Tr 20 Tc 50 Tz 9 Ts'],
  ['a final comment', '2 0 0 2 0 0 cm % no line end'],
])('a stamp is unaffected by content that leaves %s', async (_description, content) => {
  const expectedPixels = await renderPixels(renderer, await addFooter(buildSinglePagePdf()));

  const pixels = await renderPixels(renderer, await addFooter(buildSinglePagePdf({ content })));

  expect(measureInkMargins(pixels)).toEqual(measureInkMargins(expectedPixels));
});

test('a stamp shows after content that ends inside a hidden layer', async () => {
  const pdf = buildLabeledPdf({
    pageCount: 1,
    catalog: '/OCProperties<</OCGs[@layer]/D<</OFF[@layer]>>>>',
    resources: '/Properties<</Layer @layer>>',
    pages: { 1: { content: '/OC/Layer BDC' } },
    objects: { layer: '<</Type/OCG/Name(Hidden)>>' },
  });

  const pixels = await renderPixels(renderer, await addFooter(pdf));

  expect(measureInkMargins(pixels).bottom).toBeLessThan(30);
});

test('a page whose content cannot be decoded is named', async () => {
  const content2 = formatStream('x\x9c\xff\xff\xff', '/Filter/FlateDecode');

  await expect(addFooter(buildLabeledPdf({ objects: { content2 } }))).rejects.toMatchObject({
    code: 'unreadable',
    params: { pageNumber: 2 },
  });
});

describe('over an annotation', () => {
  function buildAnnotatedPdf(entries: string, appearance = '1 g 0 0 50 80 re f'): Uint8Array {
    return buildSinglePagePdf({
      pageEntries: `/MediaBox[0 0 400 600]/Annots[<</F 4/Rect[-5 -5 405 605]${entries}>>]`,
      objects: [formatStream(appearance, '/BBox[0 0 50 80]/Matrix[0 1 -1 0 7 9]')],
    });
  }

  async function measureWatermarkGray(pdf: Uint8Array): Promise<number> {
    const { output } = await runTool((context) =>
      addWatermark(createPdfInput(pdf), { text: 'I', opacity: 0.3, size: 'large' }, context),
    );
    return (await renderPixels(renderer, output)).getPixel(200, 300)[1]!;
  }

  test.each([
    ['a text field', '/Subtype/Widget/FT/Tx/T(a)/AP<</N 5 0 R>>'],
    ['a check box', '/Subtype/Widget/FT/Btn/T(a)/V/Yes/AS/Yes/AP<</N<</Yes 5 0 R>>>>'],
    ['a field without an appearance', '/Subtype/Widget/FT/Tx/T(a)/MK<</BG[1]>>'],
    ['a stamp comment', '/Subtype/Stamp/AP<</N 5 0 R>>'],
    ['a rectangle without an appearance', '/Subtype/Square/C[1 1 1]/IC[1 1 1]'],
  ])('a stamp shows on %s that covers the page', async (_description, entries) => {
    const expectedPixels = await renderPixels(renderer, await addFooter(buildSinglePagePdf()));

    const pixels = await renderPixels(renderer, await addFooter(buildAnnotatedPdf(entries)));

    expect(measureInkMargins(pixels)).toEqual(measureInkMargins(expectedPixels));
  });

  test.each([
    ['opaque', '1 g 0 0 50 80 re f'],
    ['transparent', '0 0 1 1 re f'],
  ])('a watermark keeps its opacity where the annotation is %s', async (_, appearance) => {
    const expectedGray = await measureWatermarkGray(buildSinglePagePdf());
    const pdf = buildAnnotatedPdf('/Subtype/Stamp/AP<</N 5 0 R>>', appearance);

    expect(await measureWatermarkGray(pdf)).toBeCloseTo(expectedGray, -1);
    expect(expectedGray).toBeLessThan(230);
  });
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

  const pdf = buildSinglePagePdf({ content: '0.5 g' });

  const output = await addFooter(await addFooter(await addFooter(pdf)));

  expect(countSaves(output)).toBe(1);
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
