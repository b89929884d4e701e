import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFStream,
  PDFString,
  type PDFObject,
} from 'pdf-lib/cjs';

import { decodeLatin1 } from '../../utils/latin1';

// Real files hold values of the wrong type, on which pdf-lib's typed lookups throw. The getters
// here resolve a reference and return undefined for any other type than the requested one.

/** Like `dict.lookup`, which allocates several arrays on each call. */
function resolveEntry(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  return dict?.context.lookup(dict.get(PDFName.of(key)));
}

export function getDict(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = resolveEntry(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

export function getArray(dict: PDFDict | undefined, key: string): PDFArray | undefined {
  const value = resolveEntry(dict, key);
  return value instanceof PDFArray ? value : undefined;
}

export function getStream(dict: PDFDict | undefined, key: string): PDFStream | undefined {
  const value = resolveEntry(dict, key);
  return value instanceof PDFStream ? value : undefined;
}

export function getNumber(dict: PDFDict | undefined, key: string): number | undefined {
  const value = resolveEntry(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Returns the name without its slash, in the escaped form that `PDFName.of` accepts. */
export function getName(dict: PDFDict | undefined, key: string): string | undefined {
  const value = resolveEntry(dict, key);
  return value instanceof PDFName ? value.asString().slice(1) : undefined;
}

/** Returns a copy of the elements, with references unresolved. */
export function getElements(array: PDFArray | undefined): PDFObject[] {
  return array?.asArray() ?? [];
}

/** Returns the unresolved values of an entry that may hold either one value or an array. */
export function getOneOrMany(dict: PDFDict, key: string): PDFObject[] {
  const value = dict.get(PDFName.of(key));
  if (!value) return [];
  const object = dict.context.lookup(value);
  return object instanceof PDFArray ? object.asArray() : [value];
}

export function isString(object: PDFObject | undefined): object is PDFString | PDFHexString {
  return object instanceof PDFString || object instanceof PDFHexString;
}

export function getStringBytes(object: PDFObject | undefined): Uint8Array | undefined {
  return isString(object) ? object.asBytes() : undefined;
}

/** `PDFString.of` does not escape its argument. A raw carriage return is read as a line feed. */
export function createByteString(bytes: Uint8Array): PDFString {
  return PDFString.of(
    decodeLatin1(bytes)
      .replace(/[\\()]/g, '\\$&')
      .replaceAll('\r', '\\r'),
  );
}
