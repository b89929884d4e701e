import type { SearchQuery } from '../../notes/findMatches';
import type { EncodedError } from '../channel/errorCodec';
import type { ActiveFormat, FormatCommand } from './model/formatCommands';
import type { Line, LinePatch } from './model/lines';

export interface EditorAppearance {
  fontSizePixels: number;
  colorScheme: 'light' | 'dark';
  colors: Record<'background' | 'text' | 'placeholder' | 'accent', string>;
  /** The accessible name of the body field. */
  label: string;
  placeholder: string;
  languageTag: string;
}

export interface SearchStatus {
  matchCount: number;
  /** Zero-based. Meaningless while `matchCount` is 0. */
  matchIndex: number;
  /** The result of Replace all if that was the last action, or else 0. */
  replacedCount: number;
}

export interface EditorStatus {
  format: ActiveFormat;
  isFocused: boolean;
  canUndo: boolean;
  canRedo: boolean;
  /** null while there is no text to search for. */
  search: SearchStatus | null;
}

export type HistoryDirection = 'undo' | 'redo';
export type ReplaceScope = 'current' | 'all';
type RejectionReason = 'tooLarge' | 'noText';

export type EditorRequest =
  | { type: 'loadLines'; lines: readonly Line[]; maxBodyBytes: number }
  | { type: 'setAppearance'; appearance: EditorAppearance }
  | { type: 'setFocus'; isFocused: boolean }
  | { type: 'applyFormat'; command: FormatCommand }
  | { type: 'stepHistory'; direction: HistoryDirection }
  /** The title is edited outside the WebView, but shares the body's undo history. */
  | { type: 'recordTitleEdit'; oldTitle: string; newTitle: string }
  /** The host has replaced the whole note, which becomes one undo step. */
  | { type: 'replaceNote'; lines: readonly Line[]; oldTitle: string; newTitle: string }
  /** Marks the folded search `terms` and shows the first, until the body gets the focus. */
  | { type: 'highlightTerms'; terms: readonly string[] }
  /** null ends the search. */
  | { type: 'setSearch'; query: SearchQuery | null }
  | { type: 'stepMatch'; step: 1 | -1 }
  | { type: 'replaceMatches'; scope: ReplaceScope; replacement: string };

export type EditorEvent =
  | { type: 'linesChanged'; patch: LinePatch }
  /** By Undo or Redo. */
  | { type: 'titleChanged'; title: string }
  | { type: 'statusChanged'; status: EditorStatus }
  | { type: 'editRejected'; reason: RejectionReason };

/** What the editor's WebView offers the app. */
export type EditorMethods = {
  handleRequest(request: EditorRequest): void;
  /** Does nothing. Messages keep their order, so every earlier edit precedes the reply. */
  flushEdits(): void;
};

export type EditorHostMethods = {
  handleEvent(event: EditorEvent): void;
  reportError(error: EncodedError): void;
};
