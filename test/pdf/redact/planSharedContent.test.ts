import type { RendererDocument } from '../../../src/pdf/renderer';
import { redactPdf } from '../../../src/pdf/tools/redactPdf';
import { buildLabeledPdf, formatFormXObject, type PdfSyntax } from '../../support/buildLabeledPdf';
import { formatStream } from '../../support/buildPdf';
import { readAllContent, readPageTexts } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';

// Node has no canvas. A JPEG of this length is larger than the lossless picture, so it is not used.
jest.mock('../../../src/pdf/image/offscreenCanvas', () => ({
  toPixels: () => undefined,
  encodeImageFile: async () => new Uint8Array(1000),
}));

const MARKED_DATA = 'Marlowe';
/** From 60 to 119 points across, and from 589 to 674 points up. */
const AREA = { pageIndex: 0, x: 0.1, y: 0.2, width: 0.1, height: 0.1 };
const TEXT_CONTENT = `BT/F 9 Tf 72 600 Td(${MARKED_DATA})Tj ET`;
const OBJECTS = {
  image: formatStream(
    MARKED_DATA,
    '/Subtype/Image/Width 1/Height 7/BitsPerComponent 8/ColorSpace/DeviceGray',
  ),
  form: formatFormXObject(TEXT_CONTENT),
  save: formatStream('q'),
  restore: formatStream('Q'),
};
const BLANK_DOCUMENT = {
  pageCount: 3,
  readPageLayout: async () => ({ width: 595, height: 842, words: [], croppedText: '' }),
  renderPagePixels: async () => ({
    bytes: new Uint8Array(4),
    widthPixels: 1,
    heightPixels: 1,
    widthPoints: 595,
    heightPoints: 842,
  }),
  close() {},
} as unknown as RendererDocument;

async function redactArea(pages: PdfSyntax['pages'], objects: PdfSyntax['objects'] = {}) {
  const pdf = buildLabeledPdf({
    resources: '/XObject<</Image @image/Form @form>>',
    pages,
    objects: { ...OBJECTS, ...objects },
  });
  const options = { terms: [], skippedMatchIds: [], areas: [AREA] };
  const { output } = await runTool((context) => redactPdf(createPdfInput(pdf), options, context), {
    renderer: { openDocument: async () => BLANK_DOCUMENT },
  });
  return output;
}

describe('marked content is removed from beyond the edge of a page that shares', () => {
  test('a long image', async () => {
    const output = await redactArea({
      1: { content: '595 0 0 1684 0 -842 cm/Image Do' },
      2: { content: '595 0 0 1684 0 0 cm/Image Do' },
    });

    expect(readAllContent(output)).not.toContain(MARKED_DATA);
  });

  test('a form', async () => {
    const output = await redactArea({
      1: { content: '/Form Do' },
      2: { content: '1 0 0 1 -300 0 cm/Form Do' },
    });

    expect(readAllContent(output)).not.toContain(MARKED_DATA);
  });

  test('a content stream', async () => {
    const output = await redactArea(
      { 1: { content: TEXT_CONTENT } },
      { page2: '<</Type/Page/Parent @pages/Contents @content1/CropBox[300 0 595 842]>>' },
    );

    expect(readAllContent(output)).not.toContain(MARKED_DATA);
  });
});

describe('a page keeps its text if it shares only', () => {
  test('a background that it shows whole', async () => {
    const page = { content: '595 0 0 842 0 0 cm/Image Do' };

    const output = await redactArea({ 1: page, 2: page });

    expect(await readPageTexts(output)).toEqual(['', 'Page 2', 'Page 3']);
  });

  test('the streams that save and restore the graphics state', async () => {
    const output = await redactArea(
      {},
      {
        page1: '<</Type/Page/Parent @pages/Contents[@save @content1 @restore]>>',
        page2:
          '<</Type/Page/Parent @pages/Contents[@save @content2 @restore]/CropBox[0 700 595 842]>>',
      },
    );

    expect(await readPageTexts(output)).toEqual(['', 'Page 2', 'Page 3']);
  });
});
