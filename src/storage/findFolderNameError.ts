import { foldName } from '../utils/fileNames';
import { MAX_FOLDER_NAME_LENGTH, type Folder } from '../records/records';
import { StorageError } from './StorageError';

/** The translated texts that the rules for a new folder's name depend on. */
export interface FolderLabels {
  reservedNames: readonly string[];
  untitledName: string;
}

// U+2800 is the blank Braille pattern.
const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu;

function getVisibleText(name: string): string {
  const words = name.split(/\s/).map((word) => word.replace(INVISIBLE_CHARACTERS, ''));
  return words.filter((word) => word !== '').join(' ');
}

/** Two names look alike if this returns the same value for both. */
function foldAppearance(name: string): string {
  return foldName(getVisibleText(name));
}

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

/**
 * Rejects a typed name that looks empty, or like another folder or one of `reservedNames`. Storage
 * does not, because an earlier release may have stored such a name.
 */
export function findConfusableNameError(
  name: string,
  otherFolders: readonly Folder[],
  reservedNames: readonly string[],
): StorageError | undefined {
  const appearance = foldAppearance(name);
  if (appearance === '') return new StorageError('folderNameEmpty');
  const reservedName = reservedNames.find((reserved) => foldAppearance(reserved) === appearance);
  if (reservedName) return new StorageError('folderNameReserved', { name: reservedName });
  const isInUse = otherFolders.some((folder) => foldAppearance(folder.name) === appearance);
  return isInUse ? new StorageError('folderNameInUse') : undefined;
}

/**
 * For a name from a file, which the user cannot be asked to retype. Returns `name`, or a substitute
 * such as `All (2)` if it looks empty, is reserved or is in `foldedNamesInUse`.
 */
export function createUsableFolderName(
  name: string,
  foldedNamesInUse: ReadonlySet<string>,
  { reservedNames, untitledName }: FolderLabels,
): string {
  const isUsable = (candidate: string): boolean =>
    !foldedNamesInUse.has(foldName(candidate)) &&
    !findConfusableNameError(candidate, [], reservedNames);
  if (isUsable(name)) return name;
  const baseName = getVisibleText(name) || untitledName;
  let candidate = baseName;
  for (let copyNumber = 2; !isUsable(candidate); copyNumber++) {
    candidate = `${baseName} (${copyNumber})`;
  }
  return candidate;
}
