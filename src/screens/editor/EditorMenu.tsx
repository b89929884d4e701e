import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileOutput from 'lucide-react-native/icons/file-output';
import FolderInput from 'lucide-react-native/icons/folder-input';
import PaletteIcon from 'lucide-react-native/icons/palette';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import TextSearch from 'lucide-react-native/icons/text-search';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorSheet } from '../../components/notes/ColorSheet';
import { ExportSheet } from '../../components/notes/ExportSheet';
import { FolderSheet } from '../../components/notes/FolderSheet';
import { IconButton } from '../../components/controls/IconButton';
import type { MenuItem } from '../../components/controls/MenuRow';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { useHaptic } from '../../hooks/useHaptic';
import { useNoteActions } from '../../hooks/useNoteActions';
import type { EditorConnection } from '../../webview/editor/EditorConnection';
import type { DraftSnapshot, NoteDraft } from './NoteDraft';

interface EditorMenuProps {
  draft: NoteDraft;
  fields: DraftSnapshot['fields'];
  connection: EditorConnection;
  onFind(): void;
}

/** The menu's button and its sheets. Changes go through the draft, the note's only writer. */
export function EditorMenu({ draft, fields, connection, onFind }: EditorMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playHaptic = useHaptic();
  const { deleteNotes } = useNoteActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'color' | 'folder' | 'export' | null>(null);

  function openMenu(): void {
    // Keyboard.dismiss closes only the keyboard of a TextInput.
    connection.blurBody();
    setOpenSheet('menu');
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function togglePinned(): void {
    playHaptic();
    draft.setProperties({ pinned: !fields.pinned });
  }

  async function deleteDraft(): Promise<void> {
    await draft.autosaver.flushChanges();
    if (draft.isStored()) {
      if (!(await deleteNotes([fields.id]))) return;
      draft.autosaver.stopSaving();
    }
    navigation.goBack();
  }

  const items: MenuItem[] = [
    { icon: TextSearch, label: t('editor.find.title'), onPress: onFind },
    { icon: PaletteIcon, label: t('notes.color'), onPress: () => setOpenSheet('color') },
    { icon: FolderInput, label: t('folders.moveToFolder'), onPress: () => setOpenSheet('folder') },
    {
      icon: fields.pinned ? PinOff : Pin,
      label: fields.pinned ? t('notes.unpin') : t('notes.pin'),
      onPress: togglePinned,
    },
    { icon: FileOutput, label: t('notes.export'), onPress: () => setOpenSheet('export') },
    { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: deleteDraft },
  ];

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('common.moreOptions')} onPress={openMenu} />
      {openSheet === 'menu' && (
        <MenuSheet title={t('editor.menuTitle')} items={items} onClose={closeSheet} />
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
    </>
  );
}
