import type { ReactNode } from 'react';

import type { ToolOptions } from '../../../jobs/toolDefinition';
import type { OptionsProps } from '../options/optionsProps';
import { LivePreview } from '../pages/LivePreview';
import { useFillableDocument } from './useFillableDocument';

export function FillSignPreview({ input, options }: OptionsProps<'fillSign'>): ReactNode {
  const fields = useFillableDocument(input).data?.fields;
  if (!fields) return null;

  const getPageOptions = (pageIndex: number): ToolOptions['fillSign'] => {
    const isOnPage = (part: { pageIndex: number }): boolean => part.pageIndex === pageIndex;
    const fieldIds = fields.filter(({ widgets }) => widgets.some(isOnPage)).map(({ id }) => id);
    const edits = {
      fieldChanges: options.edits.fieldChanges.filter(({ fieldId }) => fieldIds.includes(fieldId)),
      items: options.edits.items.filter(isOnPage).map((item) => ({ ...item, pageIndex: 0 })),
    };
    return { ...options, edits };
  };

  return <LivePreview input={input} job={{ toolId: 'fillSign', options, getPageOptions }} />;
}
