import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { parseStartNumber, START_NUMBER_RANGE } from '../../../jobs/optionRules';
import { MarginPreview } from '../pages/MarginPreview';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';
import { StepperField } from './StepperField';

export function PageNumbersPreview(props: OptionsProps<'pageNumbers'>): ReactNode {
  const { input, options } = props;
  const lastNumber = parseStartNumber(options.start).value + input.pageCount - 1;
  const text = options.format === 'n' ? `${lastNumber}` : `${lastNumber} / ${lastNumber}`;
  return <MarginPreview {...props} toolId="pageNumbers" texts={[{ kind: 'Footer', text }]} />;
}

export function PageNumbersFields({
  options,
  errors,
  onChange,
}: OptionsProps<'pageNumbers'>): ReactNode {
  const { t } = useTranslation();
  const formats = [
    { value: 'n', label: t('tools.pageNumbers.numberOnly') },
    { value: 'n / total', label: t('tools.pageNumbers.numberAndTotal') },
  ] as const;
  const startNumber = parseStartNumber(options.start).value;

  return (
    <OptionsCard>
      <ChoiceGroup
        label={t('tools.pageNumbers.format')}
        options={formats}
        value={options.format}
        onChange={(format) => onChange({ format })}
      />
      <StepperField
        label={t('tools.pageNumbers.start')}
        text={options.start}
        value={startNumber}
        range={START_NUMBER_RANGE}
        error={errors.start}
        onChangeText={(start) => onChange({ start })}
      />
    </OptionsCard>
  );
}
