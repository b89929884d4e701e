import type { ByteSink, ByteSource } from '../utils/byteStreams';

export type FileRoot = 'documents' | 'cache';

export interface FileWriter extends ByteSink {
  close(): Promise<void>;
}

/** App-private files, addressed by URI. A full disk rejects with `DeviceError('diskFull')`. */
export interface FileSystem {
  /** Never persist the result: both roots move on every iOS update. */
  resolveUri(root: FileRoot, relativePath: string): string;
  /** Rejects with `DeviceError('fileMissing')`. The source holds no handle between reads. */
  openSource(uri: string): Promise<ByteSource>;
  /** Creates parent directories and truncates an existing file. */
  createWriter(uri: string): Promise<FileWriter>;
  /** Creates parent directories, and rejects if `targetUri` exists. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing entry is not an error. */
  deleteEntry(uri: string): Promise<void>;
  /** Names of the direct children. A missing directory has none. */
  listDirectory(uri: string): Promise<string[]>;
}
