import { browserFileSystem, writeBlob } from './browserFileSystem';

/** Resolves with the URI of a new file, in a directory of its own under the cache root. */
export async function writeCacheBlob(fileName: string, blob: Blob): Promise<string> {
  const uri = browserFileSystem.resolveUri('cache', `${crypto.randomUUID()}/${fileName}`);
  await writeBlob(uri, blob);
  return uri;
}
