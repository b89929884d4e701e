import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Size } from '../../pdf/pageSizes';
import type { Rect } from '../../utils/geometry';

interface ScaledLayerProps extends ViewProps {
  /** Where the layer is shown in the viewport. */
  frame: DerivedValue<Rect>;
  /** The size at which the content is laid out and rasterised. */
  size: Size;
}

const BASE_EDGE = 1000;

/**
 * Follows `frame` by transforms alone. The animated view has a constant size and the content is
 * scaled into it, so a new `size` never has to reach the screen together with an animated value.
 */
export function ScaledLayer({ frame, size, style, ...viewProps }: ScaledLayerProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scaleX: width / BASE_EDGE },
        { scaleY: height / BASE_EDGE },
      ],
    };
  });
  const width = Math.max(1, size.width);
  const height = Math.max(1, size.height);
  const transform = [{ scaleX: BASE_EDGE / width }, { scaleY: BASE_EDGE / height }];

  return (
    <Animated.View style={[styles.layer, styles.base, animatedStyle]}>
      <View {...viewProps} style={[styles.layer, { width, height, transform }, style]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  base: { width: BASE_EDGE, height: BASE_EDGE },
});
