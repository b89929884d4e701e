import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import {
  lazy,
  Suspense,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useHaptic } from '../../hooks/useHaptic';
import { useIsShortWindow } from '../../hooks/windowLayout';
import type { SearchQuery } from '../../notes/findMatches';
import { CONTENT_COLUMN } from '../../theme/metrics';
import type { EditorStatus } from '../../webview/editor/messages';
import { EditorConnection } from '../../webview/editor/EditorConnection';
import { EditorMenu, type EditorSheet } from './EditorMenu';
import { FindSheet } from './FindSheet';
import { FormatToolbar } from './FormatToolbar';
import { HistoryButtons } from './HistoryButtons';
import { IndentButtons } from './IndentButtons';
import type { DraftSource } from './NoteDraft';
import { PropertyLabels } from './PropertyLabels';
import { StatusLine } from './StatusLine';
import { TitleField } from './TitleField';
import { useDraftValue, useNoteDraft } from './useNoteDraft';
import { useSaveOnLeave } from './useSaveOnLeave';

export interface DraftEditorHandle {
  /** Saves the note, and resolves with false if the user stays because that failed. */
  prepareToLeave(): Promise<boolean>;
}

export interface DraftEditorProps {
  ref: Ref<DraftEditorHandle>;
  layoutKind: 'stack' | 'pane';
  source: DraftSource;
  /** The folded words of the search that led to this note. */
  searchTerms?: string[];
}

const EMPTY_QUERY: SearchQuery = { text: '', matchCase: false };
// The find sheet's fields and buttons share a row only if each keeps a usable width.
const MIN_COMPACT_FIND_WIDTH = 560;

// Keeps the editor's HTML out of the launch.
const BodyField = lazy(async () => ({ default: (await import('./BodyField')).BodyField }));

export function DraftEditor({ ref, layoutKind, source, searchTerms }: DraftEditorProps): ReactNode {
  const { t } = useTranslation();
  const draft = useNoteDraft(source);
  const fields = useDraftValue(draft, 'fields');
  const saveStatus = useDraftValue(draft, 'saveStatus');
  const [connection] = useState(() => new EditorConnection());
  const [status, setStatus] = useState<EditorStatus | null>(null);
  // null while the find sheet is closed.
  const [query, setQuery] = useState<SearchQuery | null>(null);
  const [openSheet, setOpenSheet] = useState<EditorSheet | null>(null);
  const playHaptic = useHaptic();
  const titleRef = useRef<TextInput>(null);
  const windowSize = useWindowDimensions();
  const isWindowShort = useIsShortWindow();
  const isTitleVisible = !query && !(isWindowShort && status?.isFocused);

  // While the WebView can edit, a change may be in transit. Otherwise iOS keeps its native back swipe.
  const canWebViewEdit = status?.isFocused === true || query !== null;
  const prepareToLeave = useSaveOnLeave(
    draft,
    connection,
    canWebViewEdit || saveStatus.state !== 'saved',
  );
  useImperativeHandle(ref, () => ({ prepareToLeave }));

  function changeQuery(nextQuery: SearchQuery | null): void {
    setQuery(nextQuery);
    connection.sendRequest({ type: 'setSearch', query: nextQuery });
  }

  function changeTitle(newTitle: string): void {
    const oldTitle = draft.getSnapshot().fields.title;
    if (newTitle === oldTitle) return;
    draft.setTitle(newTitle);
    connection.sendRequest({ type: 'recordTitleEdit', oldTitle, newTitle });
  }

  function changeSheet(sheet: EditorSheet | null): void {
    // Keyboard.dismiss closes only the keyboard of a TextInput.
    if (sheet) connection.blurBody();
    setOpenSheet(sheet);
  }

  function togglePinned(): void {
    playHaptic();
    draft.setProperties({ pinned: !fields.pinned });
  }

  function handleBodyLoad(): void {
    if (query) changeQuery(query);
    else if (searchTerms?.length)
      connection.sendRequest({ type: 'highlightTerms', terms: searchTerms });
    else if (draft.isEmpty() && !titleRef.current?.isFocused()) connection.focusBody();
  }

  return (
    <ScreenLayout
      kind={layoutKind}
      actions={
        <>
          {/* The iOS keyboard has no key that closes it. */}
          {status?.isFocused && (
            <IconButton
              icon={KeyboardOff}
              label={t('editor.hideKeyboard')}
              onPress={() => connection.blurBody()}
            />
          )}
          <HistoryButtons connection={connection} status={status} />
          <EditorMenu
            draft={draft}
            fields={fields}
            connection={connection}
            openSheet={openSheet}
            onSheetChange={changeSheet}
            onTogglePin={togglePinned}
            onFind={() => changeQuery(query ?? EMPTY_QUERY)}
          />
        </>
      }
      footer={
        query ? (
          <FindSheet
            connection={connection}
            query={query}
            status={status?.search ?? null}
            isCompact={isWindowShort && windowSize.width >= MIN_COMPACT_FIND_WIDTH}
            onQueryChange={changeQuery}
            onClose={() => changeQuery(null)}
          />
        ) : (
          <FormatToolbar connection={connection} format={status?.format} />
        )
      }
    >
      <View style={styles.column}>
        {isTitleVisible && (
          <PropertyLabels fields={fields} onOpenSheet={changeSheet} onUnpin={togglePinned} />
        )}
        {isTitleVisible && (
          <TitleField
            ref={titleRef}
            title={fields.title}
            onChange={changeTitle}
            onSubmit={() => connection.focusBody()}
          />
        )}
        <View style={styles.body}>
          <Suspense>
            <BodyField
              draft={draft}
              connection={connection}
              onLoad={handleBodyLoad}
              onStatusChange={setStatus}
            />
          </Suspense>
        </View>
        {!(isWindowShort && query) && (
          <StatusLine draft={draft}>
            {!query && status?.format.canOutdent && (
              <IndentButtons connection={connection} canIndent={status.format.canIndent} />
            )}
          </StatusLine>
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, flex: 1 },
  body: { flex: 1 },
});
