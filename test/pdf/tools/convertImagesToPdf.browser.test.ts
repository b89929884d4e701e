import { deflateSync } from 'node:zlib';

import {
  convertImagesToPdf,
  type ImagesToPdfOptions,
} from '../../../src/pdf/tools/convertImagesToPdf';
import type { ImageInput } from '../../../src/pdf/image/readImageFile';
import { concatBytes, createMemorySource } from '../../../src/utils/byteStreams';
import { DeviceError } from '../../../src/utils/DeviceError';
import {
  buildJpeg,
  buildPng,
  createJpegSegment,
  createQuadrants,
  formatExif,
  QUADRANT_GRAYS,
} from '../../support/buildImages';
import { replaceText, toBytes, toText } from '../../support/buildPdf';
import {
  measureInkMargins,
  readQuadrantGrays,
  renderPixels,
  setUpRenderer,
} from '../../support/pagePixels';
import { readAllContent } from '../../support/readPdf';
import { readImageSizes, readPageSizes } from '../../support/readPdfSizes';
import { runTool } from '../../support/runTool';

const renderer = setUpRenderer();
const JPEG = buildJpeg(createQuadrants());
const PNG = buildPng(createQuadrants());
const RGBA_PNG = buildPng(
  createQuadrants((gray) => [0, 0, 0, 255 - gray], 96, 600),
  { colorType: 6 },
);
const PHOTO = buildJpeg(createQuadrants((gray) => [gray], 4000, 3000));
const ICC_PROFILE = `${'\0'.repeat(16)}RGB first half, second half`;

function createImageInput(bytes: Uint8Array): ImageInput {
  return {
    name: 'photo.jpg',
    source: createMemorySource(bytes),
    convertToJpeg: () => Promise.reject(new DeviceError('imageConversionFailed')),
  };
}

async function convertImages(
  images: readonly (Uint8Array | ImageInput)[],
  overrides: Partial<ImagesToPdfOptions> = {},
): Promise<Uint8Array> {
  const inputs = images.map((image) => ('source' in image ? image : createImageInput(image)));
  const options: ImagesToPdfOptions = { pageSize: 'fit', quality: 'original', ...overrides };
  const { output } = await runTool((context) => convertImagesToPdf(inputs, options, context), {
    renderer,
  });
  return output;
}

async function readGrays(pdf: Uint8Array): Promise<number[]> {
  return readQuadrantGrays(await renderPixels(renderer, pdf));
}

function createExifSegment(tiff: string): Uint8Array {
  return createJpegSegment(0xe1, `Exif\0\0${tiff}`);
}

describe('formats', () => {
  const palette = Uint8Array.from(QUADRANT_GRAYS.flatMap((gray) => [gray, gray, gray]));
  const paletteIndexes = createQuadrants((gray) => [QUADRANT_GRAYS.indexOf(gray)]);

  test.each([
    ['an RGB JPEG', JPEG],
    ['a gray JPEG', buildJpeg(createQuadrants((gray) => [gray]))],
    ['an RGB PNG', PNG],
    [
      'a 16-bit gray PNG',
      buildPng(
        createQuadrants((gray) => [gray, gray]),
        { colorType: 0, bitDepth: 16 },
      ),
    ],
    ['a palette PNG', buildPng(paletteIndexes, { colorType: 3, chunks: { PLTE: palette } })],
    [
      'a palette PNG with transparency',
      buildPng(paletteIndexes, {
        colorType: 3,
        chunks: { PLTE: new Uint8Array(12), tRNS: Uint8Array.of(255, 170, 85, 0) },
      }),
    ],
    ['an RGBA PNG', RGBA_PNG],
  ])('shows %s', async (_description, file) => {
    expect(await readGrays(await convertImages([file]))).toEqual(QUADRANT_GRAYS);
  });

  test("shows Adobe's inverted CMYK from dark to light", async () => {
    const file = buildJpeg(createQuadrants((gray) => [255, 255, 255, gray]));

    const grays = await readGrays(await convertImages([file]));

    expect(grays[0]).toBeLessThan(60);
    expect(grays[3]).toBe(255);
  });

  test('embeds JPEG data unchanged', async () => {
    expect(toText(await convertImages([JPEG]))).toContain(toText(JPEG));
  });

  test('needs no renderer for a JPEG or an opaque PNG', async () => {
    const inputs = [JPEG, PNG].map(createImageInput);

    const { output } = await runTool((context) =>
      convertImagesToPdf(inputs, { pageSize: 'a4', quality: 'original' }, context),
    );

    expect(await readImageSizes(output)).toHaveLength(2);
  });

  test('converts another format to JPEG, whatever its name', async () => {
    const input = {
      ...createImageInput(toBytes('\0\0\0\x18ftypheic')),
      convertToJpeg: async () => JPEG,
    };

    expect(await readGrays(await convertImages([input]))).toEqual(QUADRANT_GRAYS);
  });

  test.each([
    [
      'JPEG',
      buildJpeg(createQuadrants(), [
        createJpegSegment(0xe2, `ICC_PROFILE\0\x02\x02${ICC_PROFILE.slice(30)}`),
        createJpegSegment(0xe2, `ICC_PROFILE\0\x01\x02${ICC_PROFILE.slice(0, 30)}`),
      ]),
    ],
    [
      'PNG',
      buildPng(createQuadrants(), {
        chunks: { iCCP: concatBytes([toBytes('name\0\0'), deflateSync(toBytes(ICC_PROFILE))]) },
      }),
    ],
  ])('makes the profile of a %s its color space', async (_format, file) => {
    const content = readAllContent(await convertImages([file]));

    expect(content).toContain('/ColorSpace[/ICCBased');
    expect(content).toContain(ICC_PROFILE);
  });
});

describe('orientation', () => {
  test.each([
    [1, [0, 85, 170, 255]],
    [2, [85, 0, 255, 170]],
    [3, [255, 170, 85, 0]],
    [4, [170, 255, 0, 85]],
    [5, [0, 170, 85, 255]],
    [6, [170, 0, 255, 85]],
    [7, [255, 85, 170, 0]],
    [8, [85, 255, 0, 170]],
    [9, [0, 85, 170, 255]],
  ])('applies EXIF orientation %i', async (orientation, expectedGrays) => {
    const file = buildJpeg(createQuadrants(), [createExifSegment(formatExif(orientation))]);

    expect(await readGrays(await convertImages([file]))).toEqual(expectedGrays);
  });

  test('swaps the page edges for a little-endian quarter turn', async () => {
    const file = buildJpeg(createQuadrants(), [createExifSegment(formatExif(6, 'II'))]);

    expect(await readPageSizes(await convertImages([file]))).toEqual([[64, 96]]);
  });

  test('applies the orientation once to a resampled JPEG', async () => {
    const file = buildJpeg(createQuadrants(undefined, 2400, 1600), [
      createExifSegment(formatExif(6)),
    ]);

    expect(await readGrays(await convertImages([file], { quality: 'low' }))).toEqual([
      170, 0, 255, 85,
    ]);
  });

  test('applies the orientation once to a decoded PNG', async () => {
    const file = buildPng(
      createQuadrants((gray) => [gray, 255]),
      { colorType: 4, chunks: { eXIf: toBytes(formatExif(6)) } },
    );

    expect(await readGrays(await convertImages([file]))).toEqual([170, 0, 255, 85]);
  });
});

describe('privacy', () => {
  test.each([
    ['EXIF', buildJpeg(createQuadrants(), [createExifSegment(`${formatExif(1)}GPS-SECRET`)])],
    ['the video of a motion photo', concatBytes([JPEG, toBytes('ftypmp42 GPS-SECRET')])],
    ['PNG text', buildPng(createQuadrants(), { chunks: { tEXt: toBytes('Place\0GPS-SECRET') } })],
  ])('leaves out %s', async (_description, file) => {
    expect(readAllContent(await convertImages([file]))).not.toContain('GPS-SECRET');
  });
});

describe('page size', () => {
  const portrait = buildJpeg(createQuadrants(undefined, 64, 96));

  test.each([
    ['a4', [842, 595], [595, 842]],
    ['letter', [792, 612], [612, 792]],
    ['fit', [96, 64], [64, 96]],
  ] as const)(
    '%s follows the shape of each image, in order',
    async (pageSize, ...expectedSizes) => {
      expect(await readPageSizes(await convertImages([JPEG, portrait], { pageSize }))).toEqual(
        expectedSizes,
      );
    },
  );

  test('fit gives a photo the width of A4', async () => {
    expect(await readPageSizes(await convertImages([PHOTO]))).toEqual([[794, 595]]);
  });

  test('centers the image on paper without distorting it', async () => {
    const blackSquare = buildJpeg(createQuadrants(() => [0], 64, 64));

    const pixels = await renderPixels(
      renderer,
      await convertImages([blackSquare], { pageSize: 'letter' }),
    );

    expect(measureInkMargins(pixels)).toEqual({ left: 0, top: 90, right: 0, bottom: 90 });
  });
});

describe('quality', () => {
  test.each([
    ['high', [2205, 1654]],
    ['medium', [1654, 1241]],
    ['low', [1103, 827]],
  ] as const)('%s resamples a photo on A4 to %j', async (quality, expectedSize) => {
    expect(await readImageSizes(await convertImages([PHOTO], { pageSize: 'a4', quality }))).toEqual(
      [expectedSize],
    );
  });

  test('keeps an image that a JPEG would make larger', async () => {
    expect(await convertImages([PNG], { quality: 'low' })).toEqual(await convertImages([PNG]));
  });
});

describe('failures', () => {
  test.each([
    ['an empty file', new Uint8Array(0)],
    ['text', toBytes('<html>')],
    ['a truncated JPEG', JPEG.subarray(0, -20)],
    ['a truncated PNG', PNG.subarray(0, -20)],
    [
      'a JPEG with a false marker in its scan',
      JPEG.with(-50, 0xff).with(-49, 0xe5).with(-48, 0).with(-47, 8),
    ],
    ['a JPEG without a quantization table', replaceText(JPEG, '\xff\xdb', '\xff\xfe')],
    ['an opaque PNG with a changed byte', PNG.with(-24, PNG.at(-24)! ^ 1)],
    ['a PNG with undecodable data', RGBA_PNG.slice().fill(0xff, 41, 51)],
  ])('names %s as unreadable', async (_description, file) => {
    await expect(convertImages([JPEG, file])).rejects.toMatchObject({
      code: 'imageUnreadable',
      params: { name: 'photo.jpg' },
    });
  });

  test('refuses to decode more than 120 megapixels', async () => {
    const file = RGBA_PNG.slice();
    const widthOffset = 16;
    new DataView(file.buffer).setUint32(widthOffset, 1_000_000);

    await expect(convertImages([file])).rejects.toMatchObject({ code: 'imageTooLarge' });
  });
});
