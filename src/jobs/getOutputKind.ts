import type { FileKind, ToolId } from '../records/records';
import type { ToolOptions } from './toolDefinition';
import { TOOLS } from './tools';

/** The kind of each output for which the engine names no other. */
export function getOutputKind<Id extends ToolId>(toolId: Id, options: ToolOptions[Id]): FileKind {
  return TOOLS[toolId].getOutputKind?.(options) ?? 'pdf';
}
