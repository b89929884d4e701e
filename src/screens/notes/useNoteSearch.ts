import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { indexNotes, parseSearchTerms, searchNotes } from '../../notes/search/searchNotes';
import type { Note } from '../../records/records';
import type { ObservableState } from '../../utils/ObservableState';

/** Outside React state, so that a keystroke renders only the field and the results. */
export type SearchStore = ObservableState<{ query: string; isFocused: boolean }>;

interface NoteSearch {
  terms: string[];
  /** For each new query, only enough to overflow the screen until `loadAllMatches` is called. */
  matchingNotes: Note[];
  loadAllMatches(): void;
}

const MIN_ROW_HEIGHT = 96;

export function useNoteSearch(notes: Note[], query: string): NoteSearch {
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const { height: windowHeight } = useWindowDimensions();
  const [loadedTerms, setLoadedTerms] = useState<string[]>();
  const isTypingQuery = terms.length > 0 && terms !== loadedTerms;
  const maxCount = isTypingQuery ? Math.ceil(windowHeight / MIN_ROW_HEIGHT) : Infinity;
  const matchingNotes = useMemo(
    () => searchNotes(notes, terms, maxCount),
    [notes, terms, maxCount],
  );

  useEffect(() => {
    const controller = new AbortController();
    void indexNotes(notes, controller.signal);
    return () => controller.abort();
  }, [notes]);

  return { terms, matchingNotes, loadAllMatches: () => setLoadedTerms(terms) };
}
