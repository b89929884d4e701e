import * as v from 'valibot';

import type { KeyValueStore } from '../device/keyValueStore';
import { parseRecord } from './recordSchemas';

// Bounds both the parsing between two frames and the key-by-key reads after a failed batch.
const READ_BATCH_SIZE = 200;

type Entry = readonly [key: string, value: string | null];

interface TableContents<Row> {
  rows: Row[];
  unreadableCount: number;
}

/** Records of one type, each stored as JSON under `keyPrefix` followed by its id. */
export class RecordTable<Row extends { id: string }> {
  private readonly store: KeyValueStore;
  private readonly keyPrefix: string;
  private readonly schema: v.GenericSchema<unknown, Row>;
  /** By key. The list of keys decides which records exist, so a deletion needs no change here. */
  private readonly cachedRows: Map<string, Row> | undefined;

  /** With `isCached`, for a table that the app holds in memory anyway, a record is read once. */
  constructor(
    store: KeyValueStore,
    keyPrefix: string,
    schema: v.GenericSchema<unknown, Row>,
    { isCached = false } = {},
  ) {
    this.store = store;
    this.keyPrefix = keyPrefix;
    this.schema = schema;
    this.cachedRows = isCached ? new Map() : undefined;
  }

  /** Includes the ids of unreadable records. */
  async listIds(): Promise<string[]> {
    return (await this.listKeys()).map((key) => key.slice(this.keyPrefix.length));
  }

  async readRow(id: string): Promise<Row | undefined> {
    const key = this.keyPrefix + id;
    return this.parseEntry([key, await this.store.getItem(key)]);
  }

  async readRows(): Promise<TableContents<Row>> {
    const keys = await this.listKeys();
    const rowsByKey = await this.fetchRows(keys.filter((key) => !this.cachedRows?.has(key)));
    const rows: Row[] = [];
    for (const key of keys) {
      const row = rowsByKey.get(key) ?? this.cachedRows?.get(key);
      if (row) rows.push(row);
    }
    this.clearCache();
    this.addToCache(rows);
    return { rows, unreadableCount: keys.length - rows.length };
  }

  async writeRow(row: Row): Promise<void> {
    const validRow = this.prepareWrite(row);
    await this.store.setItem(...this.encodeEntry(validRow));
    this.addToCache([validRow]);
  }

  async writeRows(rows: readonly Row[]): Promise<void> {
    if (rows.length === 0) return;
    const validRows = rows.map((row) => this.prepareWrite(row));
    await this.store.multiSet(validRows.map((row) => this.encodeEntry(row)));
    this.addToCache(validRows);
  }

  deleteRow(id: string): Promise<void> {
    return this.store.removeItem(this.keyPrefix + id);
  }

  async deleteRows(ids: readonly string[]): Promise<void> {
    if (ids.length > 0) await this.store.multiRemove(ids.map((id) => this.keyPrefix + id));
  }

  clearCache(): void {
    this.cachedRows?.clear();
  }

  /** Validates `row`, so that nothing is acknowledged that could not be read back. */
  private prepareWrite(row: Row): Row {
    // After a failed write, only the store knows which value it has.
    this.cachedRows?.delete(this.keyPrefix + row.id);
    return v.parse(this.schema, row);
  }

  private addToCache(rows: readonly Row[]): void {
    for (const row of rows) this.cachedRows?.set(this.keyPrefix + row.id, row);
  }

  private encodeEntry(row: Row): [key: string, value: string] {
    return [this.keyPrefix + row.id, JSON.stringify(row)];
  }

  /** Resolves with the readable rows by key. */
  private async fetchRows(keys: string[]): Promise<Map<string, Row>> {
    const rowsByKey = new Map<string, Row>();
    let pendingEntries = this.readEntries(keys.slice(0, READ_BATCH_SIZE));
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const entries = await pendingEntries;
      // The store reads the next batch on its own thread while this one is parsed.
      const nextStart = start + READ_BATCH_SIZE;
      pendingEntries = this.readEntries(keys.slice(nextStart, nextStart + READ_BATCH_SIZE));
      for (const entry of entries) {
        const row = this.parseEntry(entry);
        if (row) rowsByKey.set(entry[0], row);
      }
    }
    return rowsByKey;
  }

  private parseEntry([key, json]: Entry): Row | undefined {
    const row = json === null ? undefined : parseRecord(this.schema, json);
    return row && key === this.keyPrefix + row.id ? row : undefined;
  }

  private async listKeys(): Promise<string[]> {
    return (await this.store.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
  }

  /** An unreadable value is null. */
  private async readEntries(keys: string[]): Promise<readonly Entry[]> {
    if (keys.length === 0) return [];
    try {
      return await this.store.multiGet(keys);
    } catch {
      // One unreadable value fails its whole batch.
      return Promise.all(
        keys.map(async (key): Promise<Entry> => [
          key,
          await this.store.getItem(key).catch(() => null),
        ]),
      );
    }
  }
}
