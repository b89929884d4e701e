import { reorderPages } from '../../../src/pdf/tools/reorderPages';
import { buildLabeledPdf, formatAnnotation, type PdfSyntax } from '../../support/buildLabeledPdf';
import {
  readBookmarks,
  readFieldValues,
  readLinkTargets,
  readPageLabels,
} from '../../support/pageTools';
import { readPageTexts } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';
import { SAMPLE_REPORT } from '../../support/sampleReport';

async function moveLastPageFirst(syntax: PdfSyntax = SAMPLE_REPORT): Promise<Uint8Array> {
  const input = createPdfInput(buildLabeledPdf(syntax));
  const options = { pageIndexes: [2, 0, 1] };
  return (await runTool((context) => reorderPages(input, options, context))).output;
}

describe('reorderPages', () => {
  it('writes the pages in the given order', async () => {
    expect(await readPageTexts(await moveLastPageFirst())).toEqual(['Page 3', 'Page 1', 'Page 2']);
  });

  it('keeps bookmarks on their pages', async () => {
    expect(await readBookmarks(await moveLastPageFirst())).toEqual(['Start: 2', 'End: 1']);
  });

  it('keeps the targets of links', async () => {
    expect(await readLinkTargets(await moveLastPageFirst())).toEqual([2, 1]);
  });

  it('keeps the target of a link that gives a page index', async () => {
    const output = await moveLastPageFirst({
      pages: { 1: { entries: `/Annots[${formatAnnotation('Link', '/Dest[2/Fit]')}]` } },
    });
    expect(await readLinkTargets(output)).toEqual([1]);
  });

  it('keeps fields', async () => {
    expect(await readFieldValues(await moveLastPageFirst())).toEqual({
      name: 'Ada',
      date: '1 May',
    });
  });

  it('rejects a document that has more pages than the order lists', async () => {
    await expect(moveLastPageFirst({ pageCount: 4 })).rejects.toMatchObject({
      code: 'damagedPages',
    });
  });

  it('moves labels with their pages', async () => {
    expect(await readPageLabels(await moveLastPageFirst())).toEqual(['A-8', 'i', 'A-7']);
  });
});
