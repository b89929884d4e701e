import { CancelledError } from '../../../src/utils/TimeSlicer';
import { createPageTextReader } from '../../../src/webview/renderer/createPageTextReader';
import type { PageTextsRequest } from '../../../src/webview/renderer/messages';

/** The renderer returns at most `maxBatchLength` pages, each with its index as its text. */
function createReader(maxBatchLength = Infinity) {
  const requestedCounts: number[] = [];
  const readPageText = createPageTextReader(
    async ({ firstPageIndex, maxPageCount }: PageTextsRequest) => {
      requestedCounts.push(maxPageCount);
      return Array.from({ length: Math.min(maxPageCount, maxBatchLength) }, (_, offset) => ({
        text: String(firstPageIndex + offset),
        isSearchable: true,
      }));
    },
  );
  async function readTexts(pageIndexes: number[]) {
    const texts: string[] = [];
    for (const pageIndex of pageIndexes) texts.push((await readPageText(pageIndex)).text);
    return texts;
  }
  return { readPageText, readTexts, requestedCounts };
}

test('pages in order are read in growing batches', async () => {
  const { readTexts, requestedCounts } = createReader();

  await readTexts([0, 1, 2, 3, 4, 5, 6]);

  expect(requestedCounts).toEqual([1, 4, 16]);
});

test('a page after a jump is read alone', async () => {
  const { readTexts, requestedCounts } = createReader();

  await readTexts([50, 9, 8]);

  expect(requestedCounts).toEqual([1, 1, 1]);
});

test('each page has its own text when batches end early', async () => {
  const pageIndexes = [3, 4, 5, 6, 7, 8, 2, 7];

  expect(await createReader(2).readTexts(pageIndexes)).toEqual(pageIndexes.map(String));
});

test('an aborted signal rejects a page that was read ahead', async () => {
  const { readPageText, readTexts } = createReader();
  await readTexts([0, 1]);

  await expect(readPageText(2, AbortSignal.abort())).rejects.toThrow(CancelledError);
});
