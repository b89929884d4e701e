import { useEffect, useRef, useState } from 'react';

import type { PageText } from '../pdf/text/pageLayout';
import { TimeSlicer } from '../utils/TimeSlicer';

type FindMatches<Match> = (pageText: string, pageIndex: number) => Match[];

interface Search<Match> {
  findMatches: FindMatches<Match>;
  matchesByPage: Match[][];
}

/**
 * Searches a growing list of pages in time slices, each page once for each `findMatches`. While
 * `isSearching`, `matches` may still be those of the previous function.
 */
export function usePageMatches<Match>(
  pages: readonly PageText[],
  findMatches: FindMatches<Match>,
): { matches: readonly Match[]; isSearching: boolean } {
  const searchRef = useRef<Search<Match>>(undefined);
  const [result, setResult] = useState({ findMatches, pageCount: 0, matches: [] as Match[] });

  useEffect(() => {
    if (searchRef.current?.findMatches !== findMatches || pages.length === 0) {
      searchRef.current = { findMatches, matchesByPage: [] };
    }
    const { matchesByPage } = searchRef.current;
    let isCurrent = true;

    async function searchPages(): Promise<void> {
      const slicer = new TimeSlicer();
      for (const { text } of pages.slice(matchesByPage.length)) {
        matchesByPage.push(findMatches(text, matchesByPage.length));
        if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
        if (!isCurrent) return;
      }
      setResult({ findMatches, pageCount: pages.length, matches: matchesByPage.flat() });
    }

    void searchPages();
    return () => {
      isCurrent = false;
    };
  }, [pages, findMatches]);

  const isSearching = result.findMatches !== findMatches || result.pageCount < pages.length;
  return { matches: result.matches, isSearching };
}
