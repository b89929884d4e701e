import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { PromptDialog } from './PromptDialog';

interface PasswordDialogProps {
  fileName: string;
  /** Reject with `PdfError('incorrectPassword')` to let the user retry. */
  onSubmit(password: string): Promise<unknown>;
  onCancel(): void;
}

export function PasswordDialog({ fileName, onSubmit, onCancel }: PasswordDialogProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <PromptDialog
      title={t('password.title')}
      message={t('password.message', { name: fileName })}
      field={{
        label: t('password.label'),
        secureTextEntry: !isVisible,
        autoCapitalize: 'none',
        autoCorrect: false,
        autoComplete: 'off',
        importantForAutofill: 'no',
        accessory: (
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            size={20}
            color="secondaryText"
            label={t(isVisible ? 'password.hide' : 'password.show')}
            onPress={() => setIsVisible(!isVisible)}
          />
        ),
      }}
      submitLabel={t('password.submit')}
      onSubmit={onSubmit}
      onCancel={onCancel}
    />
  );
}
