import { hasInnerSide } from './hasInnerSide';
import type { Outline } from './listOutlines';
import { getColor, getLuminance, getMedianColor, type Color, type Plane } from './planes';
import { containsPoint, getArea, mapCorners } from './quadrilateral';
import {
  canBePaper,
  getSurfaceLuminance,
  isMostly,
  listRays,
  MIN_SHADOW_BRIGHTNESS,
  SAMPLE_STEP,
  SIDE_CLEARANCE,
  type Ray,
  type Scene,
} from './scene';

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
const MAX_TINT_BRIGHTNESS = 0.95;
// About one word.
const MIN_PRINT_MARK_COUNT = 10;
const MIN_ENCLOSING_AREA_RATIO = 1.03;
// As a share of an outline's diagonal.
const SHARED_SIDE_TOLERANCE = 0.01;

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

/** The brightness just inside a side, as a share of that at `distance` outside it. */
function getInsideBrightness(scene: Scene, ray: Ray, distance = SIDE_CLEARANCE): number {
  return (
    getSurfaceLuminance(scene, ray(-SIDE_CLEARANCE)) / getSurfaceLuminance(scene, ray(distance))
  );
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

/** The two may have sides in common. */
function encloses(outer: Outline, { corners }: Outline): boolean {
  const insetCorners = mapCorners(corners, ({ x, y }, index) => {
    const opposite = corners[(index + 2) & 3]!;
    return {
      x: x + SHARED_SIDE_TOLERANCE * (opposite.x - x),
      y: y + SHARED_SIDE_TOLERANCE * (opposite.y - y),
    };
  });
  return (
    getArea(outer.corners) > MIN_ENCLOSING_AREA_RATIO * getArea(corners) &&
    insetCorners.every((corner) => containsPoint(outer.corners, corner))
  );
}

/** True if something lighter lies beyond a side, and has an outline or any print of its own. */
function isTintedBox(
  outline: Outline,
  scene: Scene,
  outlines: readonly Outline[],
  { sides, paper }: { sides: readonly Ray[][]; paper: Color },
): boolean {
  const rays = sides
    .filter((_rays, index) => !outline.isBorder[index])
    .filter((side) =>
      isMostly(side, (ray) => getInsideBrightness(scene, ray) < MAX_TINT_BRIGHTNESS),
    )
    .flat();
  if (rays.length === 0) return false;
  const counts = rays.map((ray) => countAdjoiningMarks(scene, paper, ray, 0));
  return (
    counts.reduce((total, count) => total + count, 0) >= MIN_PRINT_MARK_COUNT ||
    outlines.some((other) => encloses(other, outline))
  );
}

/**
 * True if `outline` holds print on paper, and neither goes on beyond it. They would if the
 * outline followed a fold, a shadow, a table or a picture within the page. `outlines` are
 * all that the photo has.
 */
export function isWholePage(outline: Outline, scene: Scene, outlines: readonly Outline[]): boolean {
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
  // A page that the photo cuts off shows too little of its edges to rule out any other print.
  if (isBorder.includes(true)) {
    const shadedMarks = exterior.filter(
      (index) => isMark(index) && canBePaper(scene, paper, index),
    );
    if (shadedMarks.length >= MIN_PRINT_MARK_COUNT) return false;
  }

  const sides = corners.map((corner, index) =>
    listRays(corner, corners[(index + 1) & 3]!, scene.marks),
  );
  const isDarkInside = (ray: Ray): boolean =>
    getInsideBrightness(scene, ray) < MIN_INSIDE_BRIGHTNESS ||
    getSurfaceLuminance(scene, ray(-SIDE_CLEARANCE)) <
      MIN_SHADOW_BRIGHTNESS * getLuminance(...paper);
  const hasPaperInside = sides.every((rays, index) =>
    isBorder[index]
      ? isMostly(rays, (ray) => canBePaper(scene, paper, ray(-SIDE_CLEARANCE)))
      : !isMostly(rays, isDarkInside),
  );
  if (!hasPaperInside) return false;
  if (isTintedBox(outline, scene, outlines, { sides, paper })) return false;
  if (hasInnerSide(outline, scene, paper)) return false;
  if (sides.every((rays) => isMostly(rays, (ray) => leadsOntoSpecks(scene, ray)))) return true;
  return ADJOINING_MARK_LIMITS.every(({ maxGap, maxShare }) => {
    const counts = sides.flat().map((ray) => countAdjoiningMarks(scene, paper, ray, maxGap));
    return counts.reduce((total, count) => total + count, 0) <= maxShare * markCount;
  });
}
