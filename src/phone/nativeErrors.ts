import { Paths } from 'expo-file-system';

import { DeviceError } from '../utils/DeviceError';

// Android's free space includes a reserve that apps cannot use, so its messages are matched.
const DISK_FULL_MESSAGE = /ENOSPC|No space left on device|disk is full/;
// iOS translates its messages, so its free space is checked.
const MIN_FREE_BYTES = 10_000_000;

function isDiskFull(error: unknown): boolean {
  return DISK_FULL_MESSAGE.test(String(error)) || Paths.availableDiskSpace < MIN_FREE_BYTES;
}

/** Returns `DeviceError(code)`, or `DeviceError('diskFull')` if that is what caused `cause`. */
export function toDeviceError(cause: unknown, code: DeviceError['code']): DeviceError {
  if (cause instanceof DeviceError) return cause;
  return new DeviceError(isDiskFull(cause) ? 'diskFull' : code, {}, { cause });
}

/** Runs `write`, and rejects with `DeviceError('diskFull')` if it fails for lack of space. */
export async function runNativeWrite<Result>(
  write: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw isDiskFull(error) ? new DeviceError('diskFull', {}, { cause: error }) : error;
  }
}
