import type { ReactNode } from 'react';

import type { ListedInput } from '../../../jobs/InputList';
import type { ToolOptions } from '../../../jobs/toolDefinition';
import type { ToolId } from '../../../records/records';

export type FieldMessages<Options> = { [Field in keyof Options]?: string };

export interface OptionsProps<Id extends ToolId> {
  /** The first input. */
  input: ListedInput;
  options: ToolOptions[Id];
  errors: FieldMessages<ToolOptions[Id]>;
  isValid: boolean;
  onChange(changes: Partial<ToolOptions[Id]>): void;
  onSubmit(): void;
  /** Shows the tool's full-screen step again. */
  onOpenStep(): void;
}

export interface StepProps<Id extends ToolId> extends OptionsProps<Id> {
  /** Returns to the form. */
  onClose(): void;
}

export interface PageListProps<Id extends ToolId> extends OptionsProps<Id> {
  /** The rest of the form, which scrolls with the pages. */
  header: ReactNode;
}
