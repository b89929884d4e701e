import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import type { ImageQuality } from '../../../pdf/image/imageQuality';

interface QualityChoiceProps<Quality> {
  qualities: readonly Quality[];
  value: Quality;
  onChange(quality: Quality): void;
}

export function QualityChoice<Quality extends ImageQuality | 'original'>({
  qualities,
  value,
  onChange,
}: QualityChoiceProps<Quality>): ReactNode {
  const { t } = useTranslation();
  const getName = (quality: ImageQuality | 'original'): string =>
    t(`tools.quality.names.${quality}`);
  const getHelp = (quality: ImageQuality | 'original'): string =>
    t(`tools.quality.help.${quality}`);

  return (
    <ChoiceGroup
      label={t('tools.quality.label')}
      options={qualities.map((quality) => ({ value: quality, label: getName(quality) }))}
      value={value}
      help={getHelp(value)}
      onChange={onChange}
    />
  );
}
