import { createMemorySource } from '../../../src/utils/byteStreams';
import { buildLabeledPdf, formatAnnotation } from '../../support/buildLabeledPdf';
import { setUpRenderer } from '../../support/pagePixels';
import { buildSampleBook } from '../../support/sampleBook';
import { SAMPLE_REPORT } from '../../support/sampleReport';

const renderer = setUpRenderer();

function openDocument(bytes: Uint8Array) {
  return renderer.openDocument(createMemorySource(bytes));
}

test('the outline has every entry that leads to a page, directly or through its section', async () => {
  const book = await openDocument(buildSampleBook());

  expect(await book.readOutline()).toEqual([
    { title: 'Preface', depth: 0, pageIndex: 1 },
    { title: 'Part One', depth: 0, pageIndex: 4 },
    { title: 'The Harbour', depth: 1, pageIndex: 4 },
    { title: 'The Ferry', depth: 1, pageIndex: 8 },
  ]);
});

test.each([
  ['a plain PDF', {}, { pageLabels: [], hasForm: false }],
  [
    'a PDF whose only field is a signature',
    {
      catalog: '/AcroForm<</Fields[@field]>>',
      objects: { field: formatAnnotation('Widget', '/FT/Sig/T(a)') },
    },
    { pageLabels: [], hasForm: false },
  ],
  ['a form with page labels', SAMPLE_REPORT, { pageLabels: ['i', 'A-7', 'A-8'], hasForm: true }],
])('the overview of %s', async (_, syntax, expectedOverview) => {
  const document = await openDocument(buildLabeledPdf(syntax));

  expect(await document.readOverview()).toEqual(expectedOverview);
});
