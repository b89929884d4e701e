import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { SearchState } from '../../../jobs/reader/DocumentSearch';
import { GUTTER } from '../../../theme/metrics';

interface SearchStatusProps {
  state: SearchState;
  pageCount: number;
}

export function SearchStatus({ state, pageCount }: SearchStatusProps): ReactNode {
  const { status, matches, searchedPageCount, damagedPageCount } = state;
  const { t } = useTranslation();
  const countKey =
    status === 'limitReached' ? 'viewer.find.firstMatches' : 'viewer.find.matchCount';
  const matchCount = t(countKey, { count: matches.length, total: matches.length });

  useAnnouncement(status === 'searching' ? undefined : matchCount);

  return (
    <View style={styles.row}>
      <AppText variant="chip">{matchCount}</AppText>
      {status === 'searching' && (
        <AppText variant="help" color="secondaryText" style={styles.progress}>
          {t('viewer.find.progress', { page: Math.max(1, searchedPageCount), total: pageCount })}
        </AppText>
      )}
      {status !== 'searching' && damagedPageCount > 0 && (
        <AppText variant="help" color="warning">
          {t('viewer.find.damagedPages', { count: damagedPageCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  progress: { fontVariant: ['tabular-nums'] },
});
