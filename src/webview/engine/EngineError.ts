import { CodedError } from '../../utils/CodedError';

type EngineErrorCode = 'crashed' | 'interrupted' | 'startFailed' | 'unresponsive';

/** A failure of the hidden WebView itself. The next call starts a new one. */
export class EngineError extends CodedError<EngineErrorCode> {}
