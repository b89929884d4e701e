import * as v from 'valibot';

import type { KeyValueStore } from '../device/keyValueStore';
import { MAX_ERROR_LOG_LENGTH, type ErrorLogEntry } from '../utils/errorLog/errorLog';
import { parseRecord } from './recordSchemas';
import { ERROR_LOG_KEY } from './storageKeys';

const errorLogSchema = v.array(
  v.object({
    loggedAt: v.pipe(v.string(), v.isoTimestamp()),
    source: v.string(),
    errors: v.array(
      v.object({ type: v.string(), phrases: v.array(v.string()), frames: v.array(v.string()) }),
    ),
  }),
);

/** An unreadable log counts as empty. */
export async function readErrorLog(store: KeyValueStore): Promise<ErrorLogEntry[]> {
  return parseRecord(errorLogSchema, (await store.getItem(ERROR_LOG_KEY)) ?? '[]') ?? [];
}

export async function appendToErrorLog(store: KeyValueStore, entry: ErrorLogEntry): Promise<void> {
  const entries = [...(await readErrorLog(store)), entry].slice(-MAX_ERROR_LOG_LENGTH);
  await store.setItem(ERROR_LOG_KEY, JSON.stringify(entries));
}
