import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useSetting, useUpdateSettings } from '../../hooks/settingsData';
import { usePalette } from '../../theme/PaletteProvider';
import { SettingsRow } from './SettingsRow';

interface SettingsSwitchProps {
  setting: 'showCounts' | 'haptics';
  icon: LucideIcon;
  label: string;
  help: string;
}

export function SettingsSwitch({ setting, icon, label, help }: SettingsSwitchProps): ReactNode {
  const palette = usePalette();
  const storedValue = useSetting(setting);
  const updateMutation = useUpdateSettings();
  // The native switch springs back unless `value` follows it before the write has finished.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const value = pendingValue ?? storedValue;
  const switchColors = {
    trackColor: { false: palette.secondaryText, true: palette.accent },
    thumbColor: palette.onFill,
    activeThumbColor: palette.onFill,
  };

  function changeValue(newValue: boolean): void {
    setPendingValue(newValue);
    updateMutation.mutate({ [setting]: newValue }, { onSettled: () => setPendingValue(null) });
  }

  return (
    <View style={styles.row}>
      {/* The text enlarges the touch target; for a screen reader the switch is the one control. */}
      <View aria-hidden style={styles.text}>
        <SettingsRow
          icon={icon}
          label={label}
          help={help}
          accessory={null}
          tabIndex={-1}
          onPress={() => changeValue(!value)}
        />
      </View>
      <Switch
        {...switchColors}
        // Unlike View, Switch does not translate `aria-label` for the native side.
        accessibilityLabel={label}
        accessibilityHint={help}
        value={value}
        onValueChange={changeValue}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  // On iOS the default is flex-start.
  switch: { alignSelf: 'center' },
});
