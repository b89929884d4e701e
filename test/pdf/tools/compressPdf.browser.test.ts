import { brotliCompressSync, constants } from 'node:zlib';

import {
  compressPdf,
  type CompressOptions,
  type CompressResult,
} from '../../../src/pdf/tools/compressPdf';
import {
  buildJpeg,
  createJpegSegment,
  createQuadrants,
  formatExif,
  packSamples,
  QUADRANT_GRAYS,
  type Raster,
} from '../../support/buildImages';
import { buildPdf, formatStream, toText } from '../../support/buildPdf';
import { buildImagePdf } from '../../support/buildSinglePagePdf';
import { readEncryptedPdf } from '../../support/encryptedPdfs';
import { GRAY_PROFILE } from '../../support/grayProfile';
import { readQuadrantGrays, renderPixels, setUpRenderer } from '../../support/pagePixels';
import { readPageTexts } from '../../support/readPdf';
import { readImageSizes } from '../../support/readPdfSizes';
import { createPdfInput, runTool } from '../../support/runTool';

const renderer = setUpRenderer();
const SIZE_ENTRIES = '/Width 960/Height 640/BitsPerComponent 8';
const JPEG_ENTRIES = `${SIZE_ENTRIES}/Filter/DCTDecode`;
const RGB_RASTER = createQuadrants(undefined, 960, 640);
const GRAY_RASTER = createQuadrants((gray) => [gray], 960, 640);
const INDEX_RASTER = createQuadrants((gray) => [QUADRANT_GRAYS.indexOf(gray)], 960, 640);
const CMYK_RASTER = createQuadrants((gray) => [gray >> 1, 60, 0, 255 - gray], 960, 640);
const CMYK_JPEG = buildJpeg(CMYK_RASTER);
const RGB_JPEG = buildJpeg(RGB_RASTER);
const GRAY_JPEG = buildJpeg(GRAY_RASTER);
const DETAILED_JPEG = buildJpeg({
  width: 2480,
  height: 3504,
  getPixel: (x, y) => [(x * 3) % 256, (y * 5) % 256, (x + y) % 256],
});

/** Flips `bit` in every other sample or so. Flat samples would deflate to less than any JPEG. */
function addNoise(raster: Raster, bit = 1): Raster {
  const getNoise = (x: number, y: number) => (((x + 1000 * y) ** 2 % 1_000_003) % 2) * bit;
  return {
    ...raster,
    getPixel: (x, y) => raster.getPixel(x, y).map((sample) => sample ^ getNoise(x, y)),
  };
}

function formatSoftMask(entries = ''): string {
  return formatStream(
    '\0\0\xff\xff',
    `/Subtype/Image/Width 4/Height 1/BitsPerComponent 8/ColorSpace/DeviceGray${entries}`,
  );
}

async function runCompress(pdf: Uint8Array, options: CompressOptions = { quality: 'low' }) {
  let result: CompressResult | undefined;
  const { output, progress } = await runTool(
    async (context) => {
      result = await compressPdf(createPdfInput(pdf), options, context);
    },
    { renderer },
  );
  return { output, progress, ...result! };
}

function buildScan(pageSize: [number, number] = [595, 842]): Promise<Uint8Array> {
  return buildPdf({
    edit: async (document) => {
      const page = document.getPage(0);
      page.setSize(...pageSize);
      page.drawImage(await document.embedJpg(DETAILED_JPEG), page.getSize());
    },
  });
}

describe('with a quality', () => {
  test('resamples a scan to 150 dpi at medium', async () => {
    const { output } = await runCompress(await buildScan(), { quality: 'medium' });

    expect(await readImageSizes(output)).toEqual([[1242, 1755]]);
  });

  test('keeps the pixels of a poster that is already below 150 dpi', async () => {
    const { output } = await runCompress(await buildScan([1684, 2384]), { quality: 'medium' });

    expect(await readImageSizes(output)).toEqual([[2480, 3504]]);
  });

  test('resamples an image inside a form', async () => {
    const scan = await buildScan();
    const pdf = await buildPdf({
      edit: async (document) => document.getPage(0).drawPage((await document.embedPdf(scan))[0]!),
    });

    expect(await readImageSizes((await runCompress(pdf)).output)).toEqual([[828, 1170]]);
  });

  test('shows a detail of the page before and after', async () => {
    const { comparison } = await runCompress(await buildScan());

    expect(comparison).toMatchObject({
      pageNumber: 1,
      beforeUri: expect.stringMatching(/^data:image/),
    });
    expect(comparison?.afterUri).not.toBe(comparison?.beforeUri);
  });

  test('leaves text as text', async () => {
    expect(await readPageTexts((await runCompress(await buildScan())).output)).toEqual(['Page 1']);
  });

  test('reports the sizes before and after', async () => {
    const pdf = await buildScan();

    const { output, originalBytes, compressedBytes } = await runCompress(pdf);

    expect([originalBytes, compressedBytes]).toEqual([pdf.length, output.length]);
  });

  test('keeps the lock of a locked file', async () => {
    const { output } = await runCompress(readEncryptedPdf('owner-password-only'));

    expect(toText(output)).toContain('/Encrypt');
  });

  test('copies a file that cannot be made smaller', async () => {
    const { output: pdf } = await runCompress(await buildPdf());

    expect(await runCompress(pdf)).toMatchObject({ output: pdf, compressedBytes: pdf.length });
  });
});

describe('with a target', () => {
  test.each([600_000, 250_000])(
    'comes near a target of %i bytes from below',
    async (targetBytes) => {
      const { output, isTargetReached } = await runCompress(await buildScan(), { targetBytes });

      expect(isTargetReached).toBe(true);
      expect(output.length).toBeLessThanOrEqual(targetBytes);
      expect(output.length).toBeGreaterThan(targetBytes * 0.6);
    },
  );

  test('gives the smallest result if the target is out of reach', async () => {
    const { output, isTargetReached } = await runCompress(await buildScan(), { targetBytes: 1000 });

    expect(isTargetReached).toBe(false);
    expect(await readImageSizes(output)).toEqual([[596, 843]]);
  });

  test('leaves the images of a file that is within the target', async () => {
    const pdf = buildImagePdf(RGB_JPEG, `${JPEG_ENTRIES}/ColorSpace/DeviceRGB`);

    const { output } = await runCompress(pdf, { targetBytes: pdf.length });

    expect(toText(output).includes(toText(RGB_JPEG))).toBe(true);
  });

  test('reports progress that rises to 1', async () => {
    const { progress } = await runCompress(await buildScan(), { targetBytes: 250_000 });

    expect(progress).toEqual([...progress].sort((first, second) => first - second));
    expect(progress.at(-1)).toBe(1);
  });
});

test.each([
  [
    'a JPEG without its end marker',
    RGB_JPEG.subarray(0, -2),
    `${JPEG_ENTRIES}/ColorSpace/DeviceRGB`,
  ],
  ['a CMYK JPEG', CMYK_JPEG, `${JPEG_ENTRIES}/ColorSpace/DeviceCMYK`],
  [
    'an inverted CMYK JPEG',
    CMYK_JPEG,
    `${JPEG_ENTRIES}/ColorSpace/DeviceCMYK/Decode[1 0 1 0 1 0 1 0]`,
  ],
  ['raw CMYK samples', packSamples(addNoise(CMYK_RASTER)), `${SIZE_ENTRIES}/ColorSpace/DeviceCMYK`],
  ['a gray JPEG', GRAY_JPEG, `${JPEG_ENTRIES}/ColorSpace/DeviceGray`],
  ['an inverted gray JPEG', GRAY_JPEG, `${JPEG_ENTRIES}/ColorSpace/DeviceGray/Decode[1 0]`],
  ['an inverted RGB JPEG', RGB_JPEG, `${JPEG_ENTRIES}/ColorSpace/DeviceRGB/Decode[1 0 1 0 1 0]`],
  ['a JPEG with a soft mask', RGB_JPEG, `${JPEG_ENTRIES}/ColorSpace/DeviceRGB/SMask 6 0 R`],
  [
    'a calibrated JPEG',
    RGB_JPEG,
    `${JPEG_ENTRIES}/ColorSpace[/CalRGB<</WhitePoint[0.95 1 1.09]>>]`,
  ],
  [
    'a JPEG with an EXIF orientation',
    buildJpeg(RGB_RASTER, [createJpegSegment(0xe1, `Exif\0\0${formatExif(3)}`)]),
    `${JPEG_ENTRIES}/ColorSpace/DeviceRGB`,
  ],
  [
    'raw RGB samples with a soft mask',
    packSamples(addNoise(RGB_RASTER)),
    `${SIZE_ENTRIES}/ColorSpace/DeviceRGB/SMask 6 0 R`,
  ],
  [
    'raw inverted gray samples',
    packSamples(addNoise(GRAY_RASTER)),
    `${SIZE_ENTRIES}/ColorSpace/DeviceGray/Decode[1 0]`,
  ],
  ['a JPEG with a gray profile', GRAY_JPEG, `${JPEG_ENTRIES}/ColorSpace[/ICCBased 7 0 R]`],
  [
    'indexes into an RGB palette',
    packSamples(addNoise(INDEX_RASTER, 4)),
    `${SIZE_ENTRIES}/ColorSpace[/Indexed/DeviceRGB 7<${'ffffff 005500 aaaaaa 000000'.repeat(2)}>]`,
  ],
  [
    'indexes into a gray palette',
    packSamples(addNoise(INDEX_RASTER, 4)),
    `${SIZE_ENTRIES}/ColorSpace[/Indexed/DeviceGray 7<${'ff 55 aa 00'.repeat(2)}>]`,
  ],
  [
    'indexes that /Decode reverses',
    packSamples(addNoise(GRAY_RASTER)),
    `${SIZE_ENTRIES}/Decode[255 0]/ColorSpace[/Indexed/DeviceGray 255<${'55'.repeat(254)}ffff>]`,
  ],
])('resamples %s without changing its appearance', async (_description, data, entries) => {
  const pdf = buildImagePdf(data, entries, [
    formatSoftMask(),
    formatStream(toText(GRAY_PROFILE), '/N 1'),
  ]);
  const expectedGrays = readQuadrantGrays(await renderPixels(renderer, pdf));

  const { output } = await runCompress(pdf);

  expect(await readImageSizes(output)).toEqual([[417, 278]]);
  expect(readQuadrantGrays(await renderPixels(renderer, output))).toEqual(
    expectedGrays.map((gray) => expect.closeTo(gray, -1)),
  );
});

test.each([
  ['described by a malformed profile', GRAY_JPEG, `${JPEG_ENTRIES}/ColorSpace[/ICCBased 7 0 R]`],
  ['color-keyed', RGB_JPEG, `${JPEG_ENTRIES}/ColorSpace/DeviceRGB/Mask[0 0 0 0 0 0]`],
  ['premultiplied', RGB_JPEG, `${JPEG_ENTRIES}/ColorSpace/DeviceRGB/SMask 6 0 R`],
  ['truncated', RGB_JPEG.subarray(0, -500), `${JPEG_ENTRIES}/ColorSpace/DeviceRGB`],
  [
    'Brotli-compressed with a predictor',
    brotliCompressSync(packSamples({ ...GRAY_RASTER, getPixel: (x, y) => [(x * y) % 251] }, 1), {
      params: { [constants.BROTLI_PARAM_QUALITY]: 0, [constants.BROTLI_PARAM_LGWIN]: 10 },
    }),
    `${SIZE_ENTRIES}/ColorSpace/DeviceGray/Filter/BrotliDecode/DecodeParms<</Predictor 15/Columns 960>>`,
  ],
  ['undecodable', RGB_JPEG, `${SIZE_ENTRIES}/Filter/JPXDecode/ColorSpace/DeviceRGB`],
])('leaves the data of an image that is %s unchanged', async (_description, data, entries) => {
  const { output } = await runCompress(
    buildImagePdf(data, entries, [formatSoftMask('/Matte[0 0 0]'), formatStream('', '/N 1')]),
  );

  expect(toText(output).includes(toText(data))).toBe(true);
});
