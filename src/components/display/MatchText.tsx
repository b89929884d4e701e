import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { usePalette } from '../../theme/PaletteProvider';
import { FONT_FAMILIES } from '../../theme/typography';

/** A search match inside an `AppText`. */
export function MatchText({ children }: { children: string }): ReactNode {
  const palette = usePalette();
  return (
    <Text style={[styles.match, { color: palette.warning, backgroundColor: palette.warningTint }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ match: { fontFamily: FONT_FAMILIES.semiBold } });
