import type { Point } from '../../utils/geometry';
import type { Outline } from './listOutlines';
import {
  getChromaDistance,
  getColor,
  getLuminance,
  getMedianColor,
  mapChannels,
  type Color,
} from './planes';
import { shiftCorners } from './quadrilateral';
import {
  canBePaper,
  isMostly,
  listRays,
  MIN_SHADOW_BRIGHTNESS,
  SAMPLE_STEP,
  SIDE_CLEARANCE,
  type Ray,
  type Scene,
} from './scene';

/** A side of an outline, with the line that continues it. */
type Side = readonly [from: Point, to: Point];

// An edge goes on if it has this length beyond a corner, with a contrast within this share of its own.
const EXTENSION_LENGTH = 32;
const MAX_EXTENSION_CONTRAST_DEVIATION = 0.2;
const MAX_SINGLE_EXTENSION_GAP = 32;
// Just beyond a true corner there is only the table, and so no edge of this contrast.
const CORNER_PROBE = { start: 4, end: 14 };
const MIN_CORNER_CONTRAST = 0.2;
// With the other corner off the photo, a curled corner's shadow must not count.
const MIN_SINGLE_CORNER_CONTRAST = 0.6;
// In sample levels. It keeps the noise of dark surfaces out of their ratios.
const CONTRAST_FLOOR = 8;
const GRAY: Color = [128, 128, 128];
const MAX_TABLE_CHROMA_DISTANCE = 0.15;
const MAX_TABLE_BRIGHTNESS_RATIO = 2;
const LIGHT_PRINT_DEPTH = 64;
const MIN_LIGHT_PRINT_COUNT = 12;
const LIGHT_PRINT_RATIO = 10;

/** The logarithm of the ratio of the colors inside and outside a line. A shadow does not change it. */
function getContrast({ surfaces }: Scene, ray: Ray): Color | undefined {
  const [inside, outside] = [ray(-SIDE_CLEARANCE), ray(SIDE_CLEARANCE)];
  if (inside === undefined || outside === undefined) return undefined;
  return mapChannels((channel) => {
    const { values } = surfaces[channel];
    return Math.log((values[inside]! + CONTRAST_FLOOR) / (values[outside]! + CONTRAST_FLOOR));
  });
}

function getLength([from, to]: Side): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Between two distances from the start of `side`. Undefined if that is mostly off the photo. */
function measureContrast(scene: Scene, side: Side, start: number, end: number): Color | undefined {
  const [from, to] = side;
  const length = getLength(side);
  const getPoint = (position: number): Point => ({
    x: from.x + ((to.x - from.x) * position) / length,
    y: from.y + ((to.y - from.y) * position) / length,
  });
  const contrasts = listRays(getPoint(start), getPoint(end), scene.marks).map((ray) =>
    getContrast(scene, ray),
  );
  return isMostly(contrasts, Boolean)
    ? getMedianColor(contrasts.filter((contrast) => !!contrast))
    : undefined;
}

/** What a side shows beyond one of its ends. Each answer is undefined where the photo has ended. */
interface Extension {
  /** How much the surfaces that meet along it differ, just beyond the corner. */
  measureCornerContrast(): number | undefined;
  /** The same two surfaces as along the side meet again after `gap`. */
  resumesAfter(gap: number): boolean | undefined;
}

function extendSide(scene: Scene, side: Side, end: 'from' | 'to'): Extension {
  const length = getLength(side);
  const ownContrast = measureContrast(scene, side, 0, length);
  const measureBeyond = (near: number, far: number): Color | undefined =>
    end === 'to'
      ? measureContrast(scene, side, length + near, length + far)
      : measureContrast(scene, side, -far, -near);
  return {
    measureCornerContrast() {
      const contrast = measureBeyond(CORNER_PROBE.start, CORNER_PROBE.end);
      return contrast && Math.hypot(...contrast);
    },
    resumesAfter(gap) {
      const contrast = measureBeyond(gap, gap + EXTENSION_LENGTH);
      if (!contrast || !ownContrast) return undefined;
      const deviation = mapChannels((channel) => contrast[channel] - ownContrast[channel]);
      return (
        Math.hypot(...deviation) < MAX_EXTENSION_CONTRAST_DEVIATION * Math.hypot(...ownContrast)
      );
    },
  };
}

function listCornerContrasts(extensions: readonly Extension[]): number[] {
  return extensions.flatMap((extension) => extension.measureCornerContrast() ?? []);
}

/** True if the sheet goes on between `extensions`: in another color, or after a band of any width. */
function continuesBetween(extensions: readonly Extension[], maxGap: number): boolean {
  const contrasts = listCornerContrasts(extensions);
  const minContrast = contrasts.length > 1 ? MIN_CORNER_CONTRAST : MIN_SINGLE_CORNER_CONTRAST;
  if (contrasts.length > 0 && Math.min(...contrasts) >= minContrast) return true;
  for (let gap = 0; gap < maxGap; gap += EXTENSION_LENGTH / 2) {
    const answers = extensions.map((extension) => extension.resumesAfter(gap));
    // Near the corner, one edge is enough: the other may be faint or in a shadow.
    if (answers.includes(true) && (gap <= MAX_SINGLE_EXTENSION_GAP || !answers.includes(false)))
      return true;
  }
  return false;
}

/**
 * Counts the light strokes beyond a side, as far as their ground is no lighter than `maxGround`.
 * A line along the side, such as the glint on a table's edge, counts only where it starts.
 */
function countLightMarks(scene: Scene, rays: readonly Ray[], maxGround: number): number {
  const isMark = (index: number | undefined): boolean => scene.lightMarks.values[index ?? -1] === 1;
  let count = 0;
  for (const [rayIndex, ray] of rays.entries()) {
    const previousRay = rays[rayIndex - 1] ?? ray;
    for (let distance = SIDE_CLEARANCE; distance < LIGHT_PRINT_DEPTH; distance += SAMPLE_STEP) {
      const index = ray(distance);
      if (index === undefined || scene.grounds.values[index]! > maxGround) break;
      if (isMark(index) && ![-1, 0, 1].some((offset) => isMark(previousRay(distance + offset))))
        count++;
    }
  }
  return count;
}

/** True for light print on the dark beyond a side, as in a black heading that lies on a black table. */
function adjoinsLightPrint(scene: Scene, sides: readonly Ray[][], paper: Color): boolean {
  // A speckled table has light marks on every side.
  const speckCount = Math.min(...sides.map((rays) => countLightMarks(scene, rays, Infinity)));
  const minCount = MIN_LIGHT_PRINT_COUNT + LIGHT_PRINT_RATIO * speckCount;
  const maxGround = MIN_SHADOW_BRIGHTNESS * getLuminance(...paper);
  return sides.some((rays) => countLightMarks(scene, rays, maxGround) >= minCount);
}

function isSameSurface(first: Color, second: Color): boolean {
  const distance = getChromaDistance(first, second);
  // Gloss and shadow change a colored table's brightness at will, but not its hue.
  const saturation = Math.min(getChromaDistance(first, GRAY), getChromaDistance(second, GRAY));
  if (saturation > Math.max(distance, MAX_TABLE_CHROMA_DISTANCE)) return true;
  const ratio =
    (getLuminance(...first) + CONTRAST_FLOOR) / (getLuminance(...second) + CONTRAST_FLOOR);
  return (
    distance <= MAX_TABLE_CHROMA_DISTANCE &&
    Math.max(ratio, 1 / ratio) <= MAX_TABLE_BRIGHTNESS_RATIO
  );
}

/** True if one surface, which cannot be paper, lies outside all of `sides`. */
function liesOnPlainTable(scene: Scene, sides: readonly Ray[][], paper: Color): boolean {
  const outsides = sides.map((rays) => rays.flatMap((ray) => ray(SIDE_CLEARANCE) ?? []));
  const colors = outsides.map((indexes) =>
    getMedianColor(indexes.map((index) => getColor(scene.surfaces, index))),
  );
  return (
    !outsides.some((indexes) => isMostly(indexes, (index) => canBePaper(scene, paper, index))) &&
    colors.every((color) => isSameSurface(color, colors[0]!))
  );
}

/** True if a side of `outline` may lie within the page, along a band, a box, a fold or a shadow. */
export function hasInnerSide({ corners, isBorder }: Outline, scene: Scene, paper: Color): boolean {
  const edgeIndexes = [...corners.keys()].filter((index) => !isBorder[index]);
  const edgeRays = edgeIndexes.map((index) =>
    listRays(corners[index]!, corners[(index + 1) & 3]!, scene.marks),
  );
  const extensionsBySide = edgeIndexes.map((index) => {
    const [first, second, third, fourth] = shiftCorners(corners, index);
    return [
      ...(isBorder[(index + 3) & 3] ? [] : [extendSide(scene, [fourth, first], 'to')]),
      ...(isBorder[(index + 1) & 3] ? [] : [extendSide(scene, [second, third], 'from')]),
    ];
  });
  // Where the photo cuts the corners off, they prove nothing.
  const lacksCorners =
    isBorder.includes(true) ||
    extensionsBySide.some((extensions) => listCornerContrasts(extensions).length === 0);
  const maxGap = Math.max(scene.marks.width, scene.marks.height);
  return (
    (lacksCorners && !liesOnPlainTable(scene, edgeRays, paper)) ||
    adjoinsLightPrint(scene, edgeRays, paper) ||
    extensionsBySide.some((extensions) => continuesBetween(extensions, maxGap))
  );
}
