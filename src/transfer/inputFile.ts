import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';

import { BYTES_PER_MEGABYTE } from '../utils/byteUnits';
import { TransferError } from './TransferError';

/** A picked file or a ZIP entry. Its size is known before any of it is read. */
export interface InputFile {
  /** For a ZIP entry, its path in the archive. */
  name: string;
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export const HTML_EXTENSION = /\.x?html?$/i;

export function assertSizeWithin(name: string, size: number, maxBytes: number): void {
  if (size > maxBytes) {
    throw new TransferError('fileTooLarge', { name, megabytes: maxBytes / BYTES_PER_MEGABYTE });
  }
}

/** Text is UTF-8 unless a byte order mark, or in HTML a `meta` element, names another encoding. */
function decodeText(bytes: Uint8Array, name: string): string {
  const options = { xml: !HTML_EXTENSION.test(name), defaultEncoding: 'utf-8' };
  try {
    return new TextDecoder(sniffEncoding(bytes, options), { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new TransferError('notUtf8', { name }, { cause });
  }
}

/** Resolves with the file's text, without a byte order mark. */
export async function readText(file: InputFile, maxBytes: number): Promise<string> {
  assertSizeWithin(file.name, file.size, maxBytes);
  const text = decodeText(await file.readBytes(), file.name);
  // UTF-16 without a byte order mark can be valid UTF-8, but text never contains U+0000.
  if (text.includes('\0')) throw new TransferError('notUtf8', { name: file.name });
  return text;
}
