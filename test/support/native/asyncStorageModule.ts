// The native half of AsyncStorage 2.2. Its JavaScript half, which batches reads, runs unchanged.
import { setImmediate } from 'node:timers/promises';

import { assertRowReadable } from '../MemoryKeyValueStore';
import { fakePhone, IS_IOS } from './fakePhone';

type Callback = (error: { message: string } | null, result?: unknown) => void;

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

export const asyncStorageModule = {
  getAllKeys: (callback: Callback) => runAsynchronously(callback, () => [...rows.keys()]),
  multiGet: (keys: string[], callback: Callback) =>
    runAsynchronously(callback, () => keys.map(readEntry)),
  multiSet: (entries: [string, string][], callback: Callback) =>
    runAsynchronously(callback, () => {
      if (fakePhone.isDiskFull && !IS_IOS) throw new Error('database or disk is full (code 13)');
      fakePhone.assertFreeSpace();
      // The bridge converts strings to UTF-8, which replaces a lone surrogate.
      for (const [key, value] of entries) rows.set(key, Buffer.from(value).toString());
    }),
  multiRemove: (keys: string[], callback: Callback) =>
    runAsynchronously(callback, () => keys.forEach((key) => rows.delete(key))),
};
