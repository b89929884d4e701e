import type { Pixels } from '../image/offscreenCanvas';
import { EdgeLine } from './EdgeLine';
import { findEdges } from './findEdges';
import { findLines } from './findLines';
import { isWholePage } from './isWholePage';
import { listOutlines } from './listOutlines';
import { mapCorners, startAtTopLeft, type Corners } from './quadrilateral';
import { createScene } from './scene';

/** The longer edge at which `findPageCorners` expects a photo. Its distances are in such pixels. */
export const PAGE_FINDING_EDGE_PIXELS = 480;

const MAX_CANDIDATE_COUNT = 24;

/** Returns the corners of the page in fractions of `photo`, or undefined where they are in doubt. */
export function findPageCorners(photo: Pixels): Corners | undefined {
  const { width, height } = photo;
  const scene = createScene(photo);
  const edges = findEdges(scene.surfaces);
  const lines = findLines(edges, Math.ceil(Math.hypot(width, height))).map(
    (line) => new EdgeLine(line, edges, scene.surfaces),
  );
  const outlines = listOutlines(lines, photo);
  const page = outlines
    .slice(0, MAX_CANDIDATE_COUNT)
    .find((outline) => isWholePage(outline, scene, outlines));
  const clampFraction = (value: number): number => Math.min(Math.max(value, 0), 1);
  return (
    page &&
    mapCorners(startAtTopLeft(page.corners), ({ x, y }) => ({
      x: clampFraction(x / width),
      y: clampFraction(y / height),
    }))
  );
}
