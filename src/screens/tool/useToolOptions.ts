import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLastOptions } from '../../hooks/useLastOptions';
import type { ListedInput } from '../../jobs/InputList';
import { restoreOptions } from '../../jobs/rememberedOptions';
import type { ToolOptions } from '../../jobs/toolDefinition';
import { TOOLS } from '../../jobs/tools';
import type { LanguageCode, ToolId } from '../../records/records';

interface ToolOptionsState<Options> {
  options: Options;
  /** An option differs from its value when the input was added. */
  hasEdits: boolean;
  /** So does an option that is reset with the input. */
  hasInputEdits: boolean;
  updateOptions(changes: Partial<Options>): void;
}

function hasChangedValue<Options>(initialValues: Partial<Options>, options: Options): boolean {
  return replaceEqualDeep(options, { ...options, ...initialValues }) !== options;
}

/** Holds a tool's options, and resets those that depend on `firstInput` when it changes. */
export function useToolOptions<Id extends ToolId>(
  toolId: Id,
  firstInput: ListedInput | undefined,
): ToolOptionsState<ToolOptions[Id]> {
  const tool = TOOLS[toolId];
  const language = useTranslation().i18n.resolvedLanguage as LanguageCode;
  const { lastOptions } = useLastOptions(toolId);
  const [options, setOptions] = useState<ToolOptions[Id]>(() =>
    restoreOptions({ ...tool.defaults, ...tool.getLanguageDefaults?.(language) }, lastOptions),
  );
  const [initialOptions, setInitialOptions] = useState(options);
  const [inputDefaults, setInputDefaults] = useState<Partial<ToolOptions[Id]>>({});
  const [inputId, setInputId] = useState<string>();

  if (firstInput && firstInput.id !== inputId) {
    const newDefaults = tool.getInputDefaults?.(firstInput) ?? {};
    setInputId(firstInput.id);
    setInputDefaults(newDefaults);
    setInitialOptions({ ...options, ...newDefaults });
    setOptions({ ...options, ...newDefaults });
  }

  return {
    options,
    hasEdits: hasChangedValue(initialOptions, options),
    hasInputEdits: hasChangedValue(inputDefaults, options),
    updateOptions: (changes) => setOptions((current) => ({ ...current, ...changes })),
  };
}
