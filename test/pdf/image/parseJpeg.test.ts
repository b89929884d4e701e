import { parseJpeg } from '../../../src/pdf/image/parseJpeg';
import { concatBytes } from '../../../src/utils/byteStreams';
import { buildJpeg, createQuadrants } from '../../support/buildImages';
import { toBytes } from '../../support/buildPdf';

describe.each([
  ['gray', buildJpeg(createQuadrants((gray) => [gray], 100, 60))],
  ['RGB', buildJpeg(createQuadrants())],
])('a %s JPEG without its end marker', (_description, jpeg) => {
  test.each([
    ['nothing', toBytes('')],
    ["a camera's trailer", toBytes('Panorama_Shot_Info\0\xff\xe1\0\x09SEFT')],
    ['another JPEG', jpeg],
  ])('is complete when %s follows', (_trailerDescription, trailer) => {
    const file = concatBytes([jpeg.subarray(0, -2), trailer]);

    expect(parseJpeg(file)).toMatchObject({ pdfImage: { bytes: jpeg } });
  });

  test('is damaged if its last block is missing', () => {
    expect(parseJpeg(jpeg.subarray(0, -4))).toBe('damaged');
  });
});
