import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface LabeledIconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: LucideIcon;
  label: string;
  isSelected?: boolean;
}

// Several labels share one row.
const MAX_LABEL_SCALE = 1.2;

/** An icon above its label, for a row of tools. */
export function LabeledIconButton({
  icon,
  label,
  isSelected,
  ...touchableProps
}: LabeledIconButtonProps): ReactNode {
  const palette = usePalette();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      {...touchableProps}
      accessibilityState={{ selected: isSelected }}
      style={[styles.button, isSelected && { backgroundColor: palette.accentTint }]}
    >
      <Icon icon={icon} size={22} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    marginBottom: 4,
    paddingVertical: 4,
    borderRadius: 8,
  },
});
