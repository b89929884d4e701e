import type { ToolId } from '../records/records';
import { getOutputKind } from './getOutputKind';
import type { JobInput } from './jobInput';
import type { ToolOptions } from './toolDefinition';
import { TOOLS } from './tools';

interface JobSettings<Id extends ToolId> {
  toolId: Id;
  inputs: readonly JobInput[];
  options: ToolOptions[Id];
  dropsLock?: boolean;
}

/** Returns the input whose lock the outputs can keep. One with a password comes first. */
export function findLockedInput<Id extends ToolId>({
  toolId,
  inputs,
  options,
}: JobSettings<Id>): JobInput | undefined {
  if (TOOLS[toolId].getNewPassword || getOutputKind(toolId, options) !== 'pdf') return undefined;
  return (
    inputs.find(({ lock }) => lock === 'openedWithPassword') ??
    inputs.find(({ lock }) => lock === 'opensWithoutPassword')
  );
}

export function getOutputPassword<Id extends ToolId>(
  settings: JobSettings<Id>,
): string | undefined {
  const lockedInput = findLockedInput(settings);
  if (!lockedInput) return TOOLS[settings.toolId].getNewPassword?.(settings.options);
  return settings.dropsLock ? undefined : lockedInput.password;
}
