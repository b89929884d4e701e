const MIN_INTERVAL_MS = 250;

/**
 * Each report renders the screen, which can take longer than the work between two reports.
 * Completion is always reported.
 */
export function throttleProgress(
  onProgress: (fraction: number) => void,
): (fraction: number) => void {
  let lastReportTime = performance.now();
  let lastFraction = 0;
  return (fraction) => {
    const now = performance.now();
    const isDue = fraction === 1 || now - lastReportTime >= MIN_INTERVAL_MS;
    if (!isDue || fraction <= lastFraction) return;
    lastReportTime = now;
    lastFraction = fraction;
    onProgress(fraction);
  };
}
