import FolderOpen from 'lucide-react-native/icons/folder-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/display/EmptyState';
import type { PickAction } from '../../hooks/usePickAction';

interface EmptyNoteListProps {
  /** Whether there are notes that the filters hide. */
  hasNotes: boolean;
  /** Whether a query or a colour filter is set. */
  isSearching: boolean;
  restoreAction: PickAction;
  importAction: PickAction;
  onCreate(): void;
  onClearFilters(): void;
}

export function EmptyNoteList({
  hasNotes,
  isSearching,
  restoreAction,
  importAction,
  onCreate,
  onClearFilters,
}: EmptyNoteListProps): ReactNode {
  const { t } = useTranslation();

  if (hasNotes && isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('notes.noResultsTitle')}
        hint={t('notes.noResultsHint')}
        action={{ label: t('notes.clearFilters'), onPress: onClearFilters }}
      />
    );
  }

  return (
    <EmptyState
      icon={hasNotes ? FolderOpen : NotebookPen}
      title={t(hasNotes ? 'notes.emptyFolderTitle' : 'notes.emptyTitle')}
      hint={t(hasNotes ? 'notes.emptyFolderHint' : 'notes.emptyHint')}
      action={{ label: t('notes.emptyAction'), onPress: onCreate }}
    >
      {!hasNotes && (
        <View style={styles.transferActions}>
          <Button
            variant="text"
            label={t('transfer.restore.label')}
            isBusy={restoreAction.isPending}
            disabled={importAction.isPending}
            onPress={restoreAction.start}
          />
          <Button
            variant="text"
            label={t('transfer.import.label')}
            isBusy={importAction.isPending}
            disabled={restoreAction.isPending}
            onPress={importAction.start}
          />
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  transferActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'stretch',
  },
});
