import { SerialQueue } from '../../utils/SerialQueue';
import { CancelledError, throwIfCancelled } from '../../utils/TimeSlicer';

export type CallPriority = 'foreground' | 'background';

interface CallOptions {
  thread: 'main' | 'worker';
  priority: CallPriority;
  signal: AbortSignal | undefined;
}

/** Rejects with `CancelledError` as soon as `signal` is aborted, without waiting for `promise`. */
function rejectOnAbort<Result>(promise: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new CancelledError('signal was aborted'));
    if (signal?.aborted) rejectAsCancelled();
    signal?.addEventListener('abort', rejectAsCancelled);
    promise
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled))
      .then(resolve, reject);
  });
}

/**
 * Gives each thread of the hidden WebView one call at a time, so that a waiting call can still be
 * cancelled. A background call starts only while no foreground call is running or waiting.
 */
export class CallScheduler {
  private readonly threadQueues = { main: new SerialQueue(), worker: new SerialQueue() };
  private readonly backgroundQueue = new SerialQueue();
  private readonly foregroundCalls = new Set<Promise<unknown>>();

  scheduleCall<Result>(
    { thread, priority, signal }: CallOptions,
    call: () => Promise<Result>,
  ): Promise<Result> {
    const enqueueCall = (): Promise<Result> =>
      this.threadQueues[thread].enqueue(async () => {
        throwIfCancelled(signal);
        return call();
      });
    const result =
      priority === 'background'
        ? this.backgroundQueue.enqueue(() => this.runWhenIdle(enqueueCall))
        : this.trackForegroundCall(enqueueCall());
    return rejectOnAbort(result, signal);
  }

  private trackForegroundCall<Result>(call: Promise<Result>): Promise<Result> {
    this.foregroundCalls.add(call);
    return call.finally(() => this.foregroundCalls.delete(call));
  }

  private async runWhenIdle<Result>(enqueueCall: () => Promise<Result>): Promise<Result> {
    while (this.foregroundCalls.size > 0) await Promise.allSettled([...this.foregroundCalls]);
    return enqueueCall();
  }
}
