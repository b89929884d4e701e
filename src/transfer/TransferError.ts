import { CodedError } from '../utils/CodedError';

type TransferErrorCode =
  | 'backupDamaged'
  | 'backupNotImportable'
  | 'backupTooLarge'
  | 'backupTooManyNotes'
  | 'backupTooNew'
  | 'fileTooLarge'
  | 'incorrectPassword'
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

/** A message about an input names the file, so its `params` has `name`. */
export class TransferError extends CodedError<TransferErrorCode> {}
