import {
  useMutation,
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Note } from '../records/records';
import type { NoteListing, Storage } from '../storage/storage';
import { CACHE_KEYS } from './queryCache';
import { useStorage } from './services';

/** Patches the cache instead of invalidating it, so that a write never rereads every note. */
function patchCachedNotes(queryClient: QueryClient, removedIds: string[], added: Note[]): void {
  const removedIdSet = new Set(removedIds);
  queryClient.setQueryData<NoteListing>(
    CACHE_KEYS.notes,
    (listing) =>
      listing && {
        ...listing,
        notes: [...listing.notes.filter((note) => !removedIdSet.has(note.id)), ...added],
      },
  );
  // A read that is in flight may have started before this write.
  if (queryClient.isFetching({ queryKey: CACHE_KEYS.notes })) {
    void queryClient.resetQueries({ queryKey: CACHE_KEYS.notes });
  }
}

export function getNoteListingOptions(storage: Storage): FetchQueryOptions<NoteListing> {
  return { queryKey: CACHE_KEYS.notes, queryFn: () => storage.getNotes() };
}

export function useNoteListing(): UseQueryResult<NoteListing> {
  return useQuery(getNoteListingOptions(useStorage()));
}

/** Stops at the first failure; the notes saved before it stay saved. */
export function useSaveNotes(): UseMutationResult<void, Error, Note[]> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (notes) => {
      const savedNotes: Note[] = [];
      try {
        for (const note of notes) {
          await storage.saveNote(note);
          savedNotes.push(note);
        }
      } finally {
        const savedIds = savedNotes.map((note) => note.id);
        patchCachedNotes(queryClient, savedIds, savedNotes);
      }
    },
  });
}

/** Erases notes permanently, by id. */
export function useEraseNotes(): UseMutationResult<void, Error, string[]> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (ids) => {
      const erasedIds: string[] = [];
      try {
        for (const id of ids) {
          await storage.deleteNote(id);
          erasedIds.push(id);
        }
      } finally {
        patchCachedNotes(queryClient, erasedIds, []);
      }
    },
  });
}
