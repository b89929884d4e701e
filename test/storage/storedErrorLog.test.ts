import { appendToErrorLog, readErrorLog } from '../../src/storage/storedErrorLog';
import { MemoryKeyValueStore } from '../support/MemoryKeyValueStore';

function buildEntry(second: number) {
  return { loggedAt: new Date(second * 1000).toISOString(), source: 'task', errors: [] };
}

test('the log keeps the newest 50 entries', async () => {
  const store = new MemoryKeyValueStore();
  const entries = Array.from({ length: 52 }, (_, index) => buildEntry(index));

  for (const entry of entries) await appendToErrorLog(store, entry);

  expect(await readErrorLog(store)).toEqual(entries.slice(2));
});

test('a damaged log starts again', async () => {
  const store = new MemoryKeyValueStore();
  await store.setItem('errorLog', '[{');

  await appendToErrorLog(store, buildEntry(1));

  expect(await readErrorLog(store)).toEqual([buildEntry(1)]);
});
