import type { KeyValueStore } from '../device/keyValueStore';
import { DEFAULT_SETTINGS, type Settings } from '../records/records';
import { parseRecord, settingsSchema } from './recordSchemas';
import { SETTINGS_RECORD_KEY } from './storageKeys';

export async function readSettings(store: KeyValueStore): Promise<Settings> {
  const json = await store.getItem(SETTINGS_RECORD_KEY);
  if (json === null) return DEFAULT_SETTINGS;
  return parseRecord(settingsSchema, json) ?? DEFAULT_SETTINGS;
}

export async function mergeSettings(
  store: KeyValueStore,
  changes: Partial<Settings>,
): Promise<Settings> {
  const settings = { ...(await readSettings(store)), ...changes };
  await store.setItem(SETTINGS_RECORD_KEY, JSON.stringify(settings));
  return settings;
}
