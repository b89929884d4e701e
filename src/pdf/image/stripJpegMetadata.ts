import { concatBytes } from '../../utils/byteStreams';
import { hasSignature } from './hasSignature';
import { JPEG_MARKERS, readJpegSegments, type JpegSegment } from './jpegSegments';

// The signature, version and density. The thumbnail's size and pixels follow.
const JFIF_HEADER_BYTES = 12;

export function isIccSegment({ marker, payload }: JpegSegment): boolean {
  return marker === JPEG_MARKERS.iccProfile && hasSignature(payload, 'ICC_PROFILE\0');
}

export function isAdobeSegment({ marker, payload }: JpegSegment): boolean {
  return marker === JPEG_MARKERS.adobe && hasSignature(payload, 'Adobe');
}

/** Returns the part of `segment` that a decoder needs to produce the image's samples. */
export function getDecodingBytes(segment: JpegSegment): Uint8Array {
  const { marker, payload, bytes } = segment;
  // The JFIF and Adobe segments select the color transform.
  if (isAdobeSegment(segment)) return bytes;
  if (marker === JPEG_MARKERS.jfif && hasSignature(payload, 'JFIF\0')) {
    const header = payload.subarray(0, JFIF_HEADER_BYTES);
    return Uint8Array.of(0xff, marker, 0, header.length + 4, ...header, 0, 0);
  }
  const isApplicationData = marker >= JPEG_MARKERS.jfif && marker <= JPEG_MARKERS.lastApplication;
  return isApplicationData || marker === JPEG_MARKERS.comment ? new Uint8Array(0) : bytes;
}

/** Like `getDecodingBytes`, but also keeps the color profile. */
export function getDisplayBytes(segment: JpegSegment): Uint8Array {
  return isIccSegment(segment) ? segment.bytes : getDecodingBytes(segment);
}

/**
 * Removes EXIF, XMP, IPTC, comments, thumbnails and trailing data without decoding the image. The
 * color profile stays. Resolves with `file` itself if it holds none of these or is not a JPEG.
 */
export function stripJpegMetadata(file: Uint8Array): Uint8Array {
  const segments = readJpegSegments(file);
  if (segments[0]?.marker !== JPEG_MARKERS.startOfImage) return file;
  const parts = segments.map(getDisplayBytes);
  const strippedLength = parts.reduce((total, part) => total + part.length, 0);
  return strippedLength === file.length ? file : concatBytes(parts);
}
