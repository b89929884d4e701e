import { NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import type { Palette } from '../theme/palette';
import { usePalette } from '../theme/PaletteProvider';
import { FONT_FAMILIES } from '../theme/typography';

function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.isDark,
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.danger,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
    },
  };
}

export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
