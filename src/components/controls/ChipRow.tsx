import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, GUTTER, MIN_TARGET_SIZE } from '../../theme/metrics';
import { getOptionColors } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../display/AppText';
import type { ChoiceProps } from './ChoiceGroup';
import { Touchable } from './Touchable';

/** A horizontally scrolling filter. `label` is its accessible name. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const palette = usePalette();

  return (
    <View role="radiogroup" aria-label={label} style={CONTENT_COLUMN}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={isSelected ? undefined : () => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, getOptionColors(palette, isSelected)]}>
                <AppText variant="chip" color={isSelected ? 'accent' : 'text'} numberOfLines={1}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: GUTTER },
  target: { justifyContent: 'center', paddingVertical: 4 },
  chip: {
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 999,
    borderWidth: 1,
  },
});
