import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/display/ErrorState';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SkeletonCards } from '../../components/display/SkeletonCards';
import { useNoteListing } from '../../hooks/noteData';
import type { RouteProps } from '../../navigation/routes';
import type { NoteTree } from '../../notes/noteTree';
import { parseNoteHtmlInSlices } from '../../notes/parseNote';
import { createEmptyNote } from '../../records/createEmptyNote';
import { TimeSlicer } from '../../utils/TimeSlicer';
import { DraftEditor } from './DraftEditor';
import type { DraftSource } from './NoteDraft';

// A shorter note is parsed so soon that a placeholder would only flash.
const MIN_PLACEHOLDER_HTML_LENGTH = 100_000;

export function EditorScreen({ route }: RouteProps<'Editor'>): ReactNode {
  const { noteId, folderId = null, searchTerms } = route.params;
  const { t } = useTranslation();
  const { data: listing, error, refetch } = useNoteListing();
  // Read once: the draft owns the note from then on, and must outlive a reset of the cache.
  const [record, setRecord] = useState<Omit<DraftSource, 'tree'> | null>(null);
  const [tree, setTree] = useState<NoteTree | null>(null);
  if (listing && !record) {
    const storedNote = listing.notes.find(({ id }) => id === noteId);
    setRecord({ note: storedNote ?? createEmptyNote(noteId, folderId), isStored: !!storedNote });
  }

  useEffect(() => {
    if (!record) return;
    void parseNoteHtmlInSlices(record.note.bodyHtml, new TimeSlicer()).then(setTree);
  }, [record]);

  if (record && tree) return <DraftEditor source={{ ...record, tree }} searchTerms={searchTerms} />;
  const hasPlaceholder = !record || record.note.bodyHtml.length >= MIN_PLACEHOLDER_HTML_LENGTH;
  return (
    <ScreenLayout kind="stack">
      {error ? (
        <ErrorState title={t('editor.loadFailed')} error={error} onRetry={refetch} />
      ) : (
        hasPlaceholder && <SkeletonCards />
      )}
    </ScreenLayout>
  );
}
