import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/PaletteProvider';

interface CheckboxIndicatorProps {
  isChecked: boolean;
}

/**
 * Display only. The enclosing `Touchable` is the control: it has the full target size, the
 * `checkbox` role and the name.
 */
export function CheckboxIndicator({ isChecked }: CheckboxIndicatorProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.wrapper}>
      <Checkbox
        value={isChecked}
        color={isChecked ? palette.accentFill : palette.secondaryText}
        style={styles.checkbox}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { pointerEvents: 'none' },
  checkbox: { width: 22, height: 22, borderRadius: 6 },
});
