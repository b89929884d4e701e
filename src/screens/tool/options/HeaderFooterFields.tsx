import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/controls/TextField';
import { LivePreview } from '../pages/LivePreview';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';

export function HeaderFooterFields({
  input,
  options,
  errors,
  isValid,
  onChange,
}: OptionsProps<'headerFooter'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionsCard>
      <LivePreview
        toolId="headerFooter"
        input={input}
        options={isValid ? options : undefined}
        edges={['top', 'bottom']}
      />
      <TextField
        label={t('tools.headerFooter.header')}
        returnKeyType="done"
        value={options.header}
        error={errors.header}
        onChangeText={(header) => onChange({ header })}
      />
      <TextField
        label={t('tools.headerFooter.footer')}
        returnKeyType="done"
        value={options.footer}
        error={errors.footer}
        onChangeText={(footer) => onChange({ footer })}
      />
    </OptionsCard>
  );
}
