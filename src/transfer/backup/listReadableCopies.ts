import { exportHtml } from '../../notes/export/exportHtml';
import { loadNoteDocument } from '../../notes/export/loadNoteDocument';
import { getNoteTitle } from '../../notes/getNoteTitle';
import type { Folder, Note } from '../../records/records';
import { createFileNamer, foldName, sanitizeBaseName } from '../../utils/fileNames';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import type { ZipEntry } from '../../utils/writeZip';

/** Names inside the archive, in the user's language. */
export interface CopyNames {
  notes: string;
  recentlyDeleted: string;
  untitled: string;
}

interface CopyOptions {
  folders: Folder[];
  fontSize: number;
  names: CopyNames;
  slicer: TimeSlicer;
}

/** Returns one HTML entry for each note, in a directory named after its folder. */
export async function listReadableCopies(
  notes: Note[],
  { folders, fontSize, names, slicer }: CopyOptions,
): Promise<ZipEntry[]> {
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

  const entries: ZipEntry[] = [];
  for (const note of notes) {
    const pageTitle = getNoteTitle(note) || names.untitled;
    entries.push({
      path: createPath(note, pageTitle),
      readBytes: async () => {
        const html = exportHtml([await loadNoteDocument(note, slicer)], { pageTitle, fontSize });
        return new TextEncoder().encode(html);
      },
    });
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return entries;
}
