import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { CARD_GAP, CONTENT_COLUMN, GUTTER } from '../theme/metrics';

interface GridColumns {
  columnCount: number;
  cellWidth: number;
  /** For the full-width view that contains the grid. */
  onLayout(event: LayoutChangeEvent): void;
}

/** Divides the content column into as many equal columns as fit. */
export function useGridColumns(minCellWidth: number, maxColumnCount: number): GridColumns {
  const windowWidth = useWindowDimensions().width;
  const [containerWidth, setContainerWidth] = useState(windowWidth);
  // Includes a gap after the last column, so that every column takes the same width.
  const rowWidth = Math.min(containerWidth, CONTENT_COLUMN.maxWidth) - 2 * GUTTER + CARD_GAP;
  const fittingCount = Math.floor(rowWidth / (minCellWidth + CARD_GAP));
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumnCount));

  return {
    columnCount,
    cellWidth: Math.floor(rowWidth / columnCount - CARD_GAP),
    onLayout({ nativeEvent: { layout } }) {
      // A screen that is covered by another can report a width of 0.
      if (layout.width > 0) setContainerWidth(layout.width);
    },
  };
}
