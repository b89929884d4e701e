import SquareCheck from 'lucide-react-native/icons/square-check';
import { useDeferredValue, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { parseSearchTerms, searchNotes } from '../../notes/search/searchNotes';
import type { Note } from '../../records/records';
import type { SearchStore } from './useNoteSearch';

interface SelectNotesButtonProps {
  notes: Note[];
  search: SearchStore;
  isDisabled: boolean;
  onPress(): void;
}

/** Hidden while none of `notes` matches the search. */
export function SelectNotesButton({
  notes,
  search,
  isDisabled,
  onPress,
}: SelectNotesButtonProps): ReactNode {
  const { t } = useTranslation();
  // Deferred, so that this second search does not delay the results of a keystroke.
  const query = useDeferredValue(useSyncExternalStore(search.subscribe, search.getState).query);
  const hasMatch = useMemo(
    () => searchNotes(notes, parseSearchTerms(query), 1).length > 0,
    [notes, query],
  );
  return (
    hasMatch && (
      <IconButton
        icon={SquareCheck}
        label={t('common.select')}
        disabled={isDisabled}
        onPress={onPress}
      />
    )
  );
}
