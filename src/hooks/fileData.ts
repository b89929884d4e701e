import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { OutputFile } from '../records/records';
import { CACHE_KEYS } from './queryCache';
import { useStorage } from './services';

export function useOutputFiles({ enabled = true } = {}): UseQueryResult<OutputFile[]> {
  const storage = useStorage();
  return useQuery({ queryKey: CACHE_KEYS.files, queryFn: () => storage.listFiles(), enabled });
}

/** Wraps any write that adds, changes or removes output files, and refreshes the list after it. */
export function useFileMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: CACHE_KEYS.files }),
  });
}
