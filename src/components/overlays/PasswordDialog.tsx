import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from './PromptDialog';
import { usePasswordField } from '../controls/usePasswordField';

interface PasswordDialogProps {
  /** Defaults to the title for a PDF. */
  title?: string;
  fileName: string;
  /** A rejection is shown beside the field, and the user can retry. */
  onSubmit(password: string): Promise<unknown>;
  onCancel(): void;
}

export function PasswordDialog({
  title,
  fileName,
  onSubmit,
  onCancel,
}: PasswordDialogProps): ReactNode {
  const { t } = useTranslation();
  const passwordField = usePasswordField();

  return (
    <PromptDialog
      title={title ?? t('password.title')}
      message={t('password.message', { name: fileName })}
      field={passwordField}
      submitLabel={t('password.submit')}
      onSubmit={onSubmit}
      onCancel={onCancel}
    />
  );
}
