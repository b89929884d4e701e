import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/display/ErrorState';
import { SkeletonCards } from '../../components/display/SkeletonCards';
import { ToolPickerSheet } from '../../components/files/ToolPickerSheet';
import { TransferDialogs } from '../../components/transfer/TransferDialogs';
import { useOutputFiles } from '../../hooks/fileData';
import { useStorage } from '../../hooks/services';
import { useBackupRestore } from '../../hooks/useBackupRestore';
import { useMultiSelection } from '../../hooks/useMultiSelection';
import { useTransferRunner } from '../../hooks/useTransferRunner';
import type { OutputFile } from '../../records/records';
import { createFileReference } from '../../storage/createFileReference';
import { FileBrowser } from './FileBrowser';
import { FileMenu } from './FileMenu';
import type { FileRowActions } from './FileRow';
import { RenameFileDialog } from './RenameFileDialog';
import { useFileDeletion } from './useFileDeletion';
import { useFileSelectionActions } from './useFileSelectionActions';

interface FileOverlay {
  kind: 'menu' | 'rename' | 'toolPicker';
  file: OutputFile;
}

const NO_FILES: OutputFile[] = [];

export function FilesScreen(): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  const { data: files = NO_FILES, status, error, refetch } = useOutputFiles();
  const { requestDeletion, requestClearAll } = useFileDeletion();
  const selection = useMultiSelection();
  const selectionActions = useFileSelectionActions(files, selection);
  const transferRunner = useTransferRunner();
  const restoreBackup = useBackupRestore(transferRunner);
  const [overlay, setOverlay] = useState<FileOverlay>();
  const { toggleId } = selection;
  const rowActions = useMemo<FileRowActions>(
    () => ({ toggleId, requestDeletion, openMenu: (file) => setOverlay({ kind: 'menu', file }) }),
    [toggleId, requestDeletion],
  );

  // Listing prunes the records whose file is missing.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function closeOverlay(): void {
    setOverlay(undefined);
  }

  function renderFallback(): ReactNode {
    if (status === 'success') return undefined;
    if (status === 'pending') return <SkeletonCards />;
    return <ErrorState title={t('files.loadFailedTitle')} error={error} onRetry={refetch} />;
  }

  return (
    <>
      <FileBrowser
        files={files}
        fallback={renderFallback()}
        selection={selection}
        selectionActions={selectionActions}
        rowActions={rowActions}
        onClearAll={() => requestClearAll(files.length)}
      />
      {overlay?.kind === 'menu' && (
        <FileMenu
          file={overlay.file}
          onUseInTool={() => setOverlay({ ...overlay, kind: 'toolPicker' })}
          onRestore={() => restoreBackup(createFileReference(storage, overlay.file))}
          onRename={() => setOverlay({ ...overlay, kind: 'rename' })}
          onSelect={() => selection.selectIds([overlay.file.id])}
          onDelete={() => requestDeletion([overlay.file])}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'rename' && (
        <RenameFileDialog file={overlay.file} onClose={closeOverlay} />
      )}
      {overlay?.kind === 'toolPicker' && (
        <ToolPickerSheet file={createFileReference(storage, overlay.file)} onClose={closeOverlay} />
      )}
      <TransferDialogs runner={transferRunner} />
    </>
  );
}
