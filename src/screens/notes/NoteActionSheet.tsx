import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Palette from 'lucide-react-native/icons/palette';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share2 from 'lucide-react-native/icons/share-2';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorSheet } from '../../components/notes/ColorSheet';
import { ExportSheet } from '../../components/notes/ExportSheet';
import { FolderSheet } from '../../components/notes/FolderSheet';
import type { MenuItem } from '../../components/controls/MenuRow';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import { useNoteActions } from '../../hooks/useNoteActions';
import { useNoteCopyActions } from '../../hooks/useNoteCopyActions';
import { getNoteTitle } from '../../notes/getNoteTitle';
import type { Note } from '../../records/records';
import { getCommonValue } from './noteSelectors';

export interface NoteSheetRequest {
  kind: 'menu' | 'color' | 'folder' | 'export';
  /** The menu is for one note. */
  ids: string[];
}

interface NoteActionSheetProps {
  kind: NoteSheetRequest['kind'];
  notes: Note[];
  selection: MultiSelection;
  /** Opens another sheet, or closes this one with null. */
  onChange(request: NoteSheetRequest | null): void;
}

/** A note's menu, and the sheets that the menu and the selection bar lead to. */
export function NoteActionSheet({
  kind,
  notes,
  selection,
  onChange,
}: NoteActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { setPinned, setColor, moveToFolder, deleteNotes } = useNoteActions();
  const { duplicateAsNewNote, sendNoteText } = useNoteCopyActions();
  const ids = notes.map((note) => note.id);
  const [firstNote] = notes;

  function openSheet(nextKind: NoteSheetRequest['kind']): void {
    onChange({ kind: nextKind, ids });
  }

  function closeSheet(): void {
    onChange(null);
  }

  async function endSelectionOnSuccess(action: Promise<boolean>): Promise<void> {
    if (await action) selection.endSelection();
  }

  function buildMenuItems(note: Note): MenuItem[] {
    const { pinned } = note;
    return [
      {
        label: t(pinned ? 'notes.unpin' : 'notes.pin'),
        icon: pinned ? PinOff : Pin,
        onPress: () => setPinned(ids, !pinned),
      },
      { label: t('notes.color'), icon: Palette, onPress: () => openSheet('color') },
      { label: t('folders.moveToFolder'), icon: FolderInput, onPress: () => openSheet('folder') },
      { label: t('notes.duplicate'), icon: Copy, onPress: () => duplicateAsNewNote(note) },
      { label: t('notes.sendAsText'), icon: Share2, onPress: () => sendNoteText(note) },
      { label: t('notes.export'), icon: FileUp, onPress: () => openSheet('export') },
      { label: t('common.select'), icon: SquareCheck, onPress: () => selection.selectIds(ids) },
      {
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => deleteNotes(ids),
      },
    ];
  }

  if (!firstNote) return null;
  switch (kind) {
    case 'menu':
      return (
        <MenuSheet
          title={getNoteTitle(firstNote) || t('notes.untitled')}
          items={buildMenuItems(firstNote)}
          onClose={closeSheet}
        />
      );
    case 'color':
      return (
        <ColorSheet
          colorIndex={getCommonValue(notes, 'colorIndex')}
          onSelect={(colorIndex) => endSelectionOnSuccess(setColor(ids, colorIndex))}
          onClose={closeSheet}
        />
      );
    case 'folder':
      return (
        <FolderSheet
          folderId={getCommonValue(notes, 'folderId')}
          onSelect={(folderId) => endSelectionOnSuccess(moveToFolder(ids, folderId))}
          onClose={closeSheet}
        />
      );
    case 'export':
      return <ExportSheet notes={notes} onClose={closeSheet} />;
  }
}
