import { useEffect, useEffectEvent } from 'react';

import { useDevice } from './services';

/** While `isEnabled`, the system back action calls `onBack` instead of navigating. */
export function useBackAction(onBack: () => void, isEnabled = true): void {
  const device = useDevice();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? device.interceptBackAction(() => handleBack()) : undefined),
    [device, isEnabled],
  );
}
