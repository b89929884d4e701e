import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEngine } from '../../hooks/EngineProvider';
import { useFolders } from '../../hooks/folderData';
import { CACHE_KEYS } from '../../hooks/queryCache';
import { useDevice, useStorage } from '../../hooks/services';
import { useShowToast } from '../../hooks/toasts';
import { useFileOpener } from '../../hooks/useFileOpener';
import { useHaptic } from '../../hooks/useHaptic';
import { useLastOptions } from '../../hooks/useLastOptions';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { describeError } from '../../i18n/describeError';
import type { NoteFileKind } from '../../jobs/noteExport/exportNotes';
import { getNoteTitle } from '../../notes/getNoteTitle';
import type { Note, OutputFile } from '../../records/records';
import { createUniqueFileName, removeExtension, sanitizeBaseName } from '../../utils/fileNames';
import { TimeSlicer } from '../../utils/TimeSlicer';
import { Button } from '../controls/Button';
import { ChoiceGroup } from '../controls/ChoiceGroup';
import { ErrorText } from '../display/ErrorText';
import { FileNameField } from '../files/FileNameField';
import { Sheet } from '../overlays/Sheet';
import { TaskDialog } from '../overlays/TaskDialog';

interface ExportSheetProps {
  /** Several notes are exported as one file, in this order. */
  notes: Note[];
  onClose(): void;
}

const NOTE_FILE_KINDS: NoteFileKind[] = ['pdf', 'txt', 'html', 'md'];

/** Returns `title` within the rules for file names, or an empty string. */
function suggestBaseName(title: string): string {
  // The longest extension leaves the least room.
  const baseName = sanitizeBaseName(title, 'html');
  return baseName && removeExtension(createUniqueFileName(baseName, 'html', []));
}

export function ExportSheet({ notes, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  const device = useDevice();
  const engine = useEngine();
  const showToast = useShowToast();
  const playHaptic = useHaptic();
  const { openFile, shareFile } = useFileOpener();
  const { lastOptions, rememberOptions } = useLastOptions('noteExport');
  const singleNote = notes.length === 1 ? notes[0] : undefined;
  const commonFolder = useFolders().data?.find(({ id }) =>
    notes.every(({ folderId }) => folderId === id),
  );
  const defaultName = singleNote
    ? suggestBaseName(getNoteTitle(singleNote)) || t('noteExport.defaultName')
    : suggestBaseName(commonFolder?.name ?? '') || t('noteExport.defaultNameForSeveral');
  const [kind, setKind] = useState(
    NOTE_FILE_KINDS.find((value) => value === lastOptions?.kind) ?? 'pdf',
  );
  const [typedName, setTypedName] = useState(defaultName);
  const [failure, setFailure] = useState<unknown>();
  const { task, runTask } = useTaskRunner();

  async function writeFile(signal: AbortSignal): Promise<OutputFile> {
    const { exportNotes } = await import('../../jobs/noteExport/exportNotes');
    const name = sanitizeBaseName(typedName, kind) === '' ? defaultName : typedName;
    return exportNotes(
      { notes, kind, name },
      { storage, device, engine, slicer: new TimeSlicer(signal) },
    );
  }

  function announceFile(file: OutputFile): void {
    playHaptic();
    rememberOptions({ kind });
    onClose();
    showToast({
      tone: 'success',
      message: t('noteExport.saved', { name: file.name }),
      actions: [
        { label: t('common.open'), onPress: () => openFile(file) },
        { label: t('common.share'), onPress: () => shareFile(file) },
      ],
    });
  }

  async function startExport(): Promise<void> {
    setFailure(undefined);
    const outcome = await runTask({
      run: ({ signal }) => writeFile(signal),
      changedKeys: [CACHE_KEYS.files],
    });
    if (outcome.status === 'done') announceFile(outcome.result);
    if (outcome.status === 'failed') setFailure(outcome.error);
  }

  function getFormatHelp(): string {
    const help = t(`noteExport.kinds.${kind}.help`);
    if (singleNote) return help;
    return kind === 'pdf' ? t('noteExport.helpForSeveral') : `${t('noteExport.oneFile')} ${help}`;
  }

  function closeUnlessExporting(): void {
    if (!task) onClose();
  }

  return (
    <Sheet
      title={
        singleNote
          ? t('noteExport.title')
          : t('noteExport.titleForSeveral', { count: notes.length })
      }
      onClose={closeUnlessExporting}
      hasUserInput={typedName !== defaultName}
    >
      <View style={styles.form}>
        <ChoiceGroup<NoteFileKind>
          label={t('noteExport.format')}
          options={NOTE_FILE_KINDS.map((value) => ({
            value,
            label: t(`noteExport.kinds.${value}.label`),
          }))}
          value={kind}
          onChange={setKind}
          help={getFormatHelp()}
        />
        <FileNameField
          extension={kind}
          defaultValue={defaultName}
          placeholder={defaultName}
          onChangeText={setTypedName}
          onSubmitEditing={startExport}
        />
        {failure !== undefined && <ErrorText message={describeError(failure, t)} />}
        <Button label={t('noteExport.submit')} isBusy={task !== undefined} onPress={startExport} />
      </View>
      {task && <TaskDialog title={t('noteExport.running')} task={task} isIndeterminate />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16 },
});
