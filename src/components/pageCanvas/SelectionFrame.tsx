import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { usePalette } from '../../theme/PaletteProvider';
import type { Rect } from '../../utils/geometry';
import { Icon } from '../display/Icon';
import type { CanvasBox } from './canvasProps';
import { HANDLE_OFFSET } from './dragTargets';
import type { DragPreview } from './useDragGesture';
import { toViewportRect } from './viewportGeometry';

interface SelectionFrameProps {
  selectedBox: CanvasBox | undefined;
  placement: DerivedValue<Rect>;
  preview: SharedValue<DragPreview>;
}

const BORDER_WIDTH = 2;
const OUTSET = 3;
const HANDLE_SIZE = 22;
const HANDLE_INSET = OUTSET - BORDER_WIDTH - HANDLE_OFFSET - HANDLE_SIZE / 2;

/** Outlines the box that is dragged, drawn or selected. It keeps its line width at any zoom. */
export function SelectionFrame({
  selectedBox,
  placement,
  preview,
}: SelectionFrameProps): ReactNode {
  const palette = usePalette();
  const selectedId = selectedBox?.id;
  const selectedRect = selectedBox?.rect;
  const frameStyle = useAnimatedStyle(() => {
    const rect = preview.get().rect ?? selectedRect;
    if (!rect) return { opacity: 0 };
    const { x, y, width, height } = toViewportRect(rect, placement.get());
    return {
      opacity: 1,
      width: width + 2 * OUTSET,
      height: height + 2 * OUTSET,
      transform: [{ translateX: x - OUTSET }, { translateY: y - OUTSET }],
    };
  });
  const handleStyle = useAnimatedStyle(() => {
    const { rect, boxId } = preview.get();
    return { opacity: rect && boxId !== selectedId ? 0 : 1 };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.frame, { borderColor: palette.accentFill }, frameStyle]}
    >
      {selectedBox?.resizeMode && (
        <Animated.View
          style={[styles.handle, { backgroundColor: palette.accentFill }, handleStyle]}
        >
          <Icon icon={MoveDiagonal2} size={13} color="onFill" strokeWidth={2.5} />
        </Animated.View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: 3,
    borderWidth: BORDER_WIDTH,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    right: HANDLE_INSET,
    bottom: HANDLE_INSET,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HANDLE_SIZE / 2,
  },
});
