import { useMemo } from 'react';

import type { Device } from '../../device/device';
import { useRenderer } from '../../hooks/RendererProvider';
import { useDevice, useStorage } from '../../hooks/services';
import type { JobServices } from '../../jobs/runJob';

export function useJobServices(): JobServices & Device {
  const device = useDevice();
  const storage = useStorage();
  const renderer = useRenderer();
  return useMemo(() => ({ ...device, storage, renderer }), [device, storage, renderer]);
}
