import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { CheckboxIndicator } from '../../../components/controls/CheckboxIndicator';
import { Touchable } from '../../../components/controls/Touchable';
import type { ListedInput } from '../../../jobs/InputList';
import { usePalette } from '../../../theme/PaletteProvider';
import { InputPage } from './InputPage';

interface PageCellProps {
  input: ListedInput;
  pageIndex: number;
  /** The cell's 0-based position in the grid. */
  positionIndex: number;
  width: number;
  height: number;
  isSelected: boolean;
  isDimmed: boolean;
  onPress(): void;
}

const CELL_PADDING = 6;
const CELL_BORDER_WIDTH = 1;
const CELL_INSETS = 2 * (CELL_PADDING + CELL_BORDER_WIDTH);
const PAGE_HEIGHT_RATIO = 1.3;
const CAPTION_HEIGHT = 28;

function getPageBox(cellWidth: number): { width: number; height: number } {
  const width = cellWidth - CELL_INSETS;
  return { width, height: Math.round(width * PAGE_HEIGHT_RATIO) };
}

export function getCellHeight(cellWidth: number, fontScale: number): number {
  return (
    getPageBox(cellWidth).height + Math.ceil(CAPTION_HEIGHT * Math.max(1, fontScale)) + CELL_INSETS
  );
}

// Every tap renders all cells again, but changes no page.
const MemoizedInputPage = memo(InputPage);

export function PageCell({
  input,
  pageIndex,
  positionIndex,
  width,
  height,
  isSelected,
  isDimmed,
  onPress,
}: PageCellProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const numbers = { page: pageIndex + 1, position: positionIndex + 1 };
  const isMoved = pageIndex !== positionIndex;
  const selectedColors = { backgroundColor: palette.accentTint, borderColor: palette.accent };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t(isMoved ? 'tools.reorder.movedPage' : 'tools.page', numbers)}
      onPress={onPress}
      style={{ width, height }}
    >
      <Card style={[styles.card, isSelected && selectedColors]}>
        <View style={isDimmed && styles.dimmed}>
          <MemoizedInputPage input={input} pageIndex={pageIndex} {...getPageBox(width)} />
        </View>
        <View style={styles.caption}>
          <AppText variant="chip" style={styles.number}>
            {numbers.position}
          </AppText>
          <CheckboxIndicator isChecked={isSelected} />
        </View>
        {isMoved && (
          <AppText
            variant="caption"
            color="onFill"
            style={[styles.badge, { backgroundColor: palette.accentFill }]}
          >
            {t('tools.reorder.formerPage', numbers)}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    padding: CELL_PADDING,
    borderWidth: CELL_BORDER_WIDTH,
  },
  badge: {
    position: 'absolute',
    top: CELL_PADDING,
    left: CELL_PADDING,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    overflow: 'hidden',
  },
  dimmed: { opacity: 0.35 },
  caption: { flexDirection: 'row', alignItems: 'center' },
  number: { flex: 1, paddingLeft: 4 },
});
