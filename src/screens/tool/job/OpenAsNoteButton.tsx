import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { useSaveNotes } from '../../../hooks/noteData';
import { useDevice } from '../../../hooks/services';
import { useShowError } from '../../../hooks/toasts';
import { serializeNoteBody } from '../../../notes/serializeNote';
import { createEmptyNote } from '../../../records/createEmptyNote';
import type { InputFile } from '../../../transfer/inputFile';
import { TimeSlicer } from '../../../utils/TimeSlicer';

interface OpenAsNoteButtonProps {
  variant: 'primary' | 'secondary';
  openTextFile(): Promise<InputFile>;
}

/** Imports a job's text as a new note, and opens it. */
export function OpenAsNoteButton({ variant, openTextFile }: OpenAsNoteButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useDevice();
  const saveNotes = useSaveNotes();
  const showError = useShowError();

  async function createNote(): Promise<string> {
    const { readNoteFile } = await import('../../../transfer/import/importFormats');
    const { title, tree } = await readNoteFile(await openTextFile(), new TimeSlicer());
    const note = { ...createEmptyNote(createId(), null), title, ...serializeNoteBody(tree) };
    await saveNotes.mutateAsync([note]);
    return note.id;
  }
  const creation = useMutation({ mutationFn: createNote, onError: showError });

  return (
    <Button
      variant={variant}
      icon={NotebookPen}
      label={t('tools.toText.openAsNote')}
      isBusy={creation.isPending}
      onPress={() =>
        creation.mutate(undefined, {
          onSuccess: (noteId) => navigation.navigate('Editor', { noteId }),
        })
      }
    />
  );
}
