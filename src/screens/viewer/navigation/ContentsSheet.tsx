import { useQuery } from '@tanstack/react-query';
import List from 'lucide-react-native/icons/list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { EmptyState } from '../../../components/display/EmptyState';
import { ErrorState } from '../../../components/display/ErrorState';
import { Spinner } from '../../../components/display/Spinner';
import { CACHE_KEYS } from '../../../hooks/queryCache';
import { findCurrentEntryIndex } from '../../../jobs/reader/findCurrentEntryIndex';
import { getPageLabel } from '../../../jobs/reader/pageLabels';
import type { OutlineEntry } from '../../../pdf/renderer';
import { GUTTER } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteProvider';
import { TEXT_STYLES } from '../../../theme/typography';
import { TallSheet } from '../TallSheet';
import type { PageListProps } from './pageListProps';
import { useFixedRowLayout } from './useFixedRowLayout';

interface ContentsSheetProps extends PageListProps {
  onShowPages(): void;
}

const INDENT_WIDTH = 16;
const MAX_INDENT_DEPTH = 4;
const TITLE_LINE_COUNT = 2;
const ROW_PADDING = 8;

function EntryList({
  entries,
  reader,
  currentPageIndex,
  onSelect,
  onClose,
}: PageListProps & { entries: OutlineEntry[] }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const height = TEXT_STYLES.body.lineHeight * TITLE_LINE_COUNT * fontScale + ROW_PADDING;
  const currentIndex = findCurrentEntryIndex(entries, currentPageIndex);
  const layoutProps = useFixedRowLayout(entries.length, height, currentIndex);

  function renderEntry(
    { title, depth, pageIndex }: OutlineEntry,
    isCurrent: boolean,
  ): ReactElement {
    const label = getPageLabel(reader.pageLabels, pageIndex);
    const paddingLeft = GUTTER + Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
    return (
      <Touchable
        aria-label={`${title}, ${t('viewer.page', { label })}`}
        accessibilityState={{ selected: isCurrent }}
        onPress={() => {
          onSelect(pageIndex);
          onClose();
        }}
        style={[
          styles.row,
          { height, paddingLeft },
          isCurrent && { backgroundColor: palette.accentTint },
        ]}
      >
        <AppText
          variant={depth === 0 ? 'label' : 'body'}
          color={isCurrent ? 'accent' : 'text'}
          numberOfLines={TITLE_LINE_COUNT}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          variant="help"
          color={isCurrent ? 'accent' : 'secondaryText'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FlatList
      data={entries}
      renderItem={({ item, index }) => renderEntry(item, index === currentIndex)}
      initialNumToRender={20}
      windowSize={5}
      {...layoutProps}
    />
  );
}

export function ContentsSheet({ onShowPages, ...listProps }: ContentsSheetProps): ReactNode {
  const { reader, onClose } = listProps;
  const { t } = useTranslation();
  const {
    data: entries,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: [...CACHE_KEYS.viewer, reader.id, 'outline'],
    queryFn: async () => (await reader.pdf.getDocument()).readOutline(),
    gcTime: 0,
  });

  return (
    <TallSheet title={t('viewer.contents.title')} onClose={onClose}>
      {isPending && <Spinner label={t('common.loading')} style={StyleSheet.absoluteFill} />}
      {error && (
        <ErrorState title={t('viewer.contents.failedTitle')} error={error} onRetry={refetch} />
      )}
      {entries?.length === 0 && (
        <EmptyState
          icon={List}
          title={t('viewer.contents.emptyTitle')}
          hint={t('viewer.contents.emptyHint')}
          action={{ label: t('viewer.contents.showPages'), onPress: onShowPages }}
        />
      )}
      {entries && entries.length > 0 && <EntryList entries={entries} {...listProps} />}
    </TallSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: GUTTER },
  title: { flex: 1 },
  label: { maxWidth: '25%', fontVariant: ['tabular-nums'] },
});
