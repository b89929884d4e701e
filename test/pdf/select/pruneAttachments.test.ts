import { listUnpagedAttachments } from '../../../src/pdf/select/selectPages';
import { removePages } from '../../../src/pdf/tools/removePages';
import { splitPdf } from '../../../src/pdf/tools/splitPdf';
import { buildLabeledPdf, formatAnnotation, type PdfSyntax } from '../../support/buildLabeledPdf';
import { formatStream } from '../../support/buildPdf';
import { HYBRID_PDF } from '../../support/hybridPdf';
import { readAttachments } from '../../support/pageTools';
import { readAllContent } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';

const ANNOTATION_ENTRIES = `/Annots[${formatAnnotation('FileAttachment', '/FS @pageSpec')}]`;
const CATALOG_SYNTAX: PdfSyntax = {
  catalog: '/AF[@pageSpec @spec]/Names<</EmbeddedFiles<</Names[(Secret)@pageSpec(Terms)@spec]>>>>',
  objects: {
    pageSpec: '<</F(Secret.txt)/EF<</F @pageFile>>>>',
    pageFile: formatStream('Secret data'),
    spec: '<</F(Terms.txt)/EF<</F @file>>>>',
    file: formatStream('Terms of sale'),
  },
};

async function removeSecondPage(syntax: PdfSyntax): Promise<Uint8Array> {
  const input = createPdfInput(buildLabeledPdf(syntax));
  const options = { pageIndexes: [1], keepsAttachments: true };
  return (await runTool((context) => removePages(input, options, context))).output;
}

describe('a file that belongs to no page', () => {
  const input = createPdfInput(
    buildLabeledPdf({ ...CATALOG_SYNTAX, pages: { 1: { entries: ANNOTATION_ENTRIES } } }),
  );

  it('is left out of each part by default', async () => {
    const { outputs } = await runTool((context) =>
      splitPdf(input, { firstPartPageCount: 1 }, context),
    );
    expect(outputs.map(readAllContent).join()).not.toContain('Terms');
    expect(await Promise.all(outputs.map(readAttachments))).toEqual([
      { Secret: 'Secret data' },
      {},
    ]);
  });

  it('is listed beforehand', async () => {
    expect(await listUnpagedAttachments(input, { reportProgress() {} })).toEqual(['Terms.txt']);
  });
});

describe('when attachments are kept, a file that the catalog lists', () => {
  it.each([
    ['attached to', ANNOTATION_ENTRIES],
    ['associated with', '/AF[@pageSpec]'],
  ])('is removed if it is %s a removed page', async (_description, entries) => {
    const output = await removeSecondPage({ ...CATALOG_SYNTAX, pages: { 2: { entries } } });
    expect(readAllContent(output)).not.toContain('Secret');
    expect(await readAttachments(output)).toEqual({ Terms: 'Terms of sale' });
  });

  it('is removed if it is the source of the whole document', async () => {
    const output = await removeSecondPage(HYBRID_PDF);
    expect(readAllContent(output)).not.toContain('SECRET');
    expect(await readAttachments(output)).toEqual({ Terms: 'Terms of sale' });
  });

  it('stays if a kept page has it too', async () => {
    const page = { entries: ANNOTATION_ENTRIES };
    const output = await removeSecondPage({ ...CATALOG_SYNTAX, pages: { 1: page, 2: page } });
    expect(await readAttachments(output)).toMatchObject({ Secret: 'Secret data' });
  });
});
