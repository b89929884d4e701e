import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CanvasPicture } from '../../../components/pageCanvas/canvasProps';
import { createPagePicture } from '../../../components/pageCanvas/createPagePicture';
import type { ListedInput } from '../../../jobs/InputList';
import { PagePreviewer } from '../../../jobs/PagePreviewer';
import type { ToolOptions } from '../../../jobs/toolDefinition';
import type { ToolId } from '../../../records/records';
import { throwIfCancelled } from '../../../utils/TimeSlicer';
import { useJobServices } from '../useJobServices';

export interface PreviewedJob<Id extends ToolId> {
  toolId: Id;
  options: ToolOptions[Id];
  /** For options that name pages: returns them for a document that has only that page. */
  getPageOptions?(pageIndex: number): ToolOptions[Id];
}

const DEBOUNCE_MS = 200;

/** A page of `input` after `job`, or unchanged if there is none. */
export function usePreviewPicture<Id extends ToolId>(
  input: ListedInput,
  pageIndex: number,
  job: PreviewedJob<Id> | undefined,
): CanvasPicture {
  const { t } = useTranslation();
  const services = useJobServices();
  const previewer = useMemo(() => new PagePreviewer(input, services), [input, services]);
  useEffect(() => () => previewer.releasePage(), [previewer]);

  const label = t('tools.preview.label', { page: pageIndex + 1 });
  if (!job) return { ...createPagePicture(input, pageIndex, t), label };
  return {
    key: [input.id, pageIndex, JSON.stringify(job.options)],
    label,
    async render(maxEdgePixels, signal) {
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_MS));
      throwIfCancelled(signal);
      const options = job.getPageOptions?.(pageIndex) ?? job.options;
      return previewer.renderPreview({ ...job, options, pageIndex, maxEdgePixels }, signal);
    },
  };
}
