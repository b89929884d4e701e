import { useNavigation } from '@react-navigation/native';

import { createFileReference } from '../storage/createFileReference';
import type { OutputFile } from '../records/records';
import { useDevice, useStorage } from './services';
import { useShowError } from './toasts';

interface FileOpener {
  /** Opens a PDF in the viewer, and any other kind in another app. */
  openFile(file: OutputFile): void;
  openInOtherApp(file: OutputFile): void;
  shareFile(file: OutputFile): void;
}

export function useFileOpener(): FileOpener {
  const navigation = useNavigation();
  const storage = useStorage();
  const { externalApps } = useDevice();
  const showError = useShowError();

  function openInOtherApp(file: OutputFile): void {
    externalApps.openFile(storage.getFileUri(file), file.mimeType).catch(showError);
  }

  return {
    openFile(file) {
      if (file.kind === 'pdf') {
        navigation.navigate('Viewer', { file: createFileReference(storage, file) });
      } else {
        openInOtherApp(file);
      }
    },
    openInOtherApp,
    shareFile(file) {
      externalApps.shareFile(storage.getFileUri(file), file.mimeType).catch(showError);
    },
  };
}
