import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '../records/records';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

interface PaletteProviderProps {
  theme: Settings['theme'];
  children: ReactNode;
}

const PaletteContext = createContext(LIGHT_PALETTE);

export function PaletteProvider({ theme, children }: PaletteProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  return <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
