import { useMemo } from 'react';

import type { Device } from '../../device/device';
import { useEngine, useRenderer } from '../../hooks/EngineProvider';
import { useDevice, useStorage } from '../../hooks/services';
import type { JobServices } from '../../jobs/runJob';

export function useJobServices(): JobServices & Device {
  const device = useDevice();
  const storage = useStorage();
  const engine = useEngine();
  const renderer = useRenderer();
  return useMemo(
    () => ({ ...device, storage, engine, renderer }),
    [device, storage, engine, renderer],
  );
}
