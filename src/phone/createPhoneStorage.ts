import { randomUUID } from 'expo-crypto';

import { createStorage } from '../storage/createStorage';
import type { Storage } from '../storage/storage';
import { phoneFileSystem } from './phoneFileSystem';
import { phoneKeyValueStore } from './phoneKeyValueStore';

export function createPhoneStorage(): Storage {
  return createStorage({
    keyValueStore: phoneKeyValueStore,
    fileSystem: phoneFileSystem,
    createId: randomUUID,
  });
}
