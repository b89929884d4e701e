import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { CACHE_KEYS } from '../../../hooks/queryCache';
import type { ListedInput } from '../../../jobs/InputList';
import { openInput } from '../../../jobs/openInput';
import type { FillableDocument } from '../../../pdf/fill/fillModel';
import { useJobServices } from '../useJobServices';

// Outlasts the change between the page and the form. The fields' values then leave the memory.
const RETENTION_MS = 5000;

export function useFillableDocument(input: ListedInput): UseQueryResult<FillableDocument> {
  const services = useJobServices();
  return useQuery({
    queryKey: [...CACHE_KEYS.inputFacts, input.id, 'fields'],
    queryFn: async ({ signal }) => {
      const { name, source, password, encryptionKey } = await openInput(input, services);
      const pdfInput = { name, source, password, encryptionKey };
      return services.engine.runOperation('readFillableDocument', [pdfInput], { signal });
    },
    gcTime: RETENTION_MS,
  });
}
