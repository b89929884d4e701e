import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '../../theme/PaletteProvider';

interface SpinnerProps {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ label, style }: SpinnerProps): ReactNode {
  const palette = usePalette();
  return (
    // Unlike View, ActivityIndicator does not translate `aria-label` for the native side.
    <View accessible role="progressbar" aria-label={label} style={[styles.frame, style]}>
      <ActivityIndicator aria-hidden size="large" color={palette.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
});
