import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { getOptionColors } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  role: 'checkbox' | 'radio';
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
}

export function Chip({ label, icon, isSelected, ...touchableProps }: ChipProps): ReactNode {
  const palette = usePalette();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable aria-checked={isSelected} {...touchableProps} style={styles.target}>
      <View style={[styles.chip, getOptionColors(palette, isSelected)]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText variant="chip" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: 4 },
  chip: {
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 999,
    borderWidth: 1,
  },
});
