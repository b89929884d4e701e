import { DeviceError } from '../src/utils/DeviceError';

/** Reports an exceeded IndexedDB quota as the phone reports a full disk. */
export async function mapQuotaError(write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch (error) {
    const isQuotaError = error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isQuotaError ? new DeviceError('diskFull', {}, { cause: error }) : error;
  }
}
