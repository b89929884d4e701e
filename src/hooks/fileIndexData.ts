import {
  skipToken,
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type QueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { hasPreview, indexFiles, type IndexContext } from '../jobs/fileIndex/indexFiles';
import { addToWordIndex, type FileMatch, type WordIndex } from '../jobs/fileIndex/searchFiles';
import type { NoteText } from '../notes/search/searchNotes';
import type { FilePreview } from '../records/fileIndex';
import type { OutputFile } from '../records/records';
import type { Storage } from '../storage/storage';
import { logError } from '../utils/errorLog/errorLog';
import { SerialQueue } from '../utils/SerialQueue';
import { useBackgroundRenderer } from './EngineProvider';
import { useOutputFiles } from './fileData';
import { CACHE_KEYS } from './queryCache';
import { useDevice, useStorage } from './services';
import { useHasElapsed } from './useHasElapsed';
import { useIsTaskRunning } from './useTaskRunner';

export const WORDS_KEY = [...CACHE_KEYS.fileIndex, 'words'];
const PENDING_COUNT_KEY = [...CACHE_KEYS.fileIndex, 'pendingCount'];
// Long enough to scroll back, and short enough that a long list does not fill the memory.
const ROW_RETENTION_MS = 30_000;
// The first screen is drawn before indexing starts.
const INDEXING_DELAY_MS = 1000;

function getPreviewKey(fileId: string): string[] {
  return [...CACHE_KEYS.fileIndex, 'preview', fileId];
}

function createCacheListeners(
  queryClient: QueryClient,
): Pick<IndexContext, 'onPreview' | 'onWords' | 'onPendingCount'> {
  return {
    onPreview: ({ id }) => void queryClient.resetQueries({ queryKey: getPreviewKey(id) }),
    onWords: (chunk) =>
      queryClient.setQueryData<WordIndex>(
        WORDS_KEY,
        (index) => index && addToWordIndex(index, [chunk]),
      ),
    onPendingCount: (fileCount) => queryClient.setQueryData(PENDING_COUNT_KEY, fileCount),
  };
}

/** Reads each new file in the background, and pauses while the user waits for a task. */
export function useFileIndexing(): void {
  const storage = useStorage();
  const { fileSystem, imageConverter } = useDevice();
  const renderer = useBackgroundRenderer();
  const queryClient = useQueryClient();
  const isPaused = useIsTaskRunning();
  const { data: files } = useOutputFiles({ enabled: useHasElapsed(INDEXING_DELAY_MS) });
  const [queue] = useState(() => new SerialQueue());
  const [postponedFileIds] = useState(() => new Set<string>());

  useEffect(() => {
    if (!files || isPaused) return undefined;
    const controller = new AbortController();
    const context: IndexContext = {
      ...createCacheListeners(queryClient),
      storage,
      fileSystem,
      imageConverter,
      renderer,
      postponedFileIds,
      signal: controller.signal,
    };
    queue
      .enqueue(() => indexFiles(files, context))
      .catch((error: unknown) => logError('indexing', error));
    return () => controller.abort();
  }, [
    files,
    isPaused,
    storage,
    fileSystem,
    imageConverter,
    renderer,
    queryClient,
    queue,
    postponedFileIds,
  ]);
}

/** Returns the number of files that a search cannot yet see all of. */
export function usePendingFileCount(): number {
  return useQuery<number>({ queryKey: PENDING_COUNT_KEY, queryFn: skipToken }).data ?? 0;
}

function getPreviewOptions(
  storage: Storage,
  file: OutputFile,
): FetchQueryOptions<FilePreview | null> {
  return {
    queryKey: getPreviewKey(file.id),
    queryFn: async () => (await storage.getFilePreview(file.id)) ?? null,
    gcTime: ROW_RETENTION_MS,
  };
}

function getChunkOptions(
  storage: Storage,
  { name }: OutputFile,
  chunkId: string,
): FetchQueryOptions<NoteText> {
  return {
    queryKey: [...CACHE_KEYS.fileIndex, 'text', chunkId, name],
    queryFn: async () => ({ title: name, bodyText: await storage.getChunkText(chunkId) }),
    gcTime: ROW_RETENTION_MS,
  };
}

/** Undefined while loading. Null if the file has no preview, or has not been indexed yet. */
export function useFilePreview(file: OutputFile): FilePreview | null | undefined {
  const options = getPreviewOptions(useStorage(), file);
  const { data: preview = null, isLoading } = useQuery({ ...options, enabled: hasPreview(file) });
  return isLoading ? undefined : preview;
}

/** Loads the text that a match quotes. Its title is the file's name. */
export function useMatchedChunk({ file, chunkId }: Required<FileMatch>): NoteText | undefined {
  return useQuery(getChunkOptions(useStorage(), file, chunkId)).data;
}

/** Returns a function that loads what the rows of `matches` show. It never rejects. */
export function useRowPrefetch(): (matches: FileMatch[]) => Promise<void> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useCallback(
    async (matches) => {
      await Promise.all(
        matches.flatMap(({ file, chunkId }) => [
          hasPreview(file) && queryClient.prefetchQuery(getPreviewOptions(storage, file)),
          chunkId && queryClient.prefetchQuery(getChunkOptions(storage, file, chunkId)),
        ]),
      );
    },
    [queryClient, storage],
  );
}
