import type { ReactNode } from 'react';

import type { ListedInput } from '../../../jobs/InputList';
import type { ToolOptions } from '../../../jobs/toolDefinition';
import type { ToolId } from '../../../records/records';
import type { InputListProps } from '../inputs/useInputList';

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

interface InputViewProps<Id extends ToolId>
  extends Pick<InputListProps, 'inputList'>, Pick<OptionsProps<Id>, 'options' | 'onChange'> {
  /** Opens the tool's `InputEditor`. */
  onEditInput(index: number): void;
}

export interface InputGridProps<Id extends ToolId> extends InputViewProps<Id> {
  header: ReactNode;
  footer: ReactNode;
  lastEditedIndex: number;
}

export interface InputEditorProps<Id extends ToolId> extends InputViewProps<Id> {
  index: number;
  onClose(): void;
}
