import type { Point } from '../../utils/geometry';
import type { EdgePoint } from './findEdges';

/** The points at which `x * cos + y * sin` equals `distance`. */
export interface Line {
  cos: number;
  sin: number;
  distance: number;
}

const MAX_LINE_COUNT = 28;
const ANGLE_COUNT = 180;
const VOTE_ANGLE_RADIUS = 8;
const DISTANCE_STEP = 2;
const MIN_VOTES = 12;
// Paper is seldom flat, so its edges bend a little.
const MAX_EDGE_DISTANCE = 3;
const MIN_ALIGNMENT = Math.cos((20 * Math.PI) / 180);

/** Returns how far along `line` the point nearest to `point` lies. */
export function getPosition({ cos, sin }: Line, { x, y }: Point): number {
  return y * cos - x * sin;
}

export function intersectLines(first: Line, second: Line): Point {
  const determinant = first.cos * second.sin - first.sin * second.cos;
  return {
    x: (first.distance * second.sin - second.distance * first.sin) / determinant,
    y: (second.distance * first.cos - first.distance * second.cos) / determinant,
  };
}

export function isOnLine({ x, y, angle }: EdgePoint, { cos, sin, distance }: Line): boolean {
  return (
    Math.abs(x * cos + y * sin - distance) <= MAX_EDGE_DISTANCE &&
    Math.abs(Math.cos(angle) * cos + Math.sin(angle) * sin) >= MIN_ALIGNMENT
  );
}

/** Weighted total least squares. */
function fitLine(points: readonly EdgePoint[]): Line {
  const sum = (getValue: (point: Point) => number): number =>
    points.reduce((total, point) => total + point.weight * getValue(point), 0);
  const totalWeight = sum(() => 1);
  const meanX = sum(({ x }) => x) / totalWeight;
  const meanY = sum(({ y }) => y) / totalWeight;
  const covariance = sum(({ x, y }) => (x - meanX) * (y - meanY));
  const varianceDifference = sum(({ x, y }) => (y - meanY) ** 2 - (x - meanX) ** 2);
  const angle = Math.atan2(-2 * covariance, varianceDifference) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { cos, sin, distance: meanX * cos + meanY * sin };
}

/** A Hough transform in which each line that is found takes its edge points out of the vote. */
export function findLines(edges: readonly EdgePoint[], diagonal: number): Line[] {
  const directions = Array.from({ length: ANGLE_COUNT }, (_, index) => {
    const angle = (index * Math.PI) / ANGLE_COUNT;
    return { cos: Math.cos(angle), sin: Math.sin(angle) };
  });
  const distanceCount = Math.ceil((2 * diagonal) / DISTANCE_STEP) + 1;
  const votes = new Float32Array(ANGLE_COUNT * distanceCount);
  function addVotes({ x, y, angle }: EdgePoint, weight: number): void {
    const centerIndex = Math.round((angle * ANGLE_COUNT) / Math.PI) + ANGLE_COUNT;
    for (let offset = -VOTE_ANGLE_RADIUS; offset <= VOTE_ANGLE_RADIUS; offset++) {
      const angleIndex = (centerIndex + offset) % ANGLE_COUNT;
      const { cos, sin } = directions[angleIndex]!;
      const distanceIndex = Math.round((x * cos + y * sin + diagonal) / DISTANCE_STEP);
      votes[angleIndex * distanceCount + distanceIndex]! += weight;
    }
  }
  for (const edge of edges) addVotes(edge, edge.weight);

  const lines: Line[] = [];
  let remainingEdges = edges;
  while (lines.length < MAX_LINE_COUNT) {
    let peakIndex = 0;
    for (let index = 1; index < votes.length; index++) {
      if (votes[index]! > votes[peakIndex]!) peakIndex = index;
    }
    if (votes[peakIndex]! < MIN_VOTES) break;
    const peakLine = {
      ...directions[Math.floor(peakIndex / distanceCount)]!,
      distance: (peakIndex % distanceCount) * DISTANCE_STEP - diagonal,
    };
    const inliers = remainingEdges.filter((edge) => isOnLine(edge, peakLine));
    remainingEdges = remainingEdges.filter((edge) => !isOnLine(edge, peakLine));
    for (const edge of inliers) addVotes(edge, -edge.weight);
    lines.push(fitLine(inliers));
  }
  return lines;
}
