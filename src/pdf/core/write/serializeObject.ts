import { PDFArray, PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import type { Encryptor } from '../encryption/createEncryptor';
import { isSignatureContents } from '../encryption/exemptions';
import { createByteString, isString } from '../pdfObjects';

export interface SerializeOptions {
  /** Returns the output's number for the object, or undefined if it is not written. */
  getObjectNumber(ref: PDFRef): number | undefined;
  /** For the strings. */
  encryptor?: Encryptor;
}

const NULL_TEXT = ' null';

/** Returns the text between a dictionary's delimiters, without the entry for `omittedKey`. */
export function serializeEntries(
  dict: PDFDict,
  options: SerializeOptions,
  omittedKey?: PDFName,
): string {
  let text = '';
  dict.forEach((value, key) => {
    if (key === omittedKey) return;
    const valueText =
      isSignatureContents(dict, key) && isString(value)
        ? value.toString()
        : serializeObject(value, options);
    // A null value means the same as no entry.
    if (valueText !== NULL_TEXT) text += key.asString() + valueText;
  });
  return text;
}

/**
 * Serializes containers compactly and with renumbered references; pdf-lib serializes the rest.
 * Each result starts with a delimiter or a space, so results can be concatenated.
 */
export function serializeObject(object: PDFObject, options: SerializeOptions): string {
  if (object instanceof PDFName) return object.asString();
  if (object instanceof PDFRef) {
    const objectNumber = options.getObjectNumber(object);
    return objectNumber === undefined ? NULL_TEXT : ` ${objectNumber} 0 R`;
  }
  if (object instanceof PDFDict) return `<<${serializeEntries(object, options)}>>`;
  if (object instanceof PDFArray) {
    let text = '[';
    for (let index = 0; index < object.size(); index++) {
      const elementText = serializeObject(object.get(index), options);
      text += index === 0 ? elementText.trimStart() : elementText;
    }
    return `${text}]`;
  }
  if (!isString(object)) return ` ${object.toString()}`;
  const { encryptor } = options;
  return (
    encryptor ? createByteString(encryptor.encryptBytes(object.asBytes())) : object
  ).toString();
}
