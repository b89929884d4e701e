import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { LanguageChoice } from '../recognition/LanguageChoice';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';
import { QualityChoice } from './QualityChoice';

const PAGE_SIZES = ['a4', 'letter', 'fit'] as const;
const SCAN_COLORS = ['color', 'gray', 'blackAndWhite'] as const;
const QUALITIES = ['original', 'high', 'medium', 'low'] as const;

export function ImagesToPdfFields({ options, onChange }: OptionsProps<'imagesToPdf'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionsCard>
      <SwitchRow
        label={t('tools.photos.scan')}
        help={t('tools.photos.scanHelp')}
        value={options.isScan}
        onChange={(isScan) => onChange({ isScan })}
      />
      {options.isScan && (
        <ChoiceGroup
          label={t('tools.photos.colors')}
          options={SCAN_COLORS.map((value) => ({
            value,
            label: t(`tools.photos.scanColors.${value}`),
          }))}
          value={options.scanColor}
          onChange={(scanColor) => onChange({ scanColor })}
        />
      )}
      <SwitchRow
        label={t('tools.names.ocr')}
        help={t('tools.ocr.switchHelp')}
        value={options.recognizesText}
        onChange={(recognizesText) => onChange({ recognizesText })}
      />
      {options.recognizesText && (
        <LanguageChoice value={options.language} onChange={(language) => onChange({ language })} />
      )}
      <ChoiceGroup
        label={t('tools.imagesToPdf.pageSize')}
        options={PAGE_SIZES.map((value) => ({
          value,
          label: t(`tools.imagesToPdf.pageSizes.${value}`),
        }))}
        value={options.pageSize}
        onChange={(pageSize) => onChange({ pageSize })}
      />
      <QualityChoice
        qualities={QUALITIES}
        value={options.quality}
        onChange={(quality) => onChange({ quality })}
      />
    </OptionsCard>
  );
}
