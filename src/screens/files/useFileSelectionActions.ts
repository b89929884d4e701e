import FileArchive from 'lucide-react-native/icons/file-archive';
import Merge from 'lucide-react-native/icons/merge';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SelectionAction } from '../../components/layout/SelectableScreenLayout';
import { useStorage } from '../../hooks/services';
import { useFileOpener } from '../../hooks/useFileOpener';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import { useToolOpener } from '../../hooks/useToolOpener';
import { createFileReference } from '../../storage/createFileReference';
import type { OutputFile } from '../../records/records';
import { useFileDeletion } from './useFileDeletion';

export function useFileSelectionActions(
  files: OutputFile[],
  selection: MultiSelection,
): SelectionAction[] {
  const { t } = useTranslation();
  const openTool = useToolOpener();
  const storage = useStorage();
  const { requestDeletion } = useFileDeletion();
  const { shareFiles } = useFileOpener();
  const filesById = useMemo(() => new Map(files.map((file) => [file.id, file])), [files]);
  const selectedFiles = [...selection.ids].flatMap((id) => filesById.get(id) ?? []);
  const areAllPdfs = selectedFiles.every((file) => file.kind === 'pdf');

  function sendToTool(toolId: 'merge' | 'zip'): void {
    const inputs = selectedFiles.map((file) => createFileReference(storage, file));
    openTool({ toolId, inputs });
  }

  async function deleteSelectedFiles(): Promise<void> {
    if (await requestDeletion(selectedFiles)) selection.endSelection();
  }

  return [
    { label: t('common.share'), icon: Share2, onPress: () => shareFiles(selectedFiles) },
    {
      label: t('files.merge'),
      icon: Merge,
      isDisabled: !areAllPdfs,
      onPress: () => sendToTool('merge'),
    },
    {
      label: t('files.zip'),
      icon: FileArchive,
      isDisabled: !areAllPdfs,
      onPress: () => sendToTool('zip'),
    },
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: deleteSelectedFiles },
  ];
}
