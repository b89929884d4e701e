import { parseNoteHtml } from '../../notes/parseNote';
import { serializeNoteBody } from '../../notes/serializeNote';
import type { Note } from '../../storage/records';
import {
  applyLinePatch,
  buildTree,
  flattenTree,
  getLineText,
  normalizeLines,
  type Line,
  type LinePatch,
} from '../../webview/editor/model/lines';
import { Autosaver, type SaveStatus } from './Autosaver';

interface NoteWriter {
  saveNote(note: Note): Promise<void>;
  deleteNote(id: string): Promise<void>;
}

export interface DraftSnapshot {
  /** Keeps its identity while only the body is edited. */
  fields: Omit<Note, 'bodyHtml' | 'bodyText' | 'updatedAt'>;
  lines: readonly Line[];
  saveStatus: SaveStatus;
}

/**
 * The note that is being edited. It holds the whole text outside the WebView, so a save never
 * depends on the page having loaded or still being alive.
 */
export class NoteDraft {
  readonly autosaver = new Autosaver(
    () => this.writeNote(),
    (saveStatus) => this.updateSnapshot({ saveStatus }),
  );
  private readonly writer: NoteWriter;
  private readonly initialNote: Note;
  private readonly initialLines: readonly Line[];
  private readonly listeners = new Set<() => void>();
  private hasRecord: boolean;
  private updatedAt: string;
  private snapshot: DraftSnapshot;

  constructor(note: Note, isStored: boolean, writer: NoteWriter) {
    this.writer = writer;
    this.initialNote = note;
    this.initialLines = normalizeLines(flattenTree(parseNoteHtml(note.bodyHtml)));
    this.hasRecord = isStored;
    this.updatedAt = note.updatedAt;
    this.snapshot = { fields: note, lines: this.initialLines, saveStatus: { state: 'saved' } };
  }

  getSnapshot(): DraftSnapshot {
    return this.snapshot;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  isStored(): boolean {
    return this.hasRecord;
  }

  buildNote(): Note {
    const { fields, lines } = this.snapshot;
    const { bodyHtml, bodyText } =
      lines === this.initialLines ? this.initialNote : serializeNoteBody(buildTree(lines));
    return { ...fields, bodyHtml, bodyText, updatedAt: this.updatedAt };
  }

  isEmpty(): boolean {
    const { fields, lines } = this.snapshot;
    return (
      fields.title.trim() === '' &&
      lines.every((line) => line.type === 'paragraph' && getLineText(line).trim() === '')
    );
  }

  setTitle(title: string): void {
    this.editContent({ fields: { ...this.snapshot.fields, title } });
  }

  patchLines(patch: LinePatch): void {
    this.editContent({ lines: applyLinePatch(this.snapshot.lines, patch) });
  }

  /** Organising a note does not change `updatedAt`. */
  setProperties(properties: Partial<Pick<Note, 'colorIndex' | 'folderId' | 'pinned'>>): void {
    this.updateSnapshot({ fields: { ...this.snapshot.fields, ...properties } });
    this.autosaver.markChanged();
  }

  /** Writes what is outstanding, and discards the note if it is empty. */
  async closeDraft(): Promise<void> {
    if (this.hasRecord && this.isEmpty()) this.autosaver.markChanged();
    const { state } = await this.autosaver.flushChanges();
    // A later retry could overwrite what the user writes after reopening the note.
    if (state === 'failed') this.autosaver.stopSaving();
  }

  private editContent(changes: Partial<DraftSnapshot>): void {
    this.updatedAt = new Date().toISOString();
    this.updateSnapshot(changes);
    this.autosaver.markChanged();
  }

  private updateSnapshot(changes: Partial<DraftSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  /** An empty note is never stored, so none remains if the app is killed. */
  private async writeNote(): Promise<void> {
    const hasContent = !this.isEmpty();
    if (hasContent) await this.writer.saveNote(this.buildNote());
    else if (this.hasRecord) await this.writer.deleteNote(this.initialNote.id);
    this.hasRecord = hasContent;
  }
}
