import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { useSaveNotes } from '../../../hooks/noteData';
import { useDevice, useStorage } from '../../../hooks/services';
import { useShowError } from '../../../hooks/toasts';
import { formatPageRanges } from '../../../jobs/pageRanges';
import type { JobResult } from '../../../jobs/runJob';
import { serializeNoteBody } from '../../../notes/serializeNote';
import { createEmptyNote } from '../../../records/createEmptyNote';
import { requireValue } from '../../../utils/requireValue';
import { TimeSlicer } from '../../../utils/TimeSlicer';
import { Notice } from '../Notice';

export function TextResult({ files, summary }: JobResult<'toText'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const { createId, fileSystem } = useDevice();
  const saveNotes = useSaveNotes();
  const showError = useShowError();
  const { unreadPageIndexes } = summary;
  const unreadPages = {
    count: unreadPageIndexes.length,
    pages: formatPageRanges(unreadPageIndexes),
  };

  async function openAsNote(): Promise<void> {
    const file = requireValue(files[0], 'files[0]');
    const { readNoteFile } = await import('../../../transfer/import/importFormats');
    const source = await fileSystem.openSource(storage.getFileUri(file));
    const { title, tree } = await readNoteFile(
      { name: file.name, size: source.size, readBytes: () => source.read(0, source.size) },
      new TimeSlicer(),
    );
    const note = { ...createEmptyNote(createId(), null), title, ...serializeNoteBody(tree) };
    await saveNotes.mutateAsync([note]);
    navigation.navigate('Editor', { noteId: note.id });
  }

  return (
    <>
      {unreadPages.count > 0 && (
        <Notice tone="warning" message={t('tools.toText.unread', unreadPages)} />
      )}
      <Button
        icon={NotebookPen}
        label={t('tools.toText.openAsNote')}
        onPress={() => openAsNote().catch(showError)}
      />
    </>
  );
}
