import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';

interface ActionBannerProps {
  message: string;
  action: { label: string; onPress(): void };
}

export function ActionBanner({ message, action }: ActionBannerProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={{ backgroundColor: palette.accentTint }}>
      <View style={styles.row}>
        <AppText style={styles.text}>{message}</AppText>
        <Button variant="text" {...action} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  text: { flex: 1, paddingVertical: 4 },
  button: { maxWidth: '60%' },
});
