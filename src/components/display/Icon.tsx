import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 24,
  color = 'text',
  strokeWidth = 1.75,
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
