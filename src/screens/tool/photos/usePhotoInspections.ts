import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { CACHE_KEYS } from '../../../hooks/queryCache';
import type { InputList, ListedInput } from '../../../jobs/InputList';
import type { InputServices } from '../../../jobs/jobInput';
import { inspectPhoto } from '../../../jobs/photoPreviews';
import { RenderError } from '../../../pdf/RenderError';
import type { PhotoInspection } from '../../../pdf/scan/photoQueries';
import { useJobServices } from '../useJobServices';

// Bridges the change from the grid to the editor and back.
const RETENTION_MS = 5000;

function getInspectionQuery(
  input: ListedInput,
  list: InputList,
  services: InputServices,
): UseQueryOptions<PhotoInspection> {
  return {
    queryKey: [...CACHE_KEYS.inputFacts, input.id, 'photo'],
    queryFn: ({ signal }) =>
      inspectPhoto(input, services, signal).catch((error: unknown) => {
        if (error instanceof RenderError && error.code === 'imageUnreadable')
          list.markDamaged(input);
        throw error;
      }),
    enabled: !input.isDamaged,
    gcTime: RETENTION_MS,
  };
}

export function usePhotoInspection(
  input: ListedInput,
  list: InputList,
): UseQueryResult<PhotoInspection> {
  return useQuery(getInspectionQuery(input, list, useJobServices()));
}

/** Inspects the photos that are out of sight too, so that each damaged one is marked before a job. */
export function usePhotoInspections(inputs: readonly ListedInput[], list: InputList): void {
  const services = useJobServices();
  useQueries({
    queries: inputs.map((input) => ({
      ...getInspectionQuery(input, list, services),
      notifyOnChangeProps: [],
    })),
  });
}
