import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PixelRatio } from 'react-native';

import { CACHE_KEYS } from './queryCache';

export type RenderImage<Image> = (maxEdgePixels: number, signal: AbortSignal) => Promise<Image>;

// Long enough to scroll back, and short enough that a long document does not fill the memory.
const RETENTION_MS = 15_000;

/**
 * Renders an image with a longer edge of `maxEdge` points. Unmounting or a new `key` cancels the
 * render. Until the image for a new `key` is ready, the previous one is the placeholder data.
 */
export function useRenderedImage<Image extends { uri: string }>(
  key: readonly unknown[],
  maxEdge: number,
  renderImage: RenderImage<Image> | undefined,
): UseQueryResult<Image> {
  const maxEdgePixels = PixelRatio.getPixelSizeForLayoutSize(maxEdge);
  return useQuery<Image>({
    queryKey: [...CACHE_KEYS.images, ...key, maxEdgePixels],
    queryFn: renderImage ? ({ signal }) => renderImage(maxEdgePixels, signal) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: RETENTION_MS,
  });
}
