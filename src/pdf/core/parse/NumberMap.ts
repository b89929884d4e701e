const BLOCK_LENGTH = 64;

/**
 * A map keyed by a file's object numbers. They may be of any size but come in long runs, so blocks
 * hold them in a fraction of the time and memory that a Map takes.
 */
export class NumberMap<Value> {
  size = 0;
  private readonly blocks = new Map<number, (Value | undefined)[]>();

  get(key: number): Value | undefined {
    const index = key % BLOCK_LENGTH;
    return this.blocks.get(key - index)?.[index];
  }

  set(key: number, value: Value): void {
    const index = key % BLOCK_LENGTH;
    let block = this.blocks.get(key - index);
    if (!block) {
      block = new Array<Value | undefined>(BLOCK_LENGTH).fill(undefined);
      this.blocks.set(key - index, block);
    }
    if (block[index] === undefined) this.size++;
    block[index] = value;
  }

  forEach(visit: (value: Value, key: number) => void): void {
    for (const [firstKey, block] of this.blocks) {
      block.forEach((value, index) => {
        if (value !== undefined) visit(value, firstKey + index);
      });
    }
  }
}
