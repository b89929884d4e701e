import { logError } from '../utils/errorLog/errorLog';

/**
 * Only logs a failure of `cleanup`. Every cleanup is repeated by a later read or launch, so its
 * failure must neither keep users from their data nor replace the error that caused it.
 */
export async function attemptCleanup(cleanup: Promise<void>): Promise<void> {
  await cleanup.catch((error: unknown) => logError('cleanup', error));
}
