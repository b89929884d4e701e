/** Starts the id of a PDF that is not in Files. A hash of its content follows. */
export const PICKED_DOCUMENT_ID_PREFIX = 'picked-';

export interface ReadingPosition {
  /** The id of an `OutputFile`, or one that starts with `PICKED_DOCUMENT_ID_PREFIX`. */
  id: string;
  /** 1-based. */
  pageNumber: number;
  pageCount: number;
  readAt: string;
}
