import { isUnreadablePdfError, PdfError } from './PdfError';
import { RenderError } from './RenderError';

/** Parameters that `describeError` puts in front of any message. */
interface ErrorLocation {
  fileName?: string;
  pageNumber?: number;
}

const PLACEHOLDER_CODES = ['dynamicForm', 'portfolio'];

/** Adds `location` to an error about a file's content. What the error already names is kept. */
export function locateError(error: unknown, { fileName, pageNumber }: ErrorLocation): unknown {
  const params = { ...(fileName && { fileName }), ...(pageNumber && { pageNumber }) };
  if (
    error instanceof PdfError &&
    (isUnreadablePdfError(error) || PLACEHOLDER_CODES.includes(error.code))
  ) {
    return new PdfError(error.code, { ...params, ...error.params }, { cause: error });
  }
  if (error instanceof RenderError && error.code === 'pageUndecodable') {
    return new RenderError(error.code, { ...params, ...error.params }, { cause: error });
  }
  return error;
}

export async function runAtLocation<Result>(
  location: ErrorLocation,
  operation: () => Promise<Result> | Result,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw locateError(error, location);
  }
}

export function getErrorPageNumber(error: unknown): number | undefined {
  const pageNumber = error instanceof PdfError ? error.params.pageNumber : undefined;
  return typeof pageNumber === 'number' ? pageNumber : undefined;
}
