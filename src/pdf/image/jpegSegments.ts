import { JpegScanTracker } from './JpegScanTracker';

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
const END_SEGMENT: JpegSegment = {
  marker: JPEG_MARKERS.endOfImage,
  bytes: Uint8Array.of(MARKER_PREFIX, JPEG_MARKERS.endOfImage),
  payload: new Uint8Array(0),
};

export function isJpeg(file: Uint8Array): boolean {
  return file[0] === MARKER_PREFIX && file[1] === JPEG_MARKERS.startOfImage;
}

/** Returns `file.length` if no segment begins at or after `start`. */
function findMarker(file: Uint8Array, start: number): number {
  let offset = file.indexOf(MARKER_PREFIX, start);
  while (offset !== -1) {
    const marker = file[offset + 1] ?? 0;
    if (marker >= FIRST_SEGMENT_MARKER && marker !== MARKER_PREFIX) {
      if (marker < FIRST_RESTART_MARKER || marker > LAST_RESTART_MARKER) return offset;
    }
    offset = file.indexOf(MARKER_PREFIX, offset + 1);
  }
  return file.length;
}

/**
 * Splits the first image of a JPEG file into segments. What follows it, such as the video of a
 * motion photo, is left out. The last segment is `endOfImage` unless the image is truncated, even
 * where a camera or a scanner has left that marker out.
 */
export function readJpegSegments(file: Uint8Array): JpegSegment[] {
  const segments: JpegSegment[] = [];
  const scanTracker = new JpegScanTracker();
  let hasScan = false;
  let start = findMarker(file, 0);
  while (start < file.length) {
    const marker = file[start + 1]!;
    // Data from a TIFF can start with a block of tables that has its own end marker.
    if (hasScan && marker === JPEG_MARKERS.endOfImage) return [...segments, END_SEGMENT];
    const hasLength = marker !== JPEG_MARKERS.startOfImage && marker !== JPEG_MARKERS.endOfImage;
    const length = hasLength ? (file[start + 2] ?? 0) * 256 + (file[start + 3] ?? 0) : 0;
    const payloadEnd = start + 2 + length;
    const payload = file.subarray(start + 4, payloadEnd);
    const nextStart = findMarker(file, payloadEnd);
    const isScan = marker === JPEG_MARKERS.startOfScan;
    hasScan ||= isScan;
    scanTracker.addSegment(marker, payload);

    const lacksEndMarker = isScan && file[nextStart + 1] !== JPEG_MARKERS.endOfImage;
    const imageEnd = lacksEndMarker && scanTracker.findImageEnd(file, payloadEnd, nextStart);
    const bytes = file.subarray(start, imageEnd || (isScan ? nextStart : payloadEnd));
    segments.push({ marker, bytes, payload });
    if (imageEnd) return [...segments, END_SEGMENT];
    start = nextStart;
  }
  return segments;
}
