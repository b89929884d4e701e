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
