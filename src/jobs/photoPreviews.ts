import { toBase64 } from '@exodus/bytes/base64.js';

import type { PageThumbnail } from '../pdf/renderer';
import type { PhotoInspection, PhotoPreviewRequest } from '../pdf/scan/photoQueries';
import { createMemorySource } from '../utils/byteStreams';
import { SerialQueue } from '../utils/SerialQueue';
import { throwIfCancelled } from '../utils/TimeSlicer';
import type { InputServices, JobInput } from './jobInput';
import { openInput } from './openInput';
import { getPageOptions, getPhotoEdit, type PhotoOptions } from './photoOptions';

const MAX_SAMPLE_COUNT = 3;

// A request can be cancelled while it waits here. The engine gets no signal, because one photo
// takes little longer than the restart of a cancelled worker. With a queue each, a thumbnail does
// not wait for a hundred inspections.
const inspectionQueue = new SerialQueue();
const previewQueue = new SerialQueue();

export function inspectPhoto(
  input: JobInput,
  services: InputServices,
  signal?: AbortSignal,
): Promise<PhotoInspection> {
  return inspectionQueue.enqueue(async () => {
    throwIfCancelled(signal);
    return services.engine.runOperation('inspectPhoto', [await openInput(input, services)]);
  });
}

/** Draws from `smallCopy` if it is given, and otherwise from the file. */
export function renderPhotoPreview(
  input: JobInput,
  { smallCopy, ...request }: PhotoPreviewRequest & { smallCopy?: Uint8Array },
  services: InputServices,
  signal: AbortSignal,
): Promise<PageThumbnail> {
  return previewQueue.enqueue(async () => {
    throwIfCancelled(signal);
    const photo = await openInput(input, services);
    if (smallCopy) photo.source = createMemorySource(smallCopy);
    const { bytes, ...size } = await services.engine.runOperation('renderPhotoPreview', [
      photo,
      request,
    ]);
    return { ...size, uri: `data:image/jpeg;base64,${toBase64(bytes)}` };
  });
}

/** Converts a few of the photos as the job would, and scales their size up to all of them. */
export async function estimatePdfBytes(
  inputs: readonly JobInput[],
  options: PhotoOptions,
  services: InputServices,
  signal: AbortSignal,
): Promise<number> {
  const sortedInputs = [...inputs].sort((first, second) => first.sizeBytes - second.sizeBytes);
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, inputs.length);
  const samples = Array.from(
    { length: sampleCount },
    (_, index) => sortedInputs[Math.floor(((index + 0.5) * inputs.length) / sampleCount)]!,
  );
  let sampleBytes = 0;
  for (const input of samples) {
    const pageOptions = { ...getPageOptions(options), edit: getPhotoEdit(options, input) };
    sampleBytes += await previewQueue.enqueue(async () => {
      throwIfCancelled(signal);
      return services.engine.runOperation('measurePhotoPage', [
        await openInput(input, services),
        pageOptions,
      ]);
    });
  }

  // Resampling evens out the sizes, but a larger file still has more detail.
  const exponent = options.quality === 'original' && !options.isScan ? 1 : 0.5;
  const sumWeights = (photos: readonly JobInput[]): number =>
    photos.reduce((total, { sizeBytes }) => total + sizeBytes ** exponent, 0);
  return (sampleBytes * sumWeights(inputs)) / sumWeights(samples);
}
