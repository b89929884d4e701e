import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../components/display/ErrorState';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SkeletonCards } from '../../components/display/SkeletonCards';
import { useNoteListing } from '../../hooks/noteData';
import { useIsShortWindow, useIsWideLayout } from '../../hooks/windowLayout';
import type { RouteProps, StackRoutes } from '../../navigation/routes';
import type { NoteTree } from '../../notes/noteTree';
import { parseNoteHtmlInSlices } from '../../notes/parseNote';
import { createEmptyNote } from '../../records/createEmptyNote';
import { TimeSlicer } from '../../utils/TimeSlicer';
import { DraftEditor, type DraftEditorHandle, type DraftEditorProps } from './DraftEditor';
import type { DraftSource } from './NoteDraft';
import { NoteSidebar } from './NoteSidebar';

// A shorter note is parsed so soon that a placeholder would only flash.
const MIN_PLACEHOLDER_HTML_LENGTH = 100_000;

type NoteLoaderProps = StackRoutes['Editor'] & Omit<DraftEditorProps, 'source'>;

function NoteLoader({ noteId, folderId, ...editorProps }: NoteLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { data: listing, error, refetch } = useNoteListing();
  // Read once: the draft owns the note from then on, and must outlive a reset of the cache.
  const [record, setRecord] = useState<Omit<DraftSource, 'tree'> | null>(null);
  const [tree, setTree] = useState<NoteTree | null>(null);
  if (listing && !record) {
    const storedNote = listing.notes.find(({ id }) => id === noteId);
    setRecord({
      note: storedNote ?? createEmptyNote(noteId, folderId ?? null),
      isStored: !!storedNote,
    });
  }

  useEffect(() => {
    if (!record) return;
    void parseNoteHtmlInSlices(record.note.bodyHtml, new TimeSlicer()).then(setTree);
  }, [record]);

  if (record && tree) return <DraftEditor source={{ ...record, tree }} {...editorProps} />;
  const hasPlaceholder = !record || record.note.bodyHtml.length >= MIN_PLACEHOLDER_HTML_LENGTH;
  return (
    <ScreenLayout kind={editorProps.layoutKind}>
      {error ? (
        <ErrorState title={t('editor.loadFailed')} error={error} onRetry={refetch} />
      ) : (
        hasPlaceholder && <SkeletonCards />
      )}
    </ScreenLayout>
  );
}

export function EditorScreen({ route: { params }, navigation }: RouteProps<'Editor'>): ReactNode {
  const isWindowShort = useIsShortWindow();
  const hasSidebar = useIsWideLayout() && !isWindowShort;
  const editorRef = useRef<DraftEditorHandle>(null);

  async function openNote(newParams: StackRoutes['Editor']): Promise<void> {
    if (newParams.noteId === params.noteId) return;
    const canLeave = (await editorRef.current?.prepareToLeave()) ?? true;
    if (!canLeave) return;
    // Two drafts of one note would overwrite each other.
    const isOpenBelow = navigation
      .getState()
      .routes.some(
        (route) =>
          route.name === 'Editor' && (route.params as typeof params).noteId === newParams.noteId,
      );
    if (isOpenBelow) navigation.navigate('Editor', newParams);
    else navigation.replaceParams(newParams);
  }

  return (
    <View style={styles.panes}>
      {hasSidebar && <NoteSidebar openNoteId={params.noteId} onOpen={openNote} />}
      <NoteLoader
        key={params.noteId}
        {...params}
        ref={editorRef}
        layoutKind={hasSidebar ? 'pane' : 'stack'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
});
