// Signatures, lengths and field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
export const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
export const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_END_RECORD_SIGNATURE = 0x06064b50;
export const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
export const LOCAL_HEADER_LENGTH = 30;
export const CENTRAL_HEADER_LENGTH = 46;
export const END_RECORD_LENGTH = 22;
export const ZIP64_LOCATOR_LENGTH = 20;
export const ZIP64_END_RECORD_LENGTH = 56;
export const ZIP64_EXTRA_FIELD_ID = 1;
export const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_COUNT_PLACEHOLDER = 0xffff;
const BASE_VERSION = 10;
const ZIP64_VERSION = 45;
const UTF8_FLAG = 1 << 11;
// Info-ZIP ignores the UTF-8 flag of an entry that was made on MS-DOS, which is the default.
const MADE_ON_UNIX = 3 << 8;
const REGULAR_FILE_MODE = 0o100644;

/** An entry that is not compressed. */
export interface StoredEntry {
  pathBytes: Uint8Array;
  size: number;
  crc: number;
  localHeaderOffset: number;
  modifiedAt: Date;
}

function setUint64(view: DataView, offset: number, value: number): void {
  view.setUint32(offset, value % 2 ** 32, true);
  view.setUint32(offset + 4, Math.floor(value / 2 ** 32), true);
}

/** Writes the placeholder for a value that is in a ZIP64 record instead. */
function setClampedUint32(view: DataView, offset: number, value: number): void {
  view.setUint32(offset, Math.min(value, ZIP64_PLACEHOLDER), true);
}

/** MS-DOS's local time, which starts in 1980. */
function encodeTimestamp(date: Date): number {
  const year = Math.max(0, date.getFullYear() - 1980);
  const day = (year << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  return (
    (day << 16) | (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)
  );
}

/** Returns a header with the fields that both kinds share, which start at `fieldsOffset`. */
function createHeader(
  entry: StoredEntry,
  { fixedLength, fieldsOffset }: { fixedLength: number; fieldsOffset: number },
  zip64Values: number[],
): DataView {
  const isZip64 = zip64Values.some((value) => value >= ZIP64_PLACEHOLDER);
  const extraOffset = fixedLength + entry.pathBytes.length;
  const extraLength = isZip64 ? 4 + 8 * zip64Values.length : 0;
  const bytes = new Uint8Array(extraOffset + extraLength);
  const view = new DataView(bytes.buffer);
  const size = isZip64 ? ZIP64_PLACEHOLDER : entry.size;
  view.setUint16(fieldsOffset, isZip64 ? ZIP64_VERSION : BASE_VERSION, true);
  view.setUint16(fieldsOffset + 2, UTF8_FLAG, true);
  view.setUint32(fieldsOffset + 6, encodeTimestamp(entry.modifiedAt), true);
  view.setUint32(fieldsOffset + 10, entry.crc, true);
  view.setUint32(fieldsOffset + 14, size, true);
  view.setUint32(fieldsOffset + 18, size, true);
  view.setUint16(fieldsOffset + 22, entry.pathBytes.length, true);
  view.setUint16(fieldsOffset + 24, extraLength, true);
  bytes.set(entry.pathBytes, fixedLength);
  if (isZip64) {
    view.setUint16(extraOffset, ZIP64_EXTRA_FIELD_ID, true);
    view.setUint16(extraOffset + 2, extraLength - 4, true);
    zip64Values.forEach((value, index) => setUint64(view, extraOffset + 4 + 8 * index, value));
  }
  return view;
}

export function encodeLocalHeader(entry: StoredEntry): Uint8Array {
  const layout = { fixedLength: LOCAL_HEADER_LENGTH, fieldsOffset: 4 };
  const view = createHeader(entry, layout, [entry.size, entry.size]);
  view.setUint32(0, LOCAL_HEADER_SIGNATURE, true);
  return new Uint8Array(view.buffer);
}

export function encodeCentralHeader(entry: StoredEntry): Uint8Array {
  const { size, localHeaderOffset } = entry;
  const layout = { fixedLength: CENTRAL_HEADER_LENGTH, fieldsOffset: 6 };
  const view = createHeader(entry, layout, [size, size, localHeaderOffset]);
  view.setUint32(0, CENTRAL_HEADER_SIGNATURE, true);
  view.setUint16(4, MADE_ON_UNIX | ZIP64_VERSION, true);
  view.setUint16(40, REGULAR_FILE_MODE, true);
  setClampedUint32(view, 42, size >= ZIP64_PLACEHOLDER ? size : localHeaderOffset);
  return new Uint8Array(view.buffer);
}

/** `offset` and `length` are those of the central directory. */
export function encodeEndRecords(entryCount: number, offset: number, length: number): Uint8Array {
  const isZip64 = entryCount >= ZIP64_COUNT_PLACEHOLDER || offset + length >= ZIP64_PLACEHOLDER;
  const endOffset = isZip64 ? ZIP64_END_RECORD_LENGTH + ZIP64_LOCATOR_LENGTH : 0;
  const view = new DataView(new ArrayBuffer(endOffset + END_RECORD_LENGTH));
  if (isZip64) {
    view.setUint32(0, ZIP64_END_RECORD_SIGNATURE, true);
    setUint64(view, 4, ZIP64_END_RECORD_LENGTH - 12);
    view.setUint16(12, ZIP64_VERSION, true);
    view.setUint16(14, ZIP64_VERSION, true);
    setUint64(view, 24, entryCount);
    setUint64(view, 32, entryCount);
    setUint64(view, 40, length);
    setUint64(view, 48, offset);
    view.setUint32(ZIP64_END_RECORD_LENGTH, ZIP64_LOCATOR_SIGNATURE, true);
    setUint64(view, ZIP64_END_RECORD_LENGTH + 8, offset + length);
    view.setUint32(ZIP64_END_RECORD_LENGTH + 16, 1, true);
  }
  view.setUint32(endOffset, END_RECORD_SIGNATURE, true);
  view.setUint16(endOffset + 8, Math.min(entryCount, ZIP64_COUNT_PLACEHOLDER), true);
  view.setUint16(endOffset + 10, Math.min(entryCount, ZIP64_COUNT_PLACEHOLDER), true);
  setClampedUint32(view, endOffset + 12, length);
  setClampedUint32(view, endOffset + 16, offset);
  return new Uint8Array(view.buffer);
}
