import type { TFunction } from 'i18next';

import type { ListedInput } from '../../jobs/InputList';
import type { CanvasPicture } from './canvasProps';

export function createPagePicture(
  { id, images }: Pick<ListedInput, 'id' | 'images'>,
  pageIndex: number,
  t: TFunction,
): CanvasPicture {
  return {
    key: [id, pageIndex],
    label: t('tools.page', { page: pageIndex + 1 }),
    render: (maxEdgePixels, signal) => images.renderPage(pageIndex, maxEdgePixels, signal),
    renderRegion: (maxEdgePixels, signal, region) =>
      images.renderPage(pageIndex, maxEdgePixels, signal, region),
  };
}
