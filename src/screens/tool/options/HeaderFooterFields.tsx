import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/controls/TextField';
import { MarginPreview } from '../pages/MarginPreview';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';

export function HeaderFooterFields(props: OptionsProps<'headerFooter'>): ReactNode {
  const { options, errors, onChange } = props;
  const { t } = useTranslation();
  const texts = [
    { kind: 'Header', text: options.header.trim() },
    { kind: 'Footer', text: options.footer.trim() },
  ] as const;

  return (
    <OptionsCard>
      <MarginPreview {...props} toolId="headerFooter" texts={texts} />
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
