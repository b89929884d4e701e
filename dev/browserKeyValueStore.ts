import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '../src/device/keyValueStore';
import { mapQuotaError } from './mapQuotaError';

const store = createStore('deckle-records', 'records');

export const browserKeyValueStore: KeyValueStore = {
  getAllKeys: () => keys<string>(store),
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  multiGet: async (requestedKeys) => {
    const values = await getMany<string | undefined>([...requestedKeys], store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  setItem: (key, value) => mapQuotaError(set(key, value, store)),
  removeItem: (key) => del(key, store),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
};
