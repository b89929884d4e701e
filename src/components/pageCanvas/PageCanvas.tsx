import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useRenderedImage } from '../../hooks/useRenderedImage';
import { useIsShortWindow } from '../../hooks/windowLayout';
import type { Size } from '../../pdf/pageSizes';
import { usePalette } from '../../theme/PaletteProvider';
import { UNIT_RECT } from '../../utils/geometry';
import { ErrorState } from '../display/ErrorState';
import { Spinner } from '../display/Spinner';
import { CanvasControls, CONTROLS_HEIGHT } from './CanvasControls';
import type { CanvasHandle, CanvasProps } from './canvasProps';
import { CanvasSurface } from './CanvasSurface';

interface PageCanvasProps extends CanvasProps {
  ref?: Ref<CanvasHandle>;
}

const PAGE_MARGIN = 8;
// Keeps a corner's handle clear of the screen's edge, where Android's back gesture starts.
const CORNER_MARGIN = 32;

/** A page or photo that zooms and stays sharp, with boxes or corners on it. It fills its parent. */
export function PageCanvas({ ref, ...props }: PageCanvasProps): ReactNode {
  const { picture, paging, corners, areControlsHidden, onBoxDraw } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const isWindowShort = useIsShortWindow();
  const surfaceRef = useRef<CanvasHandle>(null);
  const [size, setSize] = useState<Size>();
  // From the window, because the canvas's own height changes with the keyboard.
  const windowSize = useWindowDimensions();
  const maxEdge = Math.min(windowSize.width, windowSize.height) * Math.SQRT2;
  const query = useRenderedImage(picture.key, maxEdge, picture.render);
  const image = query.isPlaceholderData ? undefined : query.data;

  const margin = corners ? CORNER_MARGIN : PAGE_MARGIN;
  // In a short window, a whole photo fits between the controls.
  const clearsControls = !areControlsHidden && !(isWindowShort && corners);
  const bottomMargin = margin + (clearsControls ? CONTROLS_HEIGHT - PAGE_MARGIN : 0);
  const layout = useMemo(
    () =>
      size &&
      image && {
        ...size,
        aspectRatio: image.widthPixels / image.heightPixels,
        margin,
        bottomMargin,
      },
    [size, image, margin, bottomMargin],
  );

  const handle: CanvasHandle = {
    zoomBy: (factor) => surfaceRef.current?.zoomBy(factor),
    getVisibleRect: () => surfaceRef.current?.getVisibleRect() ?? UNIT_RECT,
  };
  useImperativeHandle(ref, () => handle);

  useEffect(() => {
    // On iOS, a drag to the right would also swipe the screen away.
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);

  function addCenteredBox(): void {
    const { x, y, width, height } = handle.getVisibleRect();
    onBoxDraw?.({
      x: x + width * 0.3,
      y: y + height * 0.47,
      width: width * 0.4,
      height: height * 0.06,
    });
  }

  return (
    <View
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A screen that another one covers can be laid out with no size.
        if (width > 0 && height > 0) setSize({ width, height });
      }}
      style={[styles.fill, { backgroundColor: palette.isDark ? palette.page : palette.border }]}
    >
      {query.isError && (
        <ErrorState
          title={t('pageCanvas.renderFailed')}
          error={query.error}
          onRetry={query.refetch}
        />
      )}
      {!query.isError && !layout && <Spinner label={t('common.loading')} style={styles.fill} />}
      {image && layout && (
        <CanvasSurface
          key={[...picture.key, layout.width].join()}
          {...props}
          ref={surfaceRef}
          image={image}
          layout={layout}
          startsAtFullWidth={isWindowShort && !corners}
        />
      )}
      {!areControlsHidden && (
        <CanvasControls
          paging={paging}
          onZoom={handle.zoomBy}
          onAddBox={onBoxDraw && image && addCenteredBox}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
