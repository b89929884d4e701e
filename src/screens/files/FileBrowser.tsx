import { useNavigation } from '@react-navigation/native';
import FileSearch from 'lucide-react-native/icons/file-search';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/display/EmptyState';
import { SkeletonCards } from '../../components/display/SkeletonCards';
import { IndexingNotice, NoMatchingFiles } from '../../components/files/fileSearchStates';
import {
  SelectableScreenLayout,
  type SelectionAction,
} from '../../components/layout/SelectableScreenLayout';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import type { OutputFile } from '../../records/records';
import { FileList } from './FileList';
import type { FileRowActions } from './FileRow';
import { FileTotals } from './FileTotals';
import { FileViewBar } from './FileViewBar';
import { useFileView, type FileView } from './useFileView';

interface FileBrowserProps {
  files: OutputFile[];
  /** Replaces the list while it loads, or if it has failed to. */
  fallback: ReactNode;
  selection: MultiSelection;
  selectionActions: SelectionAction[];
  rowActions: FileRowActions;
  onClearAll(): void;
}

/** Searches, filters and lists `files`. A keystroke renders this, and not the whole screen. */
export function FileBrowser({
  files,
  fallback,
  selection,
  selectionActions,
  rowActions,
  onClearAll,
}: FileBrowserProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { view, search, additionCount, updateView } = useFileView(files);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const { matches } = search;
  const isSearching = search.terms.length > 0;
  const isFiltered = isSearching || view.filter !== 'all';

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
    if (matches.length === 0) return renderEmptyState();
    const canClearAll = !isFiltered && !selection.isActive;
    return (
      <FileList
        key={additionCount}
        view={view}
        search={search}
        isSearchFocused={isSearchFocused}
        selectedIds={selection.isActive ? selection.ids : undefined}
        header={<FileTotals matches={matches} onClearAll={canClearAll ? onClearAll : undefined} />}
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
          prefetchResults={search.prefetchResults}
          onChange={changeView}
          onSearchFocusChange={setIsSearchFocused}
        />
      )}
      {isSearching && <IndexingNotice />}
      {fallback ?? renderContent()}
    </SelectableScreenLayout>
  );
}
