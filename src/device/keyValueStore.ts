/** The subset of AsyncStorage that the storage layer uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  /** Rejects as a whole if any one value is unreadable. */
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Not atomic on iOS, though each value is written whole. */
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Not atomic on iOS. */
  multiRemove(keys: readonly string[]): Promise<void>;
}
