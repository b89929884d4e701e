import { findPageCorners } from '../../../src/pdf/scan/findPageCorners';
import { containsPoint, WHOLE_PHOTO } from '../../../src/pdf/scan/quadrilateral';
import { drawPagePhoto, paintPrint, PAPER, type PhotoScene } from '../../support/drawPagePhoto';

// The corners of a page may lie this share of the photo outside its crop.
const TOLERANCE = 0.02;

/** Lists the corners of the page that Scan would cut off. */
function listCroppedCorners(scene: PhotoScene) {
  const { width, height, getPixel, corners } = drawPagePhoto(scene);
  const data = new Uint8ClampedArray(4 * width * height);
  for (let index = 0; index < width * height; index++) {
    data.set(getPixel(index % width, Math.floor(index / width)), 4 * index);
  }
  const crop = findPageCorners({ width, height, data }) ?? WHOLE_PHOTO;
  const moveInward = (value: number) => value + TOLERANCE * Math.sign(0.5 - value);
  return corners.filter(({ x, y }) => !containsPoint(crop, { x: moveInward(x), y: moveInward(y) }));
}

test('keeps the blank half of a form that lies on a white table in a hard shadow', () => {
  const isTinted = (x: number, y: number) => y > 0.45 && Math.abs(x - 0.5) < 0.45;

  const croppedCorners = listCroppedCorners({
    paintPage: (x, y) =>
      y > 0.6 ? PAPER : paintPrint(x, y).map((value) => value * (isTinted(x, y) ? 0.8 : 1)),
    paintTable: () => PAPER.map((value) => value * 0.93),
    getLight: (x, y) => (y > 0.5 - 0.15 * x ? 0.45 : 1),
  });

  expect(croppedCorners).toEqual([]);
});

test('keeps the print beyond a noisy black band that crosses the photo', () => {
  const getNoise = (x: number, y: number) =>
    (Math.round(x * 360) * 7 + Math.round(y * 480) * 13) % 5;

  const croppedCorners = listCroppedCorners({
    paintTable: () => PAPER,
    getLight(x, y) {
      if (y < 0.1 || Math.abs(y - 0.5) < 0.03) return 0.05 + 0.01 * getNoise(x, y);
      return y > 0.5 ? 0.8 : 1;
    },
  });

  expect(croppedCorners).toEqual([]);
});

const BLACK = [20, 20, 20];
const isTitleStroke = (x: number, y: number) =>
  Math.abs(y - 0.15) < 0.03 && Math.abs(x - 0.5) < 0.3 && (x * 25) % 1 < 0.25;
const WHITE_TABLE = PAPER.map((value) => value * 0.93);
const tint = (color: readonly number[]) =>
  color.map((value, index) => value * [1, 0.9, 0.6][index]!);

test.each<[string, PhotoScene]>([
  [
    'a dark band along its edge',
    {
      degrees: 8,
      paintPage: (x, y) => (y < 0.1 ? BLACK : paintPrint(x, y)),
      paintTable: () => [60, 50, 45],
    },
  ],
  [
    'a black heading with white print, on a black table',
    {
      paintPage: (x, y) => (y > 0.25 ? paintPrint(x, y) : isTitleStroke(x, y) ? PAPER : BLACK),
      paintTable: () => BLACK,
    },
  ],
  [
    'a blank part beyond a wide black band, on a black table',
    {
      paintPage: (x, y) => (y < 0.45 ? paintPrint(x, y) : y < 0.8 ? BLACK : PAPER),
      paintTable: () => BLACK,
    },
  ],
  [
    'a blank margin around a tinted box, on a white table',
    {
      degrees: 5,
      paintPage: (x, y) =>
        Math.abs(x - 0.5) < 0.41 && Math.abs(y - 0.5) < 0.41 ? tint(paintPrint(x, y)) : PAPER,
      paintTable: () => WHITE_TABLE,
    },
  ],
])('keeps all of a page with %s', (_description, scene) => {
  expect(listCroppedCorners(scene)).toEqual([]);
});

test('takes no fold for the edge of a page that the photo cuts off', () => {
  const scene: PhotoScene = {
    pageShare: 0.9,
    paintTable: (_x, y) =>
      y < 0.1 ? [110, 70, 40] : PAPER.map((value) => value * (y > 0.5 ? 0.75 : 1)),
    paintPage: (x, y) =>
      y < 0.08 ? [110, 70, 40] : y < 0.5 ? paintPrint(x, y) : PAPER.map((value) => value * 0.75),
  };

  expect(listCroppedCorners(scene).filter(({ y }) => y > 0.5)).toEqual([]);
});
