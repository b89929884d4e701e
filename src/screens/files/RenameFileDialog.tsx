import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from '../../components/overlays/PromptDialog';
import { useFileMutation } from '../../hooks/fileData';
import { useStorage } from '../../hooks/services';
import type { OutputFile } from '../../records/records';
import { removeExtension, sanitizeBaseName } from '../../utils/fileNames';

interface RenameFileDialogProps {
  file: OutputFile;
  onClose(): void;
}

export function RenameFileDialog({ file, onClose }: RenameFileDialogProps): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  // A name with no usable character leaves the current name in place.
  const renaming = useFileMutation((name: string) =>
    storage.renameFile(file.id, sanitizeBaseName(name, file.kind) || file.name),
  );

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
