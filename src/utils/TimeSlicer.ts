// On a phone each yield waits for the next frame (up to 16 ms), so shorter slices cost throughput.
const SLICE_DURATION_MS = 32;

/** Thrown by long-running work after its AbortSignal has been aborted. */
export class CancelledError extends Error {}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError('signal was aborted');
}

/**
 * Splits long work on the JavaScript thread into slices, so that the UI renders and Cancel is
 * handled. In a loop: `if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();`
 */
export class TimeSlicer {
  readonly signal: AbortSignal | undefined;
  private readonly sliceDurationMs: number;
  private deadline: number;

  constructor(signal?: AbortSignal, sliceDurationMs = SLICE_DURATION_MS) {
    this.signal = signal;
    this.sliceDurationMs = sliceDurationMs;
    this.deadline = Date.now() + sliceDurationMs;
  }

  isSliceExpired(): boolean {
    return Date.now() >= this.deadline;
  }

  /** Rejects with `CancelledError` if the signal is aborted. */
  async yieldToEventLoop(): Promise<void> {
    // setImmediate is a microtask in React Native and would not let the UI render.
    await new Promise((resolve) => setTimeout(resolve, 0));
    throwIfCancelled(this.signal);
    this.deadline = Date.now() + this.sliceDurationMs;
  }
}
