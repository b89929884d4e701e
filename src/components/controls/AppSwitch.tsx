import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { useIsAppCovered } from '../../hooks/useIsAppCovered';
import { usePalette } from '../../theme/PaletteProvider';

export interface AppSwitchProps {
  label: string;
  help?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The bare switch. `label` and `help` are only spoken. */
export function AppSwitch({ label, help, value, onChange }: AppSwitchProps): ReactNode {
  const palette = usePalette();
  const isAppCovered = useIsAppCovered();
  const colors = {
    trackColor: { false: palette.secondaryText, true: palette.accent },
    thumbColor: palette.onFill,
    activeThumbColor: palette.onFill,
  };

  return (
    <Switch
      {...colors}
      // Unlike View, Switch does not translate `aria-label` for the native side.
      accessibilityLabel={label}
      accessibilityHint={help}
      disabled={isAppCovered}
      value={value}
      onValueChange={onChange}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS the default is flex-start.
  switch: { alignSelf: 'center' },
});
