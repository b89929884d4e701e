import { createContext, use } from 'react';

import type { Device } from '../device/device';
import type { Storage } from '../storage/storage';
import { requireValue } from '../utils/requireValue';

export const StorageContext = createContext<Storage | undefined>(undefined);
export const DeviceContext = createContext<Device | undefined>(undefined);

export function useStorage(): Storage {
  return requireValue(use(StorageContext), 'StorageContext');
}

export function useDevice(): Device {
  return requireValue(use(DeviceContext), 'DeviceContext');
}
