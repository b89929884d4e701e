const BLOCK_LENGTH = 256;
const MAX_DENSE_KEY = 2 ** 23;

/**
 * A map keyed by a file's object numbers. They may be of any size but are usually small and come in
 * long runs, so blocks hold them in a fraction of the time and memory that a Map takes.
 */
export class NumberMap<Value> {
  size = 0;
  private readonly blocks: ((Value | undefined)[] | undefined)[] = [];
  private readonly valuesByLargeKey = new Map<number, Value>();

  get(key: number): Value | undefined {
    if (key > MAX_DENSE_KEY) return this.valuesByLargeKey.get(key);
    return this.blocks[(key / BLOCK_LENGTH) | 0]?.[(key | 0) % BLOCK_LENGTH];
  }

  set(key: number, value: Value): void {
    if (this.get(key) === undefined) this.size++;
    if (key > MAX_DENSE_KEY) {
      this.valuesByLargeKey.set(key, value);
    } else {
      const block = (this.blocks[(key / BLOCK_LENGTH) | 0] ??= new Array(BLOCK_LENGTH));
      block[(key | 0) % BLOCK_LENGTH] = value;
    }
  }

  forEach(visit: (value: Value, key: number) => void): void {
    this.blocks.forEach((block, blockIndex) =>
      block?.forEach((value, index) => {
        if (value !== undefined) visit(value, blockIndex * BLOCK_LENGTH + index);
      }),
    );
    this.valuesByLargeKey.forEach(visit);
  }
}
