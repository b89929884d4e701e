import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChoiceProps } from '../../../components/controls/ChoiceGroup';
import { SelectField } from '../../../components/controls/SelectField';
import { AppText } from '../../../components/display/AppText';
import { ChoiceSheet } from '../../../components/overlays/ChoiceSheet';
import type { OptionsProps } from './optionsProps';

const FORMATS = ['jpg', 'png'] as const;
const RESOLUTIONS = [100, 200, 300];
const MIN_COLUMN_WIDTH = 130;

function ChoiceMenu<Value>(choice: ChoiceProps<Value>): ReactNode {
  const { label, options, value } = choice;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const text = options.find((option) => option.value === value)?.label ?? '';
  return (
    <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
      <SelectField label={label} text={text} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ChoiceSheet {...choice} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

/** One row, so that a phone shows more of the pages below it. */
export function ToImagesFields({ options, onChange }: OptionsProps<'toImages'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <ChoiceMenu
          label={t('tools.toImages.format')}
          options={FORMATS.map((value) => ({ value, label: t(`tools.toImages.formats.${value}`) }))}
          value={options.format}
          onChange={(format) => onChange({ format })}
        />
        <ChoiceMenu
          label={t('tools.toImages.resolution')}
          options={RESOLUTIONS.map((value) => ({
            value,
            label: t('tools.toImages.dotsPerInch', { number: value }),
          }))}
          value={options.dotsPerInch}
          onChange={(dotsPerInch) => onChange({ dotsPerInch })}
        />
      </View>
      <AppText variant="help" color="secondaryText">
        {t(`tools.toImages.formatHelp.${options.format}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  column: { flexGrow: 1, flexShrink: 1 },
});
