import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { EmptyState } from '../../../components/display/EmptyState';
import { ErrorState } from '../../../components/display/ErrorState';
import { Spinner } from '../../../components/display/Spinner';
import { Sheet } from '../../../components/overlays/Sheet';
import {
  useClearNoteVersions,
  useNoteVersions,
  type VersionLocation,
} from '../../../hooks/noteVersionData';
import { useShowError, useShowToast } from '../../../hooks/toasts';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useNoteCopyActions } from '../../../hooks/useNoteCopyActions';
import { useFormatters } from '../../../i18n/LocaleProvider';
import {
  DAILY_VERSION_DAYS,
  MAX_NOTE_HISTORY_BYTES,
  type NoteVersion,
} from '../../../records/noteVersion';
import { CARD_GAP, GUTTER } from '../../../theme/metrics';
import type { EditorConnection } from '../../../webview/editor/EditorConnection';
import type { NoteDraft } from '../NoteDraft';
import { VersionRow } from './VersionRow';
import { VersionSheet } from './VersionSheet';

interface VersionHistorySheetProps {
  draft: NoteDraft;
  connection: EditorConnection;
  onClose(): void;
}

export function VersionHistorySheet({
  draft,
  connection,
  onClose,
}: VersionHistorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const showToast = useShowToast();
  const showError = useShowError();
  const requestConfirmation = useConfirmation();
  const { duplicateAsNewNote } = useNoteCopyActions();
  const [note] = useState(() => draft.buildNote());
  const { data: entries, error, refetch } = useNoteVersions(note.id);
  const { mutateAsync: clearVersions } = useClearNoteVersions(note.id);
  const [openLocation, setOpenLocation] = useState<VersionLocation | null>(null);

  async function restoreVersion(version: NoteVersion): Promise<void> {
    await draft.restoreVersion(version);
    connection.sendRequest({
      type: 'replaceNote',
      lines: draft.getSnapshot().lines,
      oldTitle: note.title,
      newTitle: version.title,
    });
    onClose();
    showToast({ tone: 'success', message: t('versions.restored') });
  }

  function copyVersion(version: NoteVersion): Promise<void> {
    onClose();
    return duplicateAsNewNote({ ...note, ...version });
  }

  async function confirmClearing(count: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('versions.clearTitle'),
      message: t('versions.clearMessage', { count }),
      acceptLabel: t('recentlyDeleted.erase'),
      isDestructive: true,
    });
    if (isConfirmed) await clearVersions();
  }

  function renderContent(): ReactNode {
    if (error)
      return <ErrorState title={t('versions.loadFailed')} error={error} onRetry={refetch} />;
    if (!entries) return <Spinner label={t('common.loading')} style={styles.spinner} />;
    if (entries.length === 0) {
      return (
        <EmptyState
          icon={History}
          title={t('versions.emptyTitle')}
          hint={t('versions.emptyHint')}
        />
      );
    }
    return (
      <FlatList
        data={entries}
        windowSize={3}
        renderItem={({ item: entry, index }) => {
          const location = { note, entry, nextEntry: entries[index - 1] };
          return <VersionRow location={location} onPress={() => setOpenLocation(location)} />;
        }}
        ListHeaderComponent={
          <AppText variant="help" color="secondaryText">
            {t('versions.hint')}
          </AppText>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <AppText variant="help" color="secondaryText">
              {t('versions.retention', {
                days: DAILY_VERSION_DAYS,
                size: formatFileSize(MAX_NOTE_HISTORY_BYTES),
              })}
            </AppText>
            <Button
              variant="dangerOutline"
              label={t('versions.clear')}
              onPress={() => confirmClearing(entries.length).catch(showError)}
            />
          </View>
        }
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <>
      <Sheet title={t('versions.title')} hasOwnScroll isFullHeight onClose={onClose}>
        {renderContent()}
      </Sheet>
      {openLocation && (
        <VersionSheet
          location={openLocation}
          onRestore={(version) => restoreVersion(version).catch(showError)}
          onCopy={copyVersion}
          onClose={() => setOpenLocation(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 48 },
  list: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  footer: { gap: 16, paddingTop: 4 },
});
