import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { Chip } from './Chip';
import type { ChoiceProps } from './ChoiceGroup';

/** A horizontally scrolling filter. `label` is its accessible name. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={CONTENT_COLUMN}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={option.value === value ? undefined : () => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: GUTTER },
});
