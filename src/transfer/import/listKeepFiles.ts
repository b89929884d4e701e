import { findManifestFile } from '../backup/backupFormat';
import type { InputFile } from '../inputFile';
import { TransferError } from '../TransferError';
import { listZipFiles } from '../zip/listZipFiles';
import type { ZipInput } from '../zip/zipDirectory';
import { isKeepNoteFile, JSON_EXTENSION } from './importFormats';

function groupByDirectory(files: InputFile[]): InputFile[][] {
  const groups = new Map<string, InputFile[]>();
  for (const file of files) {
    const nameOffset = file.name.lastIndexOf('/') + 1;
    const directory = file.name.slice(0, nameOffset);
    const group = groups.get(directory) ?? [];
    group.push({ ...file, name: file.name.slice(nameOffset) });
    groups.set(directory, group);
  }
  return [...groups.values()];
}

/**
 * Lists the JSON files of each directory that holds a Keep note. A Takeout archive can hold other
 * products too, and translates the name of Keep's directory, so only the content can tell.
 */
export async function listKeepFiles(input: ZipInput): Promise<InputFile[]> {
  const { name, slicer } = input;
  const files = await listZipFiles(input);
  if (findManifestFile(files)) throw new TransferError('backupNotImportable', { name });

  const keepGroups: InputFile[][] = [];
  for (const group of groupByDirectory(files.filter((file) => JSON_EXTENSION.test(file.name)))) {
    for (const file of group) {
      if (await isKeepNoteFile(file, slicer)) {
        keepGroups.push(group);
        break;
      }
    }
  }
  if (keepGroups.length === 0) throw new TransferError('noKeepNotes', { name });
  return keepGroups.flat();
}
