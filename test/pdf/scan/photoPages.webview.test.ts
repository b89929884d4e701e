import type { ImagesToPdfOptions } from '../../../src/pdf/tools/convertImagesToPdf';
import { createMemorySink, createMemorySource } from '../../../src/utils/byteStreams';
import {
  buildJpeg,
  buildPng,
  createJpegSegment,
  createQuadrants,
  formatExif,
  type Raster,
} from '../../support/buildImages';
import { drawPagePhoto, paintPrint } from '../../support/drawPagePhoto';
import { setUpEngine } from '../../support/engineClients';
import { readQuadrantGrays, renderPixels } from '../../support/pagePixels';

const engine = setUpEngine();

async function convertPhoto(file: Uint8Array, options: Partial<ImagesToPdfOptions>) {
  const input = { name: 'photo', source: createMemorySource(file), convertToJpeg: jest.fn() };
  const sink = createMemorySink();
  await engine.runOperation(
    'convertImagesToPdf',
    [[input], { pageSize: 'fit', quality: 'high', ...options }],
    { createOutput: async () => sink },
  );
  return renderPixels(engine.renderer, sink.getBytes());
}

function readColor({ width, height, getPixel }: Raster, x: number, y: number) {
  return getPixel(Math.floor(x * width), Math.floor(y * height));
}

describe.each([
  [1, [170, 0, 255, 85]],
  [2, [255, 85, 170, 0]],
  [6, [255, 170, 85, 0]],
])('a photo of EXIF orientation %i', (orientation, expectedGrays) => {
  const file = buildJpeg(createQuadrants(), [
    createJpegSegment(0xe1, `Exif\0\0${formatExif(orientation)}`),
  ]);
  const corners = [
    { x: 0.2, y: 0.1 },
    { x: 0.8, y: 0.1 },
    { x: 0.9, y: 0.9 },
    { x: 0.1, y: 0.9 },
  ] as const;

  test.each([
    ['whole', undefined],
    ['cropped', corners],
  ])('turns clockwise when it is %s', async (_description, cropCorners) => {
    const page = await convertPhoto(file, { edits: [{ quarterTurns: 1, corners: cropCorners }] });

    expect(readQuadrantGrays(page)).toEqual(expectedGrays);
  });
});

test('a crop holds nothing from outside its corners', async () => {
  const corners = [
    { x: 0.6, y: 0.1 },
    { x: 0.9, y: 0.1 },
    { x: 0.9, y: 0.4 },
    { x: 0.6, y: 0.4 },
  ] as const;

  const page = await convertPhoto(buildPng(createQuadrants()), {
    edits: [{ quarterTurns: 0, corners }],
  });

  expect(readQuadrantGrays(page)).toEqual([85, 85, 85, 85]);
});

describe('a scan of a page that lies half in shadow', () => {
  const photo = buildPng(
    drawPagePhoto({
      width: 600,
      degrees: 8,
      paintPage: (x, y) =>
        Math.abs(x - 0.5) < 0.2 && Math.abs(y - 0.25) < 0.1 ? [40, 90, 170] : paintPrint(x, y),
      getLight: (_x, y) => Math.min(1, Math.max(0.5, 3.5 - 5 * y)),
    }),
  );

  test.each(['color', 'gray', 'blackAndWhite'] as const)(
    'has white paper and dark print in %s',
    async (scanColor) => {
      const page = await convertPhoto(photo, { scanColor });

      const margins = [0.04, 0.96].flatMap((x) =>
        [0.04, 0.5, 0.96].flatMap((y) => readColor(page, x, y)),
      );
      const shadedLine = Array.from(
        { length: 200 },
        (_, index) => readColor(page, 0.2 + index / 400, 0.805)[1]!,
      );
      expect(Math.min(...margins)).toBeGreaterThan(245);
      expect(Math.min(...shadedLine)).toBeLessThan(130);
    },
  );

  test('keeps the color of a picture', async () => {
    const [red, , blue] = readColor(await convertPhoto(photo, { scanColor: 'color' }), 0.5, 0.25);

    expect(red).toBeLessThan(60);
    expect(blue).toBeGreaterThan(160);
  });
});
