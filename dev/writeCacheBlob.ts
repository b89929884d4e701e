import { browserFileSystem, writeBlob } from './browserFileSystem';

/** Resolves with the URI of a new file in `directoryName` under the cache root. */
export async function writeCacheBlob(directoryName: string, blob: Blob): Promise<string> {
  const uri = browserFileSystem.resolveUri('cache', `${directoryName}/${crypto.randomUUID()}`);
  await writeBlob(uri, blob);
  return uri;
}
