import { flushErrorLog, logError } from '../utils/errorLog/errorLog';

interface RejectionTracker {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

const FLUSH_TIMEOUT_MS = 1000;

/** Logs uncaught errors and unhandled rejections, then passes them on to React Native. */
export function logUncaughtErrors(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  async function handleError(error: unknown, isFatal = false): Promise<void> {
    logError(isFatal ? 'fatal' : 'uncaught', error);
    // In a release, the default handler ends the process after a fatal error.
    if (isFatal) {
      const timeout = new Promise((resolve) => setTimeout(resolve, FLUSH_TIMEOUT_MS));
      await Promise.race([flushErrorLog(), timeout]);
    }
    defaultHandler(error, isFatal);
  }

  ErrorUtils.setGlobalHandler(handleError);
  // React Native tracks rejections only in a debug build.
  const hermes = (globalThis as { HermesInternal?: RejectionTracker }).HermesInternal;
  hermes?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => void handleError(error),
  });
}
