import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { Platform } from 'react-native';

import { encodeUriPath } from '../../../src/utils/uriPaths';

export const IS_IOS = Platform.OS === 'ios';

export function toFileUri(filePath: string): string {
  return `file://${encodeUriPath(filePath)}`;
}

/** Foundation decomposes accented letters in every path. */
export function toDiskPath(filePath: string): string {
  return path.resolve(IS_IOS ? filePath.normalize('NFD') : filePath);
}

export function parseFileUri(uri: string): string {
  // java.net.URI rejects these unless they are escaped.
  if (!IS_IOS && /[[\]{}^` ]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return toDiskPath(decodeURIComponent(new URL(uri).pathname));
}

/** The state behind the fake native modules. The app's container is a real temporary directory. */
class FakePhone {
  readonly asyncStorageRows = new Map<string, string>();
  /** Android: the documents behind `content://` URIs. */
  readonly providerDocuments = new Map<string, Uint8Array | string>();
  readonly backupExcludedPaths = new Set<string>();
  /** File handles and bitmaps. */
  readonly unreleasedObjects = new Set<object>();
  isDiskFull = false;
  private containerPath = '';

  getPath(directory: 'documents' | 'cache' | 'temporary', ...segments: string[]): string {
    const names = IS_IOS
      ? { documents: 'Documents', cache: 'Library/Caches', temporary: 'tmp' }
      : { documents: 'files', cache: 'cache', temporary: 'cache' };
    return path.join(this.containerPath, names[directory], ...segments);
  }

  installApp(): void {
    this.containerPath = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-container-'));
    for (const directory of ['documents', 'cache', 'temporary'] as const) {
      fs.mkdirSync(this.getPath(directory), { recursive: true });
    }
  }

  uninstallApp(): void {
    fs.rmSync(this.containerPath, { recursive: true });
    this.asyncStorageRows.clear();
    this.providerDocuments.clear();
    this.backupExcludedPaths.clear();
    this.unreleasedObjects.clear();
    this.isDiskFull = false;
  }

  /** iOS does this on every update of the app. */
  moveContainer(): void {
    const movedPath = `${this.containerPath}-moved`;
    fs.renameSync(this.containerPath, movedPath);
    this.containerPath = movedPath;
  }

  assertFreeSpace(): void {
    if (!this.isDiskFull) return;
    // iOS words its errors in the user's language.
    throw new Error(IS_IOS ? 'Nicht genügend Speicherplatz' : 'No space left on device');
  }

  /** Returns the URI of the new file. */
  writeFile(filePath: string, content: Uint8Array | string): string {
    this.assertFreeSpace();
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(toDiskPath(filePath), content);
    return toFileUri(filePath);
  }

  /** Writes a library's output under a random name, and returns its URI. */
  writeCacheFile(directoryName: string, extension: string, content: Uint8Array | string): string {
    return this.writeFile(this.getPath('cache', directoryName, randomUUID() + extension), content);
  }

  /** Returns the sorted names of all files in the container. */
  listFileNames(): string[] {
    return fs
      .readdirSync(this.containerPath, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => entry.name.normalize('NFC'))
      .sort();
  }
}

export const fakePhone = new FakePhone();
