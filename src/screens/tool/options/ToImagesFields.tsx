import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';

const FORMATS = ['jpg', 'png'] as const;
const RESOLUTIONS = [100, 200, 300];

export function ToImagesFields({ options, onChange }: OptionsProps<'toImages'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionsCard>
      <ChoiceGroup
        label={t('tools.toImages.format')}
        options={FORMATS.map((value) => ({ value, label: t(`tools.toImages.formats.${value}`) }))}
        value={options.format}
        help={t(`tools.toImages.formatHelp.${options.format}`)}
        onChange={(format) => onChange({ format })}
      />
      <ChoiceGroup
        label={t('tools.toImages.resolution')}
        options={RESOLUTIONS.map((value) => ({
          value,
          label: t('tools.toImages.dotsPerInch', { number: value }),
        }))}
        value={options.dotsPerInch}
        onChange={(dotsPerInch) => onChange({ dotsPerInch })}
      />
    </OptionsCard>
  );
}
