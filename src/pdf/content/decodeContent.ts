import { PDFStream, type PDFContext, type PDFObject } from 'pdf-lib/cjs';

import { concatBytes } from '../../utils/byteStreams';
import { decodeStream } from '../core/decodeStream';
import { checkDecodedLength } from '../core/limits';

const STREAM_SEPARATOR = Uint8Array.of(0x0a);

/** Decodes each of `entries` that is a stream. Their total length is limited like that of one. */
export async function decodeContentStreams(
  context: PDFContext,
  entries: readonly PDFObject[],
): Promise<Uint8Array[]> {
  const parts: Uint8Array[] = [];
  let decodedLength = 0;
  for (const entry of entries) {
    const stream = context.lookup(entry);
    if (!(stream instanceof PDFStream)) continue;
    const bytes = await decodeStream(stream);
    decodedLength += bytes.length;
    checkDecodedLength(decodedLength);
    parts.push(bytes);
  }
  return parts;
}

/** An operator may be in another stream than its operands. */
export function joinContentStreams(parts: readonly Uint8Array[]): Uint8Array {
  if (parts.length === 1) return parts[0]!;
  return concatBytes(parts.flatMap((bytes) => [bytes, STREAM_SEPARATOR]));
}

export async function decodeContent(
  context: PDFContext,
  entries: readonly PDFObject[],
): Promise<Uint8Array> {
  return joinContentStreams(await decodeContentStreams(context, entries));
}
