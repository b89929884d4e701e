import { useFocusEffect, useNavigation } from '@react-navigation/native';
import FileSearch from 'lucide-react-native/icons/file-search';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/display/EmptyState';
import { ErrorState } from '../../components/display/ErrorState';
import { SkeletonCards } from '../../components/display/SkeletonCards';
import { IndexingNotice, NoMatchingFiles } from '../../components/files/fileSearchStates';
import { ToolPickerSheet } from '../../components/files/ToolPickerSheet';
import { SelectableScreenLayout } from '../../components/layout/SelectableScreenLayout';
import { TransferDialogs } from '../../components/transfer/TransferDialogs';
import { useOutputFiles } from '../../hooks/fileData';
import { useStorage } from '../../hooks/services';
import { useBackupRestore } from '../../hooks/useBackupRestore';
import { useMultiSelection } from '../../hooks/useMultiSelection';
import { useTransferRunner } from '../../hooks/useTransferRunner';
import type { OutputFile } from '../../records/records';
import { createFileReference } from '../../storage/createFileReference';
import { FileList } from './FileList';
import { FileMenu } from './FileMenu';
import type { FileRowActions } from './FileRow';
import { FileTotals } from './FileTotals';
import { FileViewBar } from './FileViewBar';
import { RenameFileDialog } from './RenameFileDialog';
import { useFileDeletion } from './useFileDeletion';
import { useFileSelectionActions } from './useFileSelectionActions';
import { useFileView, type FileView } from './useFileView';

interface FileOverlay {
  kind: 'menu' | 'rename' | 'toolPicker';
  file: OutputFile;
}

const NO_FILES: OutputFile[] = [];

export function FilesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const { data: files = NO_FILES, status, error, refetch } = useOutputFiles();
  const { view, listedFiles, search, additionCount, updateView } = useFileView(files);
  const { requestDeletion, requestClearAll } = useFileDeletion();
  const selection = useMultiSelection();
  const selectionActions = useFileSelectionActions(files, selection);
  const transferRunner = useTransferRunner();
  const restoreBackup = useBackupRestore(transferRunner);
  const [overlay, setOverlay] = useState<FileOverlay>();
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const { toggleId } = selection;
  const rowActions = useMemo<FileRowActions>(
    () => ({ toggleId, requestDeletion, openMenu: (file) => setOverlay({ kind: 'menu', file }) }),
    [toggleId, requestDeletion],
  );
  const { matches } = search;
  const isSearching = search.terms.length > 0;
  const isFiltered = isSearching || view.filter !== 'all';

  // Listing prunes the records whose file is missing.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function closeOverlay(): void {
    setOverlay(undefined);
  }

  function changeView(changes: Partial<FileView>): void {
    updateView(changes);
    // An action must not apply to files that are out of view.
    if (selection.ids.size > 0 && changes.order === undefined) selection.selectIds([]);
  }

  function renderEmptyState(): ReactNode {
    if (files.length === 0) {
      return (
        <EmptyState
          icon={FolderOpen}
          title={t('files.emptyTitle')}
          hint={t('files.emptyHint')}
          action={{
            label: t('files.emptyAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Tools' }),
          }}
        />
      );
    }
    const action = {
      label: t('files.noMatchesAction'),
      onPress: () => changeView({ query: '', filter: 'all' }),
    };
    if (isSearching)
      return search.isLoading ? <SkeletonCards /> : <NoMatchingFiles action={action} />;
    return (
      <EmptyState
        icon={FileSearch}
        title={t('files.noMatchesTitle')}
        hint={t('files.noMatchesHint')}
        action={action}
      />
    );
  }

  function renderContent(): ReactNode {
    if (status === 'pending') return <SkeletonCards />;
    if (status === 'error') {
      return <ErrorState title={t('files.loadFailedTitle')} error={error} onRetry={refetch} />;
    }
    if (matches.length === 0) return renderEmptyState();
    const onClearAll =
      isFiltered || selection.isActive ? undefined : () => requestClearAll(files.length);
    return (
      <FileList
        key={additionCount}
        view={view}
        search={search}
        isSearchFocused={isSearchFocused}
        selectedIds={selection.isActive ? selection.ids : undefined}
        header={<FileTotals matches={matches} onClearAll={onClearAll} />}
        actions={rowActions}
      />
    );
  }

  return (
    <SelectableScreenLayout
      title={t('app.tabs.files')}
      actions={
        matches.length > 0 && (
          <IconButton
            icon={SquareCheck}
            label={t('common.select')}
            onPress={() => selection.selectIds([])}
          />
        )
      }
      selection={selection}
      selectionActions={selectionActions}
      onSelectAll={() => selection.selectIds(matches.map(({ file }) => file.id))}
    >
      {files.length > 0 && (
        <FileViewBar
          view={view}
          files={listedFiles}
          onChange={changeView}
          onSearchFocusChange={setIsSearchFocused}
        />
      )}
      {isSearching && <IndexingNotice />}
      {renderContent()}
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
    </SelectableScreenLayout>
  );
}
