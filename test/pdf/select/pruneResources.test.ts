import {
  formatAnnotation,
  formatFormXObject,
  generateObjects,
  type PdfSyntax,
} from '../../support/buildLabeledPdf';
import { formatStream } from '../../support/buildPdf';
import { removeSecondPage } from '../../support/pageTools';
import { readAllContent } from '../../support/readPdf';

const IMAGES = '/Kept @keptImage/Secret @secretImage';
const TILING_ENTRIES = '/PatternType 1/PaintType 1/TilingType 1/BBox[0 0 9 9]/XStep 9/YStep 9';

function formatImage(pixels: string): string {
  const entries = `/Subtype/Image/Width ${pixels.length}/Height 1/BitsPerComponent 8`;
  return formatStream(pixels, `${entries}/ColorSpace/DeviceGray`);
}

/** Page 2 draws the secret image. Returns which of the two markers are in the output. */
async function findMarkers({ pages, objects, ...syntax }: PdfSyntax): Promise<string[]> {
  const output = await removeSecondPage({
    resources: `/XObject<<${IMAGES}>>`,
    ...syntax,
    pages: { 2: { content: '/Secret Do' }, ...pages },
    objects: {
      keptImage: formatImage('kept data'),
      secretImage: formatImage('secret data'),
      ...objects,
    },
  });
  const content = readAllContent(output);
  return ['kept data', 'secret data'].filter((marker) => content.includes(marker));
}

describe('resources after a page is removed', () => {
  it.each<[string, PdfSyntax]>([
    ['an inherited list', { pages: { 3: { content: '/Kept Do' } } }],
    [
      "a page's own copy of a list",
      { pages: { 1: { entries: `/Resources<</XObject<<${IMAGES}>>>>`, content: '/Kept Do' } } },
    ],
    [
      'the list of a form',
      {
        pages: { 1: { entries: '/Resources<</XObject<</X @form>>>>', content: '/X Do' } },
        objects: { form: formatFormXObject('/Kept Do', `/Resources<</XObject<<${IMAGES}>>>>`) },
      },
    ],
    [
      'a list that a form in it shares',
      {
        resources: `/XObject<<${IMAGES}/X @form>>`,
        pages: { 1: { content: '/X Do' } },
        objects: { form: formatFormXObject('/Kept Do/X Do', '/Resources @resources') },
      },
    ],
    [
      'a list that a form without resources uses',
      {
        resources: `/XObject<<${IMAGES}/X @form>>`,
        pages: { 1: { content: '/X Do' } },
        objects: { form: formatFormXObject('/Kept Do') },
      },
    ],
    [
      'the list of a tiling pattern',
      {
        pages: {
          1: { entries: '/Resources<</Pattern<</P1 @tile>>>>', content: '/Pattern cs/P1 scn' },
        },
        objects: {
          tile: formatStream('/Kept Do', `${TILING_ENTRIES}/Resources<</XObject<<${IMAGES}>>>>`),
        },
      },
    ],
    [
      'the list of a soft mask',
      {
        pages: { 1: { entries: '/Resources<</ExtGState<</G @state>>>>', content: '/G gs' } },
        objects: {
          state: '<</SMask<</S/Luminosity/G @mask>>>>',
          mask: formatFormXObject('/Kept Do', `/Resources<</XObject<<${IMAGES}>>>>`),
        },
      },
    ],
    [
      'the list of a Type 3 font',
      {
        pages: { 1: { entries: '/Resources<</Font<</F @type3>>>>' } },
        objects: {
          type3: `<</Subtype/Type3/CharProcs<</a @glyph>>/Resources<</XObject<<${IMAGES}>>>>>>`,
          glyph: formatStream('0 0 d0/Kept Do'),
        },
      },
    ],
    [
      'the list of an appearance',
      {
        pages: {
          1: { entries: `/Annots[${formatAnnotation('Stamp', '/AP<</N<</On @form>>>>')}]` },
        },
        objects: { form: formatFormXObject('/Kept Do', `/Resources<</XObject<<${IMAGES}>>>>`) },
      },
    ],
    [
      "the form's default resources",
      {
        catalog: '/AcroForm<</Fields[]/DA(/Kept 9 Tf)/DR @fonts>>',
        resources: '',
        pages: { 2: { entries: '/Resources @fonts', content: '/Secret 9 Tf' } },
        objects: {
          fonts: `<</Font<</Kept<</FontDescriptor<</FontFile @keptImage>>>>
            /Secret<</FontDescriptor<</FontFile @secretImage>>>>>>>>`,
        },
      },
    ],
    [
      'a list of marked-content properties',
      {
        resources: '/Properties<</One<</Alt(kept data)>>/Two<</Alt(secret data)>>>>',
        pages: { 1: { content: '/Span/One BDC EMC' }, 2: { content: '/Span/Two BDC EMC' } },
      },
    ],
    [
      'a list whose page has an operator and its operand in different streams',
      {
        objects: {
          content1: '[@operand @operator]',
          operand: formatStream('/Kept'),
          operator: formatStream('Do'),
        },
      },
    ],
    [
      'a list that is used below 2,000 nested forms',
      {
        resources: `/XObject<<${IMAGES}/X @form0>>`,
        pages: { 1: { content: '/X Do' } },
        objects: {
          ...generateObjects('form', 2000, (index) =>
            formatFormXObject('/X Do', `/Resources<</XObject<</X @form${index + 1}>>>>`),
          ),
          form2000: formatFormXObject('/Kept Do'),
        },
      },
    ],
  ])('are only those that kept pages use, in %s', async (_description, syntax) => {
    expect(await findMarkers(syntax)).toEqual(['kept data']);
  });

  it('are kept without decoding the content of a page that shares none', async () => {
    const markers = await findMarkers({
      resources: '/XObject<</Secret @secretImage>>',
      pages: { 1: { entries: '/Resources<</XObject<</Kept @keptImage>>>>' } },
      objects: { content1: formatStream('data', '/Filter/Unknown') },
    });
    expect(markers).toEqual(['kept data']);
  });

  it('cause an error if a page that shares them cannot be decoded', async () => {
    const objects = { content1: formatStream('data', '/Filter/Unknown') };
    await expect(findMarkers({ objects })).rejects.toMatchObject({ code: 'unreadable' });
  });
});
