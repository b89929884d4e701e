import type { Point } from '../../utils/geometry';
import type { Outline } from './listOutlines';
import {
  getChromaDistance,
  getColor,
  getLuminance,
  getMedianColor,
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
const MIN_MARK_SHARE = 0.001;
const MAX_OUTSIDE_MARK_SHARE = 0.02;

function listRays(from: Point, to: Point, { width, height }: Plane): Ray[] {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  return Array.from({ length: Math.floor(length / SAMPLE_STEP) }, (_, index) => (distance) => {
    const x = Math.floor(from.x + dx * index * SAMPLE_STEP + dy * distance);
    const y = Math.floor(from.y + dy * index * SAMPLE_STEP - dx * distance);
    return x >= 0 && x < width && y >= 0 && y < height ? y * width + x : undefined;
  });
}

function sampleInterior({ corners }: Outline, { width, height }: Plane): number[] {
  const indexes: number[] = [];
  for (let y = 0; y < height; y += SAMPLE_STEP) {
    for (let x = 0; x < width; x += SAMPLE_STEP) {
      if (containsPoint(corners, { x, y })) indexes.push(y * width + x);
    }
  }
  return indexes;
}

function isMostly<Item>(items: readonly Item[], predicate: (item: Item) => boolean): boolean {
  return 2 * items.filter(predicate).length > items.length;
}

/**
 * True if `outline` holds print on paper, and the print does not go on beyond it. It would if the
 * outline followed a fold, a shadow, a table or a picture within the page.
 */
export function isWholePage(outline: Outline, { surfaces, marks }: Scene): boolean {
  const interior = sampleInterior(outline, marks);
  const paper = getMedianColor(interior.map((index) => getColor(surfaces, index)));
  const insideMarkCount = interior.filter((index) => marks.values[index]).length;
  if (insideMarkCount < MIN_MARK_SHARE * interior.length) return false;

  const getSurface = (index: number | undefined): Color =>
    index === undefined ? paper : getColor(surfaces, index);
  function canBePaper(index: number | undefined): boolean {
    const color = getSurface(index);
    const brightness = getLuminance(...color) / getLuminance(...paper);
    const hasPaperHue = getChromaDistance(color, paper) <= MAX_PAPER_CHROMA_DISTANCE;
    return brightness >= (hasPaperHue ? MIN_SHADOW_BRIGHTNESS : 1);
  }
  function isDarkInside(ray: Ray): boolean {
    const outsideLuminance = getLuminance(...getSurface(ray(SIDE_CLEARANCE)));
    return (
      getLuminance(...getSurface(ray(-SIDE_CLEARANCE))) < MIN_INSIDE_BRIGHTNESS * outsideLuminance
    );
  }

  let outsideMarkCount = 0;
  for (const [sideIndex, corner] of outline.corners.entries()) {
    const rays = listRays(corner, outline.corners[(sideIndex + 1) & 3]!, marks);
    const isPageSide = outline.isBorder[sideIndex]
      ? isMostly(rays, (ray) => canBePaper(ray(-SIDE_CLEARANCE)))
      : !isMostly(rays, isDarkInside);
    if (!isPageSide) return false;
    for (const ray of rays) {
      for (let distance = SIDE_CLEARANCE; ; distance += SAMPLE_STEP) {
        const index = ray(distance);
        if (index === undefined || !canBePaper(index)) break;
        outsideMarkCount += marks.values[index]!;
      }
    }
  }
  return outsideMarkCount <= MAX_OUTSIDE_MARK_SHARE * insideMarkCount;
}
