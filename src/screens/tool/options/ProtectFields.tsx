import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '../../../components/controls/TextField';
import { usePasswordField } from '../../../components/controls/usePasswordField';
import { Notice } from '../Notice';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';

export function ProtectFields({
  options,
  errors,
  onChange,
  onSubmit,
}: OptionsProps<'protect'>): ReactNode {
  const { t } = useTranslation();
  const { password, confirmation, isShown } = options;
  const confirmationRef = useRef<TextInput>(null);
  const passwordField = usePasswordField({
    isVisible: isShown,
    setIsVisible: (isVisible) => onChange({ isShown: isVisible }),
  });
  // A confirmation that is right so far is not yet an error.
  const isConfirmationWrong = !password.startsWith(confirmation);

  return (
    <OptionsCard>
      <TextField
        {...passwordField}
        label={t('tools.protect.password')}
        help={t('tools.protect.help')}
        autoFocus
        returnKeyType={isShown ? 'go' : 'next'}
        submitBehavior="submit"
        value={password}
        error={errors.password}
        onChangeText={(text) => onChange({ password: text })}
        onSubmitEditing={() => (isShown ? onSubmit() : confirmationRef.current?.focus())}
      />
      {!isShown && (
        <TextField
          {...passwordField}
          ref={confirmationRef}
          label={t('tools.protect.confirmation')}
          accessory={undefined}
          returnKeyType="go"
          value={confirmation}
          help={errors.confirmation}
          error={isConfirmationWrong ? errors.confirmation : undefined}
          onChangeText={(text) => onChange({ confirmation: text })}
          onSubmitEditing={onSubmit}
        />
      )}
      <Notice tone="info" message={t('tools.protect.notStored')} />
    </OptionsCard>
  );
}
