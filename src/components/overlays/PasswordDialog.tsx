import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from './PromptDialog';
import { usePasswordField } from '../controls/usePasswordField';

interface PasswordDialogProps {
  fileName: string;
  /** Reject with `PdfError('incorrectPassword')` to let the user retry. */
  onSubmit(password: string): Promise<unknown>;
  onCancel(): void;
}

export function PasswordDialog({ fileName, onSubmit, onCancel }: PasswordDialogProps): ReactNode {
  const { t } = useTranslation();
  const passwordField = usePasswordField();

  return (
    <PromptDialog
      title={t('password.title')}
      message={t('password.message', { name: fileName })}
      field={passwordField}
      submitLabel={t('password.submit')}
      onSubmit={onSubmit}
      onCancel={onCancel}
    />
  );
}
