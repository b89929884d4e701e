import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppSwitch } from '../../components/controls/AppSwitch';
import { useSetting, useUpdateSettings } from '../../hooks/settingsData';
import { SettingsRow } from './SettingsRow';

interface SettingsSwitchRowProps {
  icon: LucideIcon;
  label: string;
  help: string;
  value: boolean;
  onChange(value: boolean): void;
}

interface SettingsSwitchProps extends Omit<SettingsSwitchRowProps, 'value' | 'onChange'> {
  setting: 'showCounts' | 'haptics';
}

export function SettingsSwitchRow({
  icon,
  label,
  help,
  value,
  onChange,
}: SettingsSwitchRowProps): ReactNode {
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
          onPress={() => onChange(!value)}
        />
      </View>
      <AppSwitch label={label} help={help} value={value} onChange={onChange} />
    </View>
  );
}

export function SettingsSwitch({ setting, ...rowProps }: SettingsSwitchProps): ReactNode {
  const storedValue = useSetting(setting);
  const updateMutation = useUpdateSettings();
  // The native switch springs back unless `value` follows it before the write has finished.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const value = pendingValue ?? storedValue;

  function changeValue(newValue: boolean): void {
    setPendingValue(newValue);
    updateMutation.mutate({ [setting]: newValue }, { onSettled: () => setPendingValue(null) });
  }

  return <SettingsSwitchRow {...rowProps} value={value} onChange={changeValue} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
