import { JobError } from './JobError';

// The allocation failures of Hermes, V8 and JavaScriptCore. A stack overflow is not one.
const ALLOCATION_FAILURE = /allocat|out of memory|string length|array (buffer )?length/i;
// Expo reports a Java exception as a rejection whose message names the exception class.
const NATIVE_OUT_OF_MEMORY = /OutOfMemoryError|Failed to allocate a \d+ byte/;

function isOutOfMemoryError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof RangeError && ALLOCATION_FAILURE.test(error.message)) return true;
  return NATIVE_OUT_OF_MEMORY.test(error.message) || isOutOfMemoryError(error.cause);
}

/** Returns `JobError('outOfMemory')` if an allocation failure caused `error`, and else `error`. */
export function mapOutOfMemoryError(error: unknown): unknown {
  return isOutOfMemoryError(error) ? new JobError('outOfMemory', {}, { cause: error }) : error;
}
