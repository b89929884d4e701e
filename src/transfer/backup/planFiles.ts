import type { OutputFile } from '../../records/records';
import type { ArchivedFile } from './readBackup';

type FileIdentity = Pick<OutputFile, 'name' | 'kind' | 'sizeBytes' | 'createdAt'>;

function getContentKey({ kind, sizeBytes, createdAt }: FileIdentity): string {
  return `${createdAt} ${sizeBytes} ${kind}`;
}

/**
 * Returns the files that the phone lacks. A file never changes except for its name, so its creation
 * time, size and kind identify it. The name only decides between the outputs of one job.
 */
export function planFiles(backupFiles: ArchivedFile[], localFiles: OutputFile[]): ArchivedFile[] {
  const namesByKey = new Map<string, Set<string>>();
  for (const file of localFiles) {
    const key = getContentKey(file);
    namesByKey.set(key, (namesByKey.get(key) ?? new Set()).add(file.name));
  }
  const getLocalNames = (file: FileIdentity): Set<string> =>
    namesByKey.get(getContentKey(file)) ?? new Set();
  // Each local file stands for one file of the backup, first by its name and then as a renamed one.
  const unmatchedFiles = backupFiles.filter((file) => !getLocalNames(file).delete(file.name));
  return unmatchedFiles.filter((file) => {
    const [localName = ''] = getLocalNames(file);
    return !getLocalNames(file).delete(localName);
  });
}
