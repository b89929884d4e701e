import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Ink } from '../../../records/signature';
import { formatSvgPath } from './signatureInk';

interface InkViewProps {
  ink: Ink;
  color: string;
  width: number;
}

const VIEW_BOX_WIDTH = 1000;
// An Svg is drawn into a bitmap of its layout size, and Android crashes on one over 100 MB.
const MAX_LAYOUT_EDGE = 800;

export const InkView = memo(function InkView({ ink, color, width }: InkViewProps): ReactNode {
  const { strokes, strokeWidth, aspectRatio } = ink;
  const viewBoxHeight = VIEW_BOX_WIDTH / aspectRatio;
  const path = useMemo(
    () =>
      strokes
        .map((stroke) =>
          stroke.map(({ x, y }) => ({ x: x * VIEW_BOX_WIDTH, y: y * viewBoxHeight })),
        )
        .map(formatSvgPath)
        .join(''),
    [strokes, viewBoxHeight],
  );
  const scale = Math.max(1, width / MAX_LAYOUT_EDGE, width / aspectRatio / MAX_LAYOUT_EDGE);
  const size = { width: width / scale, height: width / aspectRatio / scale };

  return (
    <View aria-hidden style={[styles.frame, size, { transform: [{ scale }] }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${viewBoxHeight}`}>
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth * VIEW_BOX_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { transformOrigin: 'top left', pointerEvents: 'none' },
});
