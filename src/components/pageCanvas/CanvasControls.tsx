import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { parseIntegerInRange } from '../../jobs/optionRules';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { SHADOWS } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { PromptDialog } from '../overlays/PromptDialog';
import type { CanvasPaging } from './canvasProps';

interface CanvasControlsProps {
  paging: CanvasPaging | undefined;
  onZoom(factor: number): void;
  onAddBox: (() => void) | undefined;
}

const MARGIN = 8;
export const CONTROLS_HEIGHT = MIN_TARGET_SIZE + 2 * MARGIN;
const ZOOM_STEP = 1.6;
const ICON_SIZE = 20;
// The row has no room to grow on a narrow phone.
const MAX_TEXT_SCALE = 1.2;

function PageButtons({ pageIndex, pageCount, onChange }: CanvasPaging): ReactNode {
  const { t } = useTranslation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  // A screen reader's focus stays on the button, so nothing else would name the new page.
  function turnToPage(newIndex: number): void {
    onChange(newIndex);
    AccessibilityInfo.announceForAccessibility(
      t('viewer.pageIndicator', { page: newIndex + 1, total: pageCount }),
    );
  }

  async function goToTypedPage(text: string): Promise<void> {
    const { value: pageNumber, error } = parseIntegerInRange(text, { min: 1, max: pageCount });
    if (error) throw error;
    setIsPromptOpen(false);
    turnToPage(pageNumber - 1);
  }

  return (
    <>
      <IconButton
        icon={ChevronLeft}
        isRepeatable
        size={ICON_SIZE}
        label={t('pageCanvas.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => turnToPage(pageIndex - 1)}
      />
      <Touchable
        aria-label={t('viewer.pageIndicator', { page: pageIndex + 1, total: pageCount })}
        accessibilityHint={t('viewer.goToPage')}
        onPress={() => setIsPromptOpen(true)}
        style={styles.indicator}
      >
        <AppText variant="chip" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.numbers}>
          {pageIndex + 1} / {pageCount}
        </AppText>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        isRepeatable
        size={ICON_SIZE}
        label={t('pageCanvas.nextPage')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => turnToPage(pageIndex + 1)}
      />
      {isPromptOpen && (
        <PromptDialog
          title={t('viewer.goToPage')}
          field={{ label: t('viewer.goToPage'), isLabelHidden: true, keyboardType: 'number-pad' }}
          submitLabel={t('viewer.go')}
          onSubmit={goToTypedPage}
          onCancel={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}

/** Floats over the bottom of a page: its paging buttons at the left, and `children` at the right. */
export function FloatingControls({
  paging,
  children,
}: Pick<CanvasControlsProps, 'paging'> & { children: ReactNode }): ReactNode {
  const groupStyle = [styles.group, { backgroundColor: usePalette().surface }];
  return (
    <View style={styles.row}>
      {paging && paging.pageCount > 1 && (
        <View style={groupStyle}>
          <PageButtons {...paging} />
        </View>
      )}
      <View style={[groupStyle, styles.trailing]}>{children}</View>
    </View>
  );
}

/** The buttons that stand in for swiping, pinching and drawing. */
export function CanvasControls({ paging, onZoom, onAddBox }: CanvasControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FloatingControls paging={paging}>
      {onAddBox && (
        <IconButton
          icon={SquarePlus}
          size={ICON_SIZE}
          label={t('pageCanvas.addBox')}
          onPress={onAddBox}
        />
      )}
      <IconButton
        icon={ZoomOut}
        isRepeatable
        size={ICON_SIZE}
        label={t('pageCanvas.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        icon={ZoomIn}
        isRepeatable
        size={ICON_SIZE}
        label={t('pageCanvas.zoomIn')}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </FloatingControls>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    bottom: MARGIN,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  group: { flexDirection: 'row', borderRadius: MIN_TARGET_SIZE / 2, boxShadow: SHADOWS.floating },
  trailing: { marginLeft: 'auto' },
  indicator: { alignItems: 'center', justifyContent: 'center' },
  numbers: { fontVariant: ['tabular-nums'] },
});
