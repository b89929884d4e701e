import { addWatermark, type WatermarkOptions } from '../../../src/pdf/tools/addWatermark';
import { packSamples } from '../../support/buildImages';
import { buildPdf } from '../../support/buildPdf';
import { buildSinglePagePdf } from '../../support/buildSinglePagePdf';
import { measureInkMargins, renderPixels, setUpRenderer } from '../../support/pagePixels';
import { readPages, readPageTexts } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';

const renderer = setUpRenderer();

async function stampPdf(
  overrides: Partial<WatermarkOptions>,
  pdf = buildSinglePagePdf(),
): Promise<Uint8Array> {
  const options: WatermarkOptions = { text: 'DRAFT', opacity: 0.3, size: 'medium', ...overrides };
  const { output } = await runTool(
    (context) => addWatermark(createPdfInput(pdf), options, context),
    { renderer },
  );
  return output;
}

async function measureWatermark(overrides: Partial<WatermarkOptions>) {
  return measureInkMargins(await renderPixels(renderer, await stampPdf(overrides)));
}

test('adds the text to every page', async () => {
  const output = await stampPdf({}, await buildPdf({ pageCount: 2 }));

  expect(await readPageTexts(output)).toEqual(['Page 1 DRAFT', 'Page 2 DRAFT']);
});

test.each([0, 90, 180, 270])('rises at 45 degrees on a page rotated by %i', async (rotation) => {
  const pdf = buildSinglePagePdf({ pageEntries: `/MediaBox[0 0 400 600]/Rotate ${rotation}` });

  const [angle] = await readPages(await stampPdf({}, pdf), async (page) => {
    const item = (await page.getTextContent()).items.find((candidate) => 'str' in candidate)!;
    const [run, fall] = pdfjs.Util.transform(
      page.getViewport({ scale: 1 }).transform,
      item.transform,
    );
    return (Math.atan2(-fall, run) * 180) / Math.PI;
  });

  expect(angle).toBeCloseTo(45);
});

test.each(['H', 'HIGH', 'W'.repeat(50), 'Ж'.repeat(50)])(
  'centers %s inside the page',
  async (text) => {
    const { left, top, right, bottom } = await measureWatermark({ text, size: 'large' });

    expect(Math.abs(left - right)).toBeLessThanOrEqual(10);
    expect(Math.abs(top - bottom)).toBeLessThanOrEqual(10);
    expect(left).toBeGreaterThan(10);
    expect(left).toBeLessThan(100);
  },
);

test('each size leaves a narrower margin than the one before', async () => {
  const small = await measureWatermark({ size: 'small' });
  const medium = await measureWatermark({ size: 'medium' });
  const large = await measureWatermark({ size: 'large' });

  expect(medium.left).toBeLessThan(small.left);
  expect(large.left).toBeLessThan(medium.left);
});

test.each([
  ['H', 0.3, 209],
  ['H', 1, 102],
  ['Ж', 0.3, 209],
])('draws %s at opacity %d as gray %i', async (text, opacity, expectedGray) => {
  const pixels = await renderPixels(renderer, await stampPdf({ text, opacity }));

  const darkestSample = packSamples(pixels).reduce((first, second) => Math.min(first, second));

  expect(Math.abs(darkestSample - expectedGray)).toBeLessThanOrEqual(4);
});

test('adds less than 100 bytes for each page', async () => {
  const pdf = await buildPdf({ pageCount: 200 });

  expect((await stampPdf({}, pdf)).length - pdf.length).toBeLessThan(200 * 100);
});
