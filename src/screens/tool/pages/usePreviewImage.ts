import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { ListedInput } from '../../../jobs/InputList';
import { PagePreviewer } from '../../../jobs/PagePreviewer';
import type { ToolOptions } from '../../../jobs/toolDefinition';
import type { PageThumbnail } from '../../../pdf/renderer';
import type { ToolId } from '../../../records/records';
import { throwIfCancelled } from '../../../utils/TimeSlicer';
import { useJobServices } from '../useJobServices';
import { useRenderedImage } from '../../../hooks/useRenderedImage';

export interface PreviewRequest<Id extends ToolId> {
  toolId: Id;
  input: ListedInput;
  pageIndex?: number;
  /** Undefined while the form is invalid, which shows the unchanged page. */
  options: ToolOptions[Id] | undefined;
}

const DEBOUNCE_MS = 200;

export function usePreviewImage<Id extends ToolId>(
  { toolId, input, pageIndex = 0, options }: PreviewRequest<Id>,
  maxEdge: number,
): UseQueryResult<PageThumbnail> {
  const services = useJobServices();
  const previewer = useMemo(() => new PagePreviewer(input, services), [input, services]);
  useEffect(() => () => previewer.releasePage(), [previewer]);

  return useRenderedImage(
    [input.id, pageIndex, options],
    maxEdge,
    async (maxEdgePixels, signal) => {
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_MS));
      throwIfCancelled(signal);
      if (!options) return input.images.renderPage(pageIndex, maxEdgePixels, signal);
      return previewer.renderPreview({ toolId, options, pageIndex, maxEdgePixels }, signal);
    },
  );
}
