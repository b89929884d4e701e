import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Touchable, type TouchableProps } from '../../components/controls/Touchable';
import { usePalette } from '../../theme/PaletteProvider';

interface ToolbarButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  /** Shown if there is no `icon`, and always the accessible name. */
  label: string;
  icon?: LucideIcon;
  isActive?: boolean;
}

// The eight buttons of the main row fit from this window width.
const FULL_ROW_WIDTH = 360;

export function ToolbarButton({
  label,
  icon,
  isActive = false,
  ...touchableProps
}: ToolbarButtonProps): ReactNode {
  const palette = usePalette();
  const isRowScrollable = useWindowDimensions().width < FULL_ROW_WIDTH;
  const color = isActive ? 'accent' : 'text';
  return (
    <Touchable
      isRepeatable
      {...touchableProps}
      aria-label={label}
      style={[
        styles.button,
        isRowScrollable && styles.wide,
        isActive && { backgroundColor: palette.accentTint },
      ]}
    >
      {icon ? (
        <Icon icon={icon} size={20} color={color} strokeWidth={isActive ? 2.5 : 2} />
      ) : (
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 8,
  },
  // Cuts an icon at the edge of the screen, which shows that the row scrolls.
  wide: { minWidth: 48 },
});
