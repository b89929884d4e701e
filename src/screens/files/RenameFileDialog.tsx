import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from '../../components/overlays/PromptDialog';
import { useFileMutation } from '../../hooks/fileData';
import { useStorage } from '../../hooks/services';
import type { OutputFile } from '../../records/records';
import { StorageError } from '../../storage/StorageError';
import { removeExtension, sanitizeBaseName } from '../../utils/fileNames';

interface RenameFileDialogProps {
  file: OutputFile;
  onClose(): void;
}

const FORBIDDEN_CHARACTER_LIST = '/ \\ : * ? " < > |';

export function RenameFileDialog({ file, onClose }: RenameFileDialogProps): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  const renaming = useFileMutation(async (name: string) => {
    if (sanitizeBaseName(name, file.kind) === '') {
      throw new StorageError('fileNameEmpty', { characters: FORBIDDEN_CHARACTER_LIST });
    }
    return storage.renameFile(file.id, name);
  });

  return (
    <PromptDialog
      title={t('files.renameTitle')}
      field={{ label: t('files.fileName'), autoCorrect: false }}
      initialValue={removeExtension(file.name)}
      submitLabel={t('common.rename')}
      onSubmit={(name) => renaming.mutateAsync(name).then(onClose)}
      onCancel={onClose}
    />
  );
}
