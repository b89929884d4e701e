import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Size } from '../../pdf/pageSizes';
import { usePalette } from '../../theme/PaletteProvider';
import type { DragPreview } from './useDragGesture';
import type { Viewport } from './useViewport';
import { toViewportPoint } from './viewportGeometry';

interface MagnifierProps {
  imageUri: string;
  /** The size of the page at the last zoom that came to rest. */
  pageSize: Size;
  preview: SharedValue<DragPreview>;
  viewport: Viewport;
}

const DIAMETER = 120;
const BORDER_WIDTH = 3;
const INNER_RADIUS = DIAMETER / 2 - BORDER_WIDTH;
const MARGIN = 12;
const MAGNIFICATION = 2.5;
const CROSSHAIR_LENGTH = 24;

/** Enlarges the corner that a finger drags and so hides. It keeps to the other side from the finger. */
export function Magnifier({ imageUri, pageSize, preview, viewport }: MagnifierProps): ReactNode {
  const palette = usePalette();
  const { placement, layout } = viewport;
  const width = MAGNIFICATION * pageSize.width;
  const height = MAGNIFICATION * pageSize.height;

  const frameStyle = useAnimatedStyle(() => {
    const pagePoint = preview.get().draggedCorner;
    const isFingerLeft =
      pagePoint && toViewportPoint(pagePoint, placement.get()).x < layout.width / 2;
    const translateX = isFingerLeft ? layout.width - DIAMETER - MARGIN : MARGIN;
    return { opacity: pagePoint ? 1 : 0, transform: [{ translateX }] };
  });
  const imageStyle = useAnimatedStyle(() => {
    const { x, y } = preview.get().draggedCorner ?? { x: 0, y: 0 };
    return {
      transform: [
        { translateX: INNER_RADIUS - x * width },
        { translateY: INNER_RADIUS - y * height },
      ],
    };
  });
  const lineColor = { backgroundColor: palette.accentFill };

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: palette.page, borderColor: palette.accentFill },
        frameStyle,
      ]}
    >
      <Animated.Image
        source={{ uri: imageUri }}
        fadeDuration={0}
        resizeMode="stretch"
        style={[styles.image, { width, height }, imageStyle]}
      />
      <View style={[styles.horizontalLine, lineColor]} />
      <View style={[styles.verticalLine, lineColor]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: MARGIN,
    left: 0,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    borderWidth: BORDER_WIDTH,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  image: { position: 'absolute', top: 0, left: 0 },
  horizontalLine: { position: 'absolute', width: CROSSHAIR_LENGTH, height: 2 },
  verticalLine: { position: 'absolute', width: 2, height: CROSSHAIR_LENGTH },
});
