import { extractPage } from '../../src/pdf/extractPage';
import { buildLabeledPdf, formatFormXObject, type PdfSyntax } from '../support/buildLabeledPdf';
import { readAnnotations, readLayers } from '../support/pageTools';
import { readAllContent, readPages, readPageTexts } from '../support/readPdf';
import { createPdfInput, runTool } from '../support/runTool';
import { SAMPLE_REPORT } from '../support/sampleReport';

async function extractFrom(syntax: PdfSyntax, pageIndex: number): Promise<Uint8Array> {
  const input = createPdfInput(buildLabeledPdf(syntax));
  return (await runTool((context) => extractPage(input, { pageIndex }, context))).output;
}

describe('extractPage', () => {
  it.each([0, 1, 2])('finds page index %i in a nested page tree', async (pageIndex) => {
    const objects = {
      pages:
        '<</Type/Pages/Count 3/Kids[@branch @page3]/MediaBox[0 0 595 842]/Resources @resources>>',
      branch: '<</Type/Pages/Count 2/Kids[@page1 @page2]/Parent @pages>>',
    };
    const output = await extractFrom({ objects }, pageIndex);
    expect(await readPageTexts(output)).toEqual([`Page ${pageIndex + 1}`]);
  });

  it('keeps the size and the rotation', async () => {
    const output = await extractFrom(SAMPLE_REPORT, 2);
    expect(await readPages(output, ({ view, rotate }) => ({ view, rotate }))).toEqual([
      { view: [0, 0, 595, 842], rotate: 90 },
    ]);
  });

  it('keeps the values of fields', async () => {
    expect(await readAnnotations(await extractFrom(SAMPLE_REPORT, 2))).toContainEqual(
      expect.objectContaining({ fieldValue: '1 May' }),
    );
  });

  it('keeps hidden layers hidden', async () => {
    expect(await readLayers(await extractFrom(SAMPLE_REPORT, 0))).toEqual([['Draft', false]]);
  });

  it('writes neither linked pages nor attachments', async () => {
    const content = readAllContent(await extractFrom(SAMPLE_REPORT, 2));
    expect(content).not.toMatch(/Page [12]|attached text/);
  });

  it('does not write the resources of other pages', async () => {
    const syntax = {
      resources: '/XObject<</Scan @scan>>',
      objects: { scan: formatFormXObject('%Other scan') },
    };
    expect(readAllContent(await extractFrom(syntax, 0))).not.toContain('Other scan');
  });

  it('does not parse the objects of other pages', async () => {
    const pages = { 3: { entries: `/TooDeep${'['.repeat(1000)}${']'.repeat(1000)}` } };
    expect(await readPageTexts(await extractFrom({ pages }, 0))).toEqual(['Page 1']);
  });

  it('rejects a page past the end', async () => {
    await expect(extractFrom({}, 3)).rejects.toMatchObject({
      code: 'pageOutOfRange',
      params: { page: 4, pageCount: 3 },
    });
  });

  it('rejects a page tree with a cycle', async () => {
    const objects = { pages: '<</Type/Pages/Count 1/Kids[@pages]>>' };
    await expect(extractFrom({ objects }, 0)).rejects.toMatchObject({ code: 'nestingTooDeep' });
  });
});
