import { createUsableFolderName, type FolderLabels } from '../../storage/findFolderNameError';
import { getNextSortOrder } from '../../storage/getNextSortOrder';
import type { Folder } from '../../records/records';
import { foldName } from '../../utils/fileNames';

interface FolderPlan {
  addedFolders: Folder[];
  /** Maps the id of each folder in the backup to its id after the restore. */
  folderIds: Map<string, string>;
}

/** A folder that exists by id or by name is reused. New ones sort after the existing ones. */
export function planFolders(
  backupFolders: Folder[],
  localFolders: Folder[],
  labels: FolderLabels,
): FolderPlan {
  const localIds = new Set(localFolders.map((folder) => folder.id));
  const idsByName = new Map(localFolders.map((folder) => [foldName(folder.name), folder.id]));
  const foldedNamesInUse = new Set(
    [...localFolders, ...backupFolders].map((folder) => foldName(folder.name.trim())),
  );
  const sortOffset = getNextSortOrder(localFolders);
  const plan: FolderPlan = { addedFolders: [], folderIds: new Map() };

  for (const folder of backupFolders) {
    const foldedName = foldName(folder.name.trim());
    const existingId = localIds.has(folder.id) ? folder.id : idsByName.get(foldedName);
    plan.folderIds.set(folder.id, existingId ?? folder.id);
    if (existingId === undefined) {
      foldedNamesInUse.delete(foldedName);
      const name = createUsableFolderName(folder.name, foldedNamesInUse, labels);
      foldedNamesInUse.add(foldName(name.trim()));
      plan.addedFolders.push({ ...folder, name, sortOrder: sortOffset + folder.sortOrder });
      idsByName.set(foldedName, folder.id);
    }
  }
  return plan;
}
