import { useFocusEffect, useNavigation } from '@react-navigation/native';
import FileSearch from 'lucide-react-native/icons/file-search';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '../../components/controls/Button';
import { ChipRow } from '../../components/controls/ChipRow';
import { EmptyState } from '../../components/display/EmptyState';
import { ErrorState } from '../../components/display/ErrorState';
import { IconButton } from '../../components/controls/IconButton';
import { SelectableScreenLayout } from '../../components/layout/SelectableScreenLayout';
import { SkeletonCards } from '../../components/display/SkeletonCards';
import { ToolPickerSheet } from '../../components/files/ToolPickerSheet';
import { useOutputFiles } from '../../hooks/fileData';
import { useStorage } from '../../hooks/services';
import { useMultiSelection } from '../../hooks/useMultiSelection';
import { createFileReference } from '../../storage/createFileReference';
import type { OutputFile } from '../../records/records';
import { CARD_GAP, CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { FILE_FILTERS, filterFiles, type FileFilter } from './fileFilters';
import { FileMenu } from './FileMenu';
import { FileRow } from './FileRow';
import { RenameFileDialog } from './RenameFileDialog';
import { useFileDeletion } from './useFileDeletion';
import { useFileSelectionActions } from './useFileSelectionActions';

interface FileOverlay {
  kind: 'menu' | 'rename' | 'toolPicker';
  file: OutputFile;
}

export function FilesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const { data: files = [], status, error, refetch } = useOutputFiles();
  const { requestDeletion, requestClearAll } = useFileDeletion();
  const selection = useMultiSelection();
  const selectionActions = useFileSelectionActions(files, selection);
  const [filter, setFilter] = useState<FileFilter>('all');
  const openRowRef = useRef<SwipeableMethods>(null);
  const [overlay, setOverlay] = useState<FileOverlay>();
  const [fileCount, setFileCount] = useState(files.length);
  const visibleFiles = filterFiles(files, filter);
  const hasFiles = files.length > 0;

  if (files.length !== fileCount) {
    setFileCount(files.length);
    // A leftover filter could hide the new file.
    if (files.length > fileCount) setFilter('all');
  }
  // Listing prunes the records whose file is missing.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function closeOverlay(): void {
    setOverlay(undefined);
  }

  function changeFilter(newFilter: FileFilter): void {
    setFilter(newFilter);
    // An action must not apply to files that are out of view.
    if (selection.isActive) selection.selectIds([]);
  }

  function renderContent(): ReactNode {
    if (status === 'pending') return <SkeletonCards />;
    if (status === 'error')
      return <ErrorState title={t('files.loadFailedTitle')} error={error} onRetry={refetch} />;
    if (!hasFiles) {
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
    if (visibleFiles.length === 0) {
      return (
        <EmptyState
          icon={FileSearch}
          title={t('files.noMatchesTitle')}
          hint={t('files.noMatchesHint')}
          action={{ label: t('files.noMatchesAction'), onPress: () => changeFilter('all') }}
        />
      );
    }
    return (
      <FlatList
        role="list"
        data={visibleFiles}
        contentContainerStyle={styles.list}
        renderItem={({ item: file }) => (
          <View role="listitem" style={styles.item}>
            <FileRow
              file={file}
              selection={selection}
              openRowRef={openRowRef}
              onOpenMenu={() => setOverlay({ kind: 'menu', file })}
              onDelete={() => requestDeletion([file])}
            />
          </View>
        )}
      />
    );
  }

  return (
    <SelectableScreenLayout
      title={t('app.tabs.files')}
      actions={
        hasFiles && (
          <>
            {filter === 'all' && (
              <Button
                variant="text"
                label={t('files.clearAll')}
                onPress={() => requestClearAll(files.length)}
              />
            )}
            <IconButton
              icon={SquareCheck}
              label={t('common.select')}
              onPress={() => selection.selectIds([])}
            />
          </>
        )
      }
      selection={selection}
      selectionActions={selectionActions}
      onSelectAll={() => selection.selectIds(visibleFiles.map((file) => file.id))}
    >
      {hasFiles && (
        <ChipRow
          label={t('files.filter.label')}
          options={FILE_FILTERS.map((value) => ({ value, label: t(`files.filter.${value}`) }))}
          value={filter}
          onChange={changeFilter}
        />
      )}
      {renderContent()}
      {overlay?.kind === 'menu' && (
        <FileMenu
          file={overlay.file}
          onUseInTool={() => setOverlay({ ...overlay, kind: 'toolPicker' })}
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
    </SelectableScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingVertical: 8 },
  item: { marginBottom: CARD_GAP },
});
