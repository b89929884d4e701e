// The native half of expo-file-system 57. Its JavaScript half runs unchanged.
import fs from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { fakePhone, IS_IOS, parseFileUri, toFileUri } from './fakePhone';

// Stands for the Java heap, through which Android copies each read and write.
const MAX_TRANSFER_BYTES = 4 * 1024 * 1024;
const ANDROID_RESERVED_BYTES = 130_000_000;

function assertTransferSize(byteCount: number): void {
  if (!IS_IOS && byteCount > MAX_TRANSFER_BYTES) throw new Error('java.lang.OutOfMemoryError');
}

class FileHandle {
  offset = 0;
  private readonly descriptor: number;

  constructor(filePath: string, mode: string) {
    this.descriptor = fs.openSync(filePath, mode === 'r' ? 'r' : 'r+');
    fakePhone.unreleasedObjects.add(this);
  }

  get size(): number {
    return fs.fstatSync(this.descriptor).size;
  }

  readBytes(length: number): Uint8Array {
    assertTransferSize(length);
    const bytes = new Uint8Array(length);
    const byteCount = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += byteCount;
    return bytes.slice(0, byteCount);
  }

  writeBytes(bytes: Uint8Array): void {
    assertTransferSize(bytes.length);
    fakePhone.assertFreeSpace();
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close(): void {
    fs.closeSync(this.descriptor);
    fakePhone.unreleasedObjects.delete(this);
  }
}

class FileSystemPath {
  diskPath: string;

  constructor(uri: string) {
    this.diskPath = parseFileUri(uri);
  }

  validatePath(): void {}

  /** Throws if the entry is missing. */
  delete(): void {
    fs.rmSync(this.diskPath, { recursive: true });
    fakePhone.backupExcludedPaths.delete(this.diskPath);
  }

  protected readStats(): fs.Stats | undefined {
    return fs.statSync(this.diskPath, { throwIfNoEntry: false });
  }
}

class FileSystemFile extends FileSystemPath {
  get uri(): string {
    return toFileUri(this.diskPath);
  }

  get exists(): boolean {
    return this.readStats()?.isFile() ?? false;
  }

  get size(): number | null {
    return this.readStats()?.size ?? null;
  }

  create({ intermediates = false, overwrite = false } = {}): void {
    if (intermediates) fs.mkdirSync(path.dirname(this.diskPath), { recursive: true });
    fs.writeFileSync(this.diskPath, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content: string, { encoding = 'utf8' as BufferEncoding, append = false } = {}): void {
    assertTransferSize(content.length);
    fakePhone.assertFreeSpace();
    fs.writeFileSync(this.diskPath, content, { encoding, flag: append ? 'a' : 'w' });
  }

  open(mode = 'rw'): FileHandle {
    return new FileHandle(this.diskPath, mode);
  }

  /** Afterwards this object refers to the target. */
  async copy(target: FileSystemFile): Promise<void> {
    await setImmediate();
    fs.copyFileSync(this.diskPath, target.diskPath, fs.constants.COPYFILE_EXCL);
  }

  async move(target: FileSystemFile): Promise<void> {
    await setImmediate();
    // Not existsSync: a phone's file system is case-sensitive, and the host's may not be.
    if (fs.readdirSync(path.dirname(target.diskPath)).includes(path.basename(target.diskPath))) {
      throw new Error('Destination already exists');
    }
    fs.renameSync(this.diskPath, target.diskPath);
    this.diskPath = target.diskPath;
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri(): string {
    return `${toFileUri(this.diskPath)}/`;
  }

  get exists(): boolean {
    return this.readStats()?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error('Directory already exists');
    if (!this.exists) fs.mkdirSync(this.diskPath, { recursive: intermediates });
  }

  listAsRecords(): { isDirectory: boolean; uri: string }[] {
    return fs.readdirSync(this.diskPath, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: toFileUri(path.join(this.diskPath, entry.name)),
    }));
  }
}

export const legacyFileSystemModule = {
  async readAsStringAsync(
    uri: string,
    options: { encoding: BufferEncoding; position: number; length: number },
  ) {
    const { encoding, position, length } = options;
    await setImmediate();
    assertTransferSize(length);
    const filePath = parseFileUri(uri);
    if (IS_IOS && filePath.includes('%')) throw new Error(`File '${filePath}' is not readable`);
    const descriptor = fs.openSync(filePath, 'r');
    const buffer = Buffer.alloc(length);
    const byteCount = fs.readSync(descriptor, buffer, 0, length, position);
    fs.closeSync(descriptor);
    return buffer.toString(encoding, 0, byteCount);
  },
};

export const fileSystemModule = {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return `${toFileUri(fakePhone.getPath('documents'))}/`;
  },
  get cacheDirectory() {
    return `${toFileUri(fakePhone.getPath('cache'))}/`;
  },
  get availableDiskSpace() {
    return (fakePhone.isDiskFull ? 0 : 8e9) + (IS_IOS ? 0 : ANDROID_RESERVED_BYTES);
  },
};
