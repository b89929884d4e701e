import { migrateStore, readFormatVersion } from '../../src/storage/migrations';
import { MemoryKeyValueStore } from '../support/MemoryKeyValueStore';

test('a first launch gets the current format without any migration', async () => {
  const store = new MemoryKeyValueStore();
  const migration = jest.fn();

  await migrateStore(store, await readFormatVersion(store), [migration, migration]);

  expect(store.values.get('formatVersion')).toBe('3');
  expect(migration).not.toHaveBeenCalled();
});

test('after a failure, the next launch resumes at the migration that failed', async () => {
  const store = new MemoryKeyValueStore();
  const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('failed')), jest.fn()];
  await expect(migrateStore(store, 1, migrations)).rejects.toThrow('failed');

  await migrateStore(store, await readFormatVersion(store, migrations), migrations);

  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([1, 2, 1]);
  expect(store.values.get('formatVersion')).toBe('4');
});

test.each(['0', '1.5', '99', 'two'])('format %j is refused', async (version) => {
  const store = new MemoryKeyValueStore();
  store.values.set('formatVersion', version);

  await expect(readFormatVersion(store)).rejects.toMatchObject({ code: 'newerFormat' });
});
