// At launch, the top of a long list is shown while the rest of it is still being read.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { CACHE_KEYS } from '../../hooks/queryCache';
import { useStorage } from '../../hooks/services';
import type { Note } from '../../records/records';
import { attemptCleanup } from '../../storage/attemptCleanup';
import type { NoteListing } from '../../storage/storage';

// Fills a tablet's screen.
const FIRST_NOTE_COUNT = 15;
// A shorter list is read whole in one request.
const MIN_LONG_LIST_LENGTH = 200;

/** Undefined while loading, and if no first notes are recorded. */
export function useFirstNotes(): NoteListing | undefined {
  const storage = useStorage();
  const { data } = useQuery({
    queryKey: CACHE_KEYS.firstNotes,
    queryFn: async () => ({ notes: await storage.getFirstNotes(), unreadableCount: 0 }),
  });
  return data?.notes.length ? data : undefined;
}

export function useFirstNotesRecording(sortedNotes: Note[], isComplete: boolean): void {
  const storage = useStorage();
  useEffect(() => {
    if (!isComplete) return;
    const count = sortedNotes.length >= MIN_LONG_LIST_LENGTH ? FIRST_NOTE_COUNT : 0;
    void attemptCleanup(storage.setFirstNoteIds(sortedNotes.slice(0, count).map(({ id }) => id)));
  }, [storage, sortedNotes, isComplete]);
}
