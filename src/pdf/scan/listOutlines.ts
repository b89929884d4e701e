import { isConvex, type Point } from '../../utils/geometry';
import type { ImageSize } from '../image/offscreenCanvas';
import { EdgeLine } from './EdgeLine';
import { getPosition, intersectLines, type Line } from './findLines';
import { getArea, shiftCorners, type Corners } from './quadrilateral';

export interface Outline {
  corners: Corners;
  /** For the side that starts at each corner: whether it is the border of the photo. */
  isBorder: boolean[];
  score: number;
}

const toCosine = (degrees: number): number => Math.cos((degrees * Math.PI) / 180);

// What perspective can make of parallel sides and of a right angle.
const MIN_OPPOSITE_COSINE = toCosine(40);
const MAX_CORNER_COSINE = toCosine(50);
// The border stands in for a side that the photo cuts off. At a slant it would shear the page.
const MAX_BORDER_CORNER_COSINE = toCosine(78);
const MAX_BORDER_SIDE_COUNT = 2;
const MAX_OVERHANG = 0.03;
const MIN_AREA_SHARE = 0.06;
const MIN_SIDE_SUPPORT = 0.55;
// In sample levels between the two sides of an edge.
const MIN_CONTRAST = 5;
const FULL_CONTRAST = 80;
// An edge that runs on past a corner for this share of the side suggests a larger object.
const OVERRUN_SHARE = 0.15;
const MIN_OVERRUN_SUPPORT = 0.7;
const MIN_OVERRUN_CONTRAST_SHARE = 0.3;

function getCosine(first: Line, second: Line): number {
  return Math.abs(first.cos * second.cos + first.sin * second.sin);
}

function isEdgeLine(line: Line): line is EdgeLine {
  return line instanceof EdgeLine;
}

function canMeet(first: Line, second: Line): boolean {
  const hasBorder = !isEdgeLine(first) || !isEdgeLine(second);
  return getCosine(first, second) <= (hasBorder ? MAX_BORDER_CORNER_COSINE : MAX_CORNER_COSINE);
}

/** The length that has an edge, weighted by its contrast, less the length that has none and any overrun. */
function scoreSide(line: Line, from: Point, to: Point): number {
  if (!isEdgeLine(line)) return 0;
  const start = getPosition(line, from);
  const end = getPosition(line, to);
  const length = Math.abs(end - start);
  const support = line.measureSupport(start, end);
  if (support < MIN_SIDE_SUPPORT * length) return -Infinity;
  const contrast = line.measureContrast(start, end);
  if (contrast < MIN_CONTRAST) return -Infinity;
  const margin = OVERRUN_SHARE * (end - start);
  const overrun = line.measureSupport(start - margin, end + margin) - support;
  return support * Math.sqrt(Math.min(1, contrast / FULL_CONTRAST)) - (length - support) - overrun;
}

/** True if the edge from `from` goes on beyond `to`, at once or after something that covers it. */
function runsOn(line: Line, from: Point, to: Point): boolean {
  if (!isEdgeLine(line)) return false;
  const end = getPosition(line, to);
  const step = OVERRUN_SHARE * (end - getPosition(line, from));
  return [end, end + step].some(
    (start) =>
      line.measureSupport(start, start + step) >= MIN_OVERRUN_SUPPORT * Math.abs(step) &&
      line.measureContrast(start, start + step) >=
        MIN_OVERRUN_CONTRAST_SHARE * line.measureContrast(getPosition(line, from), end),
  );
}

/** True if both neighbors of a side run on beyond it, so that it only divides something larger. */
function hasDividingSide(sides: readonly Line[], corners: Corners): boolean {
  return sides.some((_side, index) => {
    const [first, second, third, fourth] = shiftCorners(corners, index);
    return (
      runsOn(sides[(index + 3) & 3]!, fourth, first) &&
      runsOn(sides[(index + 1) & 3]!, third, second)
    );
  });
}

function createOutline(sides: readonly Line[], { width, height }: ImageSize): Outline | undefined {
  if (!sides.every((side, index) => canMeet(side, sides.at(index - 1)!))) return undefined;
  const getCorner = (index: number): Point => intersectLines(sides.at(index - 1)!, sides[index]!);
  const corners: Corners = [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
  const isInPhoto = corners.every(
    ({ x, y }) =>
      Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) <= 0.5 + MAX_OVERHANG,
  );
  const area = getArea(corners);
  if (!isInPhoto || Math.abs(area) < MIN_AREA_SHARE * width * height) return undefined;
  if (area < 0) return createOutline([...sides].reverse(), { width, height });

  const isBorder = sides.map((side) => !isEdgeLine(side));
  if (!isConvex(corners, 0) || isBorder.filter(Boolean).length > MAX_BORDER_SIDE_COUNT)
    return undefined;
  const score = sides.reduce(
    (total, side, index) => total + scoreSide(side, corners[index]!, corners[(index + 1) & 3]!),
    0,
  );
  return score > -Infinity && !hasDividingSide(sides, corners)
    ? { corners, isBorder, score }
    : undefined;
}

/** Lists the quadrilaterals that `edgeLines` and the photo's borders form, best supported first. */
export function listOutlines(edgeLines: readonly EdgeLine[], size: ImageSize): Outline[] {
  const lines: Line[] = [
    ...edgeLines,
    ...[0, size.width].map((distance) => ({ cos: 1, sin: 0, distance })),
    ...[0, size.height].map((distance) => ({ cos: 0, sin: 1, distance })),
  ];
  const oppositePairs = lines.flatMap((first, index) =>
    lines
      .slice(index + 1)
      .filter((second) => getCosine(first, second) >= MIN_OPPOSITE_COSINE)
      .map((second) => [first, second] as const),
  );
  return oppositePairs
    .flatMap(([top, bottom], index) =>
      oppositePairs
        .slice(index + 1)
        .flatMap(([left, right]) => createOutline([top, right, bottom, left], size) ?? []),
    )
    .sort((first, second) => second.score - first.score);
}
