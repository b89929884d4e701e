import type { UseMutateFunction, UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { createReentryGuard } from '../utils/createReentryGuard';

/**
 * Returns a `mutate` that does nothing while `mutation` is pending. Checking `isPending` is not
 * enough, because a second tap can arrive before the render that follows the first.
 */
export function useGuardedMutate<Result, Failure, Variables>(
  mutation: UseMutationResult<Result, Failure, Variables>,
): UseMutateFunction<Result, Failure, Variables> {
  const [runGuarded] = useState(createReentryGuard);
  return (...args) => {
    // As with `mutate`, a failure is reported through the mutation's state and callbacks.
    runGuarded(() => mutation.mutateAsync(...args)).catch(() => undefined);
  };
}
