import { Arimo_400Regular } from '@expo-google-fonts/arimo/400Regular';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { ALIGNMENT_FRACTIONS, LINE_HEIGHT_EM, type TextLayout } from '../../../pdf/fill/textLayout';
import type { Size } from '../../../pdf/pageSizes';

interface TextLayoutViewProps {
  layout: TextLayout;
  color: string;
  /** The size of the parent, which the layout fills after it has been turned. */
  size: Size;
  /** In degrees clockwise. */
  rotation?: number;
}

/** Arimo has Helvetica's widths, and Android has no Helvetica. */
export const PREVIEW_FONT_ASSETS = { Arimo_400Regular };
// Other scripts may run wider or taller than estimated, and must not wrap or be cut off.
const OVERFLOW_FRACTION = 0.5;
// Android throws on a font size that rounds to nothing.
const MIN_FONT_SIZE = 1;
const HIGHLIGHT_COLOR = '#99c2d9';

/** Previews text as the engine will draw it. */
export function TextLayoutView({
  layout,
  color,
  size,
  rotation = 0,
}: TextLayoutViewProps): ReactNode {
  const { alignment, runs } = layout;
  const [width, height] =
    rotation % 180 === 0 ? [size.width, size.height] : [size.height, size.width];
  const scale = width / layout.size.width;
  const fontSize = Math.max(MIN_FONT_SIZE, layout.fontSize * scale);
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const frameStyle = {
    left: (size.width - width) / 2,
    top: (size.height - height) / 2,
    width,
    height,
    transform: [{ rotate: `${rotation}deg` }],
  };
  const textStyle = {
    top: (-lineHeight * OVERFLOW_FRACTION) / 2,
    lineHeight: lineHeight * (1 + OVERFLOW_FRACTION),
    fontSize,
    textAlign: alignment,
    color,
  };

  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      {runs.map((run, index) => {
        const extraWidth = run.width * scale * OVERFLOW_FRACTION + fontSize;
        const lineStyle = { top: run.centerY * scale - lineHeight / 2, height: lineHeight };
        const spanStyle = {
          left: run.left * scale - extraWidth * ALIGNMENT_FRACTIONS[alignment],
          width: run.width * scale + extraWidth,
        };
        return (
          <View
            key={index}
            style={[styles.line, lineStyle, run.isHighlighted && styles.highlighted]}
          >
            <Text allowFontScaling={false} style={[styles.text, textStyle, spanStyle]}>
              {run.text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  line: { position: 'absolute', left: 0, right: 0 },
  highlighted: { backgroundColor: HIGHLIGHT_COLOR },
  text: { position: 'absolute', fontFamily: 'Arimo_400Regular' },
});
