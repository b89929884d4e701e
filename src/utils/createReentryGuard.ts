type ReentryGuard = <Result>(action: () => Promise<Result>) => Promise<Result | undefined>;

/** The guard skips `action`, and resolves with undefined, while an earlier call is pending. */
export function createReentryGuard(): ReentryGuard {
  let isPending = false;
  return async (action) => {
    if (isPending) return undefined;
    isPending = true;
    try {
      return await action();
    } finally {
      isPending = false;
    }
  };
}
