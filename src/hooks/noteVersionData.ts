import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { diffTexts, type DiffPassage } from '../notes/diffTexts';
import { exportText } from '../notes/export/exportText';
import { parseNoteHtmlInSlices } from '../notes/parseNote';
import type { NoteVersion, NoteVersionEntry } from '../records/noteVersion';
import type { Note } from '../records/records';
import { TimeSlicer } from '../utils/TimeSlicer';
import { CACHE_KEYS } from './queryCache';
import { useStorage } from './services';

export interface VersionLocation {
  /** As it is now. */
  note: Note;
  entry: NoteVersionEntry;
  /** Undefined if `entry` is the newest. */
  nextEntry: NoteVersionEntry | undefined;
}

interface VersionChanges {
  version: NoteVersion;
  /** From `version` to the one after it. */
  passages: DiffPassage[];
}

// The editor adds versions without this cache, so nothing stays in it once the history closes.
const UNCACHED = { gcTime: 0 };

export function useNoteVersions(noteId: string): UseQueryResult<NoteVersionEntry[]> {
  const storage = useStorage();
  return useQuery({
    ...UNCACHED,
    queryKey: [...CACHE_KEYS.noteVersions, noteId],
    queryFn: () => storage.listNoteVersions(noteId),
  });
}

export function useVersionChanges({
  note,
  entry,
  nextEntry,
}: VersionLocation): UseQueryResult<VersionChanges> {
  const storage = useStorage();
  return useQuery({
    ...UNCACHED,
    queryKey: [...CACHE_KEYS.noteVersions, note.id, entry.id],
    queryFn: async () => {
      const version = await storage.getNoteVersion(note.id, entry.id);
      // An unreadable version must not hide the one before it. Its own row reports the error.
      const nextVersion = nextEntry
        ? await storage.getNoteVersion(note.id, nextEntry.id).catch(() => note)
        : note;
      const passages = [
        ...diffTexts(version.title, nextVersion.title),
        ...diffTexts(version.bodyText, nextVersion.bodyText),
      ];
      return { version, passages };
    },
  });
}

/** The version's body as in the TXT export, with its list markers. */
export function useVersionText({ note, entry }: VersionLocation): UseQueryResult<string> {
  const storage = useStorage();
  return useQuery({
    ...UNCACHED,
    queryKey: [...CACHE_KEYS.noteVersions, note.id, entry.id, 'text'],
    queryFn: async () => {
      const { bodyHtml } = await storage.getNoteVersion(note.id, entry.id);
      return exportText({
        title: '',
        tree: await parseNoteHtmlInSlices(bodyHtml, new TimeSlicer()),
      });
    },
  });
}

export function useClearNoteVersions(noteId: string): UseMutationResult<void, Error, void> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  const queryKey = [...CACHE_KEYS.noteVersions, noteId];
  return useMutation({
    mutationFn: () => storage.clearNoteVersions(noteId),
    onSettled: () => queryClient.invalidateQueries({ queryKey, exact: true }),
  });
}
