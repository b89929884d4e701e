import type { NoteTree } from '../../notes/noteTree';
import { parseNoteHtmlInSlices } from '../../notes/parseNote';
import { serializeNoteBody } from '../../notes/serializeNote';
import type { NoteVersion } from '../../records/noteVersion';
import type { Note } from '../../records/records';
import { StorageError } from '../../storage/StorageError';
import { logError } from '../../utils/errorLog/errorLog';
import { ObservableState } from '../../utils/ObservableState';
import { TimeSlicer } from '../../utils/TimeSlicer';
import {
  applyLinePatch,
  areLinesEqual,
  buildTree,
  flattenTree,
  getLineText,
  normalizeLines,
  type Line,
  type LinePatch,
} from '../../webview/editor/model/lines';
import { Autosaver, type SaveStatus } from './Autosaver';
import { VersionSelector } from './versions/VersionSelector';

interface NoteWriter {
  saveNote(note: Note): Promise<void>;
  addNoteVersion(noteId: string, version: NoteVersion): Promise<void>;
}

export interface DraftSource {
  note: Note;
  /** The parsed `bodyHtml` of `note`. */
  tree: NoteTree;
  isStored: boolean;
}

export interface DraftSnapshot {
  /** Keeps its identity while only the body is edited. */
  fields: Omit<Note, 'bodyHtml' | 'bodyText' | 'updatedAt'>;
  lines: readonly Line[];
  saveStatus: SaveStatus;
}

function getVisibleText(lines: readonly Line[]): string {
  const texts = lines.map((line) => (line.type === 'paragraph' ? getLineText(line) : '-'));
  return texts.join('').replace(/\s+/g, '');
}

function isTextAdded(oldText: string, newText: string): boolean {
  return newText !== oldText && newText.length >= oldText.length;
}

/**
 * The note that is being edited. It holds the whole text outside the WebView, so a save never
 * depends on the WebView having loaded or still being alive.
 */
export class NoteDraft {
  readonly autosaver = new Autosaver(
    () => this.writeNote(),
    (saveStatus) => this.store.updateState({ saveStatus }),
  );
  private readonly writer: NoteWriter;
  private readonly initialNote: Note;
  private readonly initialLines: readonly Line[];
  private readonly store: ObservableState<DraftSnapshot>;
  private readonly versions = new VersionSelector<DraftSnapshot & { updatedAt: string }>();
  private hasRecord: boolean;
  private updatedAt: string;
  private lastSavedNote: Note;
  /** The state after the last edit that added text, which is what an emptied note had. */
  private recoverableSnapshot: DraftSnapshot;

  constructor({ note, tree, isStored }: DraftSource, writer: NoteWriter) {
    this.writer = writer;
    this.initialNote = note;
    this.initialLines = normalizeLines(flattenTree(tree));
    this.hasRecord = isStored;
    this.updatedAt = note.updatedAt;
    this.store = new ObservableState<DraftSnapshot>({
      fields: note,
      lines: this.initialLines,
      saveStatus: { state: 'saved' },
    });
    this.lastSavedNote = note;
    this.recoverableSnapshot = this.getSnapshot();
  }

  getSnapshot(): DraftSnapshot {
    return this.store.getState();
  }

  readonly subscribe = (listener: () => void): (() => void) => this.store.subscribe(listener);

  isStored(): boolean {
    return this.hasRecord && !this.isDeleted();
  }

  /** The note was emptied, and its text is in Recently deleted. */
  isDeleted(): boolean {
    return this.lastSavedNote.deletedAt !== null;
  }

  buildNote({ fields, lines }: DraftSnapshot = this.getSnapshot()): Note {
    const { bodyHtml, bodyText } =
      lines === this.initialLines ? this.initialNote : serializeNoteBody(buildTree(lines));
    return { ...fields, bodyHtml, bodyText, updatedAt: this.updatedAt };
  }

  getUpdatedAt(): string {
    return this.updatedAt;
  }

  isEmpty({ fields, lines }: DraftSnapshot = this.getSnapshot()): boolean {
    return (
      fields.title.trim() === '' &&
      lines.every((line) => line.type === 'paragraph' && getLineText(line).trim() === '')
    );
  }

  setTitle(title: string): void {
    const { fields } = this.getSnapshot();
    const addsText = isTextAdded(fields.title.trim(), title.trim());
    this.editContent({ fields: { ...fields, title } }, addsText);
  }

  patchLines(patch: LinePatch): void {
    const { lines } = this.getSnapshot();
    const deletedLines = lines.slice(patch.startIndex, patch.startIndex + patch.deleteCount);
    const addsText = isTextAdded(getVisibleText(deletedLines), getVisibleText(patch.insertedLines));
    this.editContent({ lines: applyLinePatch(lines, patch) }, addsText);
  }

  /** Keeps the present text as a version first, and changes nothing if that fails. */
  async restoreVersion({ title, bodyHtml }: NoteVersion): Promise<void> {
    const tree = await parseNoteHtmlInSlices(bodyHtml, new TimeSlicer());
    await this.autosaver.flushChanges();
    if (!this.isEmpty()) await this.writer.addNoteVersion(this.initialNote.id, this.buildNote());
    const lines = normalizeLines(flattenTree(tree));
    this.editContent({ fields: { ...this.getSnapshot().fields, title }, lines }, true);
  }

  /** Organising a note does not change `updatedAt`. */
  setProperties(properties: Partial<Pick<Note, 'colorIndex' | 'folderId' | 'pinned'>>): void {
    this.store.updateState({ fields: { ...this.getSnapshot().fields, ...properties } });
    this.autosaver.markChanged();
  }

  /** Writes what is outstanding, and discards the note if it is empty. */
  async closeDraft(): Promise<void> {
    if (this.isStored() && this.isEmpty()) this.autosaver.markChanged();
    const { state } = await this.autosaver.flushChanges();
    // A later retry could overwrite what the user writes after reopening the note.
    if (state === 'failed') this.autosaver.stopSaving();
  }

  private hasInitialContent(): boolean {
    const { fields, lines } = this.getSnapshot();
    return fields.title === this.initialNote.title && areLinesEqual(lines, this.initialLines);
  }

  private editContent(changes: Partial<DraftSnapshot>, addsText: boolean): void {
    const before = { ...this.getSnapshot(), updatedAt: this.updatedAt };
    this.store.updateState(changes);
    this.versions.recordEdit(before, this.getSnapshot().lines);
    if (addsText) this.recoverableSnapshot = this.getSnapshot();
    this.updatedAt = this.hasInitialContent()
      ? this.initialNote.updatedAt
      : new Date().toISOString();
    this.autosaver.markChanged();
  }

  private async writeVersions(): Promise<void> {
    for (const state of this.versions.takeStates()) {
      if (this.isEmpty(state)) continue;
      const version = { ...this.buildNote(state), updatedAt: state.updatedAt };
      await this.writer.addNoteVersion(this.initialNote.id, version);
    }
  }

  /** An empty note is never listed, so none remains if the app is killed. */
  private async writeNote(): Promise<void> {
    // Before the save that overwrites their text, which goes ahead even if they fail.
    await this.writeVersions().catch((error: unknown) => logError('mutation', error));
    if (!this.isEmpty()) await this.saveRecord(this.buildNote());
    else if (this.hasRecord) await this.moveToRecentlyDeleted();
  }

  private async moveToRecentlyDeleted(): Promise<void> {
    const deletedAt = new Date().toISOString();
    try {
      await this.saveRecord({ ...this.buildNote(this.recoverableSnapshot), deletedAt });
    } catch (error) {
      if (!(error instanceof StorageError && error.code === 'noteTooLarge')) throw error;
      await this.saveRecord({ ...this.lastSavedNote, deletedAt });
    }
  }

  private async saveRecord(note: Note): Promise<void> {
    await this.writer.saveNote(note);
    this.lastSavedNote = note;
    this.hasRecord = true;
  }
}
