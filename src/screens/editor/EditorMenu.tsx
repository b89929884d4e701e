import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderInput from 'lucide-react-native/icons/folder-input';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import PaletteIcon from 'lucide-react-native/icons/palette';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share2 from 'lucide-react-native/icons/share-2';
import TextSearch from 'lucide-react-native/icons/text-search';
import Trash from 'lucide-react-native/icons/trash';
import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorSheet } from '../../components/notes/ColorSheet';
import { ExportSheet } from '../../components/notes/ExportSheet';
import { FolderSheet } from '../../components/notes/FolderSheet';
import { IconButton } from '../../components/controls/IconButton';
import type { MenuItem } from '../../components/controls/MenuRow';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { useNoteActions } from '../../hooks/useNoteActions';
import { useNoteCopyActions } from '../../hooks/useNoteCopyActions';
import { useFormatters } from '../../i18n/LocaleProvider';
import type { EditorConnection } from '../../webview/editor/EditorConnection';
import type { DraftSnapshot, NoteDraft } from './NoteDraft';

export type EditorSheet = 'menu' | 'color' | 'folder' | 'export' | 'history';

interface EditorMenuProps {
  draft: NoteDraft;
  fields: DraftSnapshot['fields'];
  connection: EditorConnection;
  openSheet: EditorSheet | null;
  onSheetChange(sheet: EditorSheet | null): void;
  onTogglePin(): void;
  onFind(): void;
}

// Keeps the history and its diff library out of the launch.
const VersionHistorySheet = lazy(async () => ({
  default: (await import('./versions/VersionHistorySheet')).VersionHistorySheet,
}));

/** The menu's button and its sheets. Changes go through the draft, the note's only writer. */
export function EditorMenu({
  draft,
  fields,
  connection,
  openSheet,
  onSheetChange,
  onTogglePin,
  onFind,
}: EditorMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteNotes } = useNoteActions();
  const { duplicateAsNewNote, sendNoteText } = useNoteCopyActions();
  const { formatDateTime } = useFormatters();

  function closeSheet(): void {
    onSheetChange(null);
  }

  async function deleteDraft(): Promise<void> {
    await draft.autosaver.flushChanges();
    if (draft.isStored()) {
      if (!(await deleteNotes([fields.id]))) return;
      draft.autosaver.stopSaving();
    }
    navigation.goBack();
  }

  async function openHistory(): Promise<void> {
    // Versions are written with the next save.
    await draft.autosaver.flushChanges();
    onSheetChange('history');
  }

  function formatDates(): string {
    return [
      t('editor.createdAt', { date: formatDateTime(fields.createdAt) }),
      t('editor.updatedAt', { date: formatDateTime(draft.getUpdatedAt()) }),
    ].join('\n');
  }

  const copyItems: MenuItem[] = [
    {
      icon: Copy,
      label: t('notes.duplicate'),
      onPress: () => duplicateAsNewNote(draft.buildNote()),
    },
    { icon: Share2, label: t('notes.sendAsText'), onPress: () => sendNoteText(draft.buildNote()) },
  ];
  const items: MenuItem[] = [
    { icon: TextSearch, label: t('editor.find.title'), onPress: onFind },
    { icon: PaletteIcon, label: t('notes.color'), onPress: () => onSheetChange('color') },
    { icon: FolderInput, label: t('folders.moveToFolder'), onPress: () => onSheetChange('folder') },
    {
      icon: fields.pinned ? PinOff : Pin,
      label: fields.pinned ? t('notes.unpin') : t('notes.pin'),
      onPress: onTogglePin,
    },
    ...(draft.isEmpty() ? [] : copyItems),
    { icon: FileUp, label: t('notes.export'), onPress: () => onSheetChange('export') },
    { icon: History, label: t('versions.title'), onPress: openHistory },
    { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: deleteDraft },
  ];

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.moreOptions')}
        onPress={() => onSheetChange('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={t('editor.menuTitle')}
          details={formatDates()}
          items={items}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'color' && (
        <ColorSheet
          colorIndex={fields.colorIndex}
          onSelect={(colorIndex) => draft.setProperties({ colorIndex })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'folder' && (
        <FolderSheet
          folderId={fields.folderId}
          onSelect={(folderId) => draft.setProperties({ folderId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'export' && <ExportSheet notes={[draft.buildNote()]} onClose={closeSheet} />}
      {openSheet === 'history' && (
        <Suspense>
          <VersionHistorySheet draft={draft} connection={connection} onClose={closeSheet} />
        </Suspense>
      )}
    </>
  );
}
