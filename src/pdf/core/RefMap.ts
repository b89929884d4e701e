import type { PDFRef } from 'pdf-lib/cjs';

const BLOCK_BITS = 8;
const BLOCK_LENGTH = 1 << BLOCK_BITS;

/**
 * A map keyed by the references of one context. Their numbers are dense, so arrays hold it in a
 * quarter of a Map's memory, and growing it needs no rehash.
 */
export class RefMap<Value> {
  private readonly blocks: ((Value | undefined)[] | undefined)[] = [];

  get({ objectNumber }: PDFRef): Value | undefined {
    return this.blocks[objectNumber >> BLOCK_BITS]?.[objectNumber % BLOCK_LENGTH];
  }

  /** An undefined `value` deletes the entry. */
  set({ objectNumber }: PDFRef, value: Value | undefined): void {
    const block = (this.blocks[objectNumber >> BLOCK_BITS] ??= new Array(BLOCK_LENGTH));
    block[objectNumber % BLOCK_LENGTH] = value;
  }
}
