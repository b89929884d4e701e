import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileMutation } from '../../hooks/fileData';
import { useStorage } from '../../hooks/services';
import { useShowError } from '../../hooks/toasts';
import { useConfirmation } from '../../hooks/useConfirmation';
import type { OutputFile } from '../../records/records';

interface FileDeletion {
  /** Resolves with whether the user confirmed. */
  requestDeletion(files: OutputFile[]): Promise<boolean>;
  requestClearAll(fileCount: number): Promise<void>;
}

export function useFileDeletion(): FileDeletion {
  const { t } = useTranslation();
  const storage = useStorage();
  const showError = useShowError();
  const requestConfirmation = useConfirmation();
  const clearing = useFileMutation<void, void>(() => storage.clearFiles());
  const { mutate: deleteFiles } = useFileMutation(async (files: OutputFile[]) => {
    for (const file of files) await storage.deleteFile(file.id);
  });

  const requestDeletion = useCallback(
    async (files: OutputFile[]) => {
      const onlyFile = files.length === 1 ? files[0] : undefined;
      const isConfirmed = await requestConfirmation({
        title: onlyFile
          ? t('files.deleteNamedTitle', { name: onlyFile.name })
          : t('files.deleteTitle', { count: files.length }),
        message: t('files.deleteMessage'),
        acceptLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) deleteFiles(files, { onError: showError });
      return isConfirmed;
    },
    [deleteFiles, requestConfirmation, showError, t],
  );

  return {
    requestDeletion,
    async requestClearAll(fileCount) {
      const isConfirmed = await requestConfirmation({
        title: t('files.clearAllTitle'),
        message: t('files.clearAllCountMessage', { count: fileCount }),
        acceptLabel: t('files.clearAll'),
        isDestructive: true,
      });
      if (isConfirmed) clearing.mutate(undefined, { onError: showError });
    },
  };
}
