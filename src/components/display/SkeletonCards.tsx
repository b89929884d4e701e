import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { Card } from '../layout/Card';

const TITLE_WIDTHS = ['55%', '40%', '65%', '35%', '50%'] as const;

export function SkeletonCards(): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().border;

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <View style={[styles.title, { width, backgroundColor }]} />
          <View style={[styles.line, { backgroundColor }]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    ...CONTENT_COLUMN,
    flex: 1,
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    overflow: 'hidden',
  },
  card: { gap: 12, paddingVertical: 16 },
  title: { height: 16, borderRadius: 4 },
  line: { width: '85%', height: 12, borderRadius: 4, opacity: 0.6 },
});
