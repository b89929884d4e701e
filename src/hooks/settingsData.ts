import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { DEFAULT_SETTINGS, type Settings } from '../records/records';
import type { LaunchReport } from '../storage/storage';
import { CACHE_KEYS } from './queryCache';
import { useStorage } from './services';
import { useShowError } from './toasts';

/** Opens the storage and loads the settings, which the first frame needs. */
export function useLaunch(): UseQueryResult<LaunchReport> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: CACHE_KEYS.launch,
    queryFn: async () => {
      const report = await storage.open();
      queryClient.setQueryData(CACHE_KEYS.settings, await storage.getSettings());
      return report;
    },
  });
}

/** Reads the cache that `useLaunch` fills, and returns the default until then. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const storage = useStorage();
  const { data } = useQuery({
    queryKey: CACHE_KEYS.settings,
    queryFn: () => storage.getSettings(),
    enabled: false,
    select: (settings) => settings[name],
  });
  return data ?? DEFAULT_SETTINGS[name];
}

export function useUpdateSettings(): UseMutationResult<Settings, unknown, Partial<Settings>> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => storage.updateSettings(changes),
    onSuccess: (settings) => queryClient.setQueryData(CACHE_KEYS.settings, settings),
    onError: useShowError(),
  });
}

export function useClearAllData(): UseMutationResult<void, unknown, void> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  const { notes, folders, files, fileIndex, images, readingPositions, signatures, settings } =
    CACHE_KEYS;
  return useMutation({
    mutationFn: () => storage.clearAllData(),
    onError: useShowError(),
    // A failed call may have removed part of the data, so everything is read again either way.
    onSettled: async () => {
      queryClient.setQueryData(settings, await storage.getSettings());
      await Promise.all(
        [notes, folders, files, fileIndex, images, readingPositions, signatures].map((queryKey) =>
          queryClient.resetQueries({ queryKey }),
        ),
      );
    },
  });
}
