import { CodedError } from '../utils/CodedError';

type TransferErrorCode =
  | 'backupDamaged'
  | 'backupNotImportable'
  | 'backupTooNew'
  | 'fileTooLarge'
  | 'nestingTooDeep'
  | 'noKeepNotes'
  | 'notBackup'
  | 'noText'
  | 'notKeepNote'
  | 'notUtf8'
  | 'notZip'
  | 'textTooLong'
  | 'unsupportedType'
  | 'zipDamaged'
  | 'zipEncrypted'
  | 'zipMethodUnsupported'
  | 'zipTooManyEntries';

/** Every message names the file, so `params` always has `name`. */
export class TransferError extends CodedError<TransferErrorCode> {}
