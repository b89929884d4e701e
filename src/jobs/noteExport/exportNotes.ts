import type { Device } from '../../device/device';
import { exportHtml } from '../../notes/export/exportHtml';
import { exportMarkdown } from '../../notes/export/exportMarkdown';
import { exportText } from '../../notes/export/exportText';
import { loadNoteDocument } from '../../notes/export/loadNoteDocument';
import { getNoteTitle } from '../../notes/getNoteTitle';
import type { NoteDocument } from '../../notes/noteTree';
import { attemptCleanup } from '../../storage/attemptCleanup';
import type { FileKind, Note, OutputFile } from '../../records/records';
import type { Storage } from '../../storage/storage';
import type { ReopenableSink } from '../../utils/byteStreams';
import { requireValue } from '../../utils/requireValue';
import { throwIfCancelled, type TimeSlicer } from '../../utils/TimeSlicer';
import type { Engine } from '../../webview/engine/engine';
import { assertPrintable } from './assertPrintable';

export type NoteFileKind = Extract<FileKind, 'pdf' | 'txt' | 'html' | 'md'>;

export interface NoteExportRequest {
  /** They go into one file, in this order. */
  notes: Note[];
  kind: NoteFileKind;
  /** As the user typed it. */
  name: string;
}

interface NoteExportContext {
  storage: Storage;
  device: Pick<Device, 'fileSystem' | 'printer'>;
  engine: Engine;
  /** Carries the AbortSignal. */
  slicer: TimeSlicer;
}

const PAGE_MARGIN_POINTS = 56;
const TEXT_NOTE_SEPARATOR = '\n====================\n\n';
const MARKDOWN_NOTE_SEPARATOR = '\n---\n\n';

async function formatDocuments(
  documents: NoteDocument[],
  formatDocument: (noteDocument: NoteDocument) => string,
  slicer: TimeSlicer,
): Promise<string[]> {
  const texts: string[] = [];
  for (const noteDocument of documents) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    texts.push(formatDocument(noteDocument));
  }
  return texts;
}

async function renderNotes(
  { notes, kind, name }: NoteExportRequest,
  { storage, slicer }: NoteExportContext,
): Promise<string> {
  const { editorFontSize: fontSize } = await storage.getSettings();
  const documents: NoteDocument[] = [];
  for (const note of notes) documents.push(await loadNoteDocument(note, slicer));
  const singleNote = notes.length === 1 ? notes[0] : undefined;
  switch (kind) {
    case 'pdf':
      return exportHtml(documents, { pageTitle: '', fontSize });
    case 'html':
      return exportHtml(documents, {
        pageTitle: singleNote ? getNoteTitle(singleNote) : name,
        fontSize,
      });
    case 'txt':
      return (await formatDocuments(documents, exportText, slicer)).join(TEXT_NOTE_SEPARATOR);
    case 'md':
      return (await formatDocuments(documents, exportMarkdown, slicer)).join(
        MARKDOWN_NOTE_SEPARATOR,
      );
  }
}

/** The printer stamps its own name and the time into the PDF, so its output is rewritten. */
async function printWithoutMetadata(
  html: string,
  name: string,
  sink: ReopenableSink,
  { device, engine, slicer }: NoteExportContext,
): Promise<void> {
  const uri = await device.printer.printToPdf(html, PAGE_MARGIN_POINTS);
  try {
    const source = await device.fileSystem.openSource(uri);
    await engine.runOperation('removeMetadata', [{ name, source }, {}], {
      signal: slicer.signal,
      createOutput: async () => sink,
    });
  } finally {
    await attemptCleanup(device.fileSystem.deleteEntry(uri));
  }
}

/** Resolves with the new record in Files. A failure or cancellation leaves no file. */
export async function exportNotes(
  request: NoteExportRequest,
  context: NoteExportContext,
): Promise<OutputFile> {
  const { notes, kind, name } = request;
  if (kind === 'pdf') await assertPrintable(notes, context.slicer);
  const content = await renderNotes(request, context);
  const sourceNoteId = notes.length === 1 ? notes[0]?.id : undefined;
  const [file] = await context.storage.addFiles(async (createFile) => {
    const sink = await createFile({ name, kind, source: 'noteExport', sourceNoteId });
    if (kind === 'pdf') await printWithoutMetadata(content, name, sink, context);
    else await sink.write(new TextEncoder().encode(content));
    throwIfCancelled(context.slicer.signal);
  });
  return requireValue(file, 'exported file');
}
