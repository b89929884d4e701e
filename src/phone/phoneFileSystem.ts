import { Directory, File, FileMode, Paths } from 'expo-file-system';
// The current API reads only a whole file as base64.
import { readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { FileRoot, FileWriter } from '../device/fileSystem';
import type { StorageFileSystem } from '../storage/storage';
import type { ByteSource } from '../utils/byteStreams';
import { DeviceError } from '../utils/DeviceError';
import { encodeUriPath } from '../utils/uriPaths';
import { runNativeWrite } from './nativeErrors';
import { toNativePath } from './toNativePath';

// Android copies each chunk through the Java heap, which is far smaller than a large PDF.
const CHUNK_BYTES = 2 * 1024 * 1024;
// Android takes the position of a base64 read as a 32-bit integer.
const MAX_BASE64_POSITION = 2 ** 31 - 1;

const APP_CACHE_NAME = 'Deckle';
// Not the whole cache directory: it also holds WebView and font files that are in use.
const SWEPT_CACHE_NAMES = [APP_CACHE_NAME, 'ImageManipulator', 'ImagePicker', 'Print'];
// iOS copies each picked document to tmp/<bundle identifier>-Inbox.
const INBOX_SUFFIX = '-Inbox';

function resolveUri(root: FileRoot, relativePath: string): string {
  const directory = root === 'cache' ? new Directory(Paths.cache, APP_CACHE_NAME) : Paths.document;
  // `new File(directory, name)` leaves brackets unescaped, which throws on Android.
  return directory.uri + encodeUriPath(relativePath);
}

/** Throws `DeviceError('fileMissing')`. */
export function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new DeviceError('fileMissing');
  return file;
}

// Handle reads and writes are awaited because they are asynchronous from Expo SDK 58.
async function readRange(uri: string, offset: number, length: number): Promise<Uint8Array> {
  const file = getExistingFile(uri);
  const bytes = new Uint8Array(Math.max(0, Math.min(length, file.size - offset)));
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      bytes.set(await handle.readBytes(Math.min(CHUNK_BYTES, bytes.length - start)), start);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

async function readRangeAsBase64(uri: string, position: number, length: number): Promise<string> {
  return readAsStringAsync(getExistingFile(uri).uri, { encoding: 'base64', position, length });
}

async function openSource(uri: string): Promise<ByteSource> {
  const { size } = getExistingFile(uri);
  // iOS parses the decoded path as a URL, which can fail for a name with `%`.
  const canReadBase64 = size <= MAX_BASE64_POSITION && !uri.includes('%25');
  return {
    size,
    read: (offset, length) => readRange(uri, offset, length),
    readBase64: canReadBase64 ? (...range) => readRangeAsBase64(uri, ...range) : undefined,
  };
}

function createWriter(uri: string): FileWriter {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (chunk) => {
      for (let start = 0; start < chunk.length; start += CHUNK_BYTES) {
        await runNativeWrite(() => handle.writeBytes(chunk.subarray(start, start + CHUNK_BYTES)));
      }
    },
    writeBase64: async (base64) => {
      await runNativeWrite(() => file.write(base64, { encoding: 'base64', append: true }));
      handle.offset = handle.size;
    },
    close: () => runNativeWrite(() => handle.close()),
  };
}

async function moveFile(sourceUri: string, targetUri: string): Promise<void> {
  const target = new File(targetUri);
  const directory = target.parentDirectory;
  directory.create({ intermediates: true, idempotent: true });
  // Before every move, since a re-created directory has lost the flag. Never settles on Android.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(toNativePath(directory.uri));
  await new File(sourceUri).move(target);
}

async function deleteEntry(uri: string): Promise<void> {
  // Not Paths.info: on iOS it parses the decoded path as a URL, which can fail for a name with `%`.
  [new File(uri), new Directory(uri)].find((entry) => entry.exists)?.delete();
}

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

async function clearCache(): Promise<void> {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  const entries = [
    ...listEntries(Paths.cache).filter(({ name }) => SWEPT_CACHE_NAMES.includes(name)),
    ...listEntries(temporaryDirectory).filter(({ name }) => name.endsWith(INBOX_SUFFIX)),
  ];
  for (const entry of entries) entry.delete();
}

export const phoneFileSystem: StorageFileSystem = {
  resolveUri,
  openSource,
  createWriter: (uri) => runNativeWrite(() => createWriter(uri)),
  moveFile: (sourceUri, targetUri) => runNativeWrite(() => moveFile(sourceUri, targetUri)),
  deleteEntry,
  listDirectory: async (uri) => listEntries(new Directory(uri)).map(({ name }) => name),
  clearCache,
};
