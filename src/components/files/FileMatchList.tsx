import { useDeferredValue, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { ROW_COUNT_ABOVE_KEYBOARD } from '../../hooks/useFileSearch';
import type { FileMatch } from '../../jobs/fileIndex/searchFiles';

interface FileMatchListProps extends Omit<FlatListProps<FileMatch>, 'data' | 'renderItem'> {
  ref?: Ref<FlatList<FileMatch>>;
  matches: FileMatch[];
  isSearchFocused: boolean;
  renderRow(match: FileMatch, index: number): ReactElement;
}

interface DeferrableRowProps {
  isDeferred: boolean;
  children: ReactNode;
}

// In screen heights.
const WINDOW_SIZE = 5;
// Each keystroke renders every mounted row again. Dragging the list ends the typing.
const TYPING_WINDOW_SIZE = 1;

/** A deferred row updates in a later render, which the next keystroke can interrupt. */
function DeferrableRow({ isDeferred, children }: DeferrableRowProps): ReactNode {
  const deferredChildren = useDeferredValue(children);
  return isDeferred ? deferredChildren : children;
}

/** A list under a search field. A keystroke updates the rows above the keyboard first. */
export function FileMatchList({
  matches,
  isSearchFocused,
  renderRow,
  ...listProps
}: FileMatchListProps): ReactNode {
  return (
    <FlatList
      {...listProps}
      data={matches}
      // New results update the mounted rows, which costs far less than replacing them.
      keyExtractor={(_match, index) => String(index)}
      renderItem={({ item: match, index }) => (
        <DeferrableRow isDeferred={isSearchFocused && index >= ROW_COUNT_ABOVE_KEYBOARD}>
          {renderRow(match, index)}
        </DeferrableRow>
      )}
      windowSize={isSearchFocused ? TYPING_WINDOW_SIZE : WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
