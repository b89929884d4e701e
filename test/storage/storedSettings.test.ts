import { readSettings } from '../../src/storage/storedSettings';
import { MemoryKeyValueStore } from '../support/MemoryKeyValueStore';

test.each([
  ['{}', null],
  ['{"appLockDelaySeconds":300}', 300],
  ['{"appLockDelaySeconds":7}', 0],
])('the settings %s give an app lock delay of %s', async (json, expectedDelay) => {
  const store = new MemoryKeyValueStore();
  await store.setItem('settings', json);

  expect((await readSettings(store)).appLockDelaySeconds).toBe(expectedDelay);
});
