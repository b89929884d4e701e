import type { ByteSource } from '../../utils/byteStreams';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import { TransferError } from '../TransferError';

// Signatures, lengths and field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const CENTRAL_HEADER_LENGTH = 46;
const END_RECORD_LENGTH = 22;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_RECORD_LENGTH = 56;
const MAX_TRAILER_LENGTH = ZIP64_LOCATOR_LENGTH + END_RECORD_LENGTH + 0xffff;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;

const MAX_ENTRY_COUNT = 200_000;

export interface ZipInput {
  name: string;
  source: ByteSource;
  slicer: TimeSlicer;
}

export interface ZipEntryHeader {
  path: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  compressedSize: number;
  localHeaderOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  length: number;
  offset: number;
}

/** Rejects with a RangeError if the range is not inside `source`. */
export async function readView(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<DataView> {
  if (offset + length > source.size) {
    throw new RangeError(`offset ${offset} + length ${length} exceeds size ${source.size}`);
  }
  const bytes = await source.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory({ name, source }: ZipInput): Promise<DirectoryLocation> {
  const trailerLength = Math.min(source.size, MAX_TRAILER_LENGTH);
  const trailer = await readView(source, source.size - trailerLength, trailerLength);
  let offset = trailerLength - END_RECORD_LENGTH;
  while (offset >= 0 && trailer.getUint32(offset, true) !== END_RECORD_SIGNATURE) offset -= 1;
  if (offset < 0) {
    const isTruncated = String.fromCharCode(...(await source.read(0, 2))) === 'PK';
    throw new TransferError(isTruncated ? 'zipDamaged' : 'notZip', { name });
  }

  const locatorOffset = offset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset >= 0 && trailer.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
    const recordOffset = getUint64(trailer, locatorOffset + 8);
    const record = await readView(source, recordOffset, ZIP64_END_RECORD_LENGTH);
    return {
      entryCount: getUint64(record, 32),
      length: getUint64(record, 40),
      offset: getUint64(record, 48),
    };
  }
  return {
    entryCount: trailer.getUint16(offset + 10, true),
    length: trailer.getUint32(offset + 12, true),
    offset: trailer.getUint32(offset + 16, true),
  };
}

function applyZip64Fields(
  header: ZipEntryHeader,
  view: DataView,
  start: number,
  end: number,
): void {
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) continue;
    const overflowedFields = (['size', 'compressedSize', 'localHeaderOffset'] as const).filter(
      (field) => header[field] === ZIP64_PLACEHOLDER,
    );
    for (const [index, field] of overflowedFields.entries()) {
      header[field] = getUint64(view, offset + 4 + index * 8);
    }
  }
}

/** Rejects with a RangeError if a record points outside the archive. */
export async function readZipDirectory(input: ZipInput): Promise<ZipEntryHeader[]> {
  const { name, source, slicer } = input;
  const location = await locateDirectory(input);
  if (location.entryCount > MAX_ENTRY_COUNT) {
    throw new TransferError('zipTooManyEntries', { name, limit: MAX_ENTRY_COUNT });
  }
  const view = await readView(source, location.offset, location.length);
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  const pathDecoder = new TextDecoder();
  const headers: ZipEntryHeader[] = [];
  let offset = 0;
  while (offset < view.byteLength) {
    if (view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE) {
      throw new TransferError('zipDamaged', { name });
    }
    const pathOffset = offset + CENTRAL_HEADER_LENGTH;
    const pathLength = view.getUint16(offset + 28, true);
    const pathBytes = bytes.subarray(pathOffset, pathOffset + pathLength);
    const header = {
      // Some Windows tools write backslashes.
      path: pathDecoder.decode(pathBytes).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: view.getUint16(offset + 10, true),
      crc: view.getUint32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      localHeaderOffset: view.getUint32(offset + 42, true),
    };
    const extraFieldsEnd = pathOffset + pathLength + view.getUint16(offset + 30, true);
    applyZip64Fields(header, view, pathOffset + pathLength, extraFieldsEnd);
    headers.push(header);
    offset = extraFieldsEnd + view.getUint16(offset + 32, true);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return headers;
}
