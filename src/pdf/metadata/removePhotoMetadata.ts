import { concatBytes } from '../../utils/byteStreams';
import { encodeLatin1 } from '../../utils/latin1';
import { isJpeg } from '../image/jpegSegments';
import { readOrientation } from '../image/orientation';
import { parseJpeg } from '../image/parseJpeg';
import { createPngChunk, isPng, joinPngChunks, readPngChunks } from '../image/pngChunks';
import { stripJpegMetadata } from '../image/stripJpegMetadata';
import { blankTiffMetadata, isTiff } from './blankTiffMetadata';

const START_MARKER_LENGTH = 2;
const DISPLAY_CHUNK_TYPES = [
  ...['IHDR', 'PLTE', 'IDAT', 'IEND', 'CgBI', 'tRNS', 'bKGD', 'pHYs'],
  ...['gAMA', 'cHRM', 'sRGB', 'iCCP', 'cICP', 'sBIT', 'acTL', 'fcTL', 'fdAT'],
];

/** Returns a big-endian EXIF directory that has the orientation as its only entry. */
function formatOrientationExif(orientation: number): string {
  const entry = `\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0`;
  return `MM\0*\0\0\0\x08\0\x01${entry}\0\0\0\0`;
}

function removeJpegMetadata(file: Uint8Array): Uint8Array | undefined {
  const photo = parseJpeg(file);
  if (photo === 'damaged') return undefined;
  const strippedFile = stripJpegMetadata(file);
  if (photo === 'unsupported' || photo.orientation === 1) return strippedFile;
  return concatBytes([
    strippedFile.subarray(0, START_MARKER_LENGTH),
    encodeLatin1(`\xff\xe1\0\x22Exif\0\0${formatOrientationExif(photo.orientation)}`),
    strippedFile.subarray(START_MARKER_LENGTH),
  ]);
}

function removePngMetadata(file: Uint8Array): Uint8Array | undefined {
  const keptChunks = readPngChunks(file)?.flatMap(({ type, bytes, data }) => {
    if (DISPLAY_CHUNK_TYPES.includes(type)) return [bytes];
    const orientation = type === 'eXIf' ? readOrientation(data) : 1;
    if (orientation === 1) return [];
    return [createPngChunk(type, encodeLatin1(formatOrientationExif(orientation)))];
  });
  return keptChunks && joinPngChunks(keptChunks);
}

export function isPhotoFile(file: Uint8Array): boolean {
  return isJpeg(file) || isPng(file) || isTiff(file);
}

/**
 * For an image file of its own, which, unlike an image on a page, needs its EXIF orientation.
 * Returns undefined if `file` is not a JPEG, PNG or TIFF that can be cleaned.
 */
export function removePhotoMetadata(file: Uint8Array): Uint8Array | undefined {
  if (isJpeg(file)) return removeJpegMetadata(file);
  if (isPng(file)) return removePngMetadata(file);
  return isTiff(file) ? blankTiffMetadata(file) : undefined;
}
