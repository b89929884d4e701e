import { PDFStream, type PDFContext, type PDFDict } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../../utils/TimeSlicer';

export type ReadBytes = (slicer: TimeSlicer) => Promise<Uint8Array>;

/** A stream whose bytes stay in the input file until they are needed. */
export class InputStream extends PDFStream {
  readonly readBytes: ReadBytes;

  constructor(dict: PDFDict, readBytes: ReadBytes) {
    super(dict);
    this.readBytes = readBytes;
  }

  override clone(context?: PDFContext): InputStream {
    return new InputStream(this.dict.clone(context), this.readBytes);
  }
}

/** Resolves with the decrypted but still filtered bytes, which the caller must not modify. */
export function readStreamBytes(stream: PDFStream, slicer: TimeSlicer): Promise<Uint8Array> {
  return stream instanceof InputStream
    ? stream.readBytes(slicer)
    : Promise.resolve(stream.getContents());
}
