import { randomUUID } from 'node:crypto';

import { MAX_NOTE_HISTORY_BYTES } from '../../src/records/noteVersion';
import { createStorage } from '../../src/storage/createStorage';
import { findSurplusVersions } from '../../src/storage/findSurplusVersions';
import { MAX_NOTE_BYTES } from '../../src/storage/noteRules';
import { MemoryFileSystem } from '../support/MemoryFileSystem';
import { MemoryKeyValueStore } from '../support/MemoryKeyValueStore';
import { readVersionTitles } from '../support/readVersionTitles';
import { buildNoteRecord } from '../support/recordBuilders';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const NOW_MS = new Date(2026, 5, 15, 12).getTime();

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

async function storeNote(id = 'a') {
  const fileSystem = new MemoryFileSystem();
  const keyValueStore = new MemoryKeyValueStore();
  const storage = createStorage({ keyValueStore, fileSystem, createId: randomUUID });
  const note = buildNoteRecord({ id });
  await storage.open();
  await storage.saveNote(note);
  async function addVersions(...titles: string[]) {
    for (const title of titles) await storage.addNoteVersion(id, { ...note, title });
  }
  return { storage, fileSystem, note, addVersions };
}

describe('storage', () => {
  it('reads a version back with its content and date only', async () => {
    const { storage } = await storeNote();
    const version = {
      title: '日記 😀',
      bodyHtml: '<p><b>é</b></p>',
      bodyText: 'é',
      updatedAt: '1969-07-20T20:17:00.000Z',
    };
    await storage.addNoteVersion('a', buildNoteRecord(version));

    const [entry] = await storage.listNoteVersions('a');

    expect(entry?.updatedAt).toBe(version.updatedAt);
    expect(await storage.getNoteVersion('a', entry!.id)).toEqual(version);
  });

  it('skips a version that equals the newest', async () => {
    const { storage, addVersions } = await storeNote();

    await addVersions('x', 'y', 'y', 'x');

    expect(await readVersionTitles(storage, 'a')).toEqual(['x', 'y', 'x']);
  });

  it('keeps the versions of a note whose id is a path in a directory of their own', async () => {
    const { fileSystem, addVersions } = await storeNote('../Exports');

    await addVersions('x');

    expect(fileSystem.listPaths('documents')).toEqual([
      expect.stringMatching(/^history\/[a-z0-9_]+\/[\d_]+\.json$/),
    ]);
  });

  it('erases the versions of a note that leaves Recently deleted', async () => {
    const { storage, fileSystem, note, addVersions } = await storeNote();
    await addVersions('x');
    await storage.saveNote({ ...note, deletedAt: new Date().toISOString() });

    jest.setSystemTime(NOW_MS + 8 * DAY_MS);
    await storage.getNotes();

    expect(fileSystem.listPaths('documents')).toEqual([]);
  });

  it('reads nothing of the history at launch', async () => {
    const { storage, fileSystem, addVersions } = await storeNote();
    await addVersions('x');
    const resolveUri = jest.spyOn(fileSystem, 'resolveUri');

    await storage.open();
    await storage.getNotes();

    expect(resolveUri).not.toHaveBeenCalledWith('documents', expect.stringContaining('history'));
  });

  it('thins an earlier day to its newest and its largest version', async () => {
    const { storage, addVersions } = await storeNote();
    await addVersions('first', 'the largest', 'third', 'last');

    jest.setSystemTime(NOW_MS + 2 * DAY_MS);
    await addVersions('new');

    expect(await readVersionTitles(storage, 'a')).toEqual(['new', 'last', 'the largest']);
  });

  it('keeps a new version if thinning fails, and thins at the next', async () => {
    const { storage, fileSystem, addVersions } = await storeNote();
    await addVersions('1', '2', 'last');
    jest.setSystemTime(NOW_MS + 2 * DAY_MS);
    jest.spyOn(fileSystem, 'deleteEntry').mockRejectedValueOnce(new Error('injected'));

    await addVersions('new', 'newer');

    expect(await readVersionTitles(storage, 'a')).toEqual(['newer', 'new', 'last']);
  });
});

describe('thinning', () => {
  /** Adds a version every `intervalMs` up to now, thinning after each. */
  function simulateHistory(dayCount: number, intervalMs: number, sizeBytes: number) {
    let entries: Parameters<typeof findSurplusVersions>[0] = [];
    for (let timeMs = NOW_MS - dayCount * DAY_MS; timeMs <= NOW_MS; timeMs += intervalMs) {
      entries = [{ id: `${timeMs}`, updatedAt: '', storedAtMs: timeMs, sizeBytes }, ...entries];
      const surplus = findSurplusVersions(entries, timeMs);
      entries = entries.filter((entry) => !surplus.includes(entry));
    }
    return entries;
  }

  it('keeps each of the last 30 days within the cap, even for the largest note', () => {
    const entries = simulateHistory(60, HOUR_MS, MAX_NOTE_BYTES);

    const days = entries.map(({ storedAtMs }) => new Date(storedAtMs).toDateString());
    for (let ageDays = 0; ageDays <= 30; ageDays += 1) {
      expect(days).toContain(new Date(NOW_MS - ageDays * DAY_MS).toDateString());
    }
    expect(entries.length * MAX_NOTE_BYTES).toBeLessThanOrEqual(MAX_NOTE_HISTORY_BYTES);
  });

  it('keeps about 100 versions of three years, reaching back to the first month', () => {
    const entries = simulateHistory(3 * 365, DAY_MS, 1000);

    expect(entries.length).toBeLessThan(110);
    expect(entries.at(-1)!.storedAtMs).toBeLessThan(NOW_MS - (3 * 365 - 28) * DAY_MS);
  });
});
