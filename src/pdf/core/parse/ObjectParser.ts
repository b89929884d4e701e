import { PDFArray, PDFDict, PDFName, type PDFObject } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../../../utils/TimeSlicer';
import { PdfError } from '../../PdfError';
import { checkNestingDepth } from '../limits';
import { TokenParser } from './TokenParser';

/** An array or a dictionary whose closing delimiter has not been read yet. */
interface OpenContainer {
  array: PDFArray | undefined;
  dict: PDFDict | undefined;
  /** The key of `dict` that the next object is the value of. */
  key: PDFName | undefined;
  parent: OpenContainer | undefined;
  depth: number;
}

const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;
const LEFT_BRACKET = 0x5b;
const RIGHT_BRACKET = 0x5d;
// A few milliseconds without a JIT.
export const TOKENS_PER_STEP = 1024;

/** In a dictionary, skips an object that is not a key, and a last key that has no value. */
function addMember(container: OpenContainer, object: PDFObject): void {
  if (container.array) {
    container.array.push(object);
  } else if (container.key) {
    container.dict?.set(container.key, object);
    container.key = undefined;
  } else if (object instanceof PDFName) {
    container.key = object;
  }
}

/** Parses arrays and dictionaries without recursion, so that it can yield inside a large one. */
export class ObjectParser extends TokenParser {
  /** The result. It stays undefined on a syntax error, so that the rest of the file is readable. */
  object: PDFObject | undefined;
  private container: OpenContainer | undefined;

  /**
   * Parses one object, up to the `stream` keyword if it has one. Only a large object is left
   * unfinished, so the others cost no promise, which is slow on Hermes.
   */
  advanceObject(): void {
    this.object = this.readTokens();
    this.findToken();
  }

  hasUnfinishedObject(): boolean {
    return this.container !== undefined;
  }

  /** Calls `advanceObject` until the object is complete, and resolves with it. */
  async finishObject(slicer: TimeSlicer): Promise<PDFObject | undefined> {
    do {
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
      this.advanceObject();
    } while (this.hasUnfinishedObject());
    return this.object;
  }

  /** Leaves `container` set if the object has more tokens than one step takes. */
  private readTokens(): PDFObject | undefined {
    const { buffer, bytes } = this;
    let { container } = this;
    this.container = undefined;
    try {
      for (let remainingCount = TOKENS_PER_STEP; remainingCount > 0; remainingCount--) {
        const offset = this.findToken();
        const byte = buffer[offset]!;
        let object: PDFObject;
        if (byte === LEFT_BRACKET || (byte === LESS_THAN && buffer[offset + 1] === LESS_THAN)) {
          container = this.openContainer(container);
          continue;
        } else if (byte === RIGHT_BRACKET && container?.array) {
          bytes.next();
          object = container.array;
          container = container.parent;
        } else if (byte === GREATER_THAN && container?.dict) {
          bytes.next();
          bytes.assertNext(GREATER_THAN);
          object = container.dict;
          container = container.parent;
        } else {
          object = this.parseScalar(byte);
        }

        if (!container) return object;
        addMember(container, object);
      }
    } catch (error) {
      // `instanceof` does not work on pdf-lib's errors, so the others are listed.
      if (error instanceof PdfError || error instanceof RangeError) throw error;
      return undefined;
    }
    this.container = container;
    return undefined;
  }

  private openContainer(parent: OpenContainer | undefined): OpenContainer {
    const { bytes, context } = this;
    const depth = parent ? parent.depth + 1 : 1;
    checkNestingDepth(depth);
    const isArray = bytes.next() === LEFT_BRACKET;
    if (!isArray) bytes.next();
    return {
      array: isArray ? PDFArray.withContext(context) : undefined,
      dict: isArray ? undefined : PDFDict.withContext(context),
      key: undefined,
      parent,
      depth,
    };
  }
}
