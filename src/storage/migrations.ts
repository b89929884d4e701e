import type { KeyValueStore } from '../device/keyValueStore';
import { StorageError } from './StorageError';
import { FORMAT_VERSION_KEY, TEXT_KEY_PREFIX, WORDS_KEY_PREFIX } from './storageKeys';

/** The process can end at any write, so a migration must be safe to repeat from its start. */
type Migration = (store: KeyValueStore) => Promise<void>;

/** Makes the app read the text of every file again. */
async function deleteIndexedText(store: KeyValueStore): Promise<void> {
  const keys = (await store.getAllKeys()).filter(
    (key) => key.startsWith(TEXT_KEY_PREFIX) || key.startsWith(WORDS_KEY_PREFIX),
  );
  if (keys.length > 0) await store.multiRemove(keys);
}

/** The first leads from format 1 to format 2, and so on. A released one never changes. */
const FORMAT_MIGRATIONS: readonly Migration[] = [
  // Format 2 only adds kinds of record and file, so every record of format 1 is valid as it is.
  async () => {},
  // The text of format 2 may have a space after a ligature, which hides that word from a search.
  deleteIndexedText,
];

/**
 * Resolves with the format of `store`, or null on a first launch. Rejects with
 * `StorageError('newerFormat')` if `migrations` do not lead from it.
 */
export async function readFormatVersion(
  store: KeyValueStore,
  migrations = FORMAT_MIGRATIONS,
): Promise<number | null> {
  const storedVersion = await store.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) return null;
  const version = Number(storedVersion);
  const isKnown = Number.isInteger(version) && version >= 1 && version <= migrations.length + 1;
  if (!isKnown) throw new StorageError('newerFormat', { storedVersion });
  return version;
}

/** Brings `store` from the result of `readFormatVersion` to the current format. */
export async function migrateStore(
  store: KeyValueStore,
  storedVersion: number | null,
  migrations = FORMAT_MIGRATIONS,
): Promise<void> {
  if (storedVersion === null) return store.setItem(FORMAT_VERSION_KEY, `${migrations.length + 1}`);
  let version = storedVersion;
  for (const applyMigration of migrations.slice(storedVersion - 1)) {
    await applyMigration(store);
    version += 1;
    await store.setItem(FORMAT_VERSION_KEY, `${version}`);
  }
}
