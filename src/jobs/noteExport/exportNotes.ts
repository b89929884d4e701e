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

export type NoteFileKind = Exclude<FileKind, 'zip'>;

export interface NoteExportRequest {
  /** Only a PDF can hold more than one. */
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

async function renderNotes(
  { notes, kind }: NoteExportRequest,
  { storage, slicer }: NoteExportContext,
): Promise<string> {
  const { editorFontSize: fontSize } = await storage.getSettings();
  const documents: NoteDocument[] = [];
  for (const note of notes) documents.push(await loadNoteDocument(note, slicer));
  if (kind === 'pdf') return exportHtml(documents, { pageTitle: '', fontSize });

  const [note] = notes;
  const [noteDocument] = documents;
  if (!note || !noteDocument || notes.length > 1) {
    throw new RangeError(`kind ${kind} takes one note, but notes.length is ${notes.length}`);
  }
  switch (kind) {
    case 'txt':
      return exportText(noteDocument);
    case 'md':
      return exportMarkdown(noteDocument);
    case 'html':
      return exportHtml(documents, { pageTitle: getNoteTitle(note), fontSize });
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
