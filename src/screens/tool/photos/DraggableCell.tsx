import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CARD_GAP } from '../../../theme/metrics';
import type { Point } from '../../../utils/geometry';

interface DraggableCellProps {
  width: number;
  height: number;
  children: ReactNode;
  /** The offsets count cells. */
  onDrop(columnOffset: number, rowOffset: number): void;
}

const DRAG_DELAY_MS = 300;
const LIFTED_SCALE = 1.06;

/** A cell of a grid that can be held and dragged onto another. */
export function DraggableCell({ width, height, children, onDrop }: DraggableCellProps): ReactNode {
  const offset = useSharedValue<Point | null>(null);
  const gesture = Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => offset.set({ x: 0, y: 0 }))
    .onUpdate(({ translationX, translationY }) => offset.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const columnOffset = Math.round(translationX / (width + CARD_GAP));
      const rowOffset = Math.round(translationY / (height + CARD_GAP));
      if (isCompleted) scheduleOnRN(onDrop, columnOffset, rowOffset);
    })
    .onFinalize(() => offset.set(null));
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = offset.get() ?? { x: 0, y: 0 };
    const isLifted = offset.get() !== null;
    return {
      zIndex: isLifted ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }, { scale: isLifted ? LIFTED_SCALE : 1 }],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[{ width, height }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
