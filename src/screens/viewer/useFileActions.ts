import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEngine } from '../../hooks/EngineProvider';
import { CACHE_KEYS } from '../../hooks/queryCache';
import { useDevice, useStorage } from '../../hooks/services';
import { useShowError, useShowToast } from '../../hooks/toasts';
import { useTaskRunner, type RunningTask } from '../../hooks/useTaskRunner';
import { keepPickedFile, writeUnlockedCopy } from '../../jobs/reader/fileCopies';
import type { FileReference } from '../../storage/createFileReference';
import { sanitizeFileName } from '../../utils/fileNames';
import { useDeletionOnUnmount } from './useDeletionOnUnmount';

export interface FileActions {
  task: RunningTask | undefined;
  /** The id of the copy that `keepFile` has made. */
  keptFileId: string | undefined;
  /** Undefined if the file is in Files. */
  keepFile: (() => Promise<void>) | undefined;
  printFile(): Promise<void>;
}

export function useFileActions(file: FileReference, isPicked: boolean): FileActions {
  const { t } = useTranslation();
  const storage = useStorage();
  const engine = useEngine();
  const { fileSystem, printer, createId } = useDevice();
  const showToast = useShowToast();
  const showError = useShowError();
  const { task, runTask } = useTaskRunner();
  const [keptFileId, setKeptFileId] = useState<string>();
  const [printDirectory] = useState(() => `printing/${createId()}`);

  // Android reads the file for as long as its print dialog is open, and does not say when it closes.
  useDeletionOnUnmount(fileSystem.resolveUri('cache', printDirectory));

  async function keepFile(): Promise<void> {
    const outcome = await runTask({
      run: (context) => keepPickedFile(file, storage, { ...context, fileSystem }),
      changedKeys: [CACHE_KEYS.files],
    });
    if (outcome.status === 'failed') showError(outcome.error);
    if (outcome.status !== 'done') return;
    setKeptFileId(outcome.result.id);
    showToast({ tone: 'success', message: t('viewer.kept', { name: outcome.result.name }) });
  }

  async function printFile(): Promise<void> {
    if (file.password === undefined) return printer.printPdf(file.uri).catch(showError);
    // Neither system's print dialog takes a password.
    const copyUri = fileSystem.resolveUri(
      'cache',
      `${printDirectory}/${sanitizeFileName(file.name)}`,
    );
    const outcome = await runTask({
      run: (context) => writeUnlockedCopy(file, copyUri, engine, { ...context, fileSystem }),
    });
    if (outcome.status === 'failed') showError(outcome.error);
    if (outcome.status === 'done') await printer.printPdf(copyUri).catch(showError);
  }

  return { task, keptFileId, keepFile: isPicked && !keptFileId ? keepFile : undefined, printFile };
}
