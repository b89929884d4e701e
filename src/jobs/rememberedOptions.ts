import type { RememberedOptions, ToolId } from '../records/records';
import type { JobInput } from './jobInput';
import type { ToolOptions } from './toolDefinition';
import { TOOLS } from './tools';

const STORABLE_TYPES = ['string', 'number', 'boolean'];

/** Leaves out the options that belong to one input, such as pages, passwords and redacted terms. */
export function selectRememberedOptions<Id extends ToolId>(
  toolId: Id,
  options: ToolOptions[Id],
  input: JobInput,
): RememberedOptions {
  const inputDefaults = TOOLS[toolId].getInputDefaults?.(input) ?? {};
  return Object.fromEntries(
    Object.entries(options).filter(
      ([name, value]) => !(name in inputDefaults) && STORABLE_TYPES.includes(typeof value),
    ),
  ) as RememberedOptions;
}

/** Ignores a stored option that this version of the tool does not have. */
export function restoreOptions<Options>(
  defaults: Options,
  rememberedOptions: RememberedOptions = {},
): Options {
  const knownEntries = Object.entries(rememberedOptions).filter(
    ([name, value]) => typeof defaults[name as keyof Options] === typeof value,
  );
  return { ...defaults, ...Object.fromEntries(knownEntries) };
}
