import { CodedError } from './CodedError';

type DeviceErrorCode =
  | 'diskFull'
  | 'fileMissing'
  | 'imageConversionFailed'
  | 'noAppForFile'
  | 'noAppForLink'
  | 'photoAccessDenied'
  | 'pickFailed'
  | 'printerFailed'
  | 'printFailed';

/** A failure reported by a `Device` adapter. */
export class DeviceError extends CodedError<DeviceErrorCode> {}
