import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/windowLayout';
import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';

interface FilterLayoutProps {
  chips: ReactNode;
  /** The search field and the button beside it. */
  children: ReactNode;
}

/** A list's search and its chips, which share one row in a short window. */
export function FilterLayout({ chips, children }: FilterLayoutProps): ReactNode {
  const isOneRow = useIsShortWindow();
  return (
    <View style={[styles.bar, isOneRow && styles.row]}>
      <View style={[styles.search, isOneRow && styles.half]}>{children}</View>
      <View style={isOneRow && styles.half}>{chips}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN, rowGap: 4, paddingBottom: 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  search: { flexDirection: 'row', gap: 4, paddingLeft: GUTTER, paddingRight: 8 },
});
