export interface ProgressContext {
  /** `fraction` rises from 0 to 1 over the whole work. */
  reportProgress(fraction: number): void;
}

const ITEMS_PER_REPORT = 256;
const MIN_REPORT_COUNT = 100;

/** Returns a context for one phase, whose progress from 0 to 1 is reported as `start` to `end`. */
export function scaleProgress<Context extends ProgressContext>(
  context: Context,
  start: number,
  end: number,
): Context {
  return {
    ...context,
    reportProgress: (fraction) =>
      context.reportProgress(Math.min(end, start + (end - start) * fraction)),
  };
}

/** Returns a function to call after each of about `itemCount` items, which reports the progress. */
export function createProgressCounter(
  itemCount: number,
  reportProgress: (fraction: number) => void,
): () => void {
  const interval = Math.min(ITEMS_PER_REPORT, Math.ceil(itemCount / MIN_REPORT_COUNT));
  let finishedCount = 0;
  return () => {
    if (++finishedCount % interval === 0) reportProgress(Math.min(1, finishedCount / itemCount));
  };
}
