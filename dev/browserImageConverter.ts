import type { ImageConverter, JpegConversion } from '../src/device/device';
import { DeviceError } from '../src/utils/DeviceError';
import { readBlob } from './browserFileSystem';
import { writeCacheBlob } from './writeCacheBlob';

async function encodeJpeg(
  image: Blob,
  { maxEdgePixels = Infinity, quality }: JpegConversion,
): Promise<Blob> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

export const browserImageConverter: ImageConverter = {
  async convertToJpeg(uri, conversion) {
    const jpeg = await encodeJpeg(await readBlob(uri), conversion).catch((cause: unknown) => {
      throw new DeviceError('imageConversionFailed', {}, { cause });
    });
    return writeCacheBlob('converted.jpg', jpeg);
  },
};
