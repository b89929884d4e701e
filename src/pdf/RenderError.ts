import { CodedError } from '../utils/CodedError';

type RenderErrorCode = 'imageTooLarge' | 'imageUnreadable' | 'pageUndecodable' | 'rendererFailed';

/** A failure to draw a page or to decode an image. */
export class RenderError extends CodedError<RenderErrorCode> {}

/** For `catch`: a damaged page gives no result, and any other error is rethrown. */
export function skipDamagedPage(error: unknown): undefined {
  if (error instanceof RenderError && error.code === 'pageUndecodable') return undefined;
  throw error;
}
