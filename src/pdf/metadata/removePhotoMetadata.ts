import { concatBytes } from '../../utils/byteStreams';
import { encodeLatin1 } from '../../utils/latin1';
import { parseJpeg } from '../image/parseJpeg';
import { stripJpegMetadata } from '../image/stripJpegMetadata';

const START_MARKER_LENGTH = 2;

/** Returns an APP1 segment whose big-endian EXIF directory has the orientation as its only entry. */
function createOrientationSegment(orientation: number): Uint8Array {
  const entry = `\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0`;
  return encodeLatin1(`\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08\0\x01${entry}\0\0\0\0`);
}

/** For a JPEG file of its own, which, unlike an image on a page, needs its EXIF orientation. */
export function removePhotoMetadata(file: Uint8Array): Uint8Array {
  const strippedFile = stripJpegMetadata(file);
  const photo = parseJpeg(file);
  if (typeof photo === 'string' || photo.orientation === 1) return strippedFile;
  return concatBytes([
    strippedFile.subarray(0, START_MARKER_LENGTH),
    createOrientationSegment(photo.orientation),
    strippedFile.subarray(START_MARKER_LENGTH),
  ]);
}
