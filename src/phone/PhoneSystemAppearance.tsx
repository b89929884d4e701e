import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { Appearance } from 'react-native';

import type { SystemAppearanceProps } from '../device/device';
import { usePalette } from '../theme/PaletteProvider';

export function PhoneSystemAppearance({ theme }: SystemAppearanceProps): ReactElement {
  const palette = usePalette();
  const barContentStyle = palette.isDark ? 'light' : 'dark';

  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme), [theme]);
  // The window's own background shows while the screen rotates.
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette.page]);

  return (
    <>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
    </>
  );
}
