import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SHADOWS } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: palette.surface, borderColor: palette.border },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 12, borderWidth: 1, padding: 12, boxShadow: SHADOWS.card },
});
