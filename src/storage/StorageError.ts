import { CodedError } from '../utils/CodedError';

type StorageErrorCode =
  | 'fileNameEmpty'
  | 'folderNameEmpty'
  | 'folderNameReserved'
  | 'folderNameInUse'
  | 'folderNameTooLong'
  | 'newerFormat'
  | 'noteTooLarge';

export class StorageError extends CodedError<StorageErrorCode> {}
