import type { ToolId } from '../records/records';
import type { JobInput } from './jobInput';
import type { OptionErrors, ToolOptions } from './toolDefinition';
import { TOOLS } from './tools';

export function listOptionErrors<Id extends ToolId>(
  toolId: Id,
  options: ToolOptions[Id],
  firstInput: JobInput,
): { field: keyof ToolOptions[Id]; error: Error }[] {
  const errors: OptionErrors<ToolOptions[Id]> = TOOLS[toolId].validate?.(options, firstInput) ?? {};
  const fields = Object.keys(errors) as (keyof ToolOptions[Id])[];
  return fields.flatMap((field) => (errors[field] ? [{ field, error: errors[field] }] : []));
}
