import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../device/keyValueStore';
import { runNativeWrite } from './nativeErrors';

export const phoneKeyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  setItem: (key, value) => runNativeWrite(() => AsyncStorage.setItem(key, value)),
  removeItem: (key) => runNativeWrite(() => AsyncStorage.removeItem(key)),
  multiRemove: (keys) => runNativeWrite(() => AsyncStorage.multiRemove(keys)),
};
