import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionsCard } from '../options/OptionsCard';
import type { OptionsProps } from '../options/optionsProps';
import { LanguageChoice } from './LanguageChoice';

export function RecognitionFields({ options, onChange }: OptionsProps<'ocr'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionsCard>
      <LanguageChoice
        value={options.language}
        help={t('tools.ocr.help')}
        onChange={(language) => onChange({ language })}
      />
    </OptionsCard>
  );
}
