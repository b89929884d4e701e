import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface SlideInProps extends ViewProps {
  /** How far below its position the view starts. */
  distance: number;
}

export const SLIDE_DURATION_MS = 180;

/** Fades and slides its content in at mount, unless the system asks for reduced motion. */
export function SlideIn({ distance, style, ...viewProps }: SlideInProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const translateY = useMemo(
    () => opacity.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] }),
    [opacity, distance],
  );

  useEffect(() => {
    if (isMotionReduced) return;
    Animated.timing(opacity, {
      toValue: 1,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity, isMotionReduced]);

  return <Animated.View {...viewProps} style={[style, { opacity, transform: [{ translateY }] }]} />;
}
