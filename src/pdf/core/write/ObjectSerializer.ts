import { PDFArray, PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib/cjs';

/** Returns the output's number for the object, or undefined if it is not written. */
type GetObjectNumber = (ref: PDFRef) => number | undefined;

const NULL_TEXT = ' null';

/**
 * Serializes containers compactly and with renumbered references; pdf-lib serializes the rest.
 * Each result starts with a delimiter or a space, so results can be concatenated.
 */
export class ObjectSerializer {
  private readonly getObjectNumber: GetObjectNumber;

  constructor(getObjectNumber: GetObjectNumber) {
    this.getObjectNumber = getObjectNumber;
  }

  serializeObject(object: PDFObject): string {
    if (object instanceof PDFName) return object.asString();
    if (object instanceof PDFRef) {
      const objectNumber = this.getObjectNumber(object);
      return objectNumber === undefined ? NULL_TEXT : ` ${objectNumber} 0 R`;
    }
    if (object instanceof PDFDict) return `<<${this.serializeEntries(object)}>>`;
    if (object instanceof PDFArray) {
      let text = '[';
      for (let index = 0, size = object.size(); index < size; index++) {
        text += this.serializeObject(object.get(index));
      }
      return `${text}]`;
    }
    return ` ${object.toString()}`;
  }

  /** Leaves out `omittedKey`, and null values, which mean the same as no entry. */
  serializeEntries(dict: PDFDict, omittedKey?: PDFName): string {
    let text = '';
    dict.forEach((value, key) => {
      if (key === omittedKey) return;
      const valueText = this.serializeObject(value);
      if (valueText !== NULL_TEXT) text += key.asString() + valueText;
    });
    return text;
  }
}
