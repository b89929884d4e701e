import { CodedError } from '../utils/CodedError';

type StorageErrorCode =
  'folderNameEmpty' | 'folderNameInUse' | 'folderNameTooLong' | 'newerFormat' | 'noteTooLarge';

export class StorageError extends CodedError<StorageErrorCode> {}
