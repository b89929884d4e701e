import type { RendererDocument } from '../../../src/pdf/renderer';
import { buildApplicationForm } from '../../support/applicationForm';
import { buildFormPdf, readForm } from '../../support/formTools';

/** Each phrase is 50 points wide, and its baseline starts at `x`, `y` from the top left. */
function createRenderer(phrases: [text: string, x: number, y: number][]) {
  const words = phrases.map(([text, x, y]) => ({
    text,
    x,
    y,
    angle: 0,
    width: 50,
    ascent: 8,
    descent: 2,
  }));
  const document = { readPageLayout: async () => ({ width: 595, height: 842, words }), close() {} };
  return { openDocument: async () => document as unknown as RendererDocument };
}

test('reads each kind of field', async () => {
  const { fields } = await readForm(await buildApplicationForm());

  expect(fields).toMatchObject([
    {
      label: 'Full name',
      kind: 'text',
      isRequired: true,
      widgets: [{ pageIndex: 0 }, { pageIndex: 1 }],
    },
    { label: 'Postcode', kind: 'comb', maxLength: 5 },
    { label: 'Remarks', kind: 'multiline' },
    { label: 'Newsletter', kind: 'checkbox', value: [] },
    {
      label: 'Plan',
      kind: 'radio',
      value: ['0'],
      options: [{ label: 'Monthly' }, { label: 'Yearly' }],
    },
    { label: 'Country', kind: 'dropdown' },
    { label: 'Days', kind: 'list', isMultiSelect: true },
  ]);
});

test.each([
  ['read-only', '/FT/Tx/Ff 1'],
  ['hidden', '/FT/Tx/F 2'],
  ['off the page', '/FT/Tx/Rect[700 0 800 20]'],
  ['a password', '/FT/Tx/Ff 8192'],
  ['a push button', '/FT/Btn/Ff 65536'],
  ['already signed', '/FT/Sig/V<</ByteRange[0 1 2 3]>>'],
])('leaves out a field that is %s', async (_description, entries) => {
  const { fields } = await readForm(buildFormPdf([`/T(Other)${entries}`, '/T(Name)/FT/Tx']));

  expect(fields.map(({ id }) => id)).toEqual(['Name']);
});

test('orders fields by rows if the page declares no tab order', async () => {
  const bytes = buildFormPdf([
    '/T(Street)/FT/Tx/Rect[72 500 272 520]',
    '/T(Surname)/FT/Tx/Rect[300 602 500 622]',
    '/T(Name)/FT/Tx',
  ]);

  const { fields } = await readForm(bytes);

  expect(fields.map(({ id }) => id)).toEqual(['Name', 'Surname', 'Street']);
});

test('places a widget as a reader shows a rotated and cropped page', async () => {
  const bytes = buildFormPdf(['/T(Name)/FT/Tx/Rect[140 200 160 400]/MK<</R 90>>'], {
    page: '/Rotate 90/CropBox[100 100 300 500]',
  });

  const { fields } = await readForm(bytes);

  expect(fields[0]!.widgets[0]).toMatchObject({
    rect: { x: 0.25, y: expect.closeTo(0.2), width: 0.5, height: 0.1 },
    size: { width: 200, height: 20 },
    rotation: 0,
  });
});

test.each([
  ['its tooltip', '/T(f1)/TU(Date of birth)/FT/Tx', 'Date of birth'],
  ['its name', '/T(home_PhoneNumber[0])/FT/Tx', 'home Phone Number'],
  ['the words before it', '/T(Text12)/FT/Tx', 'Town'],
  ['the words above it', '/T(f1_01[0])/FT/Tx/Rect[72 300 272 320]', 'Employer'],
  ['the words after a check box', '/T(Check Box3)/FT/Btn', 'Married'],
])('labels a field by %s', async (_description, entries, expectedLabel) => {
  const renderer = createRenderer([
    ['Town', 16, 236],
    ['Married', 278, 236],
    ['Employer', 72, 518],
  ]);

  const { fields } = await readForm(buildFormPdf([entries]), renderer);

  expect(fields[0]!.label).toBe(expectedLabel);
});
