import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { AppText } from '../../../components/display/AppText';
import { PagePicture } from '../../../components/display/PagePicture';
import { CONTROLS_HEIGHT, FloatingControls } from '../../../components/pageCanvas/CanvasControls';
import { useIsShortWindow, useIsWideLayout } from '../../../hooks/windowLayout';
import { useRenderedImage } from '../../../hooks/useRenderedImage';
import type { ListedInput } from '../../../jobs/InputList';
import type { ToolId } from '../../../records/records';
import { usePalette } from '../../../theme/PaletteProvider';
import { EnlargedPreview } from './EnlargedPreview';
import { usePreviewPicture, type PreviewedJob } from './usePreviewPicture';

interface LivePreviewProps<Id extends ToolId> {
  input: ListedInput;
  /** Without it, the pages are shown unchanged. */
  job?: PreviewedJob<Id>;
  /** The preview turns to this page whenever it changes. */
  startPageIndex?: number;
  /** On a phone, only these edges of the page are shown, at its full width. */
  edges?: ('top' | 'bottom')[];
  /** Leaves more room on a phone for the options below. */
  isCompact?: boolean;
}

const STAGE_PADDING = 8;
const EDGE_HEIGHT = 110;
const MIN_PANE_HEIGHT = 180;
const WINDOW_HEIGHT_SHARES = { normal: 0.5, compact: 0.4 };

/** The pages of a tool's input, one at a time. In a wide layout it fills its pane. */
export function LivePreview<Id extends ToolId>({
  input,
  job,
  startPageIndex = 0,
  edges,
  isCompact = false,
}: LivePreviewProps<Id>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const windowSize = useWindowDimensions();
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  const [turn, setTurn] = useState({ startPageIndex, pageIndex: startPageIndex });
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isEnlarged, setIsEnlarged] = useState(false);

  const pageIndex = turn.startPageIndex === startPageIndex ? turn.pageIndex : startPageIndex;
  const paging = {
    pageIndex,
    pageCount: input.pageCount,
    onChange: (newIndex: number) => setTurn({ startPageIndex, pageIndex: newIndex }),
  };
  const picture = usePreviewPicture(input, pageIndex, job);
  const maxEdge = Math.min(windowSize.width, windowSize.height) * Math.SQRT2;
  const {
    data: image,
    isError,
    isFetching,
  } = useRenderedImage(picture.key, maxEdge, picture.render);
  const shownEdges = isWide && !isShort ? undefined : edges;
  const height = shownEdges
    ? 2 * EDGE_HEIGHT + CONTROLS_HEIGHT
    : windowSize.height * WINDOW_HEIGHT_SHARES[isCompact ? 'compact' : 'normal'];

  function enlargePreview(): void {
    Keyboard.dismiss();
    setIsEnlarged(true);
  }

  return (
    <View
      style={[styles.stage, isWide ? styles.fill : { height }, { backgroundColor: palette.border }]}
    >
      <View
        accessible
        role="img"
        aria-label={isError ? t('tools.preview.unavailable') : picture.label}
        aria-busy={isFetching}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        // The controls would cover a stamp in the bottom margin.
        style={[styles.pictures, edges && { marginBottom: CONTROLS_HEIGHT }]}
      >
        {isError && <AppText>{t('tools.preview.unavailable')}</AppText>}
        {image && !shownEdges && (
          <PagePicture image={image} maxWidth={size.width} maxHeight={size.height} />
        )}
        {image &&
          shownEdges?.map((edge) => (
            <View key={edge} style={[styles.crop, styles[edge]]}>
              <PagePicture image={image} maxWidth={size.width} maxHeight={Infinity} />
            </View>
          ))}
        {isFetching && (
          <ActivityIndicator
            aria-hidden
            color={palette.accent}
            style={image && styles.cornerSpinner}
          />
        )}
      </View>
      <FloatingControls paging={paging}>
        <IconButton
          icon={Maximize2}
          size={20}
          label={t('tools.preview.enlarge')}
          onPress={enlargePreview}
        />
      </FloatingControls>
      {isEnlarged && (
        <EnlargedPreview picture={picture} paging={paging} onClose={() => setIsEnlarged(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { borderRadius: 12 },
  fill: { height: MIN_PANE_HEIGHT, flexGrow: 1 },
  pictures: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    margin: STAGE_PADDING,
  },
  crop: { flex: 1, overflow: 'hidden' },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
  cornerSpinner: { position: 'absolute', top: 8, right: 8 },
});
