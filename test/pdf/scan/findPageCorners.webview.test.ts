import type { Corners } from '../../../src/pdf/scan/quadrilateral';
import { createMemorySource } from '../../../src/utils/byteStreams';
import { buildPng, type Raster } from '../../support/buildImages';
import { drawPagePhoto, paintPrint, PAPER, type PhotoScene } from '../../support/drawPagePhoto';
import { setUpEngine } from '../../support/engineClients';

const engine = setUpEngine();

async function findCorners(photo: Raster) {
  const input = {
    name: 'a.png',
    source: createMemorySource(buildPng(photo)),
    convertToJpeg: jest.fn(),
  };
  return (await engine.runOperation('inspectPhoto', [input])).pageCorners;
}

function matchCorners(corners: Corners) {
  return corners.map(({ x, y }) => ({ x: expect.closeTo(x, 1.6), y: expect.closeTo(y, 1.6) }));
}

test.each<[string, PhotoScene]>([
  ['turned and in perspective', { pageShare: 0.55, degrees: -25, tilt: 0.25 }],
  ['on a table as light as the paper', { degrees: 5, paintTable: () => [222, 228, 238] }],
  [
    'on a checked cloth',
    {
      degrees: 10,
      paintTable: (x, y) =>
        (Math.floor(x * 7) + Math.floor(y * 9)) % 2 ? [170, 40, 40] : [60, 60, 120],
    },
  ],
  ['with a hard shadow across it', { tilt: 0.1, getLight: (_x, y) => (y > 0.6 ? 0.5 : 1) }],
  [
    'with a black band from edge to edge',
    { paintPage: (x, y) => (Math.abs(y - 0.3) < 0.05 ? [20, 20, 20] : paintPrint(x, y)) },
  ],
])('finds a page %s', async (_description, scene) => {
  const photo = drawPagePhoto(scene);

  expect(await findCorners(photo)).toEqual(matchCorners(photo.corners));
});

const isInBox = (x: number, y: number) => Math.abs(x - 0.5) < 0.25 && Math.abs(y - 0.5) < 0.2;

test.each<[string, PhotoScene['paintPage']]>([
  ['a picture', (x, y) => (isInBox(x, y) ? [30, 90, 160] : paintPrint(x, y))],
  [
    'a shaded box of text',
    (x, y) => paintPrint(x, y).map((value) => value * (isInBox(x, y) ? 0.85 : 1)),
  ],
  ['nothing on it', () => PAPER],
])('finds no page in a close-up of one with %s', async (_description, paintPage) => {
  expect(await findCorners(drawPagePhoto({ pageShare: 1.05, paintPage }))).toBeUndefined();
});
