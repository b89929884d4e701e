import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { CACHE_KEYS } from '../../hooks/queryCache';
import type { ListedInput } from '../../jobs/InputList';
import { openInput } from '../../jobs/openInput';
import type { OpenedInput } from '../../jobs/toolDefinition';
import { bindOperationOptions, type RunOperation } from '../../webview/engine/engine';
import { useJobServices } from './useJobServices';

/** Asks the engine about an input. The answer is dropped with the last component that uses it. */
export function useInputQuery<Result>(
  input: ListedInput,
  key: readonly unknown[],
  query: (
    input: OpenedInput,
    runOperation: RunOperation,
    signal: AbortSignal,
    setPartialResult: (result: Result) => void,
  ) => Promise<Result> | Result,
): UseQueryResult<Result> {
  const services = useJobServices();
  return useQuery({
    queryKey: [...CACHE_KEYS.inputFacts, input.id, ...key],
    queryFn: async ({ client, queryKey, signal }) =>
      query(
        await openInput(input, services),
        bindOperationOptions(services.engine, { signal }),
        signal,
        (result) => client.setQueryData(queryKey, result),
      ),
    gcTime: 0,
  });
}
