import {
  hasUtf16BOM,
  pdfDocEncodingDecode,
  PDFHexString,
  utf16Decode,
  type PDFObject,
} from 'pdf-lib/cjs';

import { decodeLatin1, encodeLatin1 } from '../../utils/latin1';
import { createByteString, getStringBytes } from '../core/pdfObjects';

const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];
const ASCII_TEXT_PATTERN = /^[\t\n\r -~]*$/;

/** pdf-lib's `decodeText` lacks the UTF-8 form of PDF 2.0. */
export function decodeTextBytes(bytes: Uint8Array): string {
  if (hasUtf16BOM(bytes)) return utf16Decode(bytes);
  const isUtf8 = UTF8_BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte);
  return isUtf8 ? new TextDecoder().decode(bytes) : pdfDocEncodingDecode(bytes);
}

/** Returns undefined unless `object` is a string. */
export function decodeTextString(object: PDFObject | undefined): string | undefined {
  const bytes = getStringBytes(object);
  return bytes && decodeTextBytes(bytes);
}

export function createTextString(text: string): PDFObject {
  return ASCII_TEXT_PATTERN.test(text)
    ? createByteString(encodeLatin1(text))
    : PDFHexString.fromText(text);
}

/** Returns one character for each byte, or undefined unless `object` is a string. */
export function getBinaryString(object: PDFObject | undefined): string | undefined {
  const bytes = getStringBytes(object);
  return bytes && decodeLatin1(bytes);
}
