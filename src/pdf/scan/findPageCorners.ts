import type { Pixels } from '../image/offscreenCanvas';
import { EdgeLine } from './EdgeLine';
import { findEdges } from './findEdges';
import { findLines } from './findLines';
import { isWholePage, type Scene } from './isWholePage';
import { listOutlines } from './listOutlines';
import { closePlane, createLuminancePlane, createPlane, mapChannels } from './planes';
import { mapCorners, startAtTopLeft, type Corners } from './quadrilateral';

/** The longer edge at which `findPageCorners` expects a photo. Its distances are in such pixels. */
export const PAGE_FINDING_EDGE_PIXELS = 480;

const MARK_RADIUS = 2;
const MAX_MARK_BRIGHTNESS = 0.8;
const MAX_CANDIDATE_COUNT = 24;

function separateMarks(photo: Pixels): Scene {
  const planes = mapChannels((channel) =>
    createPlane(photo, (index) => photo.data[4 * index + channel]!),
  );
  const surfaces = mapChannels((channel) => closePlane(planes[channel], MARK_RADIUS));
  const luminances = createLuminancePlane(planes).values;
  const surfaceLuminances = createLuminancePlane(surfaces).values;
  const marks = createPlane(photo, (index) =>
    Number(luminances[index]! < MAX_MARK_BRIGHTNESS * surfaceLuminances[index]!),
  );
  return { surfaces, marks };
}

/** Returns the corners of the page in fractions of `photo`, or undefined where they are in doubt. */
export function findPageCorners(photo: Pixels): Corners | undefined {
  const { width, height } = photo;
  const scene = separateMarks(photo);
  const edges = findEdges(scene.surfaces);
  const lines = findLines(edges, Math.ceil(Math.hypot(width, height))).map(
    (line) => new EdgeLine(line, edges, scene.surfaces),
  );
  const page = listOutlines(lines, photo)
    .slice(0, MAX_CANDIDATE_COUNT)
    .find((outline) => isWholePage(outline, scene));
  const clampFraction = (value: number): number => Math.min(Math.max(value, 0), 1);
  return (
    page &&
    mapCorners(startAtTopLeft(page.corners), ({ x, y }) => ({
      x: clampFraction(x / width),
      y: clampFraction(y / height),
    }))
  );
}
