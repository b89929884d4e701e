import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Ink, Signature } from '../records/signature';
import { CACHE_KEYS } from './queryCache';
import { useDevice, useStorage } from './services';

export function useSignatures(): UseQueryResult<Signature[]> {
  const storage = useStorage();
  return useQuery({ queryKey: CACHE_KEYS.signatures, queryFn: () => storage.listSignatures() });
}

export function useSaveSignature(): UseMutationResult<void, Error, Ink> {
  const storage = useStorage();
  const { createId } = useDevice();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ink) =>
      storage.saveSignature({ ...ink, id: createId(), createdAt: new Date().toISOString() }),
    // Not read again now, because the sheet that lists them is about to close.
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: CACHE_KEYS.signatures, refetchType: 'none' }),
  });
}

export function useDeleteSignature(): UseMutationResult<void, Error, string> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => storage.deleteSignature(id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CACHE_KEYS.signatures }),
  });
}
