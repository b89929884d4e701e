import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/display/EmptyState';
import { ErrorState } from '../../components/display/ErrorState';
import type { MenuItem } from '../../components/controls/MenuRow';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { NoteSummaryCard } from '../../components/notes/NoteSummaryCard';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SkeletonCards } from '../../components/display/SkeletonCards';
import { useNoteListing } from '../../hooks/noteData';
import { useNoteActions } from '../../hooks/useNoteActions';
import { getNoteTitle } from '../../notes/getNoteTitle';
import { DELETED_NOTE_RETENTION_DAYS } from '../../records/records';
import { CARD_GAP, CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { listDeletedNotes } from './listDeletedNotes';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: listing, error, refetch } = useNoteListing();
  const { recoverNotes, eraseNotes } = useNoteActions();
  const [openedAtMs] = useState(Date.now);
  const [menuNoteId, setMenuNoteId] = useState<string | null>(null);
  const rows = useMemo(
    () => listDeletedNotes(listing?.notes ?? [], openedAtMs),
    [listing, openedAtMs],
  );
  const allIds = rows.map(({ note }) => note.id);
  const menuNote = rows.find(({ note }) => note.id === menuNoteId)?.note;
  const retentionHint = t('recentlyDeleted.retention', { days: DELETED_NOTE_RETENTION_DAYS });

  function buildMenuItems(ids: string[]): MenuItem[] {
    return [
      { label: t('recentlyDeleted.restore'), icon: RotateCcw, onPress: () => recoverNotes(ids) },
      {
        label: t('recentlyDeleted.eraseNow'),
        icon: Trash,
        isDestructive: true,
        onPress: () => eraseNotes(ids),
      },
    ];
  }

  function renderContent(): ReactNode {
    if (error)
      return <ErrorState title={t('notes.loadFailedTitle')} error={error} onRetry={refetch} />;
    if (!listing) return <SkeletonCards />;
    if (rows.length === 0) {
      return (
        <EmptyState icon={Trash} title={t('recentlyDeleted.emptyTitle')} hint={retentionHint} />
      );
    }
    return (
      <FlatList
        data={rows}
        keyExtractor={({ note }) => note.id}
        ListHeaderComponent={
          <AppText variant="help" color="secondaryText" style={styles.row}>
            {retentionHint}
          </AppText>
        }
        renderItem={({ item: { note, daysLeft } }) => (
          <View style={styles.row}>
            <NoteSummaryCard
              note={note}
              caption={t('recentlyDeleted.daysLeft', { count: daysLeft })}
              onPress={setMenuNoteId}
              onOpenMenu={setMenuNoteId}
            />
          </View>
        )}
      />
    );
  }

  const footer = rows.length > 0 && (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        label={t('recentlyDeleted.restoreAll')}
        onPress={() => recoverNotes(allIds)}
        style={styles.footerButton}
      />
      <Button
        variant="dangerOutline"
        label={t('recentlyDeleted.eraseAll')}
        onPress={() => eraseNotes(allIds)}
        style={styles.footerButton}
      />
    </View>
  );

  return (
    <ScreenLayout kind="stack" title={t('recentlyDeleted.title')} footer={footer}>
      {renderContent()}
      {menuNote && (
        <MenuSheet
          title={getNoteTitle(menuNote) || t('notes.untitled')}
          items={buildMenuItems([menuNote.id])}
          onClose={() => setMenuNoteId(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  footerButton: { flexGrow: 1 },
});
