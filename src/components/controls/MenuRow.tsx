import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress(): void;
}

export function MenuRow({ label, icon, isDestructive, isSelected, onPress }: MenuItem): ReactNode {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon icon={icon} size={22} color={isDestructive ? 'danger' : 'secondaryText'} />}
      <AppText variant="menuItem" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <Icon icon={Check} size={20} color="accent" strokeWidth={2.25} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, minHeight: 48, paddingVertical: 8 },
  label: { flex: 1, minWidth: 0 },
});
