import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { TextField } from '../../../components/controls/TextField';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';
import { QualityChoice } from './QualityChoice';

const GOALS = ['quality', 'size'] as const;
const QUALITIES = ['high', 'medium', 'low'] as const;

export function CompressFields({
  input,
  options,
  errors,
  onChange,
}: OptionsProps<'compress'>): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();

  return (
    <OptionsCard>
      <ChoiceGroup
        label={t('tools.compress.goal')}
        options={GOALS.map((value) => ({ value, label: t(`tools.compress.goals.${value}`) }))}
        value={options.goal}
        onChange={(goal) => onChange({ goal })}
      />
      {options.goal === 'quality' ? (
        <QualityChoice
          qualities={QUALITIES}
          value={options.quality}
          onChange={(quality) => onChange({ quality })}
        />
      ) : (
        <TextField
          label={t('tools.compress.target')}
          help={t('tools.compress.targetHelp', { size: formatFileSize(input.sizeBytes) })}
          keyboardType="decimal-pad"
          returnKeyType="done"
          value={options.targetMegabytes}
          error={errors.targetMegabytes}
          onChangeText={(targetMegabytes) => onChange({ targetMegabytes })}
        />
      )}
    </OptionsCard>
  );
}
