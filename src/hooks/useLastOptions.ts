import type { RememberedOptions, Settings } from '../records/records';
import { useSetting, useUpdateSettings } from './settingsData';

interface LastOptions {
  lastOptions: RememberedOptions | undefined;
  rememberOptions(options: RememberedOptions): void;
}

export function useLastOptions(owner: keyof Settings['lastOptions']): LastOptions {
  const optionsByOwner = useSetting('lastOptions');
  const { mutate } = useUpdateSettings();
  return {
    lastOptions: optionsByOwner[owner],
    rememberOptions: (options) => mutate({ lastOptions: { ...optionsByOwner, [owner]: options } }),
  };
}
