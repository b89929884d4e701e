// On a page or a photo, coordinates are fractions of it as a reader shows it, from its top left.

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** Twice the area of the triangle. It is positive if the points run clockwise, with y downward. */
export function getCrossProduct(first: Point, second: Point, third: Point): number {
  'worklet';
  return (second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x);
}

/** True if the polygon turns clockwise at every corner, by a cross product above `minTurn`. */
export function isConvex(points: readonly Point[], minTurn: number): boolean {
  'worklet';
  return points.every((point, index) => {
    const second = points[(index + 1) % points.length]!;
    const third = points[(index + 2) % points.length]!;
    return getCrossProduct(point, second, third) > minTurn;
  });
}
