import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { AppText } from '../../components/display/AppText';
import { EmptyState } from '../../components/display/EmptyState';
import { ErrorState } from '../../components/display/ErrorState';
import { SkeletonCards } from '../../components/display/SkeletonCards';
import { Card } from '../../components/layout/Card';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useErrorLog, useErrorLogSharing } from '../../hooks/errorLogData';
import { useFormatters } from '../../i18n/LocaleProvider';
import { CARD_GAP, CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import type { ErrorLogEntry } from '../../utils/errorLog/errorLog';
import { formatErrorChain } from '../../utils/errorLog/formatErrorLog';

function EntryCard({ loggedAt, source, errors }: ErrorLogEntry): ReactNode {
  const { formatDateTime } = useFormatters();
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <AppText variant="label">{source}</AppText>
        <AppText variant="help" color="secondaryText">
          {formatDateTime(loggedAt)}
        </AppText>
      </View>
      {errors.length > 0 && (
        <AppText variant="help" color="secondaryText" selectable>
          {formatErrorChain(errors)}
        </AppText>
      )}
    </Card>
  );
}

function EntryList({ entries }: { entries: ErrorLogEntry[] }): ReactNode {
  const { t } = useTranslation();
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('errorLog.emptyTitle')}
        hint={t('errorLog.emptyHint')}
      />
    );
  }
  return (
    <FlatList
      tabIndex={0}
      data={entries.toReversed()}
      renderItem={({ item }) => <EntryCard {...item} />}
      ListHeaderComponent={<AppText color="secondaryText">{t('errorLog.help')}</AppText>}
      contentContainerStyle={styles.content}
    />
  );
}

export function ErrorLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: entries, isPending, error, refetch } = useErrorLog();
  const shareEntries = useErrorLogSharing();

  return (
    <ScreenLayout
      kind="stack"
      title={t('errorLog.title')}
      actions={
        entries !== undefined &&
        entries.length > 0 && (
          <IconButton
            icon={Share2}
            label={t('errorLog.share')}
            onPress={() => shareEntries(entries)}
          />
        )
      }
    >
      {isPending && <SkeletonCards />}
      {error && (
        <ErrorState title={t('errorLog.loadFailedTitle')} error={error} onRetry={refetch} />
      )}
      {entries && <EntryList entries={entries} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: CARD_GAP, padding: GUTTER, paddingTop: 4 },
  card: { gap: 4 },
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
