import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Rect } from '../../utils/geometry';
import { moveCorner, spanRect } from './boxGeometry';
import type { CanvasProps } from './canvasProps';
import { findDragTarget, getDraggedRect, type DragTarget } from './dragTargets';
import type { Viewport } from './useViewport';
import { movePlacement, toPagePoint } from './viewportGeometry';

/** What a running drag shows in place of the props. A `rect` with no `boxId` is being drawn. */
export interface DragPreview {
  boxId?: string;
  rect?: Rect;
  cornerPoints?: Point[];
  draggedCorner?: Point;
}

export const MIN_DRAG_DISTANCE = 6;
const MIN_DRAWN_EDGE = 3;
const MIN_SWIPE_DISTANCE = 64;

/** One pan gesture for the page and everything on it. It reaches React only when it ends. */
export function useDragGesture(
  props: CanvasProps,
  viewport: Viewport,
): [PanGesture, SharedValue<DragPreview>] {
  const { boxes = [], selectedBoxId, corners, paging, onBoxChange, onBoxDraw } = props;
  const { layout, getPlacement, setPlacement, startFling } = viewport;
  const preview = useSharedValue<DragPreview>({});
  const target = useSharedValue<DragTarget>({ kind: 'page' });
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const isMultiTouch = useSharedValue(false);
  const [committedPreview, setCommittedPreview] = useState<DragPreview>();
  // Plain data only, because a worklet copies what it captures to the UI thread.
  const parts = {
    boxes: boxes.flatMap(({ id, rect, resizeMode }) =>
      resizeMode ? { id, rect, resizeMode } : [],
    ),
    selectedBoxId,
    cornerPoints: corners?.points ?? [],
    canDraw: onBoxDraw !== undefined,
  };

  // The preview stays until the new props have rendered, so that the box does not jump back.
  useEffect(() => preview.set({}), [preview, committedPreview]);

  function commitPreview(result: DragPreview): void {
    if (result.cornerPoints) corners?.onChange(result.cornerPoints);
    else if (result.rect && result.boxId !== undefined) onBoxChange?.(result.boxId, result.rect);
    else if (result.rect) onBoxDraw?.(result.rect);
    setCommittedPreview({ ...result });
  }

  function turnPage(step: number): void {
    if (!paging) return;
    const pageIndex = paging.pageIndex + step;
    if (pageIndex >= 0 && pageIndex < paging.pageCount) paging.onChange(pageIndex);
  }

  function updatePreview(dragTarget: DragTarget, point: Point, placement: Rect): void {
    'worklet';
    const start = startPoint.get();
    const offset = { x: point.x - start.x, y: point.y - start.y };
    if (dragTarget.kind === 'corner') {
      const cornerPoints = moveCorner(parts.cornerPoints, dragTarget.index, offset);
      if (cornerPoints)
        preview.set({ cornerPoints, draggedCorner: cornerPoints[dragTarget.index] });
    } else if (dragTarget.kind === 'newBox') {
      const rect = spanRect(start, point);
      const minEdge = Math.min(rect.width * placement.width, rect.height * placement.height);
      preview.set(minEdge < MIN_DRAWN_EDGE ? {} : { rect });
    } else if (dragTarget.kind !== 'page') {
      preview.set({
        boxId: dragTarget.box.id,
        rect: getDraggedRect(dragTarget, offset, placement),
      });
    }
  }

  const gesture = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const placement = getPlacement();
      const point = toPagePoint({ x, y }, placement);
      startPoint.set(point);
      isMultiTouch.set(false);
      target.set(findDragTarget(parts, point, placement));
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1 && !isMultiTouch.get()) {
        isMultiTouch.set(true);
        target.set({ kind: 'page' });
        preview.set({});
      }
      const placement = getPlacement();
      if (target.get().kind === 'page') {
        setPlacement(movePlacement(placement, { x: changeX, y: changeY }, layout));
      } else {
        updatePreview(target.get(), toPagePoint({ x, y }, placement), placement);
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
      if (target.get().kind !== 'page') {
        scheduleOnRN(commitPreview, isCompleted ? preview.get() : {});
        return;
      }
      const isSwipe =
        !isMultiTouch.get() &&
        getPlacement().width <= layout.width &&
        Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, 2 * Math.abs(translationY));
      if (isSwipe && isCompleted) scheduleOnRN(turnPage, -Math.sign(translationX));
      startFling(isMultiTouch.get() ? { x: 0, y: 0 } : { x: velocityX, y: velocityY });
    });

  return [gesture, preview];
}
