import { foldName } from '../utils/fileNames';
import { MAX_FOLDER_NAME_LENGTH, type Folder } from '../records/records';
import { StorageError } from './StorageError';

/**
 * Returns the rule that `name` breaks once trimmed, if any. When renaming, pass the folder's id as
 * `folderId`, so that its current name does not count as in use.
 */
export function findFolderNameError(
  name: string,
  folders: readonly Folder[],
  folderId?: string,
): StorageError | undefined {
  const trimmedName = name.trim();
  if (trimmedName === '') return new StorageError('folderNameEmpty');
  if ([...trimmedName].length > MAX_FOLDER_NAME_LENGTH) {
    return new StorageError('folderNameTooLong', { limit: MAX_FOLDER_NAME_LENGTH });
  }
  const isInUse = folders.some(
    (folder) => folder.id !== folderId && foldName(folder.name) === foldName(trimmedName),
  );
  return isInUse ? new StorageError('folderNameInUse') : undefined;
}
