import { createStore, del, delMany, get, keys, promisifyRequest, set, setMany } from 'idb-keyval';

import type { KeyValueStore } from '../src/device/keyValueStore';
import { mapQuotaError } from './mapQuotaError';

const store = createStore('deckle-records', 'records');

/** Reads one key range, because `getMany` makes a request for each key and the phone makes one. */
async function multiGet(requestedKeys: readonly string[]): Promise<[string, string | null][]> {
  if (requestedKeys.length === 0) return [];
  const sortedKeys = [...requestedKeys].sort();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
  const [storedKeys, values] = await store('readonly', (records) =>
    Promise.all([
      promisifyRequest(records.getAllKeys(range)),
      promisifyRequest<string[]>(records.getAll(range)),
    ]),
  );
  const valuesByKey = new Map(storedKeys.map((key, index) => [key, values[index]]));
  return requestedKeys.map((key) => [key, valuesByKey.get(key) ?? null]);
}

export const browserKeyValueStore: KeyValueStore = {
  getAllKeys: () => keys<string>(store),
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  multiGet,
  setItem: (key, value) => mapQuotaError(set(key, value, store)),
  multiSet: (entries) => mapQuotaError(setMany(entries, store)),
  removeItem: (key) => del(key, store),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
};
