import { CodedError } from '../utils/CodedError';

type PdfErrorCode =
  | 'alreadySearchable'
  | 'damagedPages'
  | 'dynamicForm'
  | 'fieldMissing'
  | 'fieldTooLong'
  | 'incorrectPassword'
  | 'nestingTooDeep'
  | 'noText'
  | 'notCompressible'
  | 'nothingRecognized'
  | 'nothingToRedact'
  | 'notLocked'
  | 'pageNotSearchable'
  | 'pageOutOfRange'
  | 'passwordRequired'
  | 'portfolio'
  | 'redactionIncomplete'
  | 'streamTooLarge'
  | 'unreadable'
  | 'unsupportedEncryption';

const UNREADABLE_CODES: readonly PdfErrorCode[] = [
  'damagedPages',
  'nestingTooDeep',
  'streamTooLarge',
  'unreadable',
  'unsupportedEncryption',
];

export class PdfError extends CodedError<PdfErrorCode> {}

/** True if the engine cannot read the file's structure. The renderer may still be able to. */
export function isUnreadablePdfError(error: unknown): boolean {
  return error instanceof PdfError && UNREADABLE_CODES.includes(error.code);
}

/** True for malformed data, as opposed to a limit, a password, a cancellation or an I/O failure. */
export function isMalformedPdfError(error: unknown): boolean {
  return (
    error instanceof PdfError && (error.code === 'unreadable' || error.code === 'damagedPages')
  );
}
