// The native half of AsyncStorage 2.2. Its JavaScript half, which batches reads, runs unchanged.
import { setImmediate } from 'node:timers/promises';

import { assertRowReadable } from '../MemoryKeyValueStore';
import { fakePhone, IS_IOS } from './fakePhone';

type Callback = (error: { message: string } | null, result?: unknown) => void;

const IOS_MAX_INLINE_LENGTH = 1024;

const rows = fakePhone.asyncStorageRows;

function runAsynchronously(callback: Callback, operation: () => unknown): void {
  setImmediate()
    .then(operation)
    .then(
      (result) => callback(null, result),
      ({ message }: Error) => callback({ message }),
    );
}

function readEntry(key: string): [string, string | null] {
  const value = rows.get(key) ?? null;
  if (!IS_IOS) assertRowReadable(value);
  return [key, value];
}

/** iOS deletes a long value's file before it writes the manifest that holds its short successor. */
function deleteFileIfInlined([key, value]: [string, string]): void {
  const hasFile = (rows.get(key)?.length ?? 0) > IOS_MAX_INLINE_LENGTH;
  if (hasFile && value.length <= IOS_MAX_INLINE_LENGTH) rows.delete(key);
}

export const asyncStorageModule = {
  getAllKeys: (callback: Callback) => runAsynchronously(callback, () => [...rows.keys()]),
  multiGet: (keys: string[], callback: Callback) =>
    runAsynchronously(callback, () => keys.map(readEntry)),
  multiSet: (entries: [string, string][], callback: Callback) =>
    runAsynchronously(callback, () => {
      if (fakePhone.isDiskFull && !IS_IOS) throw new Error('database or disk is full (code 13)');
      if (IS_IOS) entries.forEach(deleteFileIfInlined);
      fakePhone.assertFreeSpace();
      // The bridge converts strings to UTF-8, which replaces a lone surrogate.
      for (const [key, value] of entries) rows.set(key, Buffer.from(value).toString());
    }),
  multiRemove: (keys: string[], callback: Callback) =>
    runAsynchronously(callback, () => keys.forEach((key) => rows.delete(key))),
};
