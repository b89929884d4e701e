import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Touchable, type TouchableProps } from '../../components/controls/Touchable';

interface SettingsRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: LucideIcon;
  label: string;
  help?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function SettingsRow({
  icon,
  label,
  help,
  isDestructive = false,
  accessory = <Icon icon={ChevronRight} size={20} color="secondaryText" />,
  ...touchableProps
}: SettingsRowProps): ReactNode {
  return (
    <Touchable aria-label={label} accessibilityHint={help} {...touchableProps} style={styles.row}>
      <Icon icon={icon} size={22} color={isDestructive ? 'danger' : 'secondaryText'} />
      <View style={styles.text}>
        <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {help !== undefined && (
          <AppText variant="help" color="secondaryText">
            {help}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
