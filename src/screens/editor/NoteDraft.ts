import type { NoteTree } from '../../notes/noteTree';
import { serializeNoteBody } from '../../notes/serializeNote';
import type { Note } from '../../records/records';
import { ObservableState } from '../../utils/ObservableState';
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

interface NoteWriter {
  saveNote(note: Note): Promise<void>;
  deleteNote(id: string): Promise<void>;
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
  private hasRecord: boolean;
  private updatedAt: string;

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
  }

  getSnapshot(): DraftSnapshot {
    return this.store.getState();
  }

  readonly subscribe = (listener: () => void): (() => void) => this.store.subscribe(listener);

  isStored(): boolean {
    return this.hasRecord;
  }

  buildNote(): Note {
    const { fields, lines } = this.getSnapshot();
    const { bodyHtml, bodyText } =
      lines === this.initialLines ? this.initialNote : serializeNoteBody(buildTree(lines));
    return { ...fields, bodyHtml, bodyText, updatedAt: this.updatedAt };
  }

  isEmpty(): boolean {
    const { fields, lines } = this.getSnapshot();
    return (
      fields.title.trim() === '' &&
      lines.every((line) => line.type === 'paragraph' && getLineText(line).trim() === '')
    );
  }

  setTitle(title: string): void {
    this.editContent({ fields: { ...this.getSnapshot().fields, title } });
  }

  patchLines(patch: LinePatch): void {
    this.editContent({ lines: applyLinePatch(this.getSnapshot().lines, patch) });
  }

  /** Organising a note does not change `updatedAt`. */
  setProperties(properties: Partial<Pick<Note, 'colorIndex' | 'folderId' | 'pinned'>>): void {
    this.store.updateState({ fields: { ...this.getSnapshot().fields, ...properties } });
    this.autosaver.markChanged();
  }

  /** Writes what is outstanding, and discards the note if it is empty. */
  async closeDraft(): Promise<void> {
    if (this.hasRecord && this.isEmpty()) this.autosaver.markChanged();
    const { state } = await this.autosaver.flushChanges();
    // A later retry could overwrite what the user writes after reopening the note.
    if (state === 'failed') this.autosaver.stopSaving();
  }

  private hasInitialContent(): boolean {
    const { fields, lines } = this.getSnapshot();
    return fields.title === this.initialNote.title && areLinesEqual(lines, this.initialLines);
  }

  private editContent(changes: Partial<DraftSnapshot>): void {
    this.store.updateState(changes);
    this.updatedAt = this.hasInitialContent()
      ? this.initialNote.updatedAt
      : new Date().toISOString();
    this.autosaver.markChanged();
  }

  /** An empty note is never stored, so none remains if the app is killed. */
  private async writeNote(): Promise<void> {
    const hasContent = !this.isEmpty();
    if (hasContent) await this.writer.saveNote(this.buildNote());
    else if (this.hasRecord) await this.writer.deleteNote(this.initialNote.id);
    this.hasRecord = hasContent;
  }
}
