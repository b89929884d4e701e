import type { KeyValueStore } from '../../src/device/keyValueStore';

// The size of Android's CursorWindow. A larger value is written without error, but cannot be read.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export function assertRowReadable(value: string | null): void {
  if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
}

/** Has the weaker guarantee of each platform: Android's row limit and iOS's non-atomic removal. */
export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** Runs before each change. Throw from it to fail the write, or await in it to delay the write. */
  beforeWrite: (key: string) => void | Promise<void> = () => undefined;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key) ?? null;
    assertRowReadable(value);
    return value;
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return Promise.all(
      keys.map(async (key): Promise<[string, string | null]> => [key, await this.getItem(key)]),
    );
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.beforeWrite(key);
    this.values.set(key, value);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async removeItem(key: string): Promise<void> {
    await this.beforeWrite(key);
    this.values.delete(key);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.removeItem(key);
  }
}
