import type { FileRoot, FileWriter } from '../../src/device/fileSystem';
import type { StorageFileSystem } from '../../src/storage/storage';
import { concatBytes, type ByteSource } from '../../src/utils/byteStreams';
import { DeviceError } from '../../src/utils/DeviceError';
import { encodeUriPath } from '../../src/utils/uriPaths';

export class MemoryFileSystem implements StorageFileSystem {
  /** A write that takes the total size past this rejects with `DeviceError('diskFull')`. */
  capacityBytes = Infinity;
  openWriterCount = 0;
  /** Runs before each change. Throw from it to fail the write, or await in it to delay the write. */
  beforeWrite: (uri: string) => void | Promise<void> = () => undefined;
  private readonly chunksByUri = new Map<string, Uint8Array[]>();

  /** Test setup: creates a file and returns its URI. */
  putFile(root: FileRoot, relativePath: string, content: Uint8Array | string): string {
    const uri = this.resolveUri(root, relativePath);
    this.chunksByUri.set(uri, [typeof content === 'string' ? Buffer.from(content) : content]);
    return uri;
  }

  getBytes(uri: string): Uint8Array {
    return concatBytes(this.getChunks(uri));
  }

  getText(uri: string): string {
    return Buffer.from(this.getBytes(uri)).toString();
  }

  /** Returns the sorted relative paths of all files under `root`. */
  listPaths(root: FileRoot): string[] {
    return this.listDescendantPaths(this.resolveUri(root, '')).map(decodeURIComponent).sort();
  }

  getUsedBytes(): number {
    return [...this.chunksByUri.values()].flat().reduce((total, chunk) => total + chunk.length, 0);
  }

  resolveUri(root: FileRoot, relativePath: string): string {
    return `memory://${root}/${encodeUriPath(relativePath)}`.replace(/\/$/, '');
  }

  async openSource(uri: string): Promise<ByteSource> {
    const bytes = this.getBytes(uri);
    return {
      size: bytes.length,
      read: async (offset, length) => {
        // As on a phone, a source does not keep a deleted file readable.
        if (!this.chunksByUri.has(uri)) throw new DeviceError('fileMissing');
        return bytes.slice(offset, offset + length);
      },
    };
  }

  async createWriter(uri: string): Promise<FileWriter> {
    await this.beforeWrite(uri);
    const chunks: Uint8Array[] = [];
    this.chunksByUri.set(uri, chunks);
    this.openWriterCount++;
    return {
      write: async (chunk) => {
        await this.beforeWrite(uri);
        this.assertFreeSpace(chunk.length);
        chunks.push(new Uint8Array(chunk));
      },
      close: async () => {
        this.openWriterCount--;
        await this.beforeWrite(uri);
      },
    };
  }

  async moveFile(sourceUri: string, targetUri: string): Promise<void> {
    await this.beforeWrite(targetUri);
    if (this.chunksByUri.has(targetUri)) throw new Error(`targetUri already exists: ${targetUri}`);
    this.chunksByUri.set(targetUri, this.getChunks(sourceUri));
    this.chunksByUri.delete(sourceUri);
  }

  async deleteEntry(uri: string): Promise<void> {
    const descendantUris = this.listDescendantPaths(uri).map((path) => `${uri}/${path}`);
    for (const fileUri of this.chunksByUri.has(uri) ? [uri] : descendantUris) {
      await this.beforeWrite(fileUri);
      this.chunksByUri.delete(fileUri);
    }
  }

  async listDirectory(uri: string): Promise<string[]> {
    const childNames = this.listDescendantPaths(uri).map((path) => path.replace(/\/.*/, ''));
    return [...new Set(childNames)].map(decodeURIComponent);
  }

  clearCache(): Promise<void> {
    return this.deleteEntry(this.resolveUri('cache', ''));
  }

  private getChunks(uri: string): Uint8Array[] {
    const chunks = this.chunksByUri.get(uri);
    if (!chunks) throw new DeviceError('fileMissing');
    return chunks;
  }

  private listDescendantPaths(directoryUri: string): string[] {
    return [...this.chunksByUri.keys()]
      .filter((uri) => uri.startsWith(`${directoryUri}/`))
      .map((uri) => uri.slice(directoryUri.length + 1));
  }

  private assertFreeSpace(byteCount: number): void {
    if (this.capacityBytes === Infinity) return;
    if (this.getUsedBytes() + byteCount > this.capacityBytes) throw new DeviceError('diskFull');
  }
}
