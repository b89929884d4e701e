import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { CACHE_KEYS } from '../../hooks/queryCache';
import { useDevice, useStorage } from '../../hooks/services';
import { computePickedDocumentId } from '../../jobs/reader/computePickedDocumentId';
import { logError } from '../../utils/errorLog/errorLog';

export interface StartingPosition {
  documentId: string;
  pageNumber: number;
}

// Scrolling past many pages writes only the last.
const SAVE_DELAY_MS = 300;

export function useStartingPosition(
  uri: string,
  fileId: string | undefined,
): UseQueryResult<StartingPosition> {
  const storage = useStorage();
  const { fileSystem } = useDevice();
  return useQuery({
    queryKey: [...CACHE_KEYS.viewer, uri, 'start'],
    queryFn: async () => {
      const documentId =
        fileId ?? (await computePickedDocumentId(await fileSystem.openSource(uri)));
      const position = (await storage.listReadingPositions()).find(({ id }) => id === documentId);
      return { documentId, pageNumber: position?.pageNumber ?? 1 };
    },
    gcTime: 0,
  });
}

/** Saves nothing until there is an `id` and the document has loaded. */
export function usePositionSaving(
  id: string | undefined,
  pageNumber: number,
  pageCount: number,
): void {
  const storage = useStorage();
  const queryClient = useQueryClient();

  const savePosition = useEffectEvent(async () => {
    if (id === undefined || pageCount === 0) return;
    await storage
      .saveReadingPosition({ id, pageNumber, pageCount, readAt: new Date().toISOString() })
      // A toast at every page would make a full disk prevent reading.
      .catch((error: unknown) => logError('viewer', error));
  });

  useEffect(() => {
    const timer = setTimeout(() => savePosition(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [id, pageNumber, pageCount]);
  useEffect(() => {
    const queryKey = CACHE_KEYS.readingPositions;
    return () => void savePosition().then(() => queryClient.invalidateQueries({ queryKey }));
  }, [queryClient]);
}
