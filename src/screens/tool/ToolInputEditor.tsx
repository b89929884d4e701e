import type { ReactNode } from 'react';

import { useBackAction } from '../../hooks/useBackAction';
import type { ToolId } from '../../records/records';
import type { InputEditorProps } from './options/optionsProps';
import { TOOL_VIEWS, type ToolView } from './toolViews';

/** A tool's full-screen editor of one input. The system back action returns to the form. */
export function ToolInputEditor<Id extends ToolId>({
  toolId,
  ...props
}: InputEditorProps<Id> & { toolId: Id }): ReactNode {
  const { InputEditor }: ToolView<Id> = TOOL_VIEWS[toolId];
  useBackAction(props.onClose);
  return InputEditor && <InputEditor {...props} />;
}
