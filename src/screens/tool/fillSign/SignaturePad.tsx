import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../../../components/display/AppText';
import { INK_COLORS } from '../../../pdf/fill/fillModel';
import { LIGHT_PALETTE } from '../../../theme/palette';
import type { Point } from '../../../utils/geometry';
import { formatSvgPath } from './signatureInk';

interface SignaturePadProps {
  /** Called when the finger lifts. A new `key` clears the pad. */
  onStroke(stroke: Point[]): void;
}

export const PEN_WIDTH = 3;
// Closer samples add only the finger's tremor.
const MIN_SAMPLE_DISTANCE = 2;
const MAX_HEIGHT = 220;
const MAX_HEIGHT_FRACTION = 0.42;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws on the UI thread, so the ink keeps up with the finger. It is light in both themes. */
export function SignaturePad({ onStroke }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * MAX_HEIGHT_FRACTION);
  const finishedPath = useSharedValue('M0 0');
  const stroke = useSharedValue<Point[]>([]);
  const pathProps = useAnimatedProps(() => ({
    d: finishedPath.get() + formatSvgPath(stroke.get()),
  }));

  const gesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => stroke.set([{ x, y }]))
    .onUpdate(({ x, y }) => {
      const points = stroke.get();
      const lastPoint = points[points.length - 1];
      if (lastPoint && Math.hypot(x - lastPoint.x, y - lastPoint.y) < MIN_SAMPLE_DISTANCE) return;
      stroke.set([...points, { x, y }]);
    })
    .onFinalize(() => {
      const points = stroke.get();
      if (points.length === 0) return;
      finishedPath.set(finishedPath.get() + formatSvgPath(points));
      stroke.set([]);
      scheduleOnRN(onStroke, points);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={t('tools.fillSign.signature.pad')}
        style={[styles.pad, { height }]}
      >
        <View style={styles.baseline}>
          <AppText variant="caption" style={styles.hint}>
            {t('tools.fillSign.signature.pad')}
          </AppText>
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <AnimatedPath
            animatedProps={pathProps}
            fill="none"
            stroke={INK_COLORS.black}
            strokeWidth={PEN_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    justifyContent: 'flex-end',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: LIGHT_PALETTE.border,
    backgroundColor: LIGHT_PALETTE.page,
    overflow: 'hidden',
  },
  baseline: {
    minHeight: '25%',
    marginHorizontal: 20,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: LIGHT_PALETTE.secondaryText,
  },
  hint: { color: LIGHT_PALETTE.secondaryText },
});
