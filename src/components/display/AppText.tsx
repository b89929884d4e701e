import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return <Text {...textProps} style={[TEXT_STYLES[variant], { color: palette[color] }, style]} />;
}
