import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SkeletonCards } from '../../components/SkeletonCards';
import { useNoteListing } from '../../hooks/noteData';
import type { RouteProps } from '../../navigation/routes';
import type { Note } from '../../storage/records';
import { DraftEditor } from './DraftEditor';

function createEmptyNote(id: string, folderId: string | null): Note {
  const createdAt = new Date().toISOString();
  return {
    id,
    title: '',
    bodyHtml: '',
    bodyText: '',
    colorIndex: null,
    folderId,
    pinned: false,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
}

export function EditorScreen({ route }: RouteProps<'Editor'>): ReactNode {
  const { noteId, folderId = null } = route.params;
  const { t } = useTranslation();
  const { data: listing, error, refetch } = useNoteListing();
  // Read once: the draft owns the note from then on, and must outlive a reset of the cache.
  const [source, setSource] = useState<{ note: Note; isStored: boolean } | null>(null);
  if (listing && !source) {
    const storedNote = listing.notes.find(({ id }) => id === noteId);
    setSource({ note: storedNote ?? createEmptyNote(noteId, folderId), isStored: !!storedNote });
  }

  if (source) return <DraftEditor initialNote={source.note} isStored={source.isStored} />;
  return (
    <ScreenLayout kind="stack">
      {error ? (
        <ErrorState title={t('editor.loadFailed')} error={error} onRetry={refetch} />
      ) : (
        <SkeletonCards />
      )}
    </ScreenLayout>
  );
}
