import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import type { Note } from '../records/records';
import { getNoteListingOptions } from './noteData';
import { useStorage } from './services';
import { useShowError } from './toasts';

type BatchWriter = (notes: Note[]) => Promise<void>;

interface NoteBatch {
  notes: Note[];
  writeNotes: BatchWriter;
}

const MUTATION_KEY = ['noteBatch'];

/**
 * Returns a function that passes the current version of each note in `ids` to `writeNotes`, so
 * that a late Undo neither overwrites newer text nor recreates an erased note. It resolves with
 * false if none of the notes exists or the write failed, which it reports in a toast.
 */
export function useNoteBatch(): (ids: string[], writeNotes: BatchWriter) => Promise<boolean> {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const showError = useShowError();
  const { mutateAsync } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ notes, writeNotes }: NoteBatch) => writeNotes(notes),
  });

  return async (ids, writeNotes) => {
    const idSet = new Set(ids);
    try {
      const listing = await queryClient.ensureQueryData(getNoteListingOptions(storage));
      const notes = listing.notes.filter((note) => idSet.has(note.id));
      await mutateAsync({ notes, writeNotes });
      return notes.length > 0;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}

/** Returns the number of notes in the batches that are being written. */
export function usePendingBatchSize(): number {
  const sizes = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as NoteBatch).notes.length,
  });
  return sizes.reduce((total, size) => total + size, 0);
}
