import { randomUUID } from 'node:crypto';

import JSZip from 'jszip';

import type { PickedFile } from '../../src/device/device';
import type { BackupOptions } from '../../src/transfer/backup/createBackup';
import { TimeSlicer } from '../../src/utils/TimeSlicer';
import type { Engine } from '../../src/webview/engine/engine';
import { MemoryStorage } from './MemoryStorage';

export type FileContents = Record<string, Uint8Array | string>;

export const BACKUP_NAMES = {
  archive: 'Deckle backup',
  files: 'Files',
  notes: 'Notes',
  recentlyDeleted: 'Recently deleted',
  untitled: 'Untitled',
};

export const UNENCRYPTED_BACKUP: BackupOptions = { password: null, includesFiles: true };

const MISSING_ENGINE: Engine = {
  runOperation: (name) => Promise.reject(new Error(`${name} needs the engine`)),
};

/** Returns a `TransferContext` over an empty storage. */
export function createTransferContext(signal?: AbortSignal) {
  const storage = new MemoryStorage();
  const { fileSystem } = storage;
  return {
    storage,
    device: { fileSystem, createId: (): string => randomUUID() },
    engine: MISSING_ENGINE,
    folderLabels: { reservedNames: ['All', 'Unfiled'], untitledName: 'Untitled' },
    slicer: new TimeSlicer(signal),
    reportProgress: (_fraction: number) => {},
    pickFile: (name: string, content: Uint8Array | string): PickedFile => ({
      uri: fileSystem.putFile('cache', randomUUID(), content),
      name,
      sizeBytes: Buffer.byteLength(content),
    }),
  };
}

export function buildZip(files: FileContents, options: JSZip.JSZipGeneratorOptions = {}) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files)) zip.file(path, content);
  return zip.generateAsync({ compression: 'DEFLATE', ...options, type: 'nodebuffer' });
}

/** Returns a note as Google Takeout writes it. */
export function buildKeepJson(overrides: Record<string, unknown> = {}): string {
  return JSON.stringify({
    color: 'DEFAULT',
    isTrashed: false,
    isPinned: false,
    isArchived: false,
    textContent: 'Body',
    title: 'Title',
    userEditedTimestampUsec: 1_700_000_000_123_000,
    createdTimestampUsec: 1_600_000_000_000_000,
    ...overrides,
  });
}
