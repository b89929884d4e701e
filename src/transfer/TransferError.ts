import { CodedError } from '../utils/CodedError';

type TransferErrorCode = 'notUtf8';

export class TransferError extends CodedError<TransferErrorCode> {}
