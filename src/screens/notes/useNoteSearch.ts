import { useDeferredValue, useEffect, useMemo } from 'react';

import { indexNotes, parseSearchTerms, searchNotes } from '../../notes/search/searchNotes';
import type { Note } from '../../storage/records';

interface NoteSearch {
  terms: string[];
  matchingNotes: Note[];
}

/** The results are deferred, so that rendering them never delays a keystroke. */
export function useNoteSearch(notes: Note[], query: string): NoteSearch {
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);
  const matchingNotes = useMemo(() => searchNotes(notes, terms), [notes, terms]);

  useEffect(() => {
    const controller = new AbortController();
    void indexNotes(notes, controller.signal);
    return () => controller.abort();
  }, [notes]);

  return { terms, matchingNotes };
}
