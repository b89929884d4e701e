import FolderIcon from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/display/EmptyState';
import { ErrorState } from '../../components/display/ErrorState';
import { FolderNameDialog } from '../../components/notes/FolderNameDialog';
import { IconButton } from '../../components/controls/IconButton';
import type { MenuItem } from '../../components/controls/MenuRow';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SkeletonCards } from '../../components/display/SkeletonCards';
import { useDeleteFolder, useFolders } from '../../hooks/folderData';
import { useNoteListing } from '../../hooks/noteData';
import { useConfirmation } from '../../hooks/useConfirmation';
import type { Folder, Note } from '../../records/records';
import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { FolderRow } from './FolderRow';

type Overlay = { kind: 'menu'; folder: Folder } | { kind: 'name'; folder?: Folder };

function countNotesByFolder(notes: Note[]): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { folderId, deletedAt } of notes) {
    if (deletedAt === null) counts.set(folderId, (counts.get(folderId) ?? 0) + 1);
  }
  return counts;
}

export function FoldersScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: folders, error, refetch } = useFolders();
  const { data: listing } = useNoteListing();
  const deleteMutation = useDeleteFolder();
  const requestConfirmation = useConfirmation();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const noteCounts = useMemo(() => listing && countNotesByFolder(listing.notes), [listing]);

  function promptForName(folder?: Folder): void {
    setOverlay({ kind: 'name', folder });
  }

  function closeOverlay(): void {
    setOverlay(null);
  }

  async function confirmDeletion({ id, name }: Folder): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('folders.deleteTitle', { name }),
      message: t('folders.deleteMessage'),
      acceptLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  function buildMenuItems(folder: Folder): MenuItem[] {
    return [
      { label: t('common.rename'), icon: Pencil, onPress: () => promptForName(folder) },
      {
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => confirmDeletion(folder),
      },
    ];
  }

  function renderContent(): ReactNode {
    if (error) {
      return <ErrorState title={t('folders.loadFailedTitle')} error={error} onRetry={refetch} />;
    }
    if (!folders) return <SkeletonCards />;
    if (folders.length === 0) {
      return (
        <EmptyState
          icon={FolderIcon}
          title={t('folders.emptyTitle')}
          hint={t('folders.emptyHint')}
          action={{ label: t('folders.emptyAction'), onPress: () => promptForName() }}
        />
      );
    }
    return (
      <FlatList
        role="list"
        data={folders}
        renderItem={({ item: folder }) => (
          <FolderRow
            name={folder.name}
            noteCount={noteCounts && (noteCounts.get(folder.id) ?? 0)}
            onOpenMenu={() => setOverlay({ kind: 'menu', folder })}
          />
        )}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <ScreenLayout
      kind="stack"
      title={t('folders.title')}
      actions={
        <IconButton
          icon={FolderPlus}
          label={t('folders.newFolder')}
          onPress={() => promptForName()}
        />
      }
    >
      {renderContent()}
      {overlay?.kind === 'menu' && (
        <MenuSheet
          title={overlay.folder.name}
          items={buildMenuItems(overlay.folder)}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'name' && (
        <FolderNameDialog folder={overlay.folder} onSaved={closeOverlay} onCancel={closeOverlay} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingTop: 4 },
});
