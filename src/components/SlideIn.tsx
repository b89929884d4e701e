import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface SlideInProps extends ViewProps {
  /** How far below its position the view starts. */
  distance: number;
}

export const SLIDE_DURATION_MS = 180;

/** Fades and slides its content in at mount. Reanimated skips this under reduced motion. */
export function SlideIn({ distance, style, ...viewProps }: SlideInProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: SLIDE_DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
