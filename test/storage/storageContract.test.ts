import 'fake-indexeddb/auto';

import { randomUUID } from 'node:crypto';

import { browserFileSystem } from '../../dev/browserFileSystem';
import { browserKeyValueStore } from '../../dev/browserKeyValueStore';
import { createStorage } from '../../src/storage/createStorage';
import { MemoryStorage } from '../support/MemoryStorage';
import { testStorageContract } from './storageContract';

// The phone's storage runs the same suite in test/phone/createPhoneStorage.test.tsx.

describe('in-memory storage', () => {
  testStorageContract(() => {
    const storage = new MemoryStorage();
    return { storage, fileSystem: storage.fileSystem };
  });
});

describe('browser storage', () => {
  testStorageContract(async () => {
    await browserKeyValueStore.multiRemove(await browserKeyValueStore.getAllKeys());
    await browserFileSystem.deleteEntry(browserFileSystem.resolveUri('documents', ''));
    const storage = createStorage({
      keyValueStore: browserKeyValueStore,
      fileSystem: browserFileSystem,
      createId: randomUUID,
    });
    return { storage, fileSystem: browserFileSystem };
  });
});
