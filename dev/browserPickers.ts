import type { PickedFile, Pickers } from '../src/device/device';
import { sanitizeFileName } from '../src/utils/fileNames';
import { writeCacheBlob } from './writeCacheBlob';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function copyToCache(files: File[]): Promise<PickedFile[]> {
  return Promise.all(
    files.map(async (file) => ({
      uri: await writeCacheBlob(sanitizeFileName(file.name), file),
      name: file.name,
      sizeBytes: file.size,
    })),
  );
}

export const browserPickers: Pickers = {
  async pickDocuments({ mimeTypes, multiple }) {
    return copyToCache(await chooseFiles(mimeTypes.join(','), multiple));
  },
  async pickPhotos(maxCount) {
    const files = await chooseFiles('image/*', true);
    return copyToCache(files.slice(0, maxCount));
  },
};
