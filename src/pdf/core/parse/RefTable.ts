import type { PDFRef } from 'pdf-lib/cjs';

import type { LazyContext } from '../LazyContext';
import { NumberMap } from './NumberMap';

/** Identifies an indirect object within one file. */
export interface ObjectId {
  objectNumber: number;
  generation: number;
}

const GENERATION_FACTOR = 2 ** 32;

/**
 * Gives each object of one file a new reference in `context`. Several files can therefore be
 * parsed into one context, and merged without copying.
 */
export class RefTable {
  readonly context: LazyContext;
  readonly fileName: string | undefined;
  private readonly refsByKey = new NumberMap<PDFRef>();
  /** Indexed by a reference's number minus `firstRefNumber`. */
  private readonly keys: number[] = [];
  private readonly firstRefNumber: number;

  constructor(context: LazyContext, fileName?: string) {
    this.context = context;
    this.fileName = fileName;
    this.firstRefNumber = context.largestObjectNumber + 1;
  }

  getRef(objectNumber: number, generation: number): PDFRef {
    const key = generation === 0 ? objectNumber : generation * GENERATION_FACTOR + objectNumber;
    let ref = this.refsByKey.get(key);
    if (!ref) {
      ref = this.context.nextRef();
      this.refsByKey.set(key, ref);
      this.keys[ref.objectNumber - this.firstRefNumber] = key;
    }
    return ref;
  }

  getRefs(): PDFRef[] {
    const refs: PDFRef[] = [];
    this.refsByKey.forEach((ref) => refs.push(ref));
    return refs;
  }

  getObjectId(ref: PDFRef): ObjectId | undefined {
    const key = this.keys[ref.objectNumber - this.firstRefNumber];
    if (key === undefined) return undefined;
    return {
      objectNumber: key % GENERATION_FACTOR,
      generation: Math.floor(key / GENERATION_FACTOR),
    };
  }
}
