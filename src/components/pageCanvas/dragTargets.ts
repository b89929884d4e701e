import type { Size } from '../../pdf/pageSizes';
import type { Point, Rect } from '../../utils/geometry';
import {
  findNearestBox,
  getCenter,
  getDistance,
  moveRect,
  resizeRect,
  scaleRect,
  type BoxShape,
} from './boxGeometry';

export type DragTarget =
  | { kind: 'page' }
  | { kind: 'newBox' }
  | { kind: 'box' | 'resizeHandle'; box: BoxShape }
  | { kind: 'corner'; index: number };

interface DraggableParts {
  boxes: readonly BoxShape[];
  selectedBoxId: string | undefined;
  cornerPoints: readonly Point[];
  canDraw: boolean;
}

/** How far outside its box's corner the resize handle lies, so that a small box stays visible. */
export const HANDLE_OFFSET = 10;
const HANDLE_REACH = 24;
const CORNER_REACH = 48;
// An unselected box is held more tightly, so that a drag beside it moves the page.
const UNSELECTED_BOX_REACH = 4;

function isOnResizeHandle(rect: Rect, point: Point, pageSize: Size): boolean {
  'worklet';
  const handleCenter = {
    x: rect.x + rect.width + HANDLE_OFFSET / pageSize.width,
    y: rect.y + rect.height + HANDLE_OFFSET / pageSize.height,
  };
  const distance = getDistance(point, handleCenter, pageSize);
  return distance < Math.min(HANDLE_REACH, getDistance(point, getCenter(rect), pageSize));
}

/** Returns what a one-finger drag from `point` moves. */
export function findDragTarget(parts: DraggableParts, point: Point, pageSize: Size): DragTarget {
  'worklet';
  const corners = parts.cornerPoints.map(({ x, y }, index) => ({
    index,
    rect: { x, y, width: 0, height: 0 },
  }));
  const corner = findNearestBox(corners, point, pageSize, CORNER_REACH);
  if (corner) return { kind: 'corner', index: corner.index };

  const selectedBox = parts.boxes.find(({ id }) => id === parts.selectedBoxId);
  if (selectedBox && isOnResizeHandle(selectedBox.rect, point, pageSize)) {
    return { kind: 'resizeHandle', box: selectedBox };
  }
  const selectedReach = parts.canDraw ? UNSELECTED_BOX_REACH : HANDLE_REACH;
  const box =
    findNearestBox(selectedBox ? [selectedBox] : [], point, pageSize, selectedReach) ??
    findNearestBox(parts.boxes, point, pageSize, UNSELECTED_BOX_REACH);
  if (box) return { kind: 'box', box };
  return { kind: parts.canDraw ? 'newBox' : 'page' };
}

/** Returns the rectangle of `box` after it, or its resize handle, has been dragged by `offset`. */
export function getDraggedRect(
  { kind, box }: Extract<DragTarget, { box: BoxShape }>,
  offset: Point,
  pageSize: Size,
): Rect {
  'worklet';
  if (kind === 'box') return moveRect(box.rect, offset);
  if (box.resizeMode === 'free') return resizeRect(box.rect, offset);
  // The handle follows the finger's projection onto the box's diagonal.
  const width = box.rect.width * pageSize.width;
  const height = box.rect.height * pageSize.height;
  const dotProduct = offset.x * pageSize.width * width + offset.y * pageSize.height * height;
  return scaleRect(box.rect, 1 + dotProduct / (width ** 2 + height ** 2));
}
