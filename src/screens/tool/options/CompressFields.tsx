import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/controls/Chip';
import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { TextField } from '../../../components/controls/TextField';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { parseTargetSize } from '../../../jobs/optionRules';
import { BYTES_PER_MEGABYTE } from '../../../utils/byteUnits';
import { OptionsCard } from './OptionsCard';
import type { OptionsProps } from './optionsProps';
import { QualityChoice } from './QualityChoice';

const GOALS = ['quality', 'size'] as const;
const PRESET_MEGABYTES = [1, 2, 5, 10];
const QUALITIES = ['high', 'medium', 'low'] as const;

export function CompressFields({
  input,
  options,
  errors,
  onChange,
}: OptionsProps<'compress'>): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const targetBytes = parseTargetSize(options.targetMegabytes).value;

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
        <View style={styles.target}>
          <TextField
            label={t('tools.compress.target')}
            help={t('tools.compress.targetHelp', { size: formatFileSize(input.sizeBytes) })}
            keyboardType="decimal-pad"
            returnKeyType="done"
            value={options.targetMegabytes}
            error={errors.targetMegabytes}
            onChangeText={(targetMegabytes) => onChange({ targetMegabytes })}
          />
          <View role="radiogroup" aria-label={t('tools.compress.presets')} style={styles.presets}>
            {PRESET_MEGABYTES.map((megabytes) => (
              <Chip
                key={megabytes}
                role="radio"
                label={formatFileSize(megabytes * BYTES_PER_MEGABYTE)}
                isSelected={targetBytes === megabytes * BYTES_PER_MEGABYTE}
                onPress={() => onChange({ targetMegabytes: String(megabytes) })}
              />
            ))}
          </View>
        </View>
      )}
    </OptionsCard>
  );
}

const styles = StyleSheet.create({
  target: { gap: 4 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
