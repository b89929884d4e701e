import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError';
import { getOutputKind } from '../../jobs/getOutputKind';
import type { InputListState } from '../../jobs/InputList';
import { findInputError } from '../../jobs/inputRules';
import type { JobInput } from '../../jobs/jobInput';
import { listOptionErrors } from '../../jobs/listOptionErrors';
import { findLockedInput } from '../../jobs/outputLock';
import type { ToolOptions } from '../../jobs/toolDefinition';
import type { OutputDescription } from '../../pdf/toolContext';
import type { FileKind, ToolId } from '../../records/records';
import { formatFittedName, sanitizeBaseName } from '../../utils/fileNames';
import type { Job } from './job/useJob';
import type { FieldMessages } from './options/optionsProps';
import { getDefaultOutputName } from './outputNames';
import { TOOL_VIEWS } from './toolViews';
import { useToolOptions } from './useToolOptions';

export interface ToolFormState<Options> {
  options: Options;
  fieldErrors: FieldMessages<Options>;
  /** Why the job cannot start. An empty field is not marked as an error. */
  hint: string | undefined;
  /** Why the last job failed, unless `fieldErrors` says so. */
  failure: unknown;
  defaultName: string;
  outputName: string;
  outputKind: FileKind;
  /** The input whose lock the result has if `keepsLock` is true. */
  lockedInput: JobInput | undefined;
  keepsLock: boolean;
  canSubmit: boolean;
  /** Leaving the screen would lose a list of inputs, changed options or a typed name. */
  hasUnsavedWork: boolean;
  /** Removing the only input would lose changed options. */
  hasInputEdits: boolean;
  /** Applies to a tool that has a full-screen step. */
  isStepOpen: boolean;
  setKeepsLock(keepsLock: boolean): void;
  setStepOpen(isOpen: boolean): void;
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
  const waitingInput = inputs.find((input) => input.awaitsPassword);
  const damagedInput = inputs.find((input) => input.isDamaged);
  const readableInput = waitingInput ? undefined : firstInput;
  const { options, hasEdits, hasInputEdits, updateOptions } = useToolOptions(toolId, readableInput);
  const [typedName, setTypedName] = useState<string>();
  if (!firstInput && typedName !== undefined) setTypedName(undefined);
  const defaultName = firstInput ? getDefaultOutputName(toolId, firstInput, t) : '';
  const outputName = typedName ?? defaultName;
  const outputKind = getOutputKind(toolId, options);
  const [keepsLock, setKeepsLock] = useState(true);
  const lockedInput = findLockedInput({ toolId, inputs, options });
  if (!lockedInput && !keepsLock) setKeepsLock(true);
  const [isStepOpen, setStepOpen] = useState(true);
  if (!firstInput && !isStepOpen) setStepOpen(true);

  const inputError = findInputError(toolId, inputs);
  const optionErrors = readableInput ? listOptionErrors(toolId, options, readableInput) : [];
  const canSubmit =
    !isLoading && !damagedInput && !waitingInput && !inputError && optionErrors.length === 0;
  const fieldErrors: FieldMessages<ToolOptions[Id]> = {};
  for (const { field, error } of optionErrors) {
    if (hasTypedText(options[field])) fieldErrors[field] = describeError(error, t);
  }
  const failedField = view.getFailedField?.(job.failure);
  if (failedField) fieldErrors[failedField] = describeError(job.failure, t);

  function getHint(): string | undefined {
    if (waitingInput) return t('tools.inputs.awaitsPassword', { name: waitingInput.name });
    if (damagedInput) return t('renderErrors.imageUnreadable', { name: damagedInput.name });
    const missingValue = optionErrors.find(({ field }) => !hasTypedText(options[field]));
    // The pages of a grid push its fields far out of view.
    const error = inputError ?? (view.PageList ? optionErrors[0] : missingValue)?.error;
    if (error) return describeError(error, t);
    return optionErrors.length > 0 ? t('tools.checkFields') : undefined;
  }

  function getOutputName({ partNumber, pageNumber }: OutputDescription): string {
    const baseName = sanitizeBaseName(typedName ?? '', outputKind) || defaultName;
    const number = partNumber ?? pageNumber;
    const key = partNumber ? 'tools.output.partName' : 'tools.output.pageName';
    return number ? formatFittedName(baseName, (name) => t(key, { name, number })) : baseName;
  }

  return {
    options,
    fieldErrors,
    hint: getHint(),
    failure: failedField ? undefined : job.failure,
    defaultName,
    outputName,
    outputKind,
    lockedInput,
    keepsLock,
    canSubmit,
    hasUnsavedWork:
      inputs.length > 1 || (inputs.length === 1 && (hasEdits || outputName !== defaultName)),
    hasInputEdits: hasInputEdits && !waitingInput,
    isStepOpen: isStepOpen && !waitingInput,
    setKeepsLock,
    setStepOpen,
    changeOptions(changes) {
      updateOptions(changes);
      if (job.failure) job.resetJob();
    },
    changeOutputName: setTypedName,
    submitForm(changes = {}) {
      if (!canSubmit) return;
      updateOptions(changes);
      // A failure is shown on the form.
      setStepOpen(false);
      job.startJob({
        toolId,
        inputs,
        dropsLock: !keepsLock,
        options: { ...options, ...changes },
        getOutputName,
      });
    },
  };
}
