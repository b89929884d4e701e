import { mergePdfs } from '../../../src/pdf/tools/mergePdfs';
import {
  buildLabeledPdf,
  formatAnnotation,
  formatFormXObject,
  type PdfSyntax,
} from '../../support/buildLabeledPdf';
import { formatStream, toText } from '../../support/buildPdf';
import { createPdfInput, runTool } from '../../support/runTool';

const SAMPLES = 'x'.repeat(100_000);

function describePicture(data: string, entries = ''): PdfSyntax {
  return {
    pageCount: 1,
    resources: '/XObject<</Logo @logo>>',
    objects: {
      logo: formatStream(data, `/Subtype/Image/ColorSpace[/ICCBased @profile]${entries}`),
      profile: formatStream('profile', '/N 3'),
    },
  };
}

async function countInMerged(text: string, ...documents: PdfSyntax[]) {
  const inputs = documents.map((syntax) => createPdfInput(buildLabeledPdf(syntax)));
  const { output } = await runTool((context) => mergePdfs(inputs, context));
  return toText(output).split(text).length - 1;
}

test('a picture that three inputs have is stored once', async () => {
  const ticket = describePicture(SAMPLES);
  expect(await countInMerged('/Image', ticket, ticket, ticket)).toBe(1);
});

test.each([
  ['one byte', describePicture(`${SAMPLES}b`)],
  ['their dictionary', describePicture(`${SAMPLES}a`, '/Decode[1 0]')],
])('pictures that differ in %s stay apart', async (_, other) => {
  expect(await countInMerged('/Image', describePicture(`${SAMPLES}a`), other)).toBe(2);
});

test('pictures of different lengths are not read', async () => {
  const inputs = [SAMPLES, `${SAMPLES}x`].map((data) =>
    createPdfInput(buildLabeledPdf(describePicture(data))),
  );
  const read = jest.spyOn(inputs[0]!.source, 'read');
  const sink = { write: jest.fn(), copyRange: jest.fn() };
  await mergePdfs(inputs, { reportProgress: () => {}, createOutput: async () => sink });
  expect(read).not.toHaveBeenCalledWith(expect.anything(), SAMPLES.length);
});

test('layers of the same name stay apart', async () => {
  const layered = {
    catalog: '/OCProperties<</OCGs[@layer]/D<<>>>>',
    resources: '/Properties<</L @layer>>',
    objects: { layer: '<</Type/OCG/Name(Draft)>>' },
  };
  expect(await countInMerged('/Type/OCG', layered, layered)).toBe(2);
});

test('text fields keep their own appearances', async () => {
  const form = {
    catalog: '/AcroForm<</Fields[@field]>>',
    pages: { 1: { entries: '/Annots[@field]' } },
    objects: {
      field: formatAnnotation('Widget', '/FT/Tx/T(name)/AP<</N @appearance>>'),
      appearance: formatFormXObject('/Tx BMC EMC'),
    },
  };
  expect(await countInMerged('/Tx BMC', form, form)).toBe(2);
});

test('forms that list themselves as a resource are kept', async () => {
  const cyclic = {
    resources: '/XObject<</X @form>>',
    objects: { form: formatFormXObject('', '/Resources @resources') },
  };
  expect(await countInMerged('/Subtype/Form', cyclic, cyclic)).toBe(2);
});
