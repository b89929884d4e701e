import { useEffect, useEffectEvent, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';

import { CONTENT_COLUMN } from '../../theme/metrics';
import { SearchStatus } from './find/SearchStatus';
import type { Reader } from './useReader';

interface FirstMatchSearchProps {
  reader: Reader;
  /** Called when the search has found its first match, or has ended without one. */
  onSettled(hasMatch: boolean): void;
}

/** Shows the progress of the search with which a PDF was opened. */
export function FirstMatchSearch({ reader, onSettled }: FirstMatchSearchProps): ReactNode {
  const { search, pageCount } = reader;
  const state = useSyncExternalStore(search.subscribe, search.getState);
  const hasMatch = state.matches.length > 0;
  const isSettled = hasMatch || state.status === 'done' || state.status === 'failed';

  const reportOutcome = useEffectEvent(() => onSettled(hasMatch));
  useEffect(() => {
    if (isSettled) reportOutcome();
  }, [isSettled]);

  return (
    state.status === 'searching' && (
      <View style={CONTENT_COLUMN}>
        <SearchStatus state={state} pageCount={pageCount} />
      </View>
    )
  );
}
