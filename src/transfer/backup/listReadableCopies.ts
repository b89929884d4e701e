import { getNoteTitle } from '../../notes/getNoteTitle';
import type { Folder, Note } from '../../records/records';
import { createFileNamer, foldName, sanitizeBaseName } from '../../utils/fileNames';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import type { ArchiveEntry } from '../zip/encodeZip';
import { formatReadableCopy } from './formatReadableCopy';

/** Names inside the archive, in the user's language. */
export interface CopyNames {
  notes: string;
  recentlyDeleted: string;
  untitled: string;
}

interface CopyOptions {
  folders: Folder[];
  names: CopyNames;
  slicer: TimeSlicer;
}

/** Returns one HTML entry for each note, in a directory named after its folder. */
export async function listReadableCopies(
  notes: Note[],
  { folders, names, slicer }: CopyOptions,
): Promise<ArchiveEntry[]> {
  const folderDirectories = new Map<string | null, string>(
    folders.map(({ id, name }) => [
      id,
      `${names.notes}/${sanitizeBaseName(name, 'html') || names.untitled}`,
    ]),
  );
  // Keyed by directory, because two folder names can sanitise to the same one.
  const fileNamers = new Map<string, (title: string) => string>();

  function createPath(note: Note, title: string): string {
    const directory =
      note.deletedAt === null
        ? (folderDirectories.get(note.folderId) ?? names.notes)
        : names.recentlyDeleted;
    const directoryKey = foldName(directory);
    const createFileName = fileNamers.get(directoryKey) ?? createFileNamer('html');
    fileNamers.set(directoryKey, createFileName);
    return `${directory}/${createFileName(title)}`;
  }

  const entries: ArchiveEntry[] = [];
  for (const note of notes) {
    const title = getNoteTitle(note) || names.untitled;
    entries.push({
      path: createPath(note, title),
      modifiedAt: note.updatedAt,
      weight: note.bodyHtml.length,
      content: () => formatReadableCopy(note, title),
    });
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return entries;
}
