import { useDeferredValue, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { ROW_COUNT_ABOVE_KEYBOARD } from '../../theme/metrics';

interface SearchResultListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  ref?: Ref<FlatList<Item>>;
  results: Item[];
  isSearchFocused: boolean;
  renderRow(result: Item, index: number): ReactElement;
}

interface DeferrableRowProps {
  isDeferred: boolean;
  children: ReactNode;
}

// In screen heights.
const DEFAULT_WINDOW_SIZE = 5;
// Each keystroke renders every mounted row again. Dragging the list ends the typing.
const TYPING_WINDOW_SIZE = 1;

/** A deferred row updates in a later render, which the next keystroke can interrupt. */
function DeferrableRow({ isDeferred, children }: DeferrableRowProps): ReactNode {
  const deferredChildren = useDeferredValue(children);
  return isDeferred ? deferredChildren : children;
}

/** A list under a search field. A keystroke updates the rows above the keyboard first. */
export function SearchResultList<Item>({
  results,
  isSearchFocused,
  windowSize = DEFAULT_WINDOW_SIZE,
  renderRow,
  ...listProps
}: SearchResultListProps<Item>): ReactNode {
  return (
    <FlatList
      {...listProps}
      data={results}
      // New results update the mounted rows, which costs far less than replacing them.
      keyExtractor={(_result, index) => String(index)}
      renderItem={({ item, index }) => (
        <DeferrableRow isDeferred={isSearchFocused && index >= ROW_COUNT_ABOVE_KEYBOARD}>
          {renderRow(item, index)}
        </DeferrableRow>
      )}
      windowSize={isSearchFocused ? TYPING_WINDOW_SIZE : windowSize}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
