import type { Matrix } from '../contentStream';
import type { PixelSize } from '../renderer';
import { hasSignature } from './hasSignature';

const UPRIGHT = 1;
const FIRST_TRANSPOSED_ORIENTATION = 5;
const ORIENTATION_TAG = 0x0112;
const TIFF_HEADER_BYTES = 8;
const TIFF_ENTRY_BYTES = 12;
const TIFF_TYPE_LONG = 4;

/** For each EXIF orientation, the mapping of the unit square that shows the image upright. */
const MATRICES_BY_ORIENTATION: Record<number, Matrix> = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

const ORIENTATIONS_AFTER_TURN: Record<number, number> = {
  1: 6,
  6: 3,
  3: 8,
  8: 1,
  2: 7,
  7: 4,
  4: 5,
  5: 2,
};

/** Reads the orientation from EXIF's TIFF structure. Missing or malformed data means upright. */
export function readOrientation(tiff: Uint8Array | undefined): number {
  if (!tiff || tiff.length < TIFF_HEADER_BYTES) return UPRIGHT;
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = hasSignature(tiff, 'II');
  const directoryOffset = view.getUint32(4, isLittleEndian);
  if (directoryOffset + 2 > tiff.length) return UPRIGHT;

  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const offset = directoryOffset + 2 + index * TIFF_ENTRY_BYTES;
    if (offset + TIFF_ENTRY_BYTES > tiff.length) break;
    if (view.getUint16(offset, isLittleEndian) !== ORIENTATION_TAG) continue;
    const orientation =
      view.getUint16(offset + 2, isLittleEndian) === TIFF_TYPE_LONG
        ? view.getUint32(offset + 8, isLittleEndian)
        : view.getUint16(offset + 8, isLittleEndian);
    return orientation in MATRICES_BY_ORIENTATION ? orientation : UPRIGHT;
  }
  return UPRIGHT;
}

/** Returns the orientation that shows the upright image turned clockwise. */
export function turnOrientation(orientation: number, quarterTurns: number): number {
  if (quarterTurns === 0) return orientation;
  return turnOrientation(ORIENTATIONS_AFTER_TURN[orientation]!, quarterTurns - 1);
}

export function getOrientationMatrix(orientation = UPRIGHT): Matrix {
  return MATRICES_BY_ORIENTATION[orientation]!;
}

export function getUprightSize(
  { widthPixels, heightPixels }: PixelSize,
  orientation: number,
): PixelSize {
  return orientation >= FIRST_TRANSPOSED_ORIENTATION
    ? { widthPixels: heightPixels, heightPixels: widthPixels }
    : { widthPixels, heightPixels };
}
