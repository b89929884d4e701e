import { DocumentSearch } from '../../../src/jobs/reader/DocumentSearch';
import { RenderError } from '../../../src/pdf/RenderError';

type PageContent = string | Error | Promise<string>;

function createSearch(pages: PageContent[]): DocumentSearch {
  return new DocumentSearch(pages.length, async (pageIndex) => {
    const page = pages[pageIndex]!;
    if (page instanceof Error) throw page;
    return page;
  });
}

async function searchPages(pages: PageContent[], query: string) {
  const search = createSearch(pages);
  await search.searchFor(query);
  return search.getState();
}

test('lists each match with its page and the words around it', async () => {
  const { matches } = await searchPages(['no', 'At the\nCafé, late'], 'CAFE');

  expect(matches).toEqual([
    { pageIndex: 1, start: 7, snippet: { before: 'At the ', match: 'Café', after: ', late' } },
  ]);
});

test('the first match shows before the next page has been read', async () => {
  const search = createSearch(['a cat', new Promise(() => {})]);

  void search.searchFor('cat');
  await new Promise<void>((resolve) => search.subscribe(resolve));

  expect(search.getState()).toMatchObject({ status: 'searching', matches: [{ pageIndex: 0 }] });
});

test('a slow page of an earlier query does not reach the results', async () => {
  const search = createSearch(['dog', new Promise((resolve) => setTimeout(resolve, 5, 'cat'))]);

  const firstSearch = search.searchFor('cat');
  await search.searchFor('');
  await firstSearch;

  expect(search.getState()).toMatchObject({ status: 'idle', matches: [] });
});

test('a damaged page is counted, and the search goes on', async () => {
  const state = await searchPages([new RenderError('pageUndecodable'), 'cat'], 'cat');

  expect(state).toMatchObject({ status: 'done', damagedPageCount: 1, matches: [{ pageIndex: 1 }] });
});

test('a failed renderer is a failure, not an absence of matches', async () => {
  const error = new RenderError('rendererFailed');

  expect(await searchPages(['dog', error], 'cat')).toMatchObject({ status: 'failed', error });
});

test('counts the pages that have no text', async () => {
  expect(await searchPages(['', 'dog', ''], 'cat')).toMatchObject({ emptyPageCount: 2 });
});

test('stops at 2,000 matches and says so', async () => {
  const { status, matches } = await searchPages(Array(3).fill('a '.repeat(1500)), 'a');

  expect([status, matches.length]).toEqual(['limitReached', 2000]);
});

test('preloading stops when its signal is aborted', async () => {
  const controller = new AbortController();
  const readPageText = jest.fn(async (pageIndex: number) => {
    if (pageIndex === 1) controller.abort();
    return 'cat';
  });

  await new DocumentSearch(9, readPageText).preloadPages(controller.signal);

  expect(readPageText.mock.calls).toEqual([[0], [1]]);
});
