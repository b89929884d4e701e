import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStore } from '../device/keyValueStore';
import { runNativeWrite } from './nativeErrors';

// iOS keeps values of up to 1024 characters in one manifest, which every save rewrites whole, and
// deletes a longer value's file before it stores a shorter one, so a kill in between loses both.
// Padding with spaces gives each value its own, atomically replaced file.
const MIN_VALUE_LENGTH = Platform.OS === 'ios' ? 1025 : 0;

function removePadding(value: string | null): string | null {
  return value?.trimEnd() ?? null;
}

export const phoneKeyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: async (key) => removePadding(await AsyncStorage.getItem(key)),
  multiGet: async (keys) =>
    (await AsyncStorage.multiGet(keys)).map(([key, value]) => [key, removePadding(value)]),
  setItem: (key, value) =>
    runNativeWrite(() => AsyncStorage.setItem(key, value.padEnd(MIN_VALUE_LENGTH))),
  multiSet: (entries) =>
    runNativeWrite(() =>
      AsyncStorage.multiSet(entries.map(([key, value]) => [key, value.padEnd(MIN_VALUE_LENGTH)])),
    ),
  removeItem: (key) => runNativeWrite(() => AsyncStorage.removeItem(key)),
  multiRemove: (keys) => runNativeWrite(() => AsyncStorage.multiRemove(keys)),
};
