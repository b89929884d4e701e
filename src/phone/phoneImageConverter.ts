import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageConverter, JpegConversion } from '../device/device';
import { SerialQueue } from '../utils/SerialQueue';
import { toDeviceError } from './nativeErrors';

// An image is decoded at full size, about 200 MB for 48 megapixels, so only one may be in memory.
const conversionQueue = new SerialQueue();

async function convertToJpeg(
  uri: string,
  { maxEdgePixels = Infinity, quality }: JpegConversion,
): Promise<string> {
  const nativeObjects: { release(): void }[] = [];
  try {
    const context = ImageManipulator.manipulate(uri);
    nativeObjects.push(context);
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const scale = maxEdgePixels / Math.max(image.width, image.height);
    if (scale < 1) {
      // Both edges are given, because Android truncates an omitted one, possibly to 0.
      const [width, height] = [image.width, image.height].map((edge) =>
        Math.max(1, Math.round(edge * scale)),
      );
      image = await context.resize({ width, height }).renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } catch (error) {
    throw toDeviceError(error, 'imageConversionFailed');
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export const phoneImageConverter: ImageConverter = {
  convertToJpeg: (uri, conversion) => conversionQueue.enqueue(() => convertToJpeg(uri, conversion)),
};
