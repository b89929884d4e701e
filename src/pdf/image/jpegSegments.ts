export interface JpegSegment {
  /** The byte after 0xFF. */
  marker: number;
  /** A view of the whole segment. That of a scan includes its entropy-coded data. */
  bytes: Uint8Array;
  /** A view of what the segment's length field covers. */
  payload: Uint8Array;
}

export const JPEG_MARKERS = {
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  jfif: 0xe0,
  exif: 0xe1,
  iccProfile: 0xe2,
  adobe: 0xee,
  lastApplication: 0xef,
  comment: 0xfe,
} as const;

const MARKER_PREFIX = 0xff;
const FIRST_SEGMENT_MARKER = 0xc0;
const FIRST_RESTART_MARKER = 0xd0;
const LAST_RESTART_MARKER = 0xd7;
const SEARCH_WINDOW_BYTES = 256 * 1024;

export function isJpeg(file: Uint8Array): boolean {
  return file[0] === MARKER_PREFIX && file[1] === JPEG_MARKERS.startOfImage;
}

/** Returns the offset of the first marker in [`start`, `end`) that begins a segment, or -1. */
function findMarkerInWindow(file: Uint8Array, start: number, end: number): number {
  let offset = file.indexOf(MARKER_PREFIX, start);
  while (offset !== -1 && offset < end) {
    const marker = file[offset + 1] ?? 0;
    if (marker >= FIRST_SEGMENT_MARKER && marker !== MARKER_PREFIX) {
      if (marker < FIRST_RESTART_MARKER || marker > LAST_RESTART_MARKER) return offset;
    }
    offset = file.indexOf(MARKER_PREFIX, offset + 1);
  }
  return -1;
}

/** Returns `file.length` if no segment begins at or after `start`. */
function findMarker(file: Uint8Array, start: number): number {
  for (let offset = start; offset < file.length; offset += SEARCH_WINDOW_BYTES) {
    const markerOffset = findMarkerInWindow(file, offset, offset + SEARCH_WINDOW_BYTES);
    if (markerOffset !== -1) return markerOffset;
  }
  return file.length;
}

/**
 * Splits the first image of a JPEG file into segments. What follows its end marker, such as the
 * video of a motion photo, is left out. The last segment of a truncated file is not `endOfImage`.
 */
export function readJpegSegments(file: Uint8Array): JpegSegment[] {
  const segments: JpegSegment[] = [];
  let hasScan = false;
  let start = findMarker(file, 0);
  while (start < file.length) {
    const marker = file[start + 1]!;
    const hasLength = marker !== JPEG_MARKERS.startOfImage && marker !== JPEG_MARKERS.endOfImage;
    const length = hasLength ? (file[start + 2] ?? 0) * 256 + (file[start + 3] ?? 0) : 0;
    const payloadEnd = start + 2 + length;
    hasScan ||= marker === JPEG_MARKERS.startOfScan;
    // Data from a TIFF can start with a block of tables that has its own end marker.
    const isLastSegment = hasScan && marker === JPEG_MARKERS.endOfImage;
    const nextStart = isLastSegment ? file.length : findMarker(file, payloadEnd);
    segments.push({
      marker,
      bytes: file.subarray(start, marker === JPEG_MARKERS.startOfScan ? nextStart : payloadEnd),
      payload: file.subarray(start + 4, payloadEnd),
    });
    start = nextStart;
  }
  return segments;
}
