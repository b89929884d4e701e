import { useTranslation } from 'react-i18next';

import { DELETED_NOTE_RETENTION_DAYS, type Note } from '../records/records';
import { useNoteBatch } from './noteBatches';
import { useEraseNotes, useSaveNotes } from './noteData';
import { useShowToast } from './toasts';
import { useConfirmation } from './useConfirmation';
import { useHaptic } from './useHaptic';

type NoteChanges = Partial<Pick<Note, 'pinned' | 'colorIndex' | 'folderId' | 'deletedAt'>>;

/** Each action resolves with whether it was carried out. None rejects or changes `updatedAt`. */
interface NoteActions {
  setPinned(ids: string[], pinned: boolean): Promise<boolean>;
  setColor(ids: string[], colorIndex: number | null): Promise<boolean>;
  moveToFolder(ids: string[], folderId: string | null): Promise<boolean>;
  /** Asks first, moves the notes to Recently deleted and offers Undo. */
  deleteNotes(ids: string[]): Promise<boolean>;
  recoverNotes(ids: string[]): Promise<boolean>;
  /** Asks first, then erases the notes permanently. */
  eraseNotes(ids: string[]): Promise<boolean>;
}

export function useNoteActions(): NoteActions {
  const { t } = useTranslation();
  const runBatch = useNoteBatch();
  const saveMutation = useSaveNotes();
  const eraseMutation = useEraseNotes();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const playHaptic = useHaptic();

  function applyChanges(ids: string[], changes: NoteChanges): Promise<boolean> {
    return runBatch(ids, (notes) =>
      saveMutation.mutateAsync(notes.map((note) => ({ ...note, ...changes }))),
    );
  }

  function setPinned(ids: string[], pinned: boolean): Promise<boolean> {
    playHaptic();
    return applyChanges(ids, { pinned });
  }

  async function recoverNotes(ids: string[]): Promise<boolean> {
    if (!(await applyChanges(ids, { deletedAt: null }))) return false;
    showToast({ tone: 'success', message: t('notes.restored', { count: ids.length }) });
    return true;
  }

  async function deleteNotes(ids: string[]): Promise<boolean> {
    const count = ids.length;
    const isConfirmed = await requestConfirmation({
      title: t('notes.deleteTitle', { count }),
      message: t('notes.deleteMessage', { count, days: DELETED_NOTE_RETENTION_DAYS }),
      acceptLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    if (!(await applyChanges(ids, { deletedAt: new Date().toISOString() }))) return false;
    showToast({
      tone: 'success',
      message: t('notes.deleted', { count }),
      actions: [{ label: t('common.undo'), onPress: () => recoverNotes(ids) }],
    });
    return true;
  }

  async function eraseNotes(ids: string[]): Promise<boolean> {
    const count = ids.length;
    const isConfirmed = await requestConfirmation({
      title: t('recentlyDeleted.eraseTitle', { count }),
      message: t('recentlyDeleted.eraseMessage', { count }),
      acceptLabel: t('recentlyDeleted.erase'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    // A restore that was still being written when `ids` were listed may have finished since.
    const isErased = await runBatch(ids, (notes) =>
      eraseMutation.mutateAsync(notes.filter((note) => note.deletedAt).map((note) => note.id)),
    );
    if (isErased) showToast({ tone: 'success', message: t('recentlyDeleted.erased', { count }) });
    return isErased;
  }

  return {
    setPinned,
    setColor: (ids, colorIndex) => applyChanges(ids, { colorIndex }),
    moveToFolder: (ids, folderId) => applyChanges(ids, { folderId }),
    deleteNotes,
    recoverNotes,
    eraseNotes,
  };
}
