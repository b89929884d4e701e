import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { TextField } from '../../../components/controls/TextField';
import { OPACITY_PERCENT_RANGE, parseOpacityPercent } from '../../../jobs/optionRules';
import { LivePreview } from '../pages/LivePreview';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';
import { StepperField } from './StepperField';

const SIZES = ['small', 'medium', 'large'] as const;
const OPACITY_STEP_PERCENT = 5;

export function WatermarkPreview({
  input,
  options,
  isValid,
}: OptionsProps<'watermark'>): ReactNode {
  return <LivePreview input={input} job={isValid ? { toolId: 'watermark', options } : undefined} />;
}

export function WatermarkFields({
  options,
  errors,
  onChange,
}: OptionsProps<'watermark'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionsCard>
      <TextField
        label={t('tools.watermark.text')}
        placeholder={t('tools.watermark.placeholder')}
        returnKeyType="done"
        value={options.text}
        error={errors.text}
        onChangeText={(text) => onChange({ text })}
      />
      <ChoiceGroup
        label={t('tools.watermark.size')}
        options={SIZES.map((size) => ({ value: size, label: t(`tools.watermark.sizes.${size}`) }))}
        value={options.size}
        onChange={(size) => onChange({ size })}
      />
      <StepperField
        label={t('tools.watermark.opacity')}
        text={options.opacity}
        value={parseOpacityPercent(options.opacity).value}
        range={OPACITY_PERCENT_RANGE}
        step={OPACITY_STEP_PERCENT}
        error={errors.opacity}
        onChangeText={(opacity) => onChange({ opacity })}
      />
    </OptionsCard>
  );
}
