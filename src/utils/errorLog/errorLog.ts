import { CodedError } from '../CodedError';
import { CancelledError } from '../TimeSlicer';
import { summarizeError, type ErrorSummary } from './summarizeError';

/** A closed list, so that no caller can put a user's text in the log. */
type ErrorSource =
  | 'action'
  | 'cleanup'
  | 'editorCrash'
  | 'editorScript'
  | 'engineCrash'
  | 'engineTimeout'
  | 'fatal'
  | 'indexing'
  | 'mutation'
  | 'query'
  | 'render'
  | 'task'
  | 'uncaught'
  | 'viewer';

export interface ErrorLogEntry {
  loggedAt: string;
  source: string;
  /** The error, followed by its causes. */
  errors: ErrorSummary[];
}

type EntryWriter = (entry: ErrorLogEntry) => Promise<void>;

export const MAX_ERROR_LOG_LENGTH = 50;

// One error can pass several callers of `logError` on its way to the screen.
const loggedErrors = new WeakSet<Error>();
let unsavedEntries: ErrorLogEntry[] = [];
let entryWriter: EntryWriter | undefined;
let lastWrite = Promise.resolve();

function isExpectedError(error: unknown): boolean {
  return error instanceof CancelledError || (error instanceof CodedError && !error.cause);
}

function saveEntry(entry: ErrorLogEntry): void {
  // A failed write is not logged, which would write again.
  if (entryWriter) lastWrite = entryWriter(entry).catch(() => undefined);
  else unsavedEntries = [...unsavedEntries, entry].slice(-MAX_ERROR_LOG_LENGTH);
}

/** Ignores a cancellation, and a `CodedError` without a cause, whose message says everything. */
export function logError(source: ErrorSource, error?: unknown): void {
  if (error instanceof Error) {
    if (isExpectedError(error) || loggedErrors.has(error)) return;
    loggedErrors.add(error);
  }
  saveEntry({ loggedAt: new Date().toISOString(), source, errors: summarizeError(error) });
}

/** Passes the unsaved entries and all later ones to `writer`, until the result is called. */
export function attachErrorLogWriter(writer: EntryWriter): () => void {
  entryWriter = writer;
  unsavedEntries.splice(0).forEach(saveEntry);
  return () => {
    entryWriter = undefined;
  };
}

/** The entries logged while no writer is attached, as after a failed launch. Oldest first. */
export function listUnsavedErrors(): readonly ErrorLogEntry[] {
  return unsavedEntries;
}

/** Resolves once the newest entry has been written, or has failed to be. */
export function flushErrorLog(): Promise<void> {
  return lastWrite;
}
