import { PDFArray, PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib/cjs';

/** Returns the output's number for the object, or undefined if it is not written. */
type GetObjectNumber = (ref: PDFRef) => number | undefined;

const NULL_TEXT = ' null';

/** Returns the text between a dictionary's delimiters, without the entry for `omittedKey`. */
export function serializeEntries(
  dict: PDFDict,
  getObjectNumber: GetObjectNumber,
  omittedKey?: PDFName,
): string {
  let text = '';
  dict.forEach((value, key) => {
    if (key === omittedKey) return;
    const valueText = serializeObject(value, getObjectNumber);
    // A null value means the same as no entry.
    if (valueText !== NULL_TEXT) text += key.asString() + valueText;
  });
  return text;
}

/**
 * Serializes containers compactly and with renumbered references; pdf-lib serializes the rest.
 * Each result starts with a delimiter or a space, so results can be concatenated.
 */
export function serializeObject(object: PDFObject, getObjectNumber: GetObjectNumber): string {
  if (object instanceof PDFName) return object.asString();
  if (object instanceof PDFRef) {
    const objectNumber = getObjectNumber(object);
    return objectNumber === undefined ? NULL_TEXT : ` ${objectNumber} 0 R`;
  }
  if (object instanceof PDFDict) return `<<${serializeEntries(object, getObjectNumber)}>>`;
  if (object instanceof PDFArray) {
    let text = '[';
    for (let index = 0; index < object.size(); index++) {
      text += serializeObject(object.get(index), getObjectNumber);
    }
    return `${text}]`;
  }
  return ` ${object.toString()}`;
}
