import { getCrossProduct, type Point } from '../../utils/geometry';

/** Clockwise from the top left. */
export type Corners = readonly [Point, Point, Point, Point];

export const WHOLE_PHOTO: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function mapCorners(
  corners: Corners,
  mapCorner: (corner: Point, index: number) => Point,
): Corners {
  return corners.map(mapCorner) as [Point, Point, Point, Point];
}

/** Starts the same corners at the one that is `count` steps further clockwise. */
export function shiftCorners(corners: Corners, count: number): Corners {
  return mapCorners(corners, (_corner, index) => corners[(index + count) & 3]!);
}

/** Negative if the corners run counterclockwise. */
export function getArea([first, second, third, fourth]: Corners): number {
  return (getCrossProduct(first, second, third) + getCrossProduct(first, third, fourth)) / 2;
}

export function containsPoint(corners: Corners, point: Point): boolean {
  return corners.every(
    (corner, index) => getCrossProduct(corner, corners[(index + 1) & 3]!, point) >= 0,
  );
}

/** Starts clockwise corners at the side that points most nearly to the right. */
export function startAtTopLeft(corners: Corners): Corners {
  const slopes = corners.map(({ x, y }, index) => {
    const next = corners[(index + 1) & 3]!;
    return Math.abs(Math.atan2(next.y - y, next.x - x));
  });
  return shiftCorners(corners, slopes.indexOf(Math.min(...slopes)));
}
