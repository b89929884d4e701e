import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useToastClearance } from '../../hooks/toasts';
import { CONTENT_COLUMN } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';

interface BottomBarProps {
  /** Has no fill or border, as suits a bar that does not span the window. */
  isPlain?: boolean;
  children: ReactNode;
}

/** A bar at the bottom of a screen or pane. Toasts stay clear of it. */
export function BottomBar({ isPlain = false, children }: BottomBarProps): ReactNode {
  const palette = usePalette();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={
        !isPlain && {
          backgroundColor: palette.surface,
          borderColor: palette.border,
          borderTopWidth: 1,
        }
      }
    >
      <View style={CONTENT_COLUMN}>{children}</View>
    </View>
  );
}
