import { stripJpegMetadata } from '../../../src/pdf/image/stripJpegMetadata';
import { concatBytes } from '../../../src/utils/byteStreams';
import { buildJpeg, createJpegSegment, createQuadrants } from '../../support/buildImages';
import { toBytes, toText } from '../../support/buildPdf';

const RASTER = createQuadrants();
const PLAIN_JPEG = buildJpeg(RASTER);
const JFIF_HEADER = 'JFIF\0\x01\x01\0\0\x01\0\x01';

function stripMetadata(file: Uint8Array): Promise<Uint8Array> {
  return stripJpegMetadata(file);
}

test.each([
  ['EXIF with a thumbnail', 0xe1, `Exif\0\0secret${toText(PLAIN_JPEG)}`],
  ['XMP', 0xe1, 'http://ns.adobe.com/xap/1.0/\0secret'],
  ['a multi-picture index', 0xe2, 'MPF\0secret'],
  ['IPTC', 0xed, 'Photoshop 3.0\0secret'],
  ['a JFIF extension', 0xe0, 'JFXX\0secret'],
  ['a comment', 0xfe, 'secret'],
])('removes %s', async (_description, marker, payload) => {
  const file = buildJpeg(RASTER, [createJpegSegment(marker, payload)]);

  expect(await stripMetadata(file)).toEqual(PLAIN_JPEG);
});

test('removes the second image and the video of a motion photo', async () => {
  const file = concatBytes([PLAIN_JPEG, PLAIN_JPEG, toBytes('ftypmp42 secret \xff\xd9')]);

  expect(await stripMetadata(file)).toEqual(PLAIN_JPEG);
});

test('removes a segment that follows a scan', async () => {
  const comment = createJpegSegment(0xfe, 'secret');
  const file = concatBytes([PLAIN_JPEG.subarray(0, -2), comment, PLAIN_JPEG.subarray(-2)]);

  expect(await stripMetadata(file)).toEqual(PLAIN_JPEG);
});

test('removes stray bytes between segments', async () => {
  expect(await stripMetadata(buildJpeg(RASTER, [toBytes('secret\xff\xff')]))).toEqual(PLAIN_JPEG);
});

test('keeps the JFIF header without its thumbnail', async () => {
  const file = buildJpeg(RASTER, [createJpegSegment(0xe0, `${JFIF_HEADER}\x01\x01RGB`)]);

  expect(await stripMetadata(file)).toEqual(
    buildJpeg(RASTER, [createJpegSegment(0xe0, `${JFIF_HEADER}\0\0`)]),
  );
});

test('keeps restart markers and stuffed bytes inside a scan', async () => {
  const file = concatBytes([
    PLAIN_JPEG.subarray(0, -2),
    toBytes('\xff\xd0a\xff\0b\xff\xd7c\xff\xd9'),
  ]);

  expect(await stripMetadata(file)).toBe(file);
});

test('keeps an image that follows a block of tables', async () => {
  const file = concatBytes([
    toBytes('\xff\xd8'),
    createJpegSegment(0xdb, 'table'),
    toBytes('\xff\xd9'),
    PLAIN_JPEG,
  ]);

  expect(await stripMetadata(file)).toBe(file);
});

test('keeps the color profile', async () => {
  const file = buildJpeg(RASTER, [createJpegSegment(0xe2, 'ICC_PROFILE\0\x01\x01profile')]);

  expect(await stripMetadata(file)).toBe(file);
});

test('strips a truncated file and keeps its image data', async () => {
  const file = buildJpeg(RASTER, [createJpegSegment(0xfe, 'secret')]).subarray(0, -20);

  expect(await stripMetadata(file)).toEqual(PLAIN_JPEG.slice(0, -20));
});

test('leaves data that is not a JPEG unchanged', async () => {
  const file = toBytes('not an image \xff\xfe\0\x04ab');

  expect(await stripMetadata(file)).toBe(file);
});
