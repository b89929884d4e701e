import { hasSignature } from '../image/hasSignature';

const ENTRY_LENGTH = 12;
const INLINE_VALUE_LENGTH = 4;
const ASCII_TYPE = 2;
/** Indexed by field type. */
const VALUE_LENGTHS = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
// XMP, IPTC, Photoshop's resources and layers, and the five properties of Windows.
const METADATA_TAGS = [700, 33723, 34377, 37724, 40091, 40092, 40093, 40094, 40095];
// The EXIF and GPS directories.
const DIRECTORY_TAGS = [34665, 34853];

export function isTiff(file: Uint8Array): boolean {
  return file.length > 8 && (hasSignature(file, 'II*\0') || hasSignature(file, 'MM\0*'));
}

/** Overwrites the texts and metadata blocks of a TIFF file with zeros, which keeps its offsets. */
export function blankTiffMetadata(file: Uint8Array): Uint8Array {
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const isLittleEndian = hasSignature(file, 'II');
  const readUint16 = (offset: number): number =>
    offset + 2 <= file.length ? view.getUint16(offset, isLittleEndian) : 0;
  const readUint32 = (offset: number): number =>
    offset + 4 <= file.length ? view.getUint32(offset, isLittleEndian) : 0;

  const output = file.slice();
  // The loop also visits the directories that it adds. The value says if all of one is metadata.
  const directories = new Map([[readUint32(4), false]]);
  for (const [start, isMetadata] of directories) {
    if (start === 0) continue;
    const end = start + 2 + readUint16(start) * ENTRY_LENGTH;
    for (let offset = start + 2; offset < end; offset += ENTRY_LENGTH) {
      const tag = readUint16(offset);
      const type = readUint16(offset + 2);
      if (DIRECTORY_TAGS.includes(tag)) directories.set(readUint32(offset + 8), true);
      if (!isMetadata && type !== ASCII_TYPE && !METADATA_TAGS.includes(tag)) continue;
      const length = (VALUE_LENGTHS[type] ?? 0) * readUint32(offset + 4);
      const valueOffset = length > INLINE_VALUE_LENGTH ? readUint32(offset + 8) : offset + 8;
      output.fill(0, valueOffset, valueOffset + length);
    }
    if (!isMetadata) directories.set(readUint32(end), false);
  }
  return output;
}
