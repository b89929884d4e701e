import { useQuery, useQueryClient } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import { useEffect, useMemo, useState } from 'react';

import {
  addToWordIndex,
  foldFileNames,
  searchFiles,
  type FileMatch,
  type WordIndex,
} from '../jobs/fileIndex/searchFiles';
import { parseSearchTerms } from '../notes/search/searchNotes';
import type { OutputFile } from '../records/records';
import { ROW_COUNT_ABOVE_KEYBOARD } from '../theme/metrics';
import { useRowPrefetch, WORDS_KEY } from './fileIndexData';
import { useStorage } from './services';
import { useHasElapsed } from './useHasElapsed';

interface SearchResult {
  /** Folded. */
  terms: string[];
  matches: FileMatch[];
}

export interface FileSearch extends SearchResult {
  /** Only the names have been searched so far. */
  isLoading: boolean;
  /** Loads what the first results of `query` show. It never rejects. */
  prefetchResults(query: string): Promise<void>;
}

const ROW_COUNT_ON_SCREEN = 7;
const EMPTY_INDEX: WordIndex = new Map();
// The list of files is drawn before a search is prepared.
const PREPARATION_DELAY_MS = 300;

function runSearch(files: OutputFile[], index: WordIndex, query: string): SearchResult {
  const terms = parseSearchTerms(query);
  return { terms, matches: searchFiles(files, index, terms) };
}

export function useFileSearch(files: OutputFile[], query: string): FileSearch {
  const storage = useStorage();
  const queryClient = useQueryClient();
  const prefetchRows = useRowPrefetch();
  const hasTerms = parseSearchTerms(query).length > 0;
  const isListDrawn = useHasElapsed(PREPARATION_DELAY_MS, files.length > 0);
  const words = useQuery({
    queryKey: WORDS_KEY,
    queryFn: async () => addToWordIndex(EMPTY_INDEX, await storage.listChunkWords()),
    enabled: isListDrawn || hasTerms,
    // Without a query, a newly indexed file need not render the list.
    notifyOnChangeProps: hasTerms ? ['data', 'status'] : [],
  });
  const index = (hasTerms && words.data) || EMPTY_INDEX;
  // The render that follows `prefetchResults` reuses its search.
  const [runMemoizedSearch] = useState(() => memoizeOne(runSearch));
  const { terms, matches } = useMemo(
    () => runMemoizedSearch(files, index, query),
    [runMemoizedSearch, files, index, query],
  );

  useEffect(() => {
    if (isListDrawn) foldFileNames(files);
  }, [isListDrawn, files]);

  // These rows update after the first ones, and load meanwhile.
  useEffect(() => {
    void prefetchRows(matches.slice(ROW_COUNT_ABOVE_KEYBOARD, ROW_COUNT_ON_SCREEN));
  }, [prefetchRows, matches]);

  function prefetchResults(nextQuery: string): Promise<void> {
    const loadedIndex = queryClient.getQueryData<WordIndex>(WORDS_KEY) ?? EMPTY_INDEX;
    const nextMatches = runMemoizedSearch(files, loadedIndex, nextQuery).matches;
    return prefetchRows(nextMatches.slice(0, ROW_COUNT_ABOVE_KEYBOARD));
  }

  return { terms, matches, isLoading: hasTerms && words.isPending, prefetchResults };
}
