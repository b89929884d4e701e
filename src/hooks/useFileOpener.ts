import { useNavigation } from '@react-navigation/native';

import type { OutputFile } from '../storage/records';
import { useDevice, useStorage } from './services';
import { useShowError } from './toasts';

interface FileOpener {
  /** Opens a PDF in the viewer, and any other kind in another app. */
  openFile(file: OutputFile): void;
  shareFile(file: OutputFile): void;
}

export function useFileOpener(): FileOpener {
  const navigation = useNavigation();
  const storage = useStorage();
  const { externalApps } = useDevice();
  const showError = useShowError();

  return {
    openFile(file) {
      const uri = storage.getFileUri(file);
      if (file.kind === 'pdf') {
        navigation.navigate('Viewer', {
          file: { uri, name: file.name, sizeBytes: file.sizeBytes },
        });
      } else {
        externalApps.openFile(uri, file.mimeType).catch(showError);
      }
    },
    shareFile(file) {
      externalApps.shareFile(storage.getFileUri(file), file.mimeType).catch(showError);
    },
  };
}
