import type { ListedInput } from '../../jobs/InputList';
import type { ToolOptions } from '../../jobs/toolDefinition';
import type { ToolId } from '../../records/records';
import type { OptionsProps } from './options/optionsProps';
import type { ToolFormState } from './useToolForm';

export function createOptionsProps<Id extends ToolId>(
  input: ListedInput,
  form: ToolFormState<ToolOptions[Id]>,
): OptionsProps<Id> {
  return {
    input,
    options: form.options,
    errors: form.fieldErrors,
    isValid: form.canSubmit,
    onChange: form.changeOptions,
    onSubmit: () => form.submitForm(),
    onOpenStep: () => form.setStepOpen(true),
  };
}
