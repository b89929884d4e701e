import { MARK_INKS } from '../../../src/pdf/fill/markInks';
import { buildApplicationForm } from '../../support/applicationForm';
import { buildLabeledPdf, formatFormXObject } from '../../support/buildLabeledPdf';
import { formatStream } from '../../support/buildPdf';
import { buildFormPdf, fillForm, readForm } from '../../support/formTools';
import { readFieldValues } from '../../support/pageTools';
import { readAllContent, readPages, readPageTexts } from '../../support/readPdf';

// Its rectangle runs from 72 to 272, and from 222 to 242 below the top of the page.
const NAME_FIELD = '/T(Name)/FT/Tx';
const FINAL = { isFinal: true };
const ITEM = {
  id: 'a',
  pageIndex: 0,
  color: 'black',
  rect: { x: 0.5, y: 0.5, width: 0.1, height: 0.1 },
} as const;

/** Lists the text after "Page 1", with the start of its baseline as a reader shows the page. */
async function readAddedText(bytes: Uint8Array) {
  const [runs] = await readPages(bytes, async (page) => {
    const { transform } = page.getViewport({ scale: 1 });
    return (await page.getTextContent()).items.flatMap((item) => {
      if (!('str' in item) || !item.str.trim()) return [];
      const [a, b, , , x, y] = pdfjs.Util.transform(transform, item.transform);
      return { text: item.str, x, y, width: item.width, isUpright: a > 0 && Math.abs(b) < 1e-6 };
    });
  });
  return runs!.slice(1);
}

test('sets the value of each kind of field', async () => {
  const values = {
    'Full name': ['Zoë (Jr.) \\ O’Neil'],
    Postcode: ['75011'],
    Remarks: ['One\nTwo'],
    Newsletter: ['Yes'],
    Plan: ['1'],
    Country: ['Italy'],
    Days: ['Monday', 'Friday'],
  };

  const output = await fillForm(await buildApplicationForm(), values);

  const [widgets] = await readPages(output, (page) => page.getAnnotations());
  expect(
    Object.fromEntries(
      widgets!.map(({ fieldName, fieldValue }) => [fieldName, [fieldValue].flat()]),
    ),
  ).toEqual(values);
});

test('shows a value in every widget of its field', async () => {
  const output = await fillForm(await buildApplicationForm(), { 'Full name': ['Ada'] }, FINAL);

  expect(await readPageTexts(output)).toEqual([expect.stringContaining('Ada'), 'Page 2 Ada']);
});

test("ticks a check box with the form's own state and mark", async () => {
  const bytes = buildFormPdf(['/T(Agreed)/FT/Btn/AS/Off/AP<</N<</S#ED#20claro @mark>>>>'], {
    form: '/DR<</Font<</Own @font>>>>',
    objects: { mark: formatFormXObject('BT/Own 9 Tf(Mark)Tj ET') },
  });
  const { onState } = (await readForm(bytes)).fields[0]!.widgets[0];

  const output = await fillForm(bytes, { Agreed: [onState!] }, FINAL);

  expect(await readPageTexts(output)).toEqual(['Page 1 Mark']);
});

test('a replaced value is gone from the file, with its rich text and appearance', async () => {
  const bytes = buildFormPdf([`${NAME_FIELD}/V(Secret)/RV(<p>Secret</p>)/AP<</N @old>>`], {
    objects: { old: formatFormXObject('BT/F 9 Tf(Secret)Tj ET') },
  });

  expect(readAllContent(await fillForm(bytes, { Name: [] }))).not.toContain('Secret');
});

test('centres each character of a comb field in its cell', async () => {
  const bytes = buildFormPdf([`${NAME_FIELD}/MaxLen 4/Ff 16777216`]);

  const runs = await readAddedText(await fillForm(bytes, { Name: ['1W3'] }, FINAL));

  expect(runs.map(({ x, width }) => Math.round(x + width / 2))).toEqual([97, 147, 197]);
});

test.each([
  ['one line', ''],
  ['several lines', '/Ff 4096'],
])('keeps long text whole inside a field of %s', async (_description, flags) => {
  const text = 'The quick brown fox jumps over the lazy dog. '.repeat(4).trim();

  const runs = await readAddedText(
    await fillForm(buildFormPdf([NAME_FIELD + flags]), { Name: [text] }, FINAL),
  );

  expect(runs.map((run) => run.text).join(' ')).toBe(text);
  expect(runs.filter(({ x, y, width }) => x < 72 || x + width > 272 || y < 222 || y > 242)).toEqual(
    [],
  );
});

test.each([90, 180, 270])(
  'text is upright in a field that is turned with its page by %i°',
  async (angle) => {
    const bytes = buildFormPdf([`${NAME_FIELD}/MK<</R ${angle}>>`], { page: `/Rotate ${angle}` });

    const runs = await readAddedText(await fillForm(bytes, { Name: ['Ada'] }, FINAL));

    expect(runs).toMatchObject([{ text: 'Ada', isUpright: true }]);
  },
);

test("stores a list entry's value and shows its label", async () => {
  const bytes = buildFormPdf(['/T(State)/FT/Ch/Ff 131072/Opt[[(CA)(California)]]']);

  const output = await fillForm(bytes, { State: ['CA'] });

  expect(await readFieldValues(output)).toEqual({ State: 'CA' });
  expect(await readPageTexts(await fillForm(output, {}, FINAL))).toEqual(['Page 1 California']);
});

test('draws the values that the form left for a reader to draw', async () => {
  const bytes = buildFormPdf([`${NAME_FIELD}/Ff 1/V(Current)/AP<</N @stale>>`], {
    form: '/NeedAppearances true',
    objects: { stale: formatFormXObject('BT/F 9 Tf(Stale)Tj ET') },
  });

  expect(await readPageTexts(await fillForm(bytes, {}, FINAL))).toEqual(['Page 1 Current']);
});

test('drops XFA data and usage rights', async () => {
  const bytes = buildFormPdf([NAME_FIELD], {
    form: '/XFA @xfa',
    catalog: '/Perms<</UR3<</Type/Sig>>>>',
    objects: { xfa: formatStream('<xdp/>') },
  });

  expect(readAllContent(await fillForm(bytes, { Name: ['Ada'] }))).not.toMatch(/xdp|UR3|Perms/);
});

test('a final form keeps no field, not even through its tags', async () => {
  const bytes = buildFormPdf([NAME_FIELD, '/T(Token)/FT/Tx/F 2/V(Secret)'], {
    catalog: '/StructTreeRoot @tags',
    objects: {
      tags: '<</Type/StructTreeRoot/K @element>>',
      element: '<</S/Form/P @tags/Pg @page1/K<</Type/OBJR/Obj @widget1>>>>',
    },
  });

  const output = await fillForm(bytes, { Name: ['Ada'] }, FINAL);

  expect(readAllContent(output)).not.toMatch(/Widget|AcroForm|OBJR|Secret/);
});

test.each([
  ['fieldTooLong', 'Name'],
  ['fieldMissing', 'Other'],
])('fails with %s and names the field', async (code, field) => {
  const pendingOutput = fillForm(buildFormPdf([`${NAME_FIELD}/MaxLen 2`]), { [field]: ['Ada'] });

  await expect(pendingOutput).rejects.toMatchObject({ code, params: { field } });
});

test.each([0, 90, 180, 270])(
  'places text where the reader sees it on a page turned by %i°',
  async (angle) => {
    const bytes = buildLabeledPdf({
      pages: { 1: { entries: `/Rotate ${angle}/CropBox[50 600 250 800]` } },
    });

    const output = await fillForm(
      bytes,
      {},
      { items: [{ ...ITEM, kind: 'text', text: 'Paid', lines: ['Paid'] }] },
    );

    expect(await readAddedText(output)).toMatchObject([
      { text: 'Paid', x: expect.closeTo(100), y: expect.closeTo(116, 0), isUpright: true },
    ]);
  },
);

test('draws a signature as curves in its colour', async () => {
  const strokes = [
    [
      { x: 0, y: 0 },
      { x: 0.5, y: 1 },
      { x: 1, y: 0 },
    ],
  ];
  const item = {
    ...ITEM,
    kind: 'signature',
    color: 'blue',
    ink: { ...MARK_INKS.tick, strokes },
  } as const;

  const output = await fillForm(buildLabeledPdf(), {}, { items: [item] });

  const [operators] = await readPages(output, (page) => page.getOperatorList());
  expect(operators!.argsArray).toContainEqual(['#1d3fc4']);
  expect(readAllContent(output)).toMatch(/297.50 421.00 m\n[\d. ]+ c\n357.00 421.00 l S/);
});
