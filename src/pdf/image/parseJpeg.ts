import { concatBytes, type ByteSource } from '../../utils/byteStreams';
import { hasSignature } from './hasSignature';
import { JPEG_MARKERS, readJpegSegments, type JpegSegment } from './jpegSegments';
import { readOrientation } from './orientation';
import type { ComponentCount, ImageParseResult, PdfImage } from './pdfImage';
import {
  getDecodingBytes,
  getDisplayBytes,
  isAdobeSegment,
  isIccSegment,
} from './stripJpegMetadata';

// Baseline, extended and progressive Huffman coding. PDF readers decode no other process.
const SUPPORTED_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const QUANTIZATION_TABLE_MARKER = 0xdb;
const FRAME_HEADER_BYTES = 6;
const EXIF_SIGNATURE = 'Exif\0\0';
const ICC_SEQUENCE_OFFSET = 12;
const ICC_DATA_OFFSET = 14;
const ICC_COLOR_SPACE_OFFSET = 16;
const ICC_COLOR_SPACES = { 1: 'GRAY', 3: 'RGB ', 4: 'CMYK' };

function findExif(segments: readonly JpegSegment[]): Uint8Array | undefined {
  return segments
    .find(
      ({ marker, payload }) =>
        marker === JPEG_MARKERS.exif && hasSignature(payload, EXIF_SIGNATURE),
    )
    ?.payload.subarray(EXIF_SIGNATURE.length);
}

/** PDF readers ignore a profile inside JPEG data, so it has to become the image's color space. */
function readIccProfile(
  segments: readonly JpegSegment[],
  componentCount: ComponentCount,
): PdfImage['iccProfile'] {
  const parts = segments
    .filter(isIccSegment)
    .map(({ payload }) => payload)
    .sort(
      (first, second) => (first[ICC_SEQUENCE_OFFSET] ?? 0) - (second[ICC_SEQUENCE_OFFSET] ?? 0),
    );
  const bytes = concatBytes(parts.map((payload) => payload.subarray(ICC_DATA_OFFSET)));
  const matchesImage = hasSignature(
    bytes,
    ICC_COLOR_SPACES[componentCount],
    ICC_COLOR_SPACE_OFFSET,
  );
  return matchesImage ? { bytes, isDeflated: false } : undefined;
}

/**
 * JPEG has no checksum, but foreign bytes in a scan soon form a false marker, whose segment does
 * not end where the next one begins.
 */
function hasFalseMarker(file: Uint8Array, segments: readonly JpegSegment[]): boolean {
  const firstScanIndex = segments.findIndex(({ marker }) => marker === JPEG_MARKERS.startOfScan);
  return segments
    .slice(firstScanIndex, -1)
    .filter(({ marker }) => marker !== JPEG_MARKERS.startOfScan)
    .some(({ bytes }) => file[bytes.byteOffset - file.byteOffset + bytes.length] !== 0xff);
}

/** `source` is where `file` was read from. */
export function parseJpeg(file: Uint8Array, source?: ByteSource): ImageParseResult {
  const segments = readJpegSegments(file);
  const hasScan = segments.some(({ marker }) => marker === JPEG_MARKERS.startOfScan);
  if (!hasScan || segments.at(-1)?.marker !== JPEG_MARKERS.endOfImage) return 'damaged';

  const frame = segments.find(({ marker }) => SUPPORTED_FRAME_MARKERS.includes(marker))?.payload;
  if (!frame) return 'unsupported';
  if (frame.length < FRAME_HEADER_BYTES || hasFalseMarker(file, segments)) return 'damaged';
  if (!segments.some(({ marker }) => marker === QUANTIZATION_TABLE_MARKER)) return 'damaged';
  const view = new DataView(frame.buffer, frame.byteOffset, frame.length);
  const bitsPerComponent = view.getUint8(0);
  const size = { widthPixels: view.getUint16(3), heightPixels: view.getUint16(1) };
  const componentCount = view.getUint8(5);
  if (bitsPerComponent !== 8 || size.widthPixels === 0 || size.heightPixels === 0)
    return 'unsupported';
  if (componentCount !== 1 && componentCount !== 3 && componentCount !== 4) return 'unsupported';

  return {
    ...size,
    orientation: readOrientation(findExif(segments)),
    getDecoderInput: () => concatBytes(segments.map(getDisplayBytes)),
    pdfImage: {
      ...size,
      bytes: concatBytes(segments.map(getDecodingBytes)),
      parts:
        source &&
        segments.map((segment) =>
          segment.marker === JPEG_MARKERS.startOfScan
            ? {
                source,
                offset: segment.bytes.byteOffset - file.byteOffset,
                length: segment.bytes.length,
              }
            : getDecodingBytes(segment),
        ),
      encoding: 'jpeg',
      bitsPerComponent,
      componentCount,
      iccProfile: readIccProfile(segments, componentCount),
      // Adobe's applications store CMYK samples inverted.
      isInvertedCmyk: componentCount === 4 && segments.some(isAdobeSegment),
    },
  };
}
