// These run on the UI thread during a gesture. A worklet is not hoisted, so callees come first.
import type { Size } from '../../pdf/pageSizes';
import { isConvex, type Point, type Rect } from '../../utils/geometry';
import type { CanvasBox } from './canvasProps';

export type BoxShape = Pick<CanvasBox, 'id' | 'rect' | 'resizeMode'>;

const MIN_BOX_EDGE = 0.006;
export const RESIZE_STEP = 1.15;

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(value, max));
}

export function getCenter({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

/** Stops at the page's edges. */
export function moveRect(rect: Rect, offset: Point): Rect {
  'worklet';
  return {
    x: clampNumber(rect.x + offset.x, 0, 1 - rect.width),
    y: clampNumber(rect.y + offset.y, 0, 1 - rect.height),
    width: rect.width,
    height: rect.height,
  };
}

/** Moves the bottom right corner by `offset`, within the page. */
export function resizeRect(rect: Rect, offset: Point): Rect {
  'worklet';
  return {
    x: rect.x,
    y: rect.y,
    width: clampNumber(rect.width + offset.x, MIN_BOX_EDGE, 1 - rect.x),
    height: clampNumber(rect.height + offset.y, MIN_BOX_EDGE, 1 - rect.y),
  };
}

/** Keeps the proportions, and the top left corner unless that would cross the page's edge. */
export function scaleRect({ x, y, width, height }: Rect, factor: number): Rect {
  'worklet';
  const minFactor = Math.min(1, MIN_BOX_EDGE / height);
  const scale = Math.min(Math.max(factor, minFactor), 1 / width, 1 / height);
  return moveRect({ x, y, width: width * scale, height: height * scale }, { x: 0, y: 0 });
}

/** Returns the part of the page between two opposite corners. */
export function spanRect(start: Point, end: Point): Rect {
  'worklet';
  const x = clampNumber(Math.min(start.x, end.x), 0, 1);
  const y = clampNumber(Math.min(start.y, end.y), 0, 1);
  return {
    x,
    y,
    width: clampNumber(Math.max(start.x, end.x), 0, 1) - x,
    height: clampNumber(Math.max(start.y, end.y), 0, 1) - y,
  };
}

/** In the units of `pageSize`. */
export function getDistance(from: Point, to: Point, pageSize: Size): number {
  'worklet';
  return Math.hypot((to.x - from.x) * pageSize.width, (to.y - from.y) * pageSize.height);
}

/** Returns the topmost box under `point`, or else the nearest one within `maxDistance`. */
export function findNearestBox<Box extends { rect: Rect }>(
  boxes: readonly Box[],
  point: Point,
  pageSize: Size,
  maxDistance: number,
): Box | undefined {
  'worklet';
  let nearestBox: Box | undefined;
  let minDistance = maxDistance;
  for (const box of boxes) {
    const { x, y, width, height } = box.rect;
    const nearestPoint = {
      x: clampNumber(point.x, x, x + width),
      y: clampNumber(point.y, y, y + height),
    };
    const distance = getDistance(point, nearestPoint, pageSize);
    if (distance > minDistance) continue;
    nearestBox = box;
    minDistance = distance;
  }
  return nearestBox;
}

/** Returns `undefined` if the clockwise polygon `points` would no longer be convex. */
export function moveCorner(
  points: readonly Point[],
  cornerIndex: number,
  offset: Point,
): Point[] | undefined {
  'worklet';
  const movedPoints = points.map(({ x, y }, index) =>
    index === cornerIndex
      ? { x: clampNumber(x + offset.x, 0, 1), y: clampNumber(y + offset.y, 0, 1) }
      : { x, y },
  );
  return isConvex(movedPoints, MIN_BOX_EDGE) ? movedPoints : undefined;
}
