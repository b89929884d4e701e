import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { parseRotatedPages } from '../../../jobs/optionRules';
import { LivePreview } from '../pages/LivePreview';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';
import { PageRangeField } from './PageRangeField';

const ANGLES = [90, 180, 270] as const;

export function RotateFields({
  input,
  options,
  errors,
  isValid,
  onChange,
}: OptionsProps<'rotate'>): ReactNode {
  const { t } = useTranslation();
  const [firstRotatedIndex] = parseRotatedPages(options.pages, input.pageCount).value;

  return (
    <OptionsCard>
      <LivePreview
        toolId="rotate"
        input={input}
        pageIndex={firstRotatedIndex}
        options={isValid ? { ...options, pages: '1' } : undefined}
      />
      <ChoiceGroup
        label={t('tools.rotate.angle')}
        options={ANGLES.map((angle) => ({
          value: angle,
          label: t('tools.rotate.degrees', { angle }),
        }))}
        value={options.angle}
        onChange={(angle) => onChange({ angle })}
      />
      <PageRangeField
        label={t('tools.rotate.pages')}
        placeholder={t('tools.rotate.allPages')}
        help={t('tools.rotate.pagesHelp')}
        value={options.pages}
        error={errors.pages}
        onChangeText={(pages) => onChange({ pages })}
      />
    </OptionsCard>
  );
}
