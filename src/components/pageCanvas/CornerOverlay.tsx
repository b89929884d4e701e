import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../theme/PaletteProvider';
import type { Point } from '../../utils/geometry';
import { createMoveHandlers, getActionProps, MOVE_STEP } from './accessibleActions';
import { moveCorner } from './boxGeometry';
import type { CanvasCorners } from './canvasProps';
import type { DragPreview } from './useDragGesture';
import type { Viewport } from './useViewport';
import { toViewportPoint } from './viewportGeometry';

interface CornerOverlayProps {
  corners: CanvasCorners;
  viewport: Viewport;
  preview: SharedValue<DragPreview>;
}

interface CornerHandleProps extends ViewProps {
  index: number;
  viewportPoints: DerivedValue<Point[]>;
}

const HANDLE_SIZE = 28;
const HANDLE_FILL = 'rgba(255, 255, 255, 0.45)';
const STROKE_WIDTH = 2;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function CornerHandle({ index, viewportPoints, ...viewProps }: CornerHandleProps): ReactNode {
  const palette = usePalette();
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = viewportPoints.get()[index]!;
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View
      {...viewProps}
      role="button"
      style={[styles.handle, { borderColor: palette.accentFill }, animatedStyle]}
    />
  );
}

/** Dims what lies outside the corners, and marks each with a handle. */
export function CornerOverlay({ corners, viewport, preview }: CornerOverlayProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { points, labels, onChange } = corners;
  const { placement, layout } = viewport;
  const viewportPoints = useDerivedValue(() =>
    (preview.get().cornerPoints ?? points).map((point) => toViewportPoint(point, placement.get())),
  );
  // Beyond the viewport, so that only the inner outline's stroke shows.
  const outerPath = `M${-STROKE_WIDTH} ${-STROKE_WIDTH}H${layout.width + STROKE_WIDTH}V${layout.height + STROKE_WIDTH}H${-STROKE_WIDTH}Z`;
  const pathProps = useAnimatedProps(() => {
    const coordinates = viewportPoints.get().map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
    return { d: `${outerPath}M${coordinates.join('L')}Z` };
  });

  function moveCornerBy(index: number, offset: Point): void {
    const movedPoints = moveCorner(points, index, offset);
    if (movedPoints) onChange(movedPoints);
  }

  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.outline]}>
        <Svg width={layout.width} height={layout.height}>
          <AnimatedPath
            animatedProps={pathProps}
            fill={palette.scrim}
            fillRule="evenodd"
            stroke={palette.accentFill}
            strokeWidth={STROKE_WIDTH}
          />
        </Svg>
      </View>
      {labels.map((label, index) => (
        <CornerHandle
          key={label}
          {...getActionProps(
            createMoveHandlers(MOVE_STEP, (offset) => moveCornerBy(index, offset)),
            t,
          )}
          aria-label={label}
          index={index}
          viewportPoints={viewportPoints}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    top: -HANDLE_SIZE / 2,
    left: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 3,
    backgroundColor: HANDLE_FILL,
  },
});
