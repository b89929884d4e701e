import type { Point } from '../../utils/geometry';
import type { Pixels } from '../image/offscreenCanvas';
import {
  closePlane,
  createLuminancePlane,
  createPlane,
  filterPlane,
  getChromaDistance,
  getColor,
  getLuminance,
  mapChannels,
  type Color,
  type ColorPlanes,
  type Plane,
} from './planes';

export interface Scene {
  /** The photo without its print. */
  surfaces: ColorPlanes;
  /** 1 where there is a thin dark mark, and 0 elsewhere. */
  marks: Plane;
  /** The photo's luminance without its light print. */
  grounds: Plane;
  /** 1 where there is a thin light mark on a dark ground, and 0 elsewhere. */
  lightMarks: Plane;
}

/** Returns the index of the pixel that lies `distance` outside a side, unless it is off the photo. */
export type Ray = (distance: number) => number | undefined;

export const SAMPLE_STEP = 2;
/** Far enough from a side to clear its blur, its bend and its own shadow. */
export const SIDE_CLEARANCE = 5;

const MARK_RADIUS = 2;
const MAX_MARK_BRIGHTNESS = 0.8;
const MIN_LIGHT_MARK_BRIGHTNESS = 2;
// In sample levels. Noise can double the light of a black surface.
const MIN_LIGHT_MARK_CONTRAST = 30;
const MAX_PAPER_CHROMA_DISTANCE = 0.1;
/** As a share of the paper's brightness. Whatever is darker is not paper. */
export const MIN_SHADOW_BRIGHTNESS = 0.4;

export function createScene(photo: Pixels): Scene {
  const planes = mapChannels((channel) =>
    createPlane(photo, (index) => photo.data[4 * index + channel]!),
  );
  const surfaces = mapChannels((channel) => closePlane(planes[channel], MARK_RADIUS));
  const luminancePlane = createLuminancePlane(planes);
  const luminances = luminancePlane.values;
  const surfaceLuminances = createLuminancePlane(surfaces).values;
  const marks = createPlane(photo, (index) =>
    Number(luminances[index]! < MAX_MARK_BRIGHTNESS * surfaceLuminances[index]!),
  );
  const grounds = filterPlane(filterPlane(luminancePlane, MARK_RADIUS, 'min'), MARK_RADIUS, 'max');
  const lightMarks = createPlane(photo, (index) => {
    const ground = grounds.values[index]!;
    const minLevel = Math.max(MIN_LIGHT_MARK_BRIGHTNESS * ground, ground + MIN_LIGHT_MARK_CONTRAST);
    return Number(luminances[index]! > minLevel);
  });
  return { surfaces, marks, grounds, lightMarks };
}

export function listRays(from: Point, to: Point, { width, height }: Plane): Ray[] {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  return Array.from({ length: Math.floor(length / SAMPLE_STEP) }, (_, index) => (distance) => {
    const x = Math.floor(from.x + dx * index * SAMPLE_STEP + dy * distance);
    const y = Math.floor(from.y + dy * index * SAMPLE_STEP - dx * distance);
    return x >= 0 && x < width && y >= 0 && y < height ? y * width + x : undefined;
  });
}

export function isMostly<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): boolean {
  return 2 * items.filter(predicate).length > items.length;
}

export function getSurfaceLuminance({ surfaces }: Scene, index: number | undefined): number {
  return index === undefined ? NaN : getLuminance(...getColor(surfaces, index));
}

export function canBePaper({ surfaces }: Scene, paper: Color, index: number | undefined): boolean {
  if (index === undefined) return false;
  const color = getColor(surfaces, index);
  const brightness = getLuminance(...color) / getLuminance(...paper);
  const hasPaperHue = getChromaDistance(color, paper) <= MAX_PAPER_CHROMA_DISTANCE;
  return brightness >= (hasPaperHue ? MIN_SHADOW_BRIGHTNESS : 1);
}
