// Almost all of a camera's JPEG is one scan. The app locates it, so that a photo that keeps its
// pixels is copied from file to file, and only its header crosses the bridge.
import { concatBytes, type ByteSource } from '../../utils/byteStreams';
import { JPEG_MARKERS, isJpeg, readJpegSegments } from './jpegSegments';
import { parseJpeg } from './parseJpeg';
import type { ImageFile } from './pdfImage';

const END_MARKER = Uint8Array.of(0xff, JPEG_MARKERS.endOfImage);

/**
 * Returns the offset and length of the scan's entropy-coded data as two 32-bit integers, or no
 * bytes unless `file` is a complete JPEG with one scan.
 */
export function encodeScanRange(file: Uint8Array): Uint8Array {
  const segments = isJpeg(file) ? readJpegSegments(file) : [];
  const scan = segments.find(({ marker }) => marker === JPEG_MARKERS.startOfScan);
  const isComplete = segments.at(-1)?.marker === JPEG_MARKERS.endOfImage;
  if (!scan || scan !== segments.at(-2) || !isComplete) return new Uint8Array(0);
  const start = scan.payload.byteOffset + scan.payload.length - file.byteOffset;
  const end = scan.bytes.byteOffset + scan.bytes.length - file.byteOffset;
  return new Uint8Array(Uint32Array.of(start, end - start).buffer);
}

/** Reads only the header. The result can be written through its `parts`, but not decoded. */
export async function parseJpegHeader(
  source: ByteSource,
  scanRange: Uint8Array,
): Promise<ImageFile | undefined> {
  const [offset, length] = new Uint32Array(scanRange.slice().buffer);
  if (offset === undefined || length === undefined) return undefined;
  const file = parseJpeg(concatBytes([await source.read(0, offset), END_MARKER]), source);
  if (typeof file === 'string') return undefined;
  file.pdfImage?.parts?.splice(-1, 0, { source, offset, length });
  return file;
}
