import * as v from 'valibot';

import type { FileSystem } from '../device/fileSystem';
import type { NoteVersion, NoteVersionEntry } from '../records/noteVersion';
import { attemptCleanup } from './attemptCleanup';
import { findSurplusVersions } from './findSurplusVersions';
import { noteSchema } from './recordSchemas';

const HISTORY_DIRECTORY = 'history';
const TEMPORARY_PATH = 'noteVersion.json';
/** `storedAtMs`, then `updatedAt` in milliseconds, then `sizeBytes`. */
const FILE_NAME_PATTERN = /^(\d+)_(-?\d+)_(\d+)\.json$/;

const versionSchema = v.pick(noteSchema, ['title', 'bodyHtml', 'bodyText', 'updatedAt']);

/** A restored note can have any id, so all but the characters of a UUID are escaped. */
function getDirectoryPath(noteId: string): string {
  const name = noteId.replace(/[^a-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
  return `${HISTORY_DIRECTORY}/${name}`;
}

function parseFileName(name: string): NoteVersionEntry | undefined {
  const match = FILE_NAME_PATTERN.exec(name);
  if (!match) return undefined;
  const updatedAt = new Date(Number(match[2])).toISOString();
  return { id: name, storedAtMs: Number(match[1]), updatedAt, sizeBytes: Number(match[3]) };
}

/**
 * The earlier versions of notes, one file each. They are kept out of the key-value store, whose
 * keys are all listed at launch. Calls must not overlap.
 */
export class NoteVersionRepository {
  private readonly fileSystem: FileSystem;

  constructor(fileSystem: FileSystem) {
    this.fileSystem = fileSystem;
  }

  /** Newest first. */
  async listVersions(noteId: string): Promise<NoteVersionEntry[]> {
    const names = await this.fileSystem.listDirectory(this.resolveUri(getDirectoryPath(noteId)));
    return names
      .flatMap((name) => parseFileName(name) ?? [])
      .sort((first, second) => second.storedAtMs - first.storedAtMs);
  }

  async readVersion(noteId: string, versionId: string): Promise<NoteVersion> {
    const source = await this.fileSystem.openSource(this.getVersionUri(noteId, versionId));
    const json = new TextDecoder().decode(await source.read(0, source.size));
    return v.parse(versionSchema, JSON.parse(json));
  }

  async addVersion(noteId: string, version: NoteVersion): Promise<void> {
    const bytes = new TextEncoder().encode(JSON.stringify(v.parse(versionSchema, version)));
    const [newest] = await this.listVersions(noteId);
    if (newest?.sizeBytes === bytes.length && (await this.hasContent(noteId, newest, version))) {
      return;
    }
    // Keeps the order if the clock stands still or is set back.
    const storedAtMs = Math.max(Date.now(), (newest?.storedAtMs ?? 0) + 1);
    const versionId = `${storedAtMs}_${Date.parse(version.updatedAt)}_${bytes.length}.json`;
    await this.writeAtomically(this.getVersionUri(noteId, versionId), bytes);
    await attemptCleanup(this.thinVersions(noteId));
  }

  deleteVersions(noteId: string): Promise<void> {
    return this.fileSystem.deleteEntry(this.resolveUri(getDirectoryPath(noteId)));
  }

  deleteAllVersions(): Promise<void> {
    return this.fileSystem.deleteEntry(this.resolveUri(HISTORY_DIRECTORY));
  }

  private hasContent(
    noteId: string,
    entry: NoteVersionEntry,
    version: NoteVersion,
  ): Promise<boolean> {
    return this.readVersion(noteId, entry.id).then(
      ({ title, bodyHtml }) => title === version.title && bodyHtml === version.bodyHtml,
      () => false,
    );
  }

  private async writeAtomically(uri: string, bytes: Uint8Array): Promise<void> {
    const temporaryUri = this.fileSystem.resolveUri('cache', TEMPORARY_PATH);
    try {
      const writer = await this.fileSystem.createWriter(temporaryUri);
      await writer.write(bytes).finally(() => writer.close());
      await this.fileSystem.moveFile(temporaryUri, uri);
    } catch (error) {
      await attemptCleanup(this.fileSystem.deleteEntry(temporaryUri));
      throw error;
    }
  }

  private async thinVersions(noteId: string): Promise<void> {
    for (const { id } of findSurplusVersions(await this.listVersions(noteId), Date.now())) {
      await this.fileSystem.deleteEntry(this.getVersionUri(noteId, id));
    }
  }

  private getVersionUri(noteId: string, versionId: string): string {
    return this.resolveUri(`${getDirectoryPath(noteId)}/${versionId}`);
  }

  private resolveUri(path: string): string {
    return this.fileSystem.resolveUri('documents', path);
  }
}
