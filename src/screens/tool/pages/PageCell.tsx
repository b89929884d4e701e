import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CheckboxIndicator } from '../../../components/CheckboxIndicator';
import { Touchable } from '../../../components/Touchable';
import type { ListedInput } from '../../../jobs/InputList';
import { usePalette } from '../../../theme/PaletteProvider';
import { InputPage } from './InputPage';

interface PageCellProps {
  input: ListedInput;
  pageIndex: number;
  /** The cell's 0-based position in the grid. */
  positionIndex: number;
  width: number;
  isSelected: boolean;
  isDimmed: boolean;
  onPress(): void;
}

const CELL_PADDING = 6;
const CELL_BORDER_WIDTH = 1;
const PAGE_HEIGHT_RATIO = 1.3;

// Every tap renders all cells again, but changes no page.
const MemoizedInputPage = memo(InputPage);

export function PageCell({
  input,
  pageIndex,
  positionIndex,
  width,
  isSelected,
  isDimmed,
  onPress,
}: PageCellProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const pageWidth = width - 2 * (CELL_PADDING + CELL_BORDER_WIDTH);
  const numbers = { page: pageIndex + 1, position: positionIndex + 1 };
  const isMoved = pageIndex !== positionIndex;
  const selectedColors = { backgroundColor: palette.accentTint, borderColor: palette.accent };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t(isMoved ? 'tools.reorder.movedPage' : 'tools.page', numbers)}
      onPress={onPress}
      style={{ width }}
    >
      <Card style={[styles.card, isSelected && selectedColors]}>
        <View style={isDimmed && styles.dimmed}>
          <MemoizedInputPage
            input={input}
            pageIndex={pageIndex}
            width={pageWidth}
            height={Math.round(pageWidth * PAGE_HEIGHT_RATIO)}
          />
        </View>
        <View style={styles.caption}>
          <AppText variant="chip" style={styles.number}>
            {numbers.position}
            {isMoved && (
              <AppText variant="caption">{` ${t('tools.reorder.formerPage', numbers)}`}</AppText>
            )}
          </AppText>
          <CheckboxIndicator isChecked={isSelected} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6, padding: CELL_PADDING, borderWidth: CELL_BORDER_WIDTH },
  dimmed: { opacity: 0.35 },
  caption: { flexDirection: 'row', alignItems: 'center' },
  number: { flex: 1, paddingLeft: 4 },
});
