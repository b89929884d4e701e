import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError';
import { Button } from '../controls/Button';
import { useGuardedPress } from '../controls/PressGuard';
import { Dialog } from './Dialog';
import { TextField, type TextFieldProps } from '../controls/TextField';

interface PromptDialogProps {
  title: string;
  message?: string;
  field: Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>;
  initialValue?: string;
  submitLabel: string;
  /** A rejection is shown beside the field. On success the caller unmounts the dialog. */
  onSubmit(value: string): Promise<unknown>;
  onCancel(): void;
}

/** A dialog that asks for one line of text. */
export function PromptDialog({
  title,
  message,
  field,
  initialValue = '',
  submitLabel,
  onSubmit,
  onCancel,
}: PromptDialogProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const submission = useMutation({ mutationFn: (text: string) => onSubmit(text) });
  // A failure is shown through the mutation's state.
  const submitValue = (): Promise<unknown> => submission.mutateAsync(value).catch(() => undefined);
  const handleReturnKey = useGuardedPress(() => submission.isPending || submitValue());

  function changeValue(text: string): void {
    setValue(text);
    if (submission.isError) submission.reset();
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={onCancel}
      hasUserInput={value !== initialValue}
      buttons={
        <>
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
          <Button label={submitLabel} isBusy={submission.isPending} onPress={submitValue} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        {...field}
        defaultValue={initialValue}
        error={submission.isError ? describeError(submission.error, t) : undefined}
        onChangeText={changeValue}
        onSubmitEditing={() => handleReturnKey(undefined)}
      />
    </Dialog>
  );
}
