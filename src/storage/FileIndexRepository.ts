import * as v from 'valibot';

import type { KeyValueStore } from '../device/keyValueStore';
import type { ChunkWords, FilePreview, IndexProgress, TextChunk } from '../records/fileIndex';
import { RecordTable } from './RecordTable';
import { PREVIEW_KEY_PREFIX, TEXT_KEY_PREFIX, WORDS_KEY_PREFIX } from './storageKeys';

const LAST_CHUNK_SUFFIX = 'end';

const previewSchema = v.object({
  id: v.string(),
  status: v.picklist(['readable', 'locked', 'unreadable']),
  pageCount: v.optional(v.number()),
  thumbnailUri: v.optional(v.pipe(v.string(), v.startsWith('data:'))),
});
const textSchema = v.object({ id: v.string(), text: v.string() });
const wordsSchema = v.object({ id: v.string(), fileId: v.string(), words: v.string() });

function parseChunkId(chunkId: string): { fileId: string; endOffset: number } {
  const separatorIndex = chunkId.lastIndexOf(':');
  const suffix = chunkId.slice(separatorIndex + 1);
  return {
    fileId: chunkId.slice(0, separatorIndex),
    endOffset: suffix === LAST_CHUNK_SUFFIX ? Infinity : Number(suffix),
  };
}

/** The previews and text of the files. Writes must not overlap with each other or a deletion. */
export class FileIndexRepository {
  private readonly previews: RecordTable<FilePreview>;
  private readonly texts: RecordTable<v.InferOutput<typeof textSchema>>;
  private readonly words: RecordTable<ChunkWords>;
  private readonly hasFile: (fileId: string) => Promise<boolean>;
  /** Listed once, so that deleting many files does not list all keys for each. */
  private chunkIds: Set<string> | undefined;

  constructor(store: KeyValueStore, hasFile: (fileId: string) => Promise<boolean>) {
    this.previews = new RecordTable(store, PREVIEW_KEY_PREFIX, previewSchema);
    this.texts = new RecordTable(store, TEXT_KEY_PREFIX, textSchema);
    this.words = new RecordTable(store, WORDS_KEY_PREFIX, wordsSchema);
    this.hasFile = hasFile;
  }

  async getProgress(): Promise<IndexProgress> {
    const textOffsets = new Map<string, number>();
    for (const { fileId, endOffset } of (await this.words.listIds()).map(parseChunkId)) {
      textOffsets.set(fileId, Math.max(endOffset, textOffsets.get(fileId) ?? 0));
    }
    return { previewedFileIds: new Set(await this.previews.listIds()), textOffsets };
  }

  getPreview(fileId: string): Promise<FilePreview | undefined> {
    return this.previews.readRow(fileId);
  }

  async savePreview(preview: FilePreview): Promise<void> {
    if (await this.hasFile(preview.id)) await this.previews.writeRow(preview);
  }

  async listWords(): Promise<ChunkWords[]> {
    return (await this.words.readRows()).rows;
  }

  async getChunkText(chunkId: string): Promise<string> {
    return (await this.texts.readRow(chunkId))?.text ?? '';
  }

  async saveChunk({ fileId, endOffset, text, words }: TextChunk): Promise<ChunkWords | undefined> {
    if (!(await this.hasFile(fileId))) return undefined;
    const id = `${fileId}:${endOffset ?? LAST_CHUNK_SUFFIX}`;
    this.chunkIds?.add(id);
    await this.texts.writeRow({ id, text });
    // Last, because it marks the chunk as stored.
    await this.words.writeRow({ id, fileId, words });
    return { id, fileId, words };
  }

  async deleteEntries(fileIds: readonly string[]): Promise<void> {
    if (fileIds.length === 0) return;
    const fileIdSet = new Set(fileIds);
    this.chunkIds ??= new Set(await this.texts.listIds());
    const ids = [...this.chunkIds].filter((id) => fileIdSet.has(parseChunkId(id).fileId));
    await this.previews.deleteRows(fileIds);
    await this.words.deleteRows(ids);
    await this.texts.deleteRows(ids);
    for (const id of ids) this.chunkIds.delete(id);
  }
}
