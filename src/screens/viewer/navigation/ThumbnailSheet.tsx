import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { PagePicture } from '../../../components/display/PagePicture';
import { useGridColumns } from '../../../hooks/useGridColumns';
import { useRenderedImage } from '../../../hooks/useRenderedImage';
import { getPageLabel } from '../../../jobs/reader/pageLabels';
import { CARD_GAP, GUTTER } from '../../../theme/metrics';
import { getOptionColors } from '../../../theme/palette';
import { usePalette } from '../../../theme/PaletteProvider';
import { TEXT_STYLES } from '../../../theme/typography';
import { TallSheet } from '../TallSheet';
import type { Reader } from '../useReader';
import type { PageListProps } from './pageListProps';
import { useFixedRowLayout } from './useFixedRowLayout';

interface ThumbnailCellProps {
  reader: Reader;
  pageIndex: number;
  width: number;
  height: number;
  isCurrent: boolean;
  onPress(): void;
}

const MIN_CELL_WIDTH = 88;
const MAX_COLUMN_COUNT = 4;
// The padding and the border.
const CELL_INSET = 6;
const LABEL_GAP = 4;

function getPictureHeight(cellWidth: number): number {
  return Math.round((cellWidth - 2 * CELL_INSET) * Math.SQRT2);
}

function ThumbnailCell({
  reader,
  pageIndex,
  width,
  height,
  isCurrent,
  onPress,
}: ThumbnailCellProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = getPageLabel(reader.pageLabels, pageIndex);
  const pictureHeight = getPictureHeight(width);
  const { data: image } = useRenderedImage(
    [reader.id, pageIndex],
    pictureHeight,
    async (maxEdgePixels, signal) =>
      (await reader.pdf.getDocument()).renderThumbnail(pageIndex, maxEdgePixels, signal),
  );

  return (
    <Touchable
      aria-label={t('viewer.page', { label })}
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
      style={[styles.cell, { width, height }, isCurrent && getOptionColors(palette, true)]}
    >
      <View style={styles.picture}>
        <PagePicture image={image} maxWidth={width - 2 * CELL_INSET} maxHeight={pictureHeight} />
      </View>
      <AppText variant="chip" color={isCurrent ? 'accent' : 'secondaryText'} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ThumbnailSheet({
  reader,
  currentPageIndex,
  onSelect,
  onClose,
}: PageListProps): ReactNode {
  const { pageCount } = reader;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { columnCount, cellWidth, onLayout } = useGridColumns(MIN_CELL_WIDTH, MAX_COLUMN_COUNT);
  const pageIndexes = useMemo(
    () => Array.from({ length: pageCount }, (_, index) => index),
    [pageCount],
  );
  const labelHeight = LABEL_GAP + Math.ceil(TEXT_STYLES.chip.lineHeight * fontScale);
  const cellHeight = getPictureHeight(cellWidth) + labelHeight + 2 * CELL_INSET;
  const layoutProps = useFixedRowLayout(
    Math.ceil(pageCount / columnCount),
    cellHeight + CARD_GAP,
    Math.floor(currentPageIndex / columnCount),
  );

  return (
    <TallSheet title={t('viewer.pages')} onClose={onClose}>
      <View onLayout={onLayout} style={styles.grid}>
        <FlatList
          // FlatList reads `numColumns` and the initial offset only at mount.
          key={`${columnCount} ${cellWidth}`}
          numColumns={columnCount}
          data={pageIndexes}
          keyExtractor={String}
          renderItem={({ item: pageIndex }) => (
            <ThumbnailCell
              reader={reader}
              pageIndex={pageIndex}
              width={cellWidth}
              height={cellHeight}
              isCurrent={pageIndex === currentPageIndex}
              onPress={() => {
                onSelect(pageIndex);
                onClose();
              }}
            />
          )}
          initialNumToRender={4}
          // A row is mounted, and its thumbnails rendered, only within half a screen of the viewport.
          windowSize={2}
          columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
          {...layoutProps}
        />
      </View>
    </TallSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { gap: CARD_GAP, paddingHorizontal: GUTTER },
  cell: {
    alignItems: 'center',
    gap: LABEL_GAP,
    marginBottom: CARD_GAP,
    padding: CELL_INSET - 1,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  picture: { flex: 1, justifyContent: 'flex-end' },
});
