import { MemoryFileSystem } from '../support/MemoryFileSystem';
import { MemoryKeyValueStore } from '../support/MemoryKeyValueStore';

/** What a release left on a phone: values by key, and the content of files by path. */
export interface StoredFixture {
  records: Record<string, string>;
  documents: Record<string, string>;
}

export function loadFixture({ records, documents }: StoredFixture) {
  const keyValueStore = new MemoryKeyValueStore();
  const fileSystem = new MemoryFileSystem();
  for (const [key, value] of Object.entries(records)) keyValueStore.values.set(key, value);
  for (const [path, content] of Object.entries(documents)) {
    fileSystem.putFile('documents', path, content);
  }
  return { keyValueStore, fileSystem };
}
