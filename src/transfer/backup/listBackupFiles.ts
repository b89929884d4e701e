import type { OutputFile } from '../../records/records';

/** Earlier backups are left out, or each would hold all those before it. */
export function listBackupFiles(files: readonly OutputFile[]): OutputFile[] {
  return files.filter(({ source }) => source !== 'backup');
}
