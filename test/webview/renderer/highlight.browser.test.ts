import { buildSinglePagePdf } from '../../support/buildSinglePagePdf';
import { renderPixels, setUpRenderer } from '../../support/pagePixels';

const renderer = setUpRenderer();

test('a highlight that names no color is yellow, so that it hides no text', async () => {
  const highlight = '/Subtype/Highlight/Rect[0 0 99 99]/QuadPoints[0 99 99 99 0 0 99 0]';
  const pdf = buildSinglePagePdf({ pageEntries: `/MediaBox[0 0 99 99]/Annots[<<${highlight}>>]` });

  const { getPixel } = await renderPixels(renderer, pdf);

  expect(getPixel(50, 50)).toEqual([255, 255, 0].map((value) => expect.closeTo(value, -1)));
});
