import { parseSearchTerms } from '../../notes/search/searchNotes';
import { PdfError } from '../../pdf/PdfError';
import type { RendererDocument } from '../../pdf/renderer';
import { skipDamagedPage } from '../../pdf/RenderError';
import { runWithDocument } from '../../pdf/runWithDocument';
import type { ChunkWords, FilePreview } from '../../records/fileIndex';
import type { OutputFile } from '../../records/records';
import type { Storage } from '../../storage/storage';
import type { ByteSource } from '../../utils/byteStreams';
import { DeviceError } from '../../utils/DeviceError';
import { logError } from '../../utils/errorLog/errorLog';
import { throwIfCancelled, TimeSlicer } from '../../utils/TimeSlicer';
import { EngineError } from '../../webview/engine/EngineError';
import { renderPhotoThumbnail } from '../InputImages';
import type { InputServices } from '../jobInput';
import {
  extractHtmlText,
  readPdfChunk,
  readPlainTextChunk,
  type ChunkContent,
} from './readTextChunks';

export interface IndexContext extends Pick<
  InputServices,
  'fileSystem' | 'imageConverter' | 'renderer'
> {
  storage: Storage;
  signal: AbortSignal;
  /** The files whose reading failed for a reason that may pass. They wait for the next launch. */
  postponedFileIds: Set<string>;
  onPreview(preview: FilePreview): void;
  onWords(chunk: ChunkWords): void;
  /** `fileCount` files have not been read to their end. */
  onPendingCount(fileCount: number): void;
}

interface IndexTask {
  file: OutputFile;
  needsPreview: boolean;
  /** Infinity if no text is left to read. */
  textOffset: number;
}

// Sharp in a row of the list on a screen with three pixels to the point.
const THUMBNAIL_EDGE_PIXELS = 200;

function isImage({ mimeType }: OutputFile): boolean {
  return mimeType.startsWith('image/');
}

export function hasPreview(file: OutputFile): boolean {
  return file.kind === 'pdf' || isImage(file);
}

function hasText({ kind, mimeType }: OutputFile): boolean {
  return kind === 'pdf' || mimeType.startsWith('text/');
}

function isPending({ needsPreview, textOffset }: IndexTask): boolean {
  return needsPreview || textOffset !== Infinity;
}

/** The file was renamed or the app was suspended meanwhile, so the next call tries again. */
function isUnrelatedToContent(error: unknown): boolean {
  if (error instanceof EngineError) return error.code === 'interrupted';
  return error instanceof DeviceError && error.code === 'fileMissing';
}

async function savePreview(
  task: IndexTask,
  fields: Omit<FilePreview, 'id'>,
  { storage, onPreview }: IndexContext,
): Promise<void> {
  const preview = { ...fields, id: task.file.id };
  await storage.saveFilePreview(preview);
  task.needsPreview = false;
  onPreview(preview);
}

async function saveChunk(
  task: IndexTask,
  content: ChunkContent,
  { storage, onWords }: IndexContext,
): Promise<void> {
  const words = parseSearchTerms(content.text).join(' ');
  const chunk = await storage.saveTextChunk({ ...content, fileId: task.file.id, words });
  // Without a result, the file has been deleted.
  task.textOffset = (chunk && content.endOffset) ?? Infinity;
  if (chunk) onWords(chunk);
}

async function saveChunks(
  task: IndexTask,
  maxCount: number,
  readChunk: (offset: number) => Promise<ChunkContent>,
  context: IndexContext,
): Promise<void> {
  const slicer = new TimeSlicer(context.signal);
  for (let count = 0; count < maxCount && task.textOffset !== Infinity; count++) {
    await saveChunk(task, await readChunk(task.textOffset), context);
    await slicer.yieldToEventLoop();
  }
}

async function indexPdf(
  task: IndexTask,
  source: ByteSource,
  maxChunkCount: number,
  context: IndexContext,
): Promise<void> {
  const { renderer, signal } = context;

  async function readDocument(document: RendererDocument): Promise<void> {
    if (task.needsPreview) {
      const { pageCount } = document;
      const thumbnail = await document
        .renderThumbnail(0, THUMBNAIL_EDGE_PIXELS, signal)
        .catch(skipDamagedPage);
      await savePreview(
        task,
        { status: 'readable', pageCount, thumbnailUri: thumbnail?.uri },
        context,
      );
    }
    await saveChunks(task, maxChunkCount, (page) => readPdfChunk(document, page, signal), context);
  }

  try {
    // Never with a password: nothing that one protects may be stored outside its file.
    await runWithDocument(renderer, { source }, readDocument, signal);
  } catch (error) {
    if (!(error instanceof PdfError)) throw error;
    const status = error.code === 'passwordRequired' ? 'locked' : 'unreadable';
    if (task.needsPreview) await savePreview(task, { status }, context);
    await saveChunk(task, { text: '', endOffset: null }, context);
  }
}

async function indexImage(task: IndexTask, uri: string, context: IndexContext): Promise<void> {
  try {
    const thumbnail = await renderPhotoThumbnail(uri, THUMBNAIL_EDGE_PIXELS, context);
    await savePreview(task, { status: 'readable', thumbnailUri: thumbnail.uri }, context);
  } catch (error) {
    if (!(error instanceof DeviceError && error.code === 'imageConversionFailed')) throw error;
    await savePreview(task, { status: 'unreadable' }, context);
  }
}

async function indexFile(
  task: IndexTask,
  maxChunkCount: number,
  context: IndexContext,
): Promise<void> {
  const { file } = task;
  const uri = context.storage.getFileUri(file);
  if (isImage(file)) return indexImage(task, uri, context);
  const source = await context.fileSystem.openSource(uri);
  if (file.kind === 'pdf') return indexPdf(task, source, maxChunkCount, context);
  const text = file.kind === 'html' ? await extractHtmlText(source, context.signal) : source;
  await saveChunks(task, maxChunkCount, (offset) => readPlainTextChunk(text, offset), context);
}

/**
 * Stores the preview and text of each of `files` that lacks them, and continues where an earlier
 * call stopped. No file's failure stops the others. Rejects with `CancelledError` once aborted.
 */
export async function indexFiles(files: OutputFile[], context: IndexContext): Promise<void> {
  const { storage, signal, postponedFileIds, onPendingCount } = context;
  const { previewedFileIds, textOffsets } = await storage.getIndexProgress();
  const allTasks = files.map((file) => ({
    file,
    needsPreview: hasPreview(file) && !previewedFileIds.has(file.id),
    textOffset: hasText(file) ? (textOffsets.get(file.id) ?? 0) : Infinity,
  }));
  const tasks = new Set(
    allTasks.filter((task) => isPending(task) && !postponedFileIds.has(task.file.id)),
  );
  onPendingCount(tasks.size);

  // First the start of every file, so that a book does not hold up the files behind it.
  for (const maxChunkCount of [1, Infinity]) {
    for (const task of tasks) {
      try {
        throwIfCancelled(signal);
        await indexFile(task, maxChunkCount, context);
      } catch (error) {
        throwIfCancelled(signal);
        logError('indexing', error);
        if (!isUnrelatedToContent(error)) postponedFileIds.add(task.file.id);
        tasks.delete(task);
      }
      if (!isPending(task)) tasks.delete(task);
      onPendingCount(tasks.size);
    }
  }
}
