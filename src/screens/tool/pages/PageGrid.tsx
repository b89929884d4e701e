import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomBar } from '../../../components/layout/BottomBar';
import { useGridColumns } from '../../../hooks/useGridColumns';
import { useIsWideLayout } from '../../../hooks/windowLayout';
import type { ListedInput } from '../../../jobs/InputList';
import { CARD_GAP } from '../../../theme/metrics';
import { toolStyles } from '../toolStyles';
import { getCellHeight, PageCell } from './PageCell';

interface PageGridProps {
  input: ListedInput;
  /** In display order. */
  pageIndexes: readonly number[];
  selectedIndexes: ReadonlySet<number>;
  /** The selected pages are to be removed. */
  crossesOutSelection?: boolean;
  header: ReactNode;
  /** Shown below the grid while any page is selected. */
  selectionBar: ReactNode;
  /** Returns the clockwise angle, in degrees, by which to turn a page's thumbnail. */
  getRotation?(pageIndex: number): number;
  onToggle(pageIndex: number): void;
}

const MIN_CELL_WIDTH = 88;
const MAX_COLUMN_COUNT = 5;
const INITIAL_ROW_COUNT = 2;
const BATCH_ROW_COUNT = 2;
// A row is mounted, and its thumbnails rendered, only within half a screen of the viewport.
const WINDOW_SIZE = 2;

/** A virtualised grid of page thumbnails with checkboxes. */
export function PageGrid({
  input,
  pageIndexes,
  selectedIndexes,
  crossesOutSelection = false,
  header,
  selectionBar,
  getRotation,
  onToggle,
}: PageGridProps): ReactNode {
  const isWide = useIsWideLayout();
  const { columnCount, cellWidth, onLayout } = useGridColumns(MIN_CELL_WIDTH, MAX_COLUMN_COUNT);
  const cellHeight = getCellHeight(cellWidth, useWindowDimensions().fontScale);
  const rowHeight = cellHeight + CARD_GAP;
  const [headerHeight, setHeaderHeight] = useState(0);

  return (
    <View onLayout={onLayout} style={styles.container}>
      <FlatList
        // FlatList cannot change `numColumns` while it is mounted.
        key={columnCount}
        numColumns={columnCount}
        data={pageIndexes}
        keyExtractor={String}
        renderItem={({ item: pageIndex, index }) => (
          <PageCell
            input={input}
            pageIndex={pageIndex}
            positionIndex={index}
            width={cellWidth}
            height={cellHeight}
            isSelected={selectedIndexes.has(pageIndex)}
            isCrossedOut={crossesOutSelection && selectedIndexes.has(pageIndex)}
            rotation={getRotation?.(pageIndex) ?? 0}
            onToggle={onToggle}
          />
        )}
        // Without it, a fling would stop at the last row that has been measured.
        getItemLayout={(_rows, index) => ({
          index,
          length: rowHeight,
          offset: headerHeight + index * rowHeight,
        })}
        ListHeaderComponent={
          <View
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            style={toolStyles.sections}
          >
            {header}
          </View>
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={BATCH_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        // On Android, clipping detaches the header's text fields and so closes their keyboard.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        contentContainerStyle={toolStyles.scrollContent}
      />
      {selectedIndexes.size > 0 && (
        <BottomBar isPlain={isWide}>
          <View style={styles.bar}>{selectionBar}</View>
        </BottomBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { gap: CARD_GAP, paddingTop: CARD_GAP },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 4,
  },
});
