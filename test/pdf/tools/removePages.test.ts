import {
  readAttachments,
  readBookmarks,
  readFieldValues,
  readLayers,
  readLinkTargets,
  readNamedDestinations,
  readPageLabels,
  removeSecondPage,
} from '../../support/pageTools';
import { readAllContent, readPages, readPageTexts, readPdf } from '../../support/readPdf';
import { SAMPLE_REPORT } from '../../support/sampleReport';

describe('removePages', () => {
  let output: Uint8Array;

  beforeAll(async () => {
    output = await removeSecondPage(SAMPLE_REPORT);
  });

  it('keeps the other pages in order', async () => {
    expect(await readPageTexts(output)).toEqual(['Page 1', 'Page 3']);
  });

  it('does not write the content of the removed page', () => {
    expect(readAllContent(output)).not.toContain('Page 2');
  });

  it('keeps own and inherited page attributes', async () => {
    expect(await readPages(output, ({ view, rotate }) => ({ view, rotate }))).toEqual([
      { view: [0, 0, 595, 842], rotate: 0 },
      { view: [0, 0, 595, 842], rotate: 90 },
    ]);
  });

  it('keeps bookmarks', async () => {
    expect(await readBookmarks(output)).toEqual(['Start: 1', 'End: 2']);
  });

  it('keeps links', async () => {
    expect(await readLinkTargets(output)).toEqual([2, 1]);
  });

  it('keeps named destinations', async () => {
    expect(await readNamedDestinations(output)).toEqual({ start: 1, end: 2 });
  });

  it('keeps fields', async () => {
    expect(await readFieldValues(output)).toEqual({ name: 'Ada', date: '1 May' });
  });

  it('leaves out attachments', async () => {
    expect(await readAttachments(output)).toEqual({});
  });

  it('keeps layers', async () => {
    expect(await readLayers(output)).toEqual([['Draft', false]]);
  });

  it('keeps the label of each page', async () => {
    expect(await readPageLabels(output)).toEqual(['i', 'A-8']);
  });

  it('keeps the title and the producer', async () => {
    const { info } = await readPdf(output, (document) => document.getMetadata());
    expect(info).toMatchObject({ Title: 'Report', Producer: 'Typesetter' });
  });

  it('adds no labels to a document without labels', async () => {
    expect(await readPageLabels(await removeSecondPage({}))).toBeNull();
  });
});
