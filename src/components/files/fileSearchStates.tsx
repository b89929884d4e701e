import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePendingFileCount } from '../../hooks/fileIndexData';
import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { EmptyState } from '../display/EmptyState';

/** Says that a search may be incomplete, for as long as it may. */
export function IndexingNotice(): ReactNode {
  const { t } = useTranslation();
  const count = usePendingFileCount();
  if (count === 0) return null;
  return (
    <AppText variant="help" color="secondaryText" style={styles.notice}>
      {t('files.stillReading', { count })}
    </AppText>
  );
}

export function NoMatchingFiles({
  action,
}: Pick<ComponentProps<typeof EmptyState>, 'action'>): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('files.noResultsTitle')}
      hint={t('files.noResultsHint')}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  notice: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingVertical: 4 },
});
