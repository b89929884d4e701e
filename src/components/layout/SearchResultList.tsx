import {
  createContext,
  use,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { ROW_COUNT_ABOVE_KEYBOARD } from '../../theme/metrics';

interface SearchResultListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  ref?: Ref<FlatList<Item>>;
  results: Item[];
  isSearchFocused: boolean;
  renderRow(result: Item, index: number): ReactElement;
}

// In screen heights.
const DEFAULT_WINDOW_SIZE = 5;
// Each keystroke renders every mounted row again. Dragging the list ends the typing.
const TYPING_WINDOW_SIZE = 1;

// Updates the rows above the keyboard without a render of the list around them.
const TopRowsContext = createContext<ReactElement[]>([]);

function TopRow({ index }: { index: number }): ReactNode {
  return use(TopRowsContext)[index];
}

/**
 * A list under a search field. A keystroke updates the rows above the keyboard first. The rest of
 * the list follows in a later render, which the next keystroke can interrupt.
 */
export function SearchResultList<Item>({
  results,
  isSearchFocused,
  windowSize = DEFAULT_WINDOW_SIZE,
  renderRow,
  ...listProps
}: SearchResultListProps<Item>): ReactNode {
  const topRows = results.slice(0, ROW_COUNT_ABOVE_KEYBOARD).map(renderRow);
  const list = (
    <FlatList
      {...listProps}
      data={results}
      // New results update the mounted rows, which costs far less than replacing them.
      keyExtractor={(_result, index) => String(index)}
      renderItem={({ item, index }) =>
        index < ROW_COUNT_ABOVE_KEYBOARD ? <TopRow index={index} /> : renderRow(item, index)
      }
      windowSize={isSearchFocused ? TYPING_WINDOW_SIZE : windowSize}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
  const deferredList = useDeferredValue(isSearchFocused ? list : null);

  return (
    <TopRowsContext value={topRows}>
      {isSearchFocused ? (deferredList ?? list) : list}
    </TopRowsContext>
  );
}
