import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import type { DocumentSearch } from '../../../jobs/reader/DocumentSearch';
import { CONTENT_COLUMN, GUTTER } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteProvider';
import { SnippetText } from './SnippetText';

interface MatchBannerProps {
  search: DocumentSearch;
  onPress(): void;
}

/** Quotes the active match above the page, because the native PDF view cannot mark it. */
export function MatchBanner({ search, onPress }: MatchBannerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const match = useSyncExternalStore(search.subscribe, () => search.getActiveMatch());
  if (!match) return null;
  return (
    <View
      style={[styles.banner, { backgroundColor: palette.surface, borderColor: palette.border }]}
    >
      <Touchable
        accessibilityHint={t('viewer.find.showAll')}
        onPress={onPress}
        style={styles.content}
      >
        <SnippetText {...match.snippet} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderTopWidth: 1, borderBottomWidth: 1 },
  // As high as two lines, so that the page does not move from one match to the next.
  content: {
    ...CONTENT_COLUMN,
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
});
