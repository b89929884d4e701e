import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { listRedactedTerms } from '../../../jobs/redactionForm';
import { OptionsCard } from '../options/OptionsCard';
import type { OptionsProps } from '../options/optionsProps';

export function RedactFields({ options, onOpenStep }: OptionsProps<'redact'>): ReactNode {
  const { t } = useTranslation();
  const counts = { termCount: listRedactedTerms(options).length, boxCount: options.areas.length };
  return (
    <OptionsCard>
      <AppText variant="label">{t('tools.redact.selection', counts)}</AppText>
      <AppText variant="help" color="secondaryText">
        {t('tools.redact.method')}
      </AppText>
      <Button variant="secondary" label={t('tools.redact.openStep')} onPress={onOpenStep} />
    </OptionsCard>
  );
}
