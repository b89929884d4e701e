import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOptionColors } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../display/AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

interface ChoiceGroupProps<Value> extends ChoiceProps<Value> {
  help?: string;
}

/** A labelled form field with one choice among a few. The options wrap when they do not fit. */
export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  help,
}: ChoiceGroupProps<Value>): ReactNode {
  const palette = usePalette();

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, getOptionColors(palette, isSelected)]}
            >
              <AppText variant="label" color={isSelected ? 'accent' : 'text'} style={styles.text}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {help !== undefined && (
        <AppText variant="help" color="secondaryText">
          {help}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    borderWidth: 1,
  },
  text: { textAlign: 'center' },
});
