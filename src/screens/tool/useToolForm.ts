import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError';
import type { InputListState } from '../../jobs/InputList';
import { findInputError } from '../../jobs/inputRules';
import { listOptionErrors } from '../../jobs/listOptionErrors';
import type { ToolOptions } from '../../jobs/toolDefinition';
import { TOOLS } from '../../jobs/tools';
import type { ToolId } from '../../records/records';
import { removeExtension, sanitizeBaseName } from '../../utils/fileNames';
import type { Job } from './job/useJob';
import type { FieldMessages } from './options/optionsProps';
import { TOOL_VIEWS } from './toolViews';
import { useToolOptions } from './useToolOptions';

export interface ToolFormState<Options> {
  options: Options;
  fieldErrors: FieldMessages<Options>;
  /** What is still missing. An empty field is not marked as an error. */
  hint: string | undefined;
  /** Why the last job failed, unless `fieldErrors` says so. */
  failure: unknown;
  defaultName: string;
  outputName: string;
  canSubmit: boolean;
  /** Leaving the screen would lose a list of inputs, changed options or a typed name. */
  hasUnsavedWork: boolean;
  /** Removing the only input would lose changed options. */
  hasInputEdits: boolean;
  changeOptions(changes: Partial<Options>): void;
  changeOutputName(name: string): void;
  /** Starts the job, with `changes` applied to the options. */
  submitForm(changes?: Partial<Options>): void;
}

function hasTypedText(value: unknown): boolean {
  return typeof value === 'string' && value.trim() !== '';
}

export function useToolForm<Id extends ToolId>(
  toolId: Id,
  { inputs, isLoading }: InputListState,
  job: Job,
): ToolFormState<ToolOptions[Id]> {
  const { t } = useTranslation();
  const view = TOOL_VIEWS[toolId];
  const [firstInput] = inputs;
  const { options, hasEdits, hasInputEdits, updateOptions } = useToolOptions(toolId, firstInput);
  const [typedName, setTypedName] = useState<string>();
  if (!firstInput && typedName !== undefined) setTypedName(undefined);
  const defaultName = t(`tools.outputNames.${toolId as ToolId}`, {
    name: removeExtension(firstInput?.name ?? ''),
  });
  const outputName = typedName ?? defaultName;

  const inputError = findInputError(toolId, inputs);
  const optionErrors = firstInput ? listOptionErrors(toolId, options, firstInput) : [];
  const canSubmit = !isLoading && !inputError && optionErrors.length === 0;
  const hintError =
    inputError ?? optionErrors.find(({ field }) => !hasTypedText(options[field]))?.error;
  const fieldErrors: FieldMessages<ToolOptions[Id]> = {};
  for (const { field, error } of optionErrors) {
    if (hasTypedText(options[field])) fieldErrors[field] = describeError(error, t);
  }
  const failedField = view.getFailedField?.(job.failure);
  if (failedField) fieldErrors[failedField] = describeError(job.failure, t);

  function getOutputName(outputIndex: number): string {
    const name = sanitizeBaseName(typedName ?? '', TOOLS[toolId].outputKind) || defaultName;
    if (!view.hasSeveralOutputs) return name;
    return t('tools.output.partName', { name, number: outputIndex + 1 });
  }

  return {
    options,
    fieldErrors,
    hint: hintError && describeError(hintError, t),
    failure: failedField ? undefined : job.failure,
    defaultName,
    outputName,
    canSubmit,
    hasUnsavedWork:
      inputs.length > 1 || (inputs.length === 1 && (hasEdits || outputName !== defaultName)),
    hasInputEdits,
    changeOptions(changes) {
      updateOptions(changes);
      if (job.failure) job.resetJob();
    },
    changeOutputName: setTypedName,
    submitForm(changes = {}) {
      if (!canSubmit) return;
      updateOptions(changes);
      job.startJob({ toolId, inputs, options: { ...options, ...changes }, getOutputName });
    },
  };
}
