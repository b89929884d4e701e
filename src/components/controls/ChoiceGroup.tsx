import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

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

const GAP = 8;
const OPTION_PADDING = 8;

/** Options that do not fit in one row are spread evenly over several. */
function getOptionWidth(optionCount: number, labelWidth: number, rowWidth: number): number {
  const fittingCount = Math.floor((rowWidth + GAP) / (labelWidth + 2 * (OPTION_PADDING + 2) + GAP));
  const rowCount = Math.ceil(optionCount / Math.max(1, fittingCount));
  return Math.floor((rowWidth + GAP) / Math.ceil(optionCount / rowCount) - GAP);
}

/** A labelled form field with one choice among a few. The options are equally wide. */
export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  help,
}: ChoiceGroupProps<Value>): ReactNode {
  const palette = usePalette();
  const [rowWidth, setRowWidth] = useState(0);
  const [labelWidth, setLabelWidth] = useState(0);
  const sizeStyle =
    rowWidth > 0 && labelWidth > 0
      ? { width: getOptionWidth(options.length, labelWidth, rowWidth) }
      : styles.unmeasured;

  function measureLabel({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setLabelWidth((widest) => Math.max(widest, layout.width));
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View
        role="radiogroup"
        aria-label={label}
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
        style={styles.options}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, sizeStyle, getOptionColors(palette, isSelected)]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'accent' : 'text'}
                onLayout={measureLabel}
                style={styles.text}
              >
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
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  unmeasured: { flexGrow: 1, maxWidth: '100%' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: OPTION_PADDING,
    paddingVertical: 8,
    borderRadius: 8,
    borderWidth: 1,
  },
  text: { textAlign: 'center' },
});
