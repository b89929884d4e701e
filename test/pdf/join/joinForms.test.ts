import { PDFDocument } from 'pdf-lib/cjs';

import { getDict, getName, getStream } from '../../../src/pdf/core/pdfObjects';
import { formatAnnotation, formatFormXObject, type PdfSyntax } from '../../support/buildLabeledPdf';
import { mergeDocuments, readAnnotations, readFieldValues } from '../../support/pageTools';
import { readAllContent, readPdf } from '../../support/readPdf';

/** One page with one text field, labeled `field`. */
function createForm(fieldEntries: string, formEntries = ''): PdfSyntax {
  return {
    pageCount: 1,
    catalog: `/AcroForm<</Fields[@field]${formEntries}>>`,
    pages: { 1: { entries: '/Annots[@field]' } },
    objects: {
      field: formatAnnotation('Widget', `/FT/Tx${fieldEntries}`),
      appearance: formatFormXObject('BT/F1 9 Tf(Drawn)Tj ET'),
    },
  };
}

function formatDefaultResources(fontName: string): string {
  return `/DR<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/${fontName}>>>>>>`;
}

/** pdf.js does not expose resources, so pdf-lib reads them. */
async function loadForm(bytes: Uint8Array) {
  return (await PDFDocument.load(bytes)).getForm();
}

describe('the names of merged fields', () => {
  it('differ for one form that was filled in twice, and each field has its value', async () => {
    const output = await mergeDocuments(
      createForm('/T(name)/V(Ada)'),
      createForm('/T(name)/V(Bo)'),
    );
    expect(await readFieldValues(output)).toEqual({ name: 'Ada', name_2: 'Bo' });
  });

  it.each([
    ['do not collide', ['(a)', '(b)'], ['a', 'b']],
    ['have different encodings', ['(\\351)', '<FEFF00E9>', '<EFBBBFC3A9>'], ['é', 'é_2', 'é_3']],
    ['collide with a generated name', ['(a)', '(a)', '(a_2)'], ['a', 'a_2', 'a_2_3']],
    ['contain a period', ['(a)', '(a.b)'], ['a', 'a_2.b']],
  ])('are distinct when the input names %s', async (_description, names, expected) => {
    const output = await mergeDocuments(...names.map((name) => createForm(`/T${name}`)));
    expect(Object.keys(await readFieldValues(output))).toEqual(expected);
  });

  it.each(['@unnamed', '@city'])(
    'change only at the first named level if the form lists %s',
    async (listedField) => {
      const form = {
        catalog: `/AcroForm<</Fields[${listedField}]>>`,
        pages: { 1: { entries: '/Annots[@city]' } },
        objects: {
          unnamed: '<</Kids[@address]>>',
          address: '<</Parent @unnamed/T(address)/Kids[@city]>>',
          city: formatAnnotation('Widget', '/Parent @address/FT/Tx/T(city)/V(Oslo)'),
        },
      };
      const widgets = await readAnnotations(await mergeDocuments(form, form));
      expect(widgets.map(({ fieldName }) => fieldName)).toEqual(['address.city', 'address_2.city']);
    },
  );

  it('differ for widgets that no form lists', async () => {
    const form = { ...createForm('/T(name)'), catalog: '' };
    const widgets = await readAnnotations(await mergeDocuments(form, form));
    expect(widgets.map(({ fieldName }) => fieldName)).toEqual(['name', 'name_2']);
  });

  it('are updated in a reset action', async () => {
    const form = createForm('/T(name)');
    form.pages = {
      1: {
        entries: `/Annots[@field ${formatAnnotation('Link', '/A<</S/ResetForm/Fields[(name)]>>')}]`,
      },
    };
    const annotations = await readAnnotations(await mergeDocuments(form, form));
    expect(annotations.flatMap(({ resetForm }) => resetForm?.fields ?? [])).toEqual([
      'name',
      'name_2',
    ]);
  });
});

describe('merged forms', () => {
  it('keep their own default font size and alignment', async () => {
    const output = await mergeDocuments(
      createForm('/T(a)', '/DA(/F1 9 Tf)/Q 2'),
      createForm('/T(b)', '/DA(/F1 14 Tf)'),
    );
    expect(await readAnnotations(output)).toMatchObject([
      { defaultAppearanceData: { fontSize: 9 }, textAlignment: 2 },
      { defaultAppearanceData: { fontSize: 14 }, textAlignment: null },
    ]);
  });

  it('keep their default font for a field that sets only a color', async () => {
    const output = await mergeDocuments(
      createForm('/T(a)', '/DA(/F1 9 Tf)'),
      createForm('/T(b)/DA(1 0 0 rg)', '/DA(/F1 14 Tf)'),
    );
    const [, widget] = await readAnnotations(output);
    expect(widget.defaultAppearanceData.fontSize).toBe(14);
    expect([...widget.defaultAppearanceData.fontColor]).toEqual([255, 0, 0]);
  });

  it('keep their calculation orders', async () => {
    const form = createForm('/T(total)', '/CO[@field]');
    const output = await mergeDocuments(form, form);
    const expected = (await readAnnotations(output)).map(({ id }) => id);
    expect(await readPdf(output, (document) => document.getCalculationOrderIds())).toEqual(
      expected,
    );
  });

  it('keep NeedAppearances when no other input has fields', async () => {
    const output = await mergeDocuments({}, createForm('/T(a)', '/NeedAppearances true'));
    expect(readAllContent(output)).toContain('/NeedAppearances true');
  });

  it('keep NeedAppearances for a check box with empty appearances, as LaTeX writes them', async () => {
    const checkBoxForm = {
      ...createForm('', '/NeedAppearances true'),
      objects: { field: formatAnnotation('Widget', '/FT/Btn/T(a)/AP<</N<</Yes<<>>>>>>') },
    };
    const output = await mergeDocuments(checkBoxForm, createForm('/T(b)'));
    expect(readAllContent(output)).toContain('/NeedAppearances true');
  });

  it('have only the fields redrawn whose input set NeedAppearances', async () => {
    const output = await mergeDocuments(
      createForm('/T(a)/AP<</N @appearance>>', '/NeedAppearances true'),
      createForm('/T(b)/AP<</N @appearance>>'),
    );
    const widgets = await readAnnotations(output);
    expect(widgets.map(({ hasAppearance }) => hasAppearance)).toEqual([false, true]);
    expect(readAllContent(output)).not.toContain('/NeedAppearances true');
  });
});

describe('a default font whose name another input uses', () => {
  let output: Uint8Array;
  let fontNames: string[];

  beforeAll(async () => {
    const courier = formatDefaultResources('Courier');
    output = await mergeDocuments(
      createForm('/T(a)', `/DA(/F1 9 Tf)${formatDefaultResources('Times-Roman')}`),
      createForm(`/T(b)/AP<</N @appearance>>${courier}`, `/DA(/F1 9 Tf)${courier}`),
    );
    fontNames = (await readAnnotations(output)).map(
      (field) => field.defaultAppearanceData.fontName,
    );
  });

  it("resolves in the form's default resources", async () => {
    const fonts = getDict(getDict((await loadForm(output)).acroForm.dict, 'DR'), 'Font');
    const baseFonts = fontNames.map((name) => getName(getDict(fonts, name), 'BaseFont'));
    expect(baseFonts).toEqual(['Times-Roman', 'Courier']);
  });

  it("resolves in the field's own default resources", async () => {
    const { dict } = (await loadForm(output)).getField('b').acroField;
    const fonts = getDict(getDict(dict, 'DR'), 'Font');
    expect(getName(getDict(fonts, fontNames[1]!), 'BaseFont')).toBe('Courier');
  });

  it('resolves by its old name in an appearance that had no resources', async () => {
    const { dict } = (await loadForm(output)).getField('b').acroField;
    const resources = getDict(getStream(getDict(dict, 'AP'), 'N')?.dict, 'Resources');
    expect(getName(getDict(getDict(resources, 'Font'), 'F1'), 'BaseFont')).toBe('Courier');
  });
});
