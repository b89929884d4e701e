import type { ReactNode } from 'react';

import { useBackAction } from '../../hooks/useBackAction';
import type { ListedInput } from '../../jobs/InputList';
import type { ToolOptions } from '../../jobs/toolDefinition';
import type { ToolId } from '../../records/records';
import { createOptionsProps } from './createOptionsProps';
import { TOOL_VIEWS, type ToolView } from './toolViews';
import type { ToolFormState } from './useToolForm';

interface ToolStepProps<Id extends ToolId> {
  toolId: Id;
  firstInput: ListedInput;
  form: ToolFormState<ToolOptions[Id]>;
}

/** A tool's full-screen step. The system back action returns to the form. */
export function ToolStep<Id extends ToolId>({
  toolId,
  firstInput,
  form,
}: ToolStepProps<Id>): ReactNode {
  const { Step }: ToolView<Id> = TOOL_VIEWS[toolId];
  const closeStep = (): void => form.setStepOpen(false);
  useBackAction(closeStep);
  return Step && <Step {...createOptionsProps<Id>(firstInput, form)} onClose={closeStep} />;
}
