import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/controls/TextField';
import { MarginPreview } from '../pages/MarginPreview';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';

export function HeaderFooterPreview(props: OptionsProps<'headerFooter'>): ReactNode {
  const { options } = props;
  const texts = [
    { kind: 'Header', text: options.header.trim() },
    { kind: 'Footer', text: options.footer.trim() },
  ] as const;
  return <MarginPreview {...props} toolId="headerFooter" texts={texts} />;
}

export function HeaderFooterFields({
  options,
  errors,
  onChange,
}: OptionsProps<'headerFooter'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionsCard>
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
