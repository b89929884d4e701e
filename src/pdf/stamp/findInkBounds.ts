import type { Pixels } from '../image/offscreenCanvas';
import { getLuminance } from '../scan/planes';
import type { Rectangle } from '../text/pageLayout';

// In levels. The grain and the shadows of a scan stay below these.
const MIN_EDGE_CONTRAST = 32;
const MIN_AREA_CONTRAST = 80;
// In pixels. Cells bridge the gaps between letters, which keeps the list short.
const CELL_WIDTH = 4;
// A smaller spot is dust.
const MIN_INK_PIXEL_COUNT = 6;

interface InkRun extends Rectangle {
  pixelCount: number;
}

function readRow({ data, width }: Pixels, y: number): Uint8Array {
  const row = new Uint8Array(width);
  for (let x = 0, offset = 4 * y * width; x < width; x++, offset += 4) {
    row[x] = getLuminance(data[offset]!, data[offset + 1]!, data[offset + 2]!);
  }
  return row;
}

/** Ink is an edge, or an area that differs from most of its row. The paper may have any color. */
function listRuns(row: Uint8Array, rowAbove: Uint8Array, y: number): InkRun[] {
  const paperLevel = row.slice().sort()[row.length >> 1]!;
  const runs: InkRun[] = [];
  for (let x = 1; x < row.length; x++) {
    const level = row[x]!;
    const contrast = Math.max(Math.abs(level - row[x - 1]!), Math.abs(level - rowAbove[x]!));
    if (contrast < MIN_EDGE_CONTRAST && Math.abs(level - paperLevel) < MIN_AREA_CONTRAST) continue;
    const left = x - (x % CELL_WIDTH);
    const run = runs.at(-1);
    if (run && left <= run.right + CELL_WIDTH) {
      run.right = left + CELL_WIDTH;
      run.pixelCount++;
    } else runs.push({ left, right: left + CELL_WIDTH, top: y, bottom: y + 1, pixelCount: 1 });
  }
  return runs;
}

/** Returns rectangles, in pixels, that cover the print in `pixels`. */
export function findInkBounds(pixels: Pixels): Rectangle[] {
  const runs: InkRun[] = [];
  let runsAbove: InkRun[] = [];
  let rowAbove = readRow(pixels, 0);
  for (let y = 0; y < pixels.height; y++) {
    const row = readRow(pixels, y);
    runsAbove = listRuns(row, rowAbove, y).map((run) => {
      const above = runsAbove.find(({ left, right }) => left === run.left && right === run.right);
      if (!above) runs.push(run);
      return above
        ? Object.assign(above, { bottom: y + 1, pixelCount: above.pixelCount + run.pixelCount })
        : run;
    });
    rowAbove = row;
  }
  return runs
    .filter(({ pixelCount }) => pixelCount >= MIN_INK_PIXEL_COUNT)
    .map(({ left, top, right, bottom }) => ({ left, top, right, bottom }));
}
