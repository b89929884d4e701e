import * as v from 'valibot';

import type { KeyValueStore } from '../device/keyValueStore';
import { PICKED_DOCUMENT_ID_PREFIX, type ReadingPosition } from '../records/readingPosition';
import { attemptCleanup } from './attemptCleanup';
import { RecordTable } from './RecordTable';
import { FILE_KEY_PREFIX, READING_POSITION_KEY_PREFIX } from './storageKeys';

// No deletion of a file removes these, so the least recently read are dropped.
const MAX_PICKED_POSITION_COUNT = 200;

const pageNumberSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const readingPositionSchema = v.object({
  id: v.string(),
  pageNumber: pageNumberSchema,
  pageCount: pageNumberSchema,
  readAt: v.pipe(v.string(), v.isoTimestamp()),
});

function isPickedDocument({ id }: ReadingPosition): boolean {
  return id.startsWith(PICKED_DOCUMENT_ID_PREFIX);
}

/** The last page read in each PDF. */
export class ReadingPositionRepository {
  private readonly store: KeyValueStore;
  private readonly positions: RecordTable<ReadingPosition>;

  constructor(store: KeyValueStore) {
    this.store = store;
    this.positions = new RecordTable(store, READING_POSITION_KEY_PREFIX, readingPositionSchema);
  }

  async listPositions(): Promise<ReadingPosition[]> {
    const { rows } = await this.positions.readRows();
    rows.sort((first, second) => Date.parse(second.readAt) - Date.parse(first.readAt));
    const excessRows = rows.filter(isPickedDocument).slice(MAX_PICKED_POSITION_COUNT);
    await attemptCleanup(this.deletePositions(excessRows.map(({ id }) => id)));
    return rows.filter((row) => !excessRows.includes(row));
  }

  async savePosition(position: ReadingPosition): Promise<void> {
    const hasDocument =
      isPickedDocument(position) ||
      (await this.store.getItem(FILE_KEY_PREFIX + position.id)) !== null;
    if (hasDocument) await this.positions.writeRow(position);
  }

  deletePositions(ids: readonly string[]): Promise<void> {
    return this.positions.deleteRows(ids);
  }
}
