import { measureDrawnImages } from '../../../src/pdf/compress/measureDrawnImages';
import { openPdf } from '../../../src/pdf/core/openPdf';
import { buildLabeledPdf, formatFormXObject, type PdfSyntax } from '../../support/buildLabeledPdf';
import { formatStream } from '../../support/buildPdf';
import { createPdfInput } from '../../support/runTool';

const DRAW_IMAGE = 'q 200 0 0 100 0 0 cm /Image Do Q';

async function measureImage({ objects, ...syntax }: PdfSyntax) {
  const pdf = buildLabeledPdf({
    ...syntax,
    resources: '/XObject<</Image @image/Form @form>>/Pattern<</Tile @pattern>>',
    objects: {
      image: formatStream('a', '/Subtype/Image/Width 1/Height 1'),
      form: formatFormXObject(DRAW_IMAGE, '/Matrix[2 0 0 2 0 0]'),
      pattern: formatStream(DRAW_IMAGE, '/PatternType 1/Matrix[3 0 0 3 0 0]/Resources @resources'),
      ...objects,
    },
  });
  const document = await openPdf(createPdfInput(pdf), { reportProgress() {} });
  const [size] = (await measureDrawnImages(document)).values();
  return size && [size.width, size.height].map(Math.round);
}

test.each<[string, PdfSyntax['pages'], number[]]>([
  ['on a cropped page', { 1: { content: DRAW_IMAGE, entries: '/CropBox[0 0 9 9]' } }, [200, 100]],
  ['turned', { 1: { content: `0 1 -1 0 0 0 cm ${DRAW_IMAGE}` } }, [200, 100]],
  ['after a restored scale', { 1: { content: `q 9 0 0 9 0 0 cm Q ${DRAW_IMAGE}` } }, [200, 100]],
  ['in large user units', { 1: { content: DRAW_IMAGE, entries: '/UserUnit 10' } }, [2000, 1000]],
  ['in a scaled form', { 1: { content: '.25 0 0 .25 0 0 cm/Form Do' } }, [100, 50]],
  ['at two sizes', { 1: { content: DRAW_IMAGE }, 3: { content: '/Form Do' } }, [400, 200]],
  ['by a pattern', { 1: { content: '5 0 0 5 0 0 cm /Pattern cs /Tile scn' } }, [600, 300]],
])('measures an image that is drawn %s', async (_description, pages, expectedSize) => {
  expect(await measureImage({ pages })).toEqual(expectedSize);
});

test("measures an image in an annotation at the annotation's size", async () => {
  const size = await measureImage({
    pages: { 1: { entries: '/Annots[<</Subtype/Stamp/Rect[0 0 50 25]/AP<</N @stamp>>>>]' } },
    objects: { stamp: formatStream(DRAW_IMAGE, '/BBox[0 0 200 100]/Resources @resources') },
  });

  expect(size).toEqual([50, 25]);
});

test('measures an image in a form that draws itself', async () => {
  const size = await measureImage({
    pages: { 1: { content: '/Form Do' } },
    objects: { form: formatFormXObject(`${DRAW_IMAGE} 2 0 0 2 0 0 cm /Form Do`) },
  });

  expect(size).toEqual([200, 100]);
});

test('takes an image to be huge if a page that may draw it cannot be decoded', async () => {
  const size = await measureImage({
    pages: { 1: { content: DRAW_IMAGE } },
    objects: { content2: formatStream('?', '/Filter/Unknown') },
  });

  expect(size![0]).toBeGreaterThan(100_000);
});
