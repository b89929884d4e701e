import { PDFArray, PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../../../utils/TimeSlicer';

/** Returns the output's number for the object, or undefined if it is not written. */
type GetObjectNumber = (ref: PDFRef) => number | undefined;

const NULL_TEXT = ' null';
// A few milliseconds without a JIT.
const MAX_MEMBERS_PER_STEP = 2048;

/** A null value means the same as no entry. */
function formatEntry(key: PDFName, valueText: string): string {
  return valueText === NULL_TEXT ? '' : key.asString() + valueText;
}

/**
 * Serializes containers compactly and with renumbered references; pdf-lib serializes the rest.
 * Each result starts with a delimiter or a space, so results can be concatenated.
 */
export class ObjectSerializer {
  private readonly getObjectNumber: GetObjectNumber;
  private readonly slicer: TimeSlicer;
  /** Negative once the current step has been abandoned. */
  private remainingMemberCount = 0;

  constructor(getObjectNumber: GetObjectNumber, slicer: TimeSlicer) {
    this.getObjectNumber = getObjectNumber;
    this.slicer = slicer;
  }

  /** If `object` is a dictionary, its entry for `omittedKey` is left out. */
  async serializeObject(object: PDFObject, omittedKey?: PDFName): Promise<string> {
    if (this.slicer.isSliceExpired()) await this.slicer.yieldToEventLoop();
    const text = this.serializeSmallObject(object, omittedKey);
    if (text !== undefined) return text;
    return object instanceof PDFDict
      ? this.serializeLargeDict(object, omittedKey)
      : this.serializeLargeArray(object as PDFArray);
  }

  /** The synchronous fast path. Returns undefined if `object` is too large for one step. */
  serializeSmallObject(object: PDFObject, omittedKey?: PDFName): string | undefined {
    this.remainingMemberCount = MAX_MEMBERS_PER_STEP;
    const text = this.serializeWithinStep(object, omittedKey);
    return this.remainingMemberCount < 0 ? undefined : text;
  }

  private serializeWithinStep(object: PDFObject, omittedKey?: PDFName): string {
    if (object instanceof PDFName) return object.asString();
    if (object instanceof PDFRef) {
      const objectNumber = this.getObjectNumber(object);
      return objectNumber === undefined ? NULL_TEXT : ` ${objectNumber} 0 R`;
    }
    if (object instanceof PDFDict) return this.serializeDictWithinStep(object, omittedKey);
    if (object instanceof PDFArray) {
      const size = object.size();
      this.remainingMemberCount -= size;
      let text = '[';
      for (let index = 0; index < size && this.remainingMemberCount >= 0; index++) {
        text += this.serializeWithinStep(object.get(index));
      }
      return `${text}]`;
    }
    return ` ${object.toString()}`;
  }

  private serializeDictWithinStep(dict: PDFDict, omittedKey: PDFName | undefined): string {
    let text = '<<';
    dict.forEach((value, key) => {
      if (key === omittedKey || --this.remainingMemberCount < 0) return;
      text += formatEntry(key, this.serializeWithinStep(value));
    });
    return `${text}>>`;
  }

  private async serializeLargeDict(
    dict: PDFDict,
    omittedKey: PDFName | undefined,
  ): Promise<string> {
    let text = '<<';
    for (const key of dict.keys()) {
      const value = dict.get(key);
      if (value && key !== omittedKey) text += formatEntry(key, await this.serializeObject(value));
    }
    return `${text}>>`;
  }

  private async serializeLargeArray(array: PDFArray): Promise<string> {
    let text = '[';
    for (const element of array.asArray()) {
      text += this.serializeSmallObject(element) ?? (await this.serializeObject(element));
      if (this.slicer.isSliceExpired()) await this.slicer.yieldToEventLoop();
    }
    return `${text}]`;
  }
}
