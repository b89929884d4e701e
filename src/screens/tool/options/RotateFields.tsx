import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';

const ANGLES = [90, 180, 270] as const;

export function RotateFields({ options, onChange }: OptionsProps<'rotate'>): ReactNode {
  const { t } = useTranslation();

  return (
    <OptionsCard>
      <ChoiceGroup
        label={t('tools.rotate.angle')}
        options={ANGLES.map((angle) => ({
          value: angle,
          label: t('tools.rotate.degrees', { angle }),
        }))}
        value={options.angle}
        onChange={(angle) => onChange({ angle })}
      />
    </OptionsCard>
  );
}
