type PresentationGuard = <Result>(present: () => Promise<Result>) => Promise<Result | undefined>;

/**
 * The system's pickers and share sheet throw if they are opened twice, as a double tap would. The
 * guard skips `present`, and resolves with undefined, while an earlier call is pending.
 */
export function createPresentationGuard(): PresentationGuard {
  let isPresenting = false;
  return async (present) => {
    if (isPresenting) return undefined;
    isPresenting = true;
    try {
      return await present();
    } finally {
      isPresenting = false;
    }
  };
}
