import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { createFileReference } from '../storage/createFileReference';
import type { OutputFile } from '../records/records';
import { CACHE_KEYS } from './queryCache';
import { useDevice, useStorage } from './services';
import { useShowError } from './toasts';

interface FileOpener {
  /** Opens a PDF in the viewer, which then finds `query`, and any other kind in another app. */
  openFile(file: OutputFile, query?: string, password?: string): void;
  openInOtherApp(file: OutputFile): void;
  shareFile(file: OutputFile): Promise<void>;
  shareFiles(files: OutputFile[]): Promise<void>;
}

export function useFileOpener(): FileOpener {
  const navigation = useNavigation();
  const storage = useStorage();
  const { externalApps } = useDevice();
  const showError = useShowError();
  const queryClient = useQueryClient();

  function openInOtherApp(file: OutputFile): void {
    externalApps.openFile(storage.getFileUri(file), file.mimeType).catch(showError);
  }

  async function markBackupShared({ createdAt }: OutputFile): Promise<void> {
    const { sharedBackupAt } = await storage.getSettings();
    if (sharedBackupAt && Date.parse(sharedBackupAt) >= Date.parse(createdAt)) return;
    const settings = await storage.updateSettings({ sharedBackupAt: createdAt });
    queryClient.setQueryData(CACHE_KEYS.settings, settings);
  }

  async function shareFiles(files: OutputFile[]): Promise<void> {
    const onlyFile = files.length === 1 ? files[0] : undefined;
    if (onlyFile) await externalApps.shareFile(storage.getFileUri(onlyFile), onlyFile.mimeType);
    else await externalApps.shareFiles(files.map((file) => storage.getFileUri(file)));
    for (const file of files) if (file.source === 'backup') await markBackupShared(file);
  }

  return {
    openFile(file, query, password) {
      if (file.kind === 'pdf') {
        navigation.navigate('Viewer', {
          file: { ...createFileReference(storage, file), password },
          fileId: file.id,
          query,
        });
      } else {
        openInOtherApp(file);
      }
    },
    openInOtherApp,
    shareFile: (file) => shareFiles([file]).catch(showError),
    shareFiles: (files) => shareFiles(files).catch(showError),
  };
}
