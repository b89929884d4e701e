import { CodedError } from '../utils/CodedError';

type PdfErrorCode = 'incorrectPassword' | 'notLocked' | 'passwordRequired' | 'unreadable';

export class PdfError extends CodedError<PdfErrorCode> {}
