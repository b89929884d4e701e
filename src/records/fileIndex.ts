// What is read from a file's content, once. A file's content never changes.

export interface FilePreview {
  /** The id of the `OutputFile`. */
  id: string;
  /** A locked or unreadable file has no page count, thumbnail or text. */
  status: 'readable' | 'locked' | 'unreadable';
  pageCount?: number;
  /** A `data:` URI. */
  thumbnailUri?: string;
}

/** A part of a file's text that is small enough for one record. */
export interface TextChunk {
  fileId: string;
  /** The page, or the byte of a text file, at which the next chunk starts. Null in the last. */
  endOffset: number | null;
  text: string;
  /** The distinct folded words of `text`, separated by spaces. */
  words: string;
}

/** What a search holds in memory for one chunk. */
export interface ChunkWords extends Pick<TextChunk, 'fileId' | 'words'> {
  id: string;
}

export interface IndexProgress {
  previewedFileIds: ReadonlySet<string>;
  /** By file id, where the text that is not stored yet starts. Infinity if all of it is stored. */
  textOffsets: ReadonlyMap<string, number>;
}
