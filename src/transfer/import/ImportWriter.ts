import { parsePlainText } from '../../notes/parseNote';
import { serializeNoteBody } from '../../notes/serializeNote';
import { createUsableFolderName } from '../../storage/findFolderNameError';
import { getNextSortOrder } from '../../storage/getNextSortOrder';
import { assertNoteSize } from '../../storage/noteRules';
import {
  MAX_FOLDER_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  type Folder,
  type Note,
} from '../../records/records';
import { collapseWhitespace } from '../../utils/collapseWhitespace';
import { foldName } from '../../utils/fileNames';
import { truncateText } from '../../utils/truncateText';
import { BATCH_CHARACTER_COUNT, estimateRecordLength } from '../noteBatches';
import { NoteMatcher } from '../NoteMatcher';
import type { TransferContext } from '../transferContext';
import { TransferError } from '../TransferError';
import { createTooLongError, type ImportedNote } from './importedNote';

/** Saves imported notes in batches, and creates the folders that they name. */
export class ImportWriter {
  private readonly context: TransferContext;
  private readonly folders: Folder[];
  private readonly foldersByFoldedLabel = new Map<string, Folder>();
  /** Of the folders in `foldersByFoldedLabel`, so that two labels never share one. */
  private readonly foldedNamesInUse = new Set<string>();
  private readonly existingNotes: NoteMatcher;
  private readonly batch: Note[] = [];
  private batchLength = 0;
  private pendingSave = Promise.resolve();

  constructor(context: TransferContext, notes: Note[], folders: Folder[]) {
    this.context = context;
    this.folders = [...folders];
    this.existingNotes = new NoteMatcher(notes.filter((note) => note.deletedAt === null));
  }

  /** Resolves with false, and adds nothing, if the note was present before this import. */
  async addNote(imported: ImportedNote, fileName: string): Promise<boolean> {
    const note = this.createRecord(imported);
    if (note.title === '' && note.bodyText.trim() === '') {
      throw new TransferError('noText', { name: fileName });
    }
    try {
      assertNoteSize(note);
    } catch (cause) {
      throw createTooLongError(fileName, cause);
    }
    const createdAt = imported.createdAt ?? imported.updatedAt;
    if (this.existingNotes.takeMatch({ ...note, createdAt })) return false;
    const folderId = await this.resolveFolderId(imported.folderName ?? '');
    this.batch.push({ ...note, folderId });
    this.batchLength += estimateRecordLength(note);
    if (this.batchLength >= BATCH_CHARACTER_COUNT) await this.startSavingBatch();
    return true;
  }

  /** Resolves when every added note is stored. */
  async finishSaving(): Promise<void> {
    await this.startSavingBatch();
    await this.pendingSave;
  }

  /** The store writes the batch on its own thread while the next notes are parsed. */
  private async startSavingBatch(): Promise<void> {
    await this.pendingSave;
    this.batchLength = 0;
    this.pendingSave = this.context.storage.saveNotes(this.batch.splice(0));
    // A failure is thrown by the next call.
    this.pendingSave.catch(() => undefined);
  }

  private createRecord(imported: ImportedNote): Note {
    const fullTitle = collapseWhitespace(imported.title).trim();
    const title = truncateText(fullTitle, MAX_TITLE_LENGTH);
    const overflow = title === fullTitle ? [] : parsePlainText(fullTitle);
    const updatedAt = imported.updatedAt ?? imported.createdAt ?? new Date().toISOString();
    return {
      id: this.context.device.createId(),
      title,
      ...serializeNoteBody(overflow.concat(imported.tree)),
      colorIndex: imported.colorIndex ?? null,
      folderId: null,
      pinned: imported.pinned ?? false,
      createdAt: imported.createdAt ?? updatedAt,
      updatedAt,
      deletedAt: null,
    };
  }

  private async resolveFolderId(label: string): Promise<string | null> {
    const name = truncateText(collapseWhitespace(label).trim(), MAX_FOLDER_NAME_LENGTH);
    if (name === '') return null;
    const foldedLabel = foldName(name);
    const folder =
      this.foldersByFoldedLabel.get(foldedLabel) ?? (await this.findOrCreateFolder(name));
    this.foldersByFoldedLabel.set(foldedLabel, folder);
    this.foldedNamesInUse.add(foldName(folder.name));
    return folder.id;
  }

  private findFolder(name: string): Folder | undefined {
    const foldedName = foldName(name);
    return this.folders.find((folder) => foldName(folder.name) === foldedName);
  }

  private async findOrCreateFolder(label: string): Promise<Folder> {
    const { foldedNamesInUse } = this;
    // A stored folder is reused even if its name is reserved.
    const hasStoredFolder =
      !foldedNamesInUse.has(foldName(label)) && this.findFolder(label) !== undefined;
    const name = hasStoredFolder
      ? label
      : createUsableFolderName(label, foldedNamesInUse, this.context.folderLabels);
    return this.findFolder(name) ?? this.addFolder(name);
  }

  private async addFolder(name: string): Promise<Folder> {
    const folder = {
      id: this.context.device.createId(),
      name,
      createdAt: new Date().toISOString(),
      sortOrder: getNextSortOrder(this.folders),
    };
    await this.context.storage.saveFolder(folder);
    this.folders.push(folder);
    return folder;
  }
}
