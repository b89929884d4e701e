const MIN_INTERVAL_MS = 250;

/** Each report renders the screen, which can take longer than the work between two reports. */
export function throttleProgress(
  onProgress: (fraction: number) => void,
): (fraction: number) => void {
  let lastReportTime = performance.now();
  return (fraction) => {
    const now = performance.now();
    if (now - lastReportTime < MIN_INTERVAL_MS) return;
    lastReportTime = now;
    onProgress(fraction);
  };
}
