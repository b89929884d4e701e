import type { OutputFile } from '../records/records';
import type { Storage } from './storage';

/** A local file that a screen reads but does not own. */
export interface FileReference {
  uri: string;
  name: string;
  sizeBytes: number;
  /** Set if the user has already typed it. It must stay in memory. */
  password?: string;
  madeBy?: OutputFile['source'];
  /** The results that a chain of tools has made so far, this file included. */
  stepFileIds?: string[];
}

export function createFileReference(storage: Storage, file: OutputFile): FileReference {
  return {
    uri: storage.getFileUri(file),
    name: file.name,
    sizeBytes: file.sizeBytes,
    madeBy: file.source,
  };
}
