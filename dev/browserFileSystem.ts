// Each file is a Blob in IndexedDB, keyed by its URI. The browser keeps Blobs on disk, so a range
// read loads only that range. Directories exist only as key prefixes.
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { FileRoot, FileWriter } from '../src/device/fileSystem';
import type { StorageFileSystem } from '../src/storage/storage';
import type { ByteSource } from '../src/utils/byteStreams';
import { DeviceError } from '../src/utils/DeviceError';
import { encodeUriPath } from '../src/utils/uriPaths';
import { mapQuotaError } from './mapQuotaError';

const store = createStore('deckle-files', 'files');

/** Rejects with `DeviceError('fileMissing')`. */
export async function readBlob(uri: string): Promise<Blob> {
  const blob = await get<Blob>(uri, store);
  if (!blob) throw new DeviceError('fileMissing');
  return blob;
}

export function writeBlob(uri: string, blob: Blob): Promise<void> {
  return mapQuotaError(set(uri, blob, store));
}

function resolveUri(root: FileRoot, relativePath: string): string {
  return `indexeddb://${root}/${encodeUriPath(relativePath)}`;
}

function getKeyPrefix(directoryUri: string): string {
  return directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await keys<string>(store)).filter((key) => key.startsWith(prefix));
}

async function openSource(uri: string): Promise<ByteSource> {
  const blob = await readBlob(uri);
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

async function createWriter(uri: string): Promise<FileWriter> {
  const parts: Blob[] = [];
  await writeBlob(uri, new Blob([]));
  return {
    write: async (chunk) => {
      parts.push(new Blob([chunk.slice()]));
    },
    close: () => writeBlob(uri, new Blob(parts)),
  };
}

async function moveFile(sourceUri: string, targetUri: string): Promise<void> {
  if (await get(targetUri, store)) throw new Error(`targetUri already exists: ${targetUri}`);
  await writeBlob(targetUri, await readBlob(sourceUri));
  await del(sourceUri, store);
}

async function deleteEntry(uri: string): Promise<void> {
  await delMany([uri, ...(await listKeys(getKeyPrefix(uri)))], store);
}

async function listDirectory(uri: string): Promise<string[]> {
  const prefix = getKeyPrefix(uri);
  const childNames = (await listKeys(prefix)).map((key) =>
    decodeURIComponent(key.slice(prefix.length).replace(/\/.*/, '')),
  );
  return [...new Set(childNames)];
}

export const browserFileSystem: StorageFileSystem = {
  resolveUri,
  openSource,
  createWriter,
  moveFile,
  deleteEntry,
  listDirectory,
  clearCache: () => deleteEntry(resolveUri('cache', '')),
};
