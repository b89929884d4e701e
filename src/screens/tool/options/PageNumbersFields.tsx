import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { parseStartNumber, START_NUMBER_RANGE } from '../../../jobs/optionRules';
import { LivePreview } from '../pages/LivePreview';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';
import { StepperField } from './StepperField';

export function PageNumbersFields({
  input,
  options,
  errors,
  isValid,
  onChange,
}: OptionsProps<'pageNumbers'>): ReactNode {
  const { t } = useTranslation();
  const formats = [
    { value: 'n', label: t('tools.pageNumbers.numberOnly') },
    { value: 'n / total', label: t('tools.pageNumbers.numberAndTotal') },
  ] as const;

  return (
    <OptionsCard>
      <LivePreview
        toolId="pageNumbers"
        input={input}
        options={isValid ? options : undefined}
        edges={['bottom']}
      />
      <ChoiceGroup
        label={t('tools.pageNumbers.format')}
        options={formats}
        value={options.format}
        onChange={(format) => onChange({ format })}
      />
      <StepperField
        label={t('tools.pageNumbers.start')}
        text={options.start}
        value={parseStartNumber(options.start).value}
        range={START_NUMBER_RANGE}
        error={errors.start}
        onChangeText={(start) => onChange({ start })}
      />
    </OptionsCard>
  );
}
