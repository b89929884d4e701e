import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Size } from '../../pdf/pageSizes';
import type { Rect } from '../../utils/geometry';
import { createMoveHandlers, getActionProps, MOVE_STEP } from './accessibleActions';
import { moveRect, RESIZE_STEP, scaleRect } from './boxGeometry';
import type { CanvasBox, CanvasProps } from './canvasProps';
import { getRectStyle } from './getRectStyle';
import { ScaledLayer } from './ScaledLayer';
import type { DragPreview } from './useDragGesture';
import { toViewportRect } from './viewportGeometry';

interface FixedBoxProps extends Pick<CanvasProps, 'onBoxPress'> {
  box: CanvasBox;
  pageSize: Size;
}

interface DraggableBoxProps extends FixedBoxProps, Pick<CanvasProps, 'onBoxChange'> {
  placement: DerivedValue<Rect>;
  preview: SharedValue<DragPreview>;
}

function getRoleProps({ label, role, isChecked }: CanvasBox): ViewProps {
  return {
    role: role ?? (isChecked === undefined ? 'button' : 'checkbox'),
    'aria-label': label,
    'aria-checked': isChecked,
  };
}

/** A child of the page's layer, so it needs no animation of its own. */
export const FixedBox = memo(function FixedBox({
  box,
  pageSize,
  onBoxPress,
}: FixedBoxProps): ReactNode {
  const { t } = useTranslation();
  const rectStyle = getRectStyle(box.rect, pageSize);
  return (
    <View
      {...getRoleProps(box)}
      {...getActionProps({ activate: () => onBoxPress?.(box.id) }, t)}
      style={[rectStyle, box.style]}
    >
      {box.renderContent?.({ width: rectStyle.width, height: rectStyle.height })}
    </View>
  );
});

export function DraggableBox({
  box,
  pageSize,
  placement,
  preview,
  onBoxPress,
  onBoxChange,
}: DraggableBoxProps): ReactNode {
  const { t } = useTranslation();
  const { id, rect } = box;
  const size = { width: rect.width * pageSize.width, height: rect.height * pageSize.height };
  const frame = useDerivedValue(() => {
    const dragged = preview.get();
    return toViewportRect((dragged.boxId === id && dragged.rect) || rect, placement.get());
  });
  const handlers = {
    activate: () => onBoxPress?.(id),
    ...createMoveHandlers(MOVE_STEP, (offset) => onBoxChange?.(id, moveRect(rect, offset))),
    larger: () => onBoxChange?.(id, scaleRect(rect, RESIZE_STEP)),
    smaller: () => onBoxChange?.(id, scaleRect(rect, 1 / RESIZE_STEP)),
  };

  return (
    <ScaledLayer
      {...getRoleProps(box)}
      {...getActionProps(handlers, t)}
      frame={frame}
      size={size}
      style={box.style}
    >
      {box.renderContent?.(size)}
    </ScaledLayer>
  );
}
