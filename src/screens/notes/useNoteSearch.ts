import { useEffect, useMemo } from 'react';

import { indexNotes, parseSearchTerms, searchNotes } from '../../notes/search/searchNotes';
import type { Note } from '../../storage/records';

interface NoteSearch {
  terms: string[];
  matchingNotes: Note[];
}

export function useNoteSearch(notes: Note[], query: string): NoteSearch {
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const matchingNotes = useMemo(() => searchNotes(notes, terms), [notes, terms]);

  useEffect(() => {
    const controller = new AbortController();
    void indexNotes(notes, controller.signal);
    return () => controller.abort();
  }, [notes]);

  return { terms, matchingNotes };
}
