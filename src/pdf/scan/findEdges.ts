import { createLuminancePlane, createPlane, filterPlane, type ColorPlanes } from './planes';

export interface EdgePoint {
  x: number;
  y: number;
  /** The direction across the edge, from 0 to pi. */
  angle: number;
  /** From 0 to 1. It saturates, so that a long faint edge outweighs a short strong one. */
  weight: number;
}

// In sample levels across two pixels.
const MIN_GRADIENT = 3;
const FULL_WEIGHT_GRADIENT = 12;
// On a carpet or on wood grain, an edge has to stand out from the mean gradient around it.
const TEXTURE_RADIUS = 10;
const FULL_WEIGHT_TEXTURE_RATIO = 2.5;

/** Returns the ridges of the color gradient. Paper can differ from a table in hue alone. */
export function findEdges(planes: ColorPlanes): EdgePoint[] {
  const [red, green, blue] = planes;
  const { width, height } = red;
  const channels = [
    createLuminancePlane(planes),
    createPlane(red, (index) => red.values[index]! - green.values[index]!),
    createPlane(red, (index) => green.values[index]! - blue.values[index]!),
  ].map((plane) => filterPlane(filterPlane(plane, 1, 'mean'), 1, 'mean').values);

  const angles = new Float32Array(width * height);
  const magnitudes = new Float32Array(width * height);
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      // The structure tensor adds up the channels' gradients whatever their signs.
      let xx = 0;
      let xy = 0;
      let yy = 0;
      for (const values of channels) {
        const dx = values[index + 1]! - values[index - 1]!;
        const dy = values[index + width]! - values[index - width]!;
        xx += dx * dx;
        xy += dx * dy;
        yy += dy * dy;
      }
      magnitudes[index] = Math.sqrt(xx + yy);
      if (magnitudes[index]! < MIN_GRADIENT) continue;
      angles[index] = (Math.atan2(2 * xy, xx - yy) / 2 + Math.PI) % Math.PI;
    }
  }

  const textures = filterPlane(
    { width, height, values: magnitudes },
    TEXTURE_RADIUS,
    'mean',
  ).values;
  const points: EdgePoint[] = [];
  magnitudes.forEach((magnitude, index) => {
    if (magnitude < MIN_GRADIENT) return;
    const angle = angles[index]!;
    const step = Math.round(Math.cos(angle)) + Math.round(Math.sin(angle)) * width;
    if (magnitude < magnitudes[index - step]! || magnitude <= magnitudes[index + step]!) return;
    const prominence = Math.min(1, magnitude / (FULL_WEIGHT_TEXTURE_RATIO * textures[index]!));
    const weight = Math.min(1, magnitude / FULL_WEIGHT_GRADIENT) * prominence ** 2;
    points.push({ x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5, angle, weight });
  });
  return points;
}
