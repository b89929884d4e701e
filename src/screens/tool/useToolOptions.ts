import { useState } from 'react';

import type { ListedInput } from '../../jobs/InputList';
import type { ToolOptions } from '../../jobs/toolDefinition';
import { TOOLS } from '../../jobs/tools';
import type { ToolId } from '../../records/records';

/** Holds a tool's options, and resets those that depend on `firstInput` when it changes. */
export function useToolOptions<Id extends ToolId>(
  toolId: Id,
  firstInput: ListedInput | undefined,
): [ToolOptions[Id], (changes: Partial<ToolOptions[Id]>) => void] {
  const tool = TOOLS[toolId];
  const [options, setOptions] = useState(tool.defaults);
  const [inputId, setInputId] = useState<string>();

  if (firstInput && firstInput.id !== inputId) {
    setInputId(firstInput.id);
    setOptions({ ...options, ...tool.getInputDefaults?.(firstInput) });
  }

  return [options, (changes) => setOptions((current) => ({ ...current, ...changes }))];
}
