import type { ReactNode } from 'react';
import { Image, PixelRatio } from 'react-native';

import { useRenderedImage } from '../../hooks/useRenderedImage';
import type { Size } from '../../pdf/pageSizes';
import { UNIT_RECT, type Rect } from '../../utils/geometry';
import type { CanvasPicture } from './canvasProps';
import { getRectStyle } from './getRectStyle';

interface DetailImageProps {
  picture: CanvasPicture;
  /** The width of the picture that lies below this one. */
  baseWidthPixels: number;
  pageSize: Size;
  visibleRect: Rect;
}

const MIN_MAGNIFICATION = 1.1;
const MAX_WHOLE_EDGE_PIXELS = 2560;

/** The visible part of a zoomed page at the screen's resolution. */
export function DetailImage({
  picture,
  baseWidthPixels,
  pageSize,
  visibleRect,
}: DetailImageProps): ReactNode {
  const isNeeded = pageSize.width * PixelRatio.get() > baseWidthPixels * MIN_MAGNIFICATION;
  const region = picture.renderRegion ? visibleRect : UNIT_RECT;
  const maxEdge = picture.renderRegion
    ? Math.max(region.width * pageSize.width, region.height * pageSize.height)
    : MAX_WHOLE_EDGE_PIXELS / PixelRatio.get();

  async function renderDetail(
    maxEdgePixels: number,
    signal: AbortSignal,
  ): Promise<{ uri: string; region: Rect }> {
    const { uri } = await (picture.renderRegion ?? picture.render)(maxEdgePixels, signal, region);
    return { uri, region };
  }

  const key = [...picture.key, region];
  // Until the new region is drawn, `data` is the previous one, which is still right where it lies.
  const { data } = useRenderedImage(key, maxEdge, isNeeded ? renderDetail : undefined);
  if (!isNeeded || !data) return null;
  return (
    <Image
      // A reused view would show its old bitmap at the new position while it decodes.
      key={JSON.stringify(data.region)}
      source={{ uri: data.uri }}
      fadeDuration={0}
      resizeMode="stretch"
      resizeMethod="none"
      style={getRectStyle(data.region, pageSize)}
    />
  );
}
