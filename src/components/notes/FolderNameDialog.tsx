import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFolder } from '../../hooks/folderData';
import type { Folder } from '../../records/records';
import { PromptDialog } from '../overlays/PromptDialog';

interface FolderNameDialogProps {
  /** The folder to rename. Omit it to create one. */
  folder?: Folder;
  onSaved(folderId: string): void;
  onCancel(): void;
}

export function FolderNameDialog({ folder, onSaved, onCancel }: FolderNameDialogProps): ReactNode {
  const { t } = useTranslation();
  const saveMutation = useSaveFolder();

  return (
    <PromptDialog
      title={t(folder ? 'folders.renameFolder' : 'folders.newFolder')}
      field={{ label: t('folders.name') }}
      initialValue={folder?.name}
      submitLabel={t(folder ? 'common.save' : 'folders.create')}
      onSubmit={async (name) => onSaved(await saveMutation.mutateAsync({ name, folder }))}
      onCancel={onCancel}
    />
  );
}
