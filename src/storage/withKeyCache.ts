import type { KeyValueStore } from '../device/keyValueStore';

/**
 * Lists the keys of `store` once, since every table finds its records in the list of all keys.
 * Nothing else may write to `store`, and a listing must not overlap with a write.
 */
export function withKeyCache(store: KeyValueStore): KeyValueStore & { clearCache(): void } {
  let cachedKeys: Set<string> | undefined;

  async function trackWrite(
    write: Promise<void>,
    change: 'add' | 'delete',
    keys: readonly string[],
  ): Promise<void> {
    try {
      await write;
    } catch (error) {
      // Any part of a failed write may have taken effect.
      cachedKeys = undefined;
      throw error;
    }
    for (const key of keys) cachedKeys?.[change](key);
  }

  return {
    clearCache() {
      cachedKeys = undefined;
    },
    async getAllKeys() {
      cachedKeys ??= new Set(await store.getAllKeys());
      return [...cachedKeys];
    },
    getItem: (key) => store.getItem(key),
    multiGet: (keys) => store.multiGet(keys),
    setItem: (key, value) => trackWrite(store.setItem(key, value), 'add', [key]),
    multiSet: (entries) =>
      trackWrite(
        store.multiSet(entries),
        'add',
        entries.map(([key]) => key),
      ),
    removeItem: (key) => trackWrite(store.removeItem(key), 'delete', [key]),
    multiRemove: (keys) => trackWrite(store.multiRemove(keys), 'delete', keys),
  };
}
