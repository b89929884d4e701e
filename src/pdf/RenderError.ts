import { CodedError } from '../utils/CodedError';

type RenderErrorCode = 'rendererFailed';

export class RenderError extends CodedError<RenderErrorCode> {}
