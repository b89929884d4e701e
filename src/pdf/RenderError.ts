import { CodedError } from '../utils/CodedError';

type RenderErrorCode = 'imageTooLarge' | 'imageUnreadable' | 'pageUndecodable' | 'rendererFailed';

/** A failure to draw a page or to decode an image. */
export class RenderError extends CodedError<RenderErrorCode> {}
