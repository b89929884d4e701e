import '../support/native/installNativeModules';

import fs from 'node:fs';

import { phoneImageConverter } from '../../src/phone/phoneImageConverter';
import { fakePhone, parseFileUri } from '../support/native/fakePhone';

function createImage(width: number, height: number): string {
  return fakePhone.writeCacheFile('ImagePicker', '.heic', JSON.stringify({ width, height }));
}

test.each([
  [8000, 6000, 200, 200, 150],
  [6000, 8000, 200, 150, 200],
  [9000, 10, 200, 200, 1],
  [100, 50, 200, 100, 50],
  [8000, 6000, undefined, 8000, 6000],
])(
  'converts %d x %d with a limit of %s to %d x %d',
  async (width, height, maxEdgePixels, expectedWidth, expectedHeight) => {
    const uri = await phoneImageConverter.convertToJpeg(createImage(width, height), {
      maxEdgePixels,
      quality: 0.8,
    });

    expect(JSON.parse(fs.readFileSync(parseFileUri(uri), 'utf8'))).toEqual({
      width: expectedWidth,
      height: expectedHeight,
      format: 'jpeg',
      compress: 0.8,
    });
  },
);

test('releases its bitmaps even if saving fails', async () => {
  const uri = createImage(8000, 6000);
  fakePhone.isDiskFull = true;

  const conversion = phoneImageConverter.convertToJpeg(uri, { maxEdgePixels: 200, quality: 1 });

  await expect(conversion).rejects.toMatchObject({ code: 'diskFull' });
  expect(fakePhone.unreleasedObjects.size).toBe(0);
});

test('reports a file that is not an image', async () => {
  const uri = fakePhone.writeCacheFile('ImagePicker', '.jpeg', 'not an image');

  await expect(phoneImageConverter.convertToJpeg(uri, { quality: 1 })).rejects.toMatchObject({
    code: 'imageConversionFailed',
  });
});
