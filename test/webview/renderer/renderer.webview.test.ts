import { createMemorySource, type ByteSource } from '../../../src/utils/byteStreams';
import { buildPdf, formatStream, toBytes } from '../../support/buildPdf';
import { buildJpeg, createQuadrants, QUADRANT_GRAYS } from '../../support/buildImages';
import { buildImagePdf, buildSinglePagePdf } from '../../support/buildSinglePagePdf';
import {
  measureInkMargins,
  readQuadrantGrays,
  renderPixels,
  setUpRenderer,
} from '../../support/pagePixels';

const renderer = setUpRenderer();
const GRAY_IMAGE_ENTRIES = '/Width 16/Height 16/BitsPerComponent 8/ColorSpace/DeviceGray';
// The four gray quadrants at 16 by 16 pixels.
const JPEG_2000 = Buffer.from(
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAEAAAABAAAQcHAAAAAAAPY29scgEAAAAAABEAAADUanAyY/9P/1EAKQAAAAAAEAAAABAAAAAAAAAAAAAAABAAAAAQAAAAAAAAAAAAAQcBAf9SAAwAAAABAAQEBAAB/1wAEEBASEhQSEhQSEhQSEhQ/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS4w/5AACgAAAAAAVgAB/5PPtAwG/3/H2gU/ACACzwLTw+oGj7QUCPEXr/9/BkJoghvD6gWPtBQXLJSJfwx4OQhPw+oIj7QkIW4MxU04SEkA1Mc3oHjBCuP/2Q==',
  'base64',
);

test('draws a thumbnail whose longer edge has the requested length', async () => {
  const document = await renderer.openDocument(
    createMemorySource(await buildPdf({ pageCount: 3 })),
  );

  expect(await document.renderThumbnail(2, 200)).toEqual({
    uri: expect.stringMatching(/^data:image\/jpeg;base64,/),
    widthPixels: 141,
    heightPixels: 200,
  });
});

test.each(['', '<html>Sign in</html>', '%PDF-1.7\n'])('rejects %j as unreadable', async (text) => {
  await expect(renderer.openDocument(createMemorySource(toBytes(text)))).rejects.toMatchObject({
    code: 'unreadable',
  });
});

test('reads only the ranges that a page needs', async () => {
  const pdf = buildSinglePagePdf({ objects: [formatStream('x'.repeat(5_000_000))] });
  const source = createMemorySource(pdf);
  const read = jest.spyOn(source, 'read');

  await (await renderer.openDocument(source)).renderThumbnail(0, 100);

  expect(read.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(200_000);
});

test('fails instead of waiting when the source cannot be read', async () => {
  const source: ByteSource = { size: 100, read: () => Promise.reject(new Error('file is gone')) };

  await expect(renderer.openDocument(source)).rejects.toMatchObject({ code: 'rendererFailed' });
});

test('decodes JPEG 2000 with the bundled wasm', async () => {
  const pdf = buildImagePdf(JPEG_2000, `${GRAY_IMAGE_ENTRIES}/Filter/JPXDecode`);

  expect(readQuadrantGrays(await renderPixels(renderer, pdf))).toEqual(QUADRANT_GRAYS);
});

test('draws a JPEG scan', async () => {
  const raster = createQuadrants();
  const entries = `/Width ${raster.width}/Height ${raster.height}/BitsPerComponent 8`;
  const pdf = buildImagePdf(buildJpeg(raster), `${entries}/ColorSpace/DeviceRGB/Filter/DCTDecode`);

  expect(readQuadrantGrays(await renderPixels(renderer, pdf))).toEqual(QUADRANT_GRAYS);
});

test('draws a fax scan', async () => {
  // In Group 4: a row of 8 white and 8 black pixels, and 15 repetitions of it.
  const data = Uint8Array.of(0x33, 0x17, 0xff, 0xff, 0xff, 0xf0, 0x01, 0x00, 0x10);
  const pdf = buildImagePdf(
    data,
    '/Width 16/Height 16/BitsPerComponent 1/ColorSpace/DeviceGray/Filter/CCITTFaxDecode/DecodeParms<</K -1/Columns 16>>',
  );

  expect(readQuadrantGrays(await renderPixels(renderer, pdf))).toEqual([255, 0, 255, 0]);
});

const INVERTING_FUNCTION = '<</FunctionType 2/Domain[0 1]/N 1/C0[1]/C1[0]>>';

test.each([
  ['luminosity', '/S/Luminosity', [255, 255, 170, 170]],
  ['luminosity with a backdrop', '/S/Luminosity/BC[1]', [0, 0, 170, 170]],
  ['inverted luminosity', `/S/Luminosity/BC[0]/TR${INVERTING_FUNCTION}`, [0, 0, 85, 85]],
  ['alpha', '/S/Alpha', [255, 255, 0, 0]],
])('draws black through a soft mask of %s', async (_description, maskEntries, expectedGrays) => {
  const pdf = buildSinglePagePdf({
    pageEntries: `/MediaBox[0 0 100 100]/Resources<</ExtGState<</G<</SMask<<${maskEntries}/G 5 0 R>>>>>>>>`,
    content: '/G gs 0 0 100 100 re f',
    objects: [
      formatStream(
        '0.333 g 0 0 100 50 re f',
        '/Subtype/Form/BBox[0 0 100 100]/Group<</S/Transparency/CS/DeviceGray>>',
      ),
    ],
  });

  expect(readQuadrantGrays(await renderPixels(renderer, pdf))).toEqual(expectedGrays);
});

test.each([
  ['standard font', '/Subtype/Type1/BaseFont/ZapfDingbats', '(n)'],
  [
    'CMap',
    '/Subtype/Type0/BaseFont/HeiseiMin-W3/Encoding/UniJIS-UCS2-H/DescendantFonts[<</Subtype/CIDFontType0/BaseFont/HeiseiMin-W3' +
      '/CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>/FontDescriptor<</FontName/HeiseiMin-W3/Flags 6>>>>]',
    '<0048>',
  ],
])('draws text that needs a bundled %s', async (_description, fontEntries, text) => {
  const pdf = buildSinglePagePdf({
    pageEntries: `/MediaBox[0 0 200 200]/Resources<</Font<</F1<<${fontEntries}>>>>>>`,
    content: `BT /F1 100 Tf 50 50 Td ${text} Tj ET`,
  });

  expect(measureInkMargins(await renderPixels(renderer, pdf)).bottom).toBeCloseTo(50, -1);
});

test('draws an annotation that shows only on screen', async () => {
  const pdf = buildSinglePagePdf({
    pageEntries:
      '/MediaBox[0 0 100 100]/Annots[<</Subtype/Stamp/Rect[10 10 90 90]/AP<</N 5 0 R>>>>]',
    objects: [formatStream('0 0 1 1 re f', '/Subtype/Form/BBox[0 0 1 1]')],
  });

  expect(measureInkMargins(await renderPixels(renderer, pdf))).toEqual({
    left: 10,
    top: 10,
    right: 10,
    bottom: 10,
  });
});

describe.each([
  `${GRAY_IMAGE_ENTRIES}/Filter/DCTDecode`,
  `${GRAY_IMAGE_ENTRIES}/Filter/JPXDecode`,
  `${GRAY_IMAGE_ENTRIES}/Filter/FlateDecode`,
  `${GRAY_IMAGE_ENTRIES}/Filter/UnknownDecode`,
  '/Width 16/Height 16/ImageMask true/Filter/DCTDecode',
  '/ColorSpace/DeviceGray',
])('an undecodable image with %s', (entries) => {
  const pdf = buildImagePdf(toBytes('this is not image data at all'), entries);

  test('fails the page image', async () => {
    await expect(renderPixels(renderer, pdf)).rejects.toMatchObject({
      code: 'pageUndecodable',
      params: { page: 1 },
    });
  });

  test('does not fail the thumbnail', async () => {
    const document = await renderer.openDocument(createMemorySource(pdf));

    expect(await document.renderThumbnail(0, 90)).toMatchObject({ widthPixels: 90 });
  });
});

test('draws a page that names an XObject which does not exist', async () => {
  const pdf = buildSinglePagePdf({ content: '/Missing Do 0 0 400 300 re f' });

  expect(readQuadrantGrays(await renderPixels(renderer, pdf))).toEqual([255, 255, 0, 0]);
});

test('lowers the resolution of a page that exceeds the canvas limit', async () => {
  const pdf = buildSinglePagePdf({ pageEntries: '/MediaBox[0 0 14400 14400]' });
  const document = await renderer.openDocument(createMemorySource(pdf));

  const { widthPixels, widthPoints } = await document.renderPageImage({
    pageIndex: 0,
    dotsPerInch: 200,
    jpegQuality: 0.5,
  });

  expect([widthPixels, widthPoints]).toEqual([4096, 14400]);
});

test('lowers the resolution of a text that exceeds the canvas limit', async () => {
  const mask = await renderer.drawTextMask({ text: 'Ж'.repeat(100), pixelsPerEm: 800 });

  expect(mask.widthPixels).toBeLessThanOrEqual(16_384);
  expect(mask.widthPixels / mask.pixelsPerEm).toBeGreaterThan(50);
});
