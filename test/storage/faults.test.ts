// Runs seeded sequences of user actions, injects a fault at each write in turn, and restarts.
import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createStorage } from '../../src/storage/createStorage';
import type { Storage } from '../../src/storage/storage';
import type { MemoryFileSystem } from '../support/MemoryFileSystem';
import type { MemoryKeyValueStore } from '../support/MemoryKeyValueStore';
import { readVersionTitles } from '../support/readVersionTitles';
import format1Fixture from './fixtures/format1.json';
import { loadFixture, type StoredFixture } from './loadFixture';
import { createEmptyModel, userActionArbitrary, type Model, type UserAction } from './userActions';

const MIN_RUNS_PER_FAULT = 1000;
const SEQUENCES = fc.sample(fc.array(userActionArbitrary, { minLength: 12, maxLength: 12 }), {
  seed: 6,
  numRuns: 34,
});

interface Fault {
  /** `kill` also stops every later write until the next launch. */
  type: 'error' | 'kill';
  writeIndexes: number[];
}

class InjectedError extends Error {}

class Simulation {
  writeCount = 0;
  private readonly keyValueStore: MemoryKeyValueStore;
  private readonly fileSystem: MemoryFileSystem;
  private readonly model = createEmptyModel();
  private fault: Fault | undefined;
  private isKilled = false;
  private storage!: Storage;

  constructor(fault?: Fault, fixture: StoredFixture = { records: {}, documents: {} }) {
    ({ keyValueStore: this.keyValueStore, fileSystem: this.fileSystem } = loadFixture(fixture));
    this.fault = fault;
    this.keyValueStore.beforeWrite = () => this.injectFault();
    this.fileSystem.beforeWrite = () => this.injectFault();
  }

  async runActions(actions: UserAction[]): Promise<void> {
    await this.launchApp();
    for (const action of actions) {
      let didSucceed = await this.attemptAction(action);
      while (!didSucceed && action.isBulkAction) didSucceed = await this.attemptAction(action);
    }
    this.fault = undefined;
  }

  async assertConsistency(): Promise<void> {
    deepStrictEqual(await this.readModel(), this.model);
    await this.launchApp();
    deepStrictEqual(await this.readModel(), this.model);

    const { files, versionTitles } = this.model;
    const expectedPaths = Array.from(files.values(), ({ name }) => `exports/${name}`);
    const expectedKeys = Array.from(files.keys(), (id) => `file:${id}`);
    const keys = [...this.keyValueStore.values.keys()].filter((key) =>
      /^(file|journal):/.test(key),
    );
    const paths = this.fileSystem.listPaths('documents');
    const otherPaths = paths.filter((path) => !path.startsWith('history/'));
    deepStrictEqual(otherPaths, expectedPaths.sort());
    deepStrictEqual(paths.length - otherPaths.length, [...versionTitles.values()].flat().length);
    deepStrictEqual(keys.sort(), expectedKeys.sort());
    const orphanedTextKeys = [...this.keyValueStore.values.keys()].filter(
      (key) => key.startsWith('text:') && !files.has(key.split(':')[1]!),
    );
    deepStrictEqual(orphanedTextKeys, []);
    deepStrictEqual(this.fileSystem.listPaths('cache'), []);
    deepStrictEqual(this.fileSystem.openWriterCount, 0);
  }

  async readStateAfterRestart() {
    await this.launchApp();
    return {
      model: await this.readModel(),
      records: Object.fromEntries(this.keyValueStore.values),
      paths: this.fileSystem.listPaths('documents'),
    };
  }

  private injectFault(): void {
    if (this.isKilled) throw new InjectedError();
    const writeIndex = this.writeCount++;
    if (!this.fault?.writeIndexes.includes(writeIndex)) return;
    this.isKilled = this.fault.type === 'kill';
    throw new InjectedError();
  }

  private async launchApp(): Promise<void> {
    const { keyValueStore, fileSystem } = this;
    this.isKilled = false;
    this.storage = createStorage({ keyValueStore, fileSystem, createId: randomUUID });
    const didOpen = await catchInjectedError(this.storage.open());
    if (!didOpen || this.isKilled) await this.launchApp();
  }

  private async attemptAction(action: UserAction): Promise<boolean> {
    const didSucceed = await catchInjectedError(action.run(this.storage, this.model));
    if (this.isKilled) await this.launchApp();
    return didSucceed;
  }

  private async readFileIndex(): Promise<Pick<Model, 'thumbnailUris' | 'chunks'>> {
    const { storage } = this;
    const { thumbnailUris, chunks } = createEmptyModel();
    for (const id of (await storage.getIndexProgress()).previewedFileIds) {
      thumbnailUris.set(id, (await storage.getFilePreview(id))!.thumbnailUri!);
    }
    for (const { id, fileId } of await storage.listChunkWords()) {
      chunks.set(id, { fileId, text: await storage.getChunkText(id) });
    }
    return { thumbnailUris, chunks };
  }

  private async readModel(): Promise<Model> {
    const { storage, fileSystem } = this;
    const { notes } = await storage.getNotes();
    const versionTitles = new Map<string, string[]>();
    for (const { id } of notes) versionTitles.set(id, await readVersionTitles(storage, id));
    return {
      notes: new Map(notes.map((note) => [note.id, note])),
      versionTitles,
      folders: new Map((await storage.getFolders()).map((folder) => [folder.id, folder])),
      files: new Map(
        (await storage.listFiles()).map((file) => [
          file.id,
          { name: file.name, content: fileSystem.getText(storage.getFileUri(file)) },
        ]),
      ),
      settings: await storage.getSettings(),
      lastPageNumbers: new Map(
        (await storage.listReadingPositions()).map(({ id, pageNumber }) => [id, pageNumber]),
      ),
      signatures: new Map((await storage.listSignatures()).map((row) => [row.id, row])),
      ...(await this.readFileIndex()),
      errorCount: (await storage.getErrorLog()).length,
    };
  }
}

/** Resolves with whether `operation` succeeded, and rethrows any error that was not injected. */
async function catchInjectedError(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error instanceof InjectedError) return false;
    throw error;
  }
}

async function countWrites(actions: UserAction[]): Promise<number> {
  const simulation = new Simulation();
  await simulation.runActions(actions);
  return simulation.writeCount;
}

async function verifyRun(actions: UserAction[], fault: Fault): Promise<void> {
  const simulation = new Simulation(fault);
  try {
    await simulation.runActions(actions);
    await simulation.assertConsistency();
  } catch (cause) {
    const descriptions = actions.map((action) => action.description).join('; ');
    throw new Error(`fault ${JSON.stringify(fault)} in: ${descriptions}\n${cause}`, { cause });
  }
}

const FAULT_PATTERNS = [
  ['one write fails', 'error', [0]],
  ['a write and its cleanup fail', 'error', [0, 1, 2]],
  ['writes fail intermittently', 'error', [0, 1, 3, 5]],
  ['the app is killed', 'kill', [0]],
  ['the app is killed again during recovery', 'kill', [0, 2]],
] as const;

test.each(FAULT_PATTERNS)(
  'nothing acknowledged is lost and nothing is left over if %s',
  async (_description, type, offsets) => {
    let runCount = 0;

    for (const actions of SEQUENCES) {
      const writeCount = await countWrites(actions);
      for (let writeIndex = 0; writeIndex < writeCount; writeIndex++, runCount++) {
        await verifyRun(actions, {
          type,
          writeIndexes: offsets.map((offset) => writeIndex + offset),
        });
      }
    }

    expect(runCount).toBeGreaterThanOrEqual(MIN_RUNS_PER_FAULT);
  },
);

describe('the migration from format 1', () => {
  // The fixture's deleted note is still within its retention.
  beforeAll(() => jest.useFakeTimers({ now: new Date('2026-03-05T00:00:00.000Z') }));
  afterAll(() => jest.useRealTimers());

  test.each(FAULT_PATTERNS)('has the same result if %s', async (_description, type, offsets) => {
    const reference = new Simulation(undefined, format1Fixture);
    await reference.runActions([]);
    const { writeCount } = reference;
    const expectedState = await reference.readStateAfterRestart();
    expect(expectedState.records.formatVersion).toBe('3');

    for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
      const writeIndexes = offsets.map((offset) => writeIndex + offset);
      const simulation = new Simulation({ type, writeIndexes }, format1Fixture);
      await simulation.runActions([]);
      expect(await simulation.readStateAfterRestart()).toEqual(expectedState);
    }
  });
});
