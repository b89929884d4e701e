import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '../../theme/palette';
import { Icon } from '../display/Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  size?: number;
  color?: ColorRole;
}

export function IconButton({
  icon,
  label,
  size,
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps} aria-label={label} style={[styles.button, style]}>
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
});
