import { useCallback } from 'react';

import { useDevice } from './services';
import { useSetting } from './settingsData';

/** Returns a function that plays a light tap if haptics are enabled. */
export function useHaptic(): () => void {
  const device = useDevice();
  const haptics = useSetting('haptics');
  return useCallback(() => {
    if (haptics) device.playHaptic();
  }, [device, haptics]);
}
