import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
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
  isCrossedOut: boolean;
  /** Clockwise, in degrees. */
  rotation: number;
  onToggle(pageIndex: number): void;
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

// The list renders all of its rows again for each batch that it adds.
export const PageCell = memo(function PageCell({
  input,
  pageIndex,
  positionIndex,
  width,
  height,
  isSelected,
  isCrossedOut,
  rotation,
  onToggle,
}: PageCellProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const numbers = { page: pageIndex + 1, position: positionIndex + 1 };
  const isMoved = pageIndex !== positionIndex;
  const selectedColors = isCrossedOut
    ? { borderColor: palette.danger }
    : { backgroundColor: palette.accentTint, borderColor: palette.accent };
  const box = getPageBox(width);
  const unrotatedBox = rotation % 180 === 0 ? box : { width: box.height, height: box.width };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t(isMoved ? 'tools.reorder.movedPage' : 'tools.page', numbers)}
      onPress={() => onToggle(pageIndex)}
      style={{ width, height }}
    >
      <Card style={[styles.card, isSelected && selectedColors]}>
        <View style={[styles.centered, box]}>
          <View
            style={[{ transform: [{ rotate: `${rotation}deg` }] }, isCrossedOut && styles.dimmed]}
          >
            <MemoizedInputPage input={input} pageIndex={pageIndex} {...unrotatedBox} />
          </View>
          {isCrossedOut && (
            <Svg
              {...box}
              stroke={palette.danger}
              strokeWidth={2.5}
              strokeLinecap="round"
              style={StyleSheet.absoluteFill}
            >
              <Line x1="12%" y1="12%" x2="88%" y2="88%" />
              <Line x1="88%" y1="12%" x2="12%" y2="88%" />
            </Svg>
          )}
        </View>
        <View style={styles.caption}>
          <AppText variant="chip" style={styles.number}>
            {numbers.position}
          </AppText>
          {isCrossedOut ? (
            <View style={[styles.centered, styles.cross, { backgroundColor: palette.dangerFill }]}>
              <Icon icon={X} size={16} color="onFill" strokeWidth={3} />
            </View>
          ) : (
            <CheckboxIndicator isChecked={isSelected} />
          )}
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
});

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
  centered: { alignItems: 'center', justifyContent: 'center' },
  cross: { width: 22, height: 22, borderRadius: 6 },
  dimmed: { opacity: 0.35 },
  caption: { flexDirection: 'row', alignItems: 'center' },
  number: { flex: 1, paddingLeft: 4 },
});
