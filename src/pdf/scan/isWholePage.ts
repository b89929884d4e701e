import type { Point } from '../../utils/geometry';
import type { Outline } from './listOutlines';
import {
  getChromaDistance,
  getColor,
  getLuminance,
  getMedianColor,
  mapChannels,
  type Color,
  type ColorPlanes,
  type Plane,
} from './planes';
import { containsPoint } from './quadrilateral';

export interface Scene {
  /** The photo without its print. */
  surfaces: ColorPlanes;
  /** 1 where there is a thin dark mark, and 0 elsewhere. */
  marks: Plane;
}

/** Returns the index of the pixel that lies `distance` outside a side, unless it is off the photo. */
type Ray = (distance: number) => number | undefined;

const SAMPLE_STEP = 2;
// Far enough from a side to clear its blur, its bend and its own shadow.
const SIDE_CLEARANCE = 5;
const MAX_PAPER_CHROMA_DISTANCE = 0.1;
const MIN_SHADOW_BRIGHTNESS = 0.4;
// A side is that of a dark object if its inside has less than this share of the outside's light.
const MIN_INSIDE_BRIGHTNESS = 0.75;
// A sheet can go on beyond a dark band or a pen of this width.
const MAX_OBSTACLE_WIDTH = 32;
const MIN_MARK_SHARE = 0.001;
// These limit the marks beyond the sides, and then those on any light paper, as shares of the print.
const ADJOINING_MARK_LIMITS = [
  { maxGap: 0, maxShare: 0.02 },
  { maxGap: MAX_OBSTACLE_WIDTH, maxShare: 0.2 },
];
const MAX_EXTERIOR_MARK_SHARE = 0.5;
const MIN_EXTERIOR_PAPER_BRIGHTNESS = 0.85;
// An edge goes on if it has this length beyond a corner, with a contrast within this share of its own.
const EXTENSION_LENGTH = 32;
const MAX_EXTENSION_CONTRAST_DEVIATION = 0.2;

function listRays(from: Point, to: Point, { width, height }: Plane): Ray[] {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  return Array.from({ length: Math.floor(length / SAMPLE_STEP) }, (_, index) => (distance) => {
    const x = Math.floor(from.x + dx * index * SAMPLE_STEP + dy * distance);
    const y = Math.floor(from.y + dy * index * SAMPLE_STEP - dx * distance);
    return x >= 0 && x < width && y >= 0 && y < height ? y * width + x : undefined;
  });
}

function sampleAreas(
  { corners }: Outline,
  { width, height }: Plane,
): { interior: number[]; exterior: number[] } {
  const interior: number[] = [];
  const exterior: number[] = [];
  for (let y = 0; y < height; y += SAMPLE_STEP) {
    for (let x = 0; x < width; x += SAMPLE_STEP) {
      (containsPoint(corners, { x, y }) ? interior : exterior).push(y * width + x);
    }
  }
  return { interior, exterior };
}

function isMostly<Item>(items: readonly Item[], predicate: (item: Item) => boolean): boolean {
  return 2 * items.filter(predicate).length > items.length;
}

function getSurfaceLuminance({ surfaces }: Scene, index: number | undefined): number {
  return index === undefined ? NaN : getLuminance(...getColor(surfaces, index));
}

/** The brightness just inside a side, as a share of that at `distance` outside it. */
function getInsideBrightness(scene: Scene, ray: Ray, distance = SIDE_CLEARANCE): number {
  return (
    getSurfaceLuminance(scene, ray(-SIDE_CLEARANCE)) / getSurfaceLuminance(scene, ray(distance))
  );
}

function canBePaper({ surfaces }: Scene, paper: Color, index: number | undefined): boolean {
  if (index === undefined) return false;
  const color = getColor(surfaces, index);
  const brightness = getLuminance(...color) / getLuminance(...paper);
  const hasPaperHue = getChromaDistance(color, paper) <= MAX_PAPER_CHROMA_DISTANCE;
  return brightness >= (hasPaperHue ? MIN_SHADOW_BRIGHTNESS : 1);
}

/** Counts the marks along `ray` until what can be paper has a gap wider than `maxGap`. */
function countAdjoiningMarks(scene: Scene, paper: Color, ray: Ray, maxGap: number): number {
  let markCount = 0;
  let maxDistance = SIDE_CLEARANCE + maxGap;
  for (let distance = SIDE_CLEARANCE; distance <= maxDistance; distance += SAMPLE_STEP) {
    const index = ray(distance);
    if (!canBePaper(scene, paper, index)) continue;
    markCount += scene.marks.values[index!]!;
    maxDistance = distance + SAMPLE_STEP + maxGap;
  }
  return markCount;
}

/** True beside a carpet or a granite top, whose specks would pass for print in a shadow. */
function leadsOntoSpecks(scene: Scene, ray: Ray): boolean {
  // The noise in a black band looks like specks too, but it is light again beyond the band.
  const isLightOutside = [SIDE_CLEARANCE, SIDE_CLEARANCE + MAX_OBSTACLE_WIDTH].some(
    (distance) => getInsideBrightness(scene, ray, distance) < 1 / MIN_INSIDE_BRIGHTNESS,
  );
  if (isLightOutside) return false;
  for (let distance = SIDE_CLEARANCE; distance <= MAX_OBSTACLE_WIDTH; distance++) {
    const index = ray(distance);
    if (index === undefined || scene.marks.values[index]) return true;
  }
  return false;
}

/** The logarithm of the ratio of the colors inside and outside a side. A shadow does not change it. */
function getContrast({ surfaces }: Scene, ray: Ray): Color {
  const [inside, outside] = [ray(-SIDE_CLEARANCE), ray(SIDE_CLEARANCE)];
  if (inside === undefined || outside === undefined) return [0, 0, 0];
  return mapChannels((channel) => {
    const { values } = surfaces[channel];
    return Math.log1p(values[inside]!) - Math.log1p(values[outside]!);
  });
}

/** True if the same two surfaces also meet beyond an end of the side, at once or after an obstacle. */
function extendsBeyondCorner(scene: Scene, from: Point, to: Point): boolean {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const getPoint = (position: number): Point => ({
    x: from.x + ((to.x - from.x) * position) / length,
    y: from.y + ((to.y - from.y) * position) / length,
  });
  const getMedianContrast = (start: number, end: number): Color =>
    getMedianColor(
      listRays(getPoint(start), getPoint(end), scene.marks).map((ray) => getContrast(scene, ray)),
    );
  const sideContrast = getMedianContrast(0, length);
  const matchesSide = (contrast: Color): boolean =>
    Math.hypot(...mapChannels((channel) => contrast[channel] - sideContrast[channel])) <
    MAX_EXTENSION_CONTRAST_DEVIATION * Math.hypot(...sideContrast);
  return [0, MAX_OBSTACLE_WIDTH]
    .flatMap((gap) => [-gap - EXTENSION_LENGTH, length + gap])
    .some((start) => matchesSide(getMedianContrast(start, start + EXTENSION_LENGTH)));
}

/**
 * True if `outline` holds print on paper, and neither goes on beyond it. They would if the
 * outline followed a fold, a shadow, a table or a picture within the page.
 */
export function isWholePage(outline: Outline, scene: Scene): boolean {
  const { corners, isBorder } = outline;
  const { interior, exterior } = sampleAreas(outline, scene.marks);
  const isMark = (index: number): boolean => scene.marks.values[index] === 1;
  const markCount = interior.filter(isMark).length;
  if (markCount < MIN_MARK_SHARE * interior.length) return false;

  const paper = getMedianColor(interior.map((index) => getColor(scene.surfaces, index)));
  const minLuminance = MIN_EXTERIOR_PAPER_BRIGHTNESS * getLuminance(...paper);
  const exteriorMarks = exterior.filter(
    (index) => isMark(index) && getSurfaceLuminance(scene, index) >= minLuminance,
  );
  if (exteriorMarks.length > MAX_EXTERIOR_MARK_SHARE * markCount) return false;

  const sides = corners.map((corner, index) =>
    listRays(corner, corners[(index + 1) & 3]!, scene.marks),
  );
  const hasPaperInside = sides.every((rays, index) =>
    isBorder[index]
      ? isMostly(rays, (ray) => canBePaper(scene, paper, ray(-SIDE_CLEARANCE)))
      : !isMostly(rays, (ray) => getInsideBrightness(scene, ray) < MIN_INSIDE_BRIGHTNESS),
  );
  if (!hasPaperInside) return false;
  const hasExtendedSide = corners.some(
    (corner, index) =>
      !isBorder[index] && extendsBeyondCorner(scene, corner, corners[(index + 1) & 3]!),
  );
  if (hasExtendedSide) return false;
  if (sides.every((rays) => isMostly(rays, (ray) => leadsOntoSpecks(scene, ray)))) return true;
  return ADJOINING_MARK_LIMITS.every(({ maxGap, maxShare }) => {
    const counts = sides.flat().map((ray) => countAdjoiningMarks(scene, paper, ray, maxGap));
    return counts.reduce((total, count) => total + count, 0) <= maxShare * markCount;
  });
}
