import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { TextField } from '../../../components/controls/TextField';
import { usePasswordField } from '../../../components/controls/usePasswordField';
import { Notice } from '../Notice';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';

const METHODS = ['text', 'images'] as const;

export function UnlockFields({
  input,
  options,
  errors,
  onChange,
  onSubmit,
}: OptionsProps<'unlock'>): ReactNode {
  const { t } = useTranslation();
  const passwordField = usePasswordField();

  return (
    <OptionsCard>
      {input.lock === 'needsPassword' && (
        <TextField
          {...passwordField}
          autoFocus
          selectTextOnFocus
          returnKeyType="go"
          value={options.password}
          error={errors.password}
          onChangeText={(password) => onChange({ password })}
          onSubmitEditing={onSubmit}
        />
      )}
      {input.lock === 'opensWithoutPassword' && (
        <Notice tone="info" message={t('tools.unlock.noPasswordNeeded')} />
      )}
      {input.isRenderOnly ? (
        <Notice tone="warning" message={t('jobErrors.keepTextUnavailable')} />
      ) : (
        <ChoiceGroup
          label={t('tools.unlock.method')}
          options={METHODS.map((value) => ({ value, label: t(`tools.unlock.methods.${value}`) }))}
          value={options.method}
          help={t(`tools.unlock.methodHelp.${options.method}`)}
          onChange={(method) => onChange({ method })}
        />
      )}
    </OptionsCard>
  );
}
