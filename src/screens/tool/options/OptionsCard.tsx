import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/layout/Card';
import { FormSection } from '../FormSection';
import { toolStyles } from '../toolStyles';

export function OptionsCard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection heading={t('tools.options')}>
      <Card style={toolStyles.fields}>{children}</Card>
    </FormSection>
  );
}
