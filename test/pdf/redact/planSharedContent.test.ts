import type { RendererDocument } from '../../../src/pdf/renderer';
import { redactPdf } from '../../../src/pdf/tools/redactPdf';
import {
  buildLabeledPdf,
  formatAnnotation,
  formatFormXObject,
  type PdfSyntax,
} from '../../support/buildLabeledPdf';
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
const IMAGE_ENTRIES = '/Subtype/Image/Width 1/Height 7/BitsPerComponent 8/ColorSpace/DeviceGray';
const PATTERN_ENTRIES =
  '/PatternType 1/PaintType 1/TilingType 1/BBox[0 0 595 842]/XStep 595/YStep 842';
const RESOURCES = `/XObject<</Image @image/Copy @copy/Masked @masked/Masked2 @masked2/Form @form/Outer @outer/Loop @loop>>
  /Pattern<</Tile @pattern>>/Properties<</Layer @layer>>
  /ExtGState<</Clear<</ca 0>>/Mask<</SMask<</S/Luminosity/G @form>>>>>>`;
const OBJECTS = {
  image: formatStream(MARKED_DATA, IMAGE_ENTRIES),
  copy: formatStream(MARKED_DATA, IMAGE_ENTRIES),
  masked: formatStream('1111111', `${IMAGE_ENTRIES}/SMask @image`),
  masked2: formatStream('2222222', `${IMAGE_ENTRIES}/SMask @image`),
  form: formatFormXObject(TEXT_CONTENT),
  outer: formatFormXObject('/Form Do'),
  loop: formatFormXObject('/Loop Do'),
  appearance: formatFormXObject(TEXT_CONTENT, '/Resources<</Font<</F @font>>>>'),
  pattern: formatStream(
    '595 0 0 842 0 0 cm/Image Do',
    `${PATTERN_ENTRIES}/Resources<</XObject<</Image @image>>>>`,
  ),
  layer: '<</Type/OCG/Name(Hidden)>>',
  text: formatStream(TEXT_CONTENT),
  save: formatStream('q'),
  restore: formatStream('Q'),
};
const IMAGE = 'q 595 0 0 842 0 0 cm/Image Do Q';
const PATTERN = '/Pattern cs/Tile scn 0 0 595 842 re f';
const LOWER_HALF_CLIP = '0 0 595 421 re W n';
const WHITE_BOX = '1 g 70 595 40 20 re f';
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
    resources: RESOURCES,
    pages,
    objects: { ...OBJECTS, ...objects },
  });
  const options = { terms: [], skippedMatchIds: [], areas: [AREA] };
  const { output } = await runTool((context) => redactPdf(createPdfInput(pdf), options, context), {
    renderer: { openDocument: async () => BLANK_DOCUMENT },
  });
  return output;
}

function drawOnTwoPages(first: string, second: string): PdfSyntax['pages'] {
  return { 1: { content: first }, 2: { content: second } };
}

function formatStamp(entries = ''): { entries: string } {
  return {
    entries: `/Annots[<</Subtype/Stamp/Rect[0 0 595 842]/AP<</N @appearance>>${entries}>>]`,
  };
}

function describeField(secondWidgetEntries: string): [PdfSyntax['pages'], PdfSyntax['objects']] {
  return [
    { 1: { entries: '/Annots[@first]' }, 2: { entries: '/Annots[@second]' } },
    {
      catalog: '<</Type/Catalog/Pages @pages/AcroForm<</Fields[@field]>>>>',
      field: `<</FT/Tx/T(name)/V(${MARKED_DATA})/Kids[@first @second]>>`,
      first: formatAnnotation('Widget', '/Parent @field'),
      second: formatAnnotation('Widget', `/Parent @field${secondWidgetEntries}`),
    },
  ];
}

describe('marked content is gone if another page holds it', () => {
  test.each([
    ['beyond its edge, in an image', IMAGE, '595 0 0 1684 0 0 cm/Image Do'],
    ['beyond its edge, in a form', '/Form Do', '1 0 0 1 -300 0 cm/Form Do'],
    ['outside a clip', IMAGE, `${LOWER_HALF_CLIP} ${IMAGE}`],
    ['in the hole of a clip', IMAGE, `0 0 595 842 re 50 580 80 100 re W* n ${IMAGE}`],
    ['outside a slanted clip', IMAGE, `0 0 m 595 0 l 595 842 l W n ${IMAGE}`],
    ['under a box', '/Form Do', `/Form Do ${WHITE_BOX}`],
    ['under a box, as the marked page does', `/Form Do ${WHITE_BOX}`, `/Form Do ${WHITE_BOX}`],
    ['under a thick line', IMAGE, `${IMAGE} 20 w 60 600 m 120 600 l S`],
    [
      'under an image',
      '/Form Do',
      `/Form Do q 99 0 0 99 50 580 cm BI/W 1/H 1/BPC 8/CS/G ID x EI Q`,
    ],
    ['as a thumbnail', IMAGE, '59 0 0 84 0 0 cm/Image Do'],
    ['without opacity', '/Form Do', '/Clear gs/Form Do'],
    ['as invisible text', '/Form Do', '3 Tr/Form Do'],
    ['in a layer', '/Form Do', '/OC/Layer BDC/Form Do EMC'],
    ['in a nested form', '/Form Do', `${LOWER_HALF_CLIP}/Outer Do`],
    ['in a copy of the image', IMAGE, '595 0 0 1684 0 0 cm/Copy Do'],
    ['in the mask of an image', '595 0 0 842 0 0 cm/Masked Do', '595 0 0 1684 0 0 cm/Masked2 Do'],
    ['in a pattern', IMAGE, `${LOWER_HALF_CLIP} ${PATTERN}`],
    ['in the image of a marked pattern', PATTERN, `${LOWER_HALF_CLIP} ${IMAGE}`],
    ['in a soft mask', '/Mask gs 0 0 595 842 re f', '/Mask gs 0 0 595 421 re f'],
    ['beside a form that draws itself', IMAGE, `${IMAGE} /Loop Do`],
  ])('%s', async (_name, firstContent, secondContent) => {
    const output = await redactArea(drawOnTwoPages(firstContent, secondContent));

    expect(readAllContent(output)).not.toContain(MARKED_DATA);
    expect(await readPageTexts(output)).toEqual(['', '', 'Page 3']);
  });

  test.each<[string, PdfSyntax['pages'], PdfSyntax['objects']]>([
    [
      'beyond its edge, in one of its content streams',
      {},
      {
        page1: '<</Type/Page/Parent @pages/Contents[@content1 @text]>>',
        page2: '<</Type/Page/Parent @pages/Contents[@content2 @text]/CropBox[300 0 595 842]>>',
      },
    ],
    [
      'under a comment',
      {
        1: { content: IMAGE },
        2: { content: IMAGE, entries: `/Annots[${formatAnnotation('Square', '/IC[0]')}]` },
      },
      {},
    ],
    ['in a hidden stamp', { 1: formatStamp(), 2: formatStamp('/F 2') }, {}],
    ['in a hidden widget of the same field', ...describeField('/F 2')],
    [
      'in a form that it lists and never draws',
      { 1: { content: IMAGE }, 2: { entries: '/Resources<</XObject<</Unused @unused>>>>' } },
      { unused: formatFormXObject(IMAGE, '/Resources<</XObject<</Image @image>>>>') },
    ],
  ])('%s', async (_name, pages, objects) => {
    expect(readAllContent(await redactArea(pages, objects))).not.toContain(MARKED_DATA);
  });
});

describe('a page keeps its text if it shares only', () => {
  test.each([
    ['a background that it shows', IMAGE, IMAGE],
    [
      'a background with print beside the mark and a line across it',
      IMAGE,
      `${IMAGE} 0 0 99 99 re f 0 600 m 595 600 l S`,
    ],
    [
      'a background that it shows inside a clip',
      IMAGE,
      `9 9 m 500 9 l 500 800 l 9 800 l h W n ${IMAGE}`,
    ],
    ['a pattern that it shows', PATTERN, PATTERN],
    ['a picture that no mark touches', '99 0 0 99 0 0 cm/Image Do', `${LOWER_HALF_CLIP} ${IMAGE}`],
    [
      'a picture whose marked part the marked page clips',
      `${LOWER_HALF_CLIP} ${IMAGE}`,
      `${LOWER_HALF_CLIP} ${IMAGE}`,
    ],
  ])('%s', async (_name, firstContent, secondContent) => {
    const output = await redactArea(drawOnTwoPages(firstContent, secondContent));

    expect(await readPageTexts(output)).toEqual(['', 'Page 2', 'Page 3']);
  });

  test('a background that it covers, and that a third page shows', async () => {
    const pages = { ...drawOnTwoPages(IMAGE, `${IMAGE} ${WHITE_BOX}`), 3: { content: IMAGE } };

    expect(await readPageTexts(await redactArea(pages))).toEqual(['', 'Page 2', 'Page 3']);
  });

  test('a stamp that it shows', async () => {
    const output = await redactArea({ 1: formatStamp(), 2: formatStamp() });

    expect(await readPageTexts(output)).toEqual(['', 'Page 2', 'Page 3']);
  });

  test('a field that it shows', async () => {
    const output = await redactArea(...describeField(''));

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
