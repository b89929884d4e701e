// Almost all of a camera's JPEG is one scan. The app locates it, so that a photo that keeps its
// pixels is copied from file to file, and only its header crosses the bridge.
import { concatBytes, type ByteSource } from '../../utils/byteStreams';
import { JPEG_MARKERS, isJpeg, readJpegSegments } from './jpegSegments';
import { parseJpeg } from './parseJpeg';
import type { ImageFile } from './pdfImage';

const LENGTH_BYTES = Uint32Array.BYTES_PER_ELEMENT;
const END_MARKER = Uint8Array.of(0xff, JPEG_MARKERS.endOfImage);

/**
 * Returns the length of the scan's entropy-coded data as a 32-bit integer, followed by all that
 * precedes that data, or no bytes unless `file` is a complete JPEG with one scan.
 */
export function encodeScanRange(file: Uint8Array): Uint8Array {
  const segments = isJpeg(file) ? readJpegSegments(file) : [];
  const scan = segments.find(({ marker }) => marker === JPEG_MARKERS.startOfScan);
  const isComplete = segments.at(-1)?.marker === JPEG_MARKERS.endOfImage;
  if (!scan || scan !== segments.at(-2) || !isComplete) return new Uint8Array(0);
  const start = scan.payload.byteOffset + scan.payload.length - file.byteOffset;
  const end = scan.bytes.byteOffset + scan.bytes.length - file.byteOffset;
  return concatBytes([new Uint8Array(Uint32Array.of(end - start).buffer), file.subarray(0, start)]);
}

/** The result can be written through its `parts`, but not decoded. */
export function parseJpegHeader(source: ByteSource, scanRange: Uint8Array): ImageFile | undefined {
  const [length] = new Uint32Array(scanRange.slice(0, LENGTH_BYTES).buffer);
  if (length === undefined) return undefined;
  const header = scanRange.subarray(LENGTH_BYTES);
  const file = parseJpeg(concatBytes([header, END_MARKER]), source);
  if (typeof file === 'string') return undefined;
  file.pdfImage?.parts?.splice(-1, 0, { source, offset: header.length, length });
  return file;
}
