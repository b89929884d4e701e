import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/display/ErrorState';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SkeletonCards } from '../../components/display/SkeletonCards';
import { useFolders } from '../../hooks/folderData';
import { useNoteListing } from '../../hooks/noteData';
import { BatchProgressDialog } from './BatchProgressDialog';
import { useFirstNotes } from './firstNotes';
import { NoteBrowser } from './NoteBrowser';
import { useValueWhileFocused } from './useValueWhileFocused';

function NotesLoader(): ReactNode {
  const { t } = useTranslation();
  // Storage answers in order, so the long read is requested last.
  const firstNotes = useFirstNotes();
  const foldersQuery = useFolders();
  const notesQuery = useNoteListing();
  // The editor's autosaves must not sort and render the list behind it.
  const fullListing = useValueWhileFocused(notesQuery.data);
  const folders = useValueWhileFocused(foldersQuery.data);
  const [isLaunching, setIsLaunching] = useState(true);
  if (isLaunching && (fullListing || notesQuery.error)) setIsLaunching(false);
  const listing = isLaunching ? firstNotes : fullListing;

  if (listing && folders) {
    return <NoteBrowser listing={listing} isComplete={!isLaunching} folders={folders} />;
  }

  const error = notesQuery.error ?? foldersQuery.error;
  return (
    <ScreenLayout kind="tab" title={t('app.tabs.notes')}>
      {error ? (
        <ErrorState
          title={t('notes.loadFailedTitle')}
          error={error}
          onRetry={() => Promise.all([notesQuery.refetch(), foldersQuery.refetch()])}
        />
      ) : (
        <SkeletonCards />
      )}
    </ScreenLayout>
  );
}

export function NotesScreen(): ReactNode {
  return (
    <>
      <NotesLoader />
      <BatchProgressDialog />
    </>
  );
}
