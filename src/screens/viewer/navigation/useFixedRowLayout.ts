import { useWindowDimensions, type FlatListProps } from 'react-native';

import { TALL_SHEET_HEIGHT_FRACTION } from '../TallSheet';

type LayoutProps = Pick<FlatListProps<unknown>, 'getItemLayout' | 'initialScrollIndex'>;

/** Opens the list of a `TallSheet` with the row at `currentIndex` in its upper part. */
export function useFixedRowLayout(
  rowCount: number,
  rowHeight: number,
  currentIndex: number,
): LayoutProps {
  const listHeight = useWindowDimensions().height * TALL_SHEET_HEIGHT_FRACTION;
  const visibleCount = listHeight / rowHeight;
  // FlatList renders the rows above the initial one only after a scroll event, which a list that
  // is shorter than the sheet never has.
  const maxIndex = Math.ceil(rowCount - visibleCount);
  return {
    getItemLayout: (_rows, index) => ({ index, length: rowHeight, offset: index * rowHeight }),
    initialScrollIndex: Math.max(
      0,
      Math.min(currentIndex - Math.floor(visibleCount / 3), maxIndex),
    ),
  };
}
