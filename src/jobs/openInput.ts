import type { JpegConversion } from '../device/device';
import { encodeScanRange } from '../pdf/image/jpegScanRange';
import { attemptCleanup } from '../storage/attemptCleanup';
import type { ImageServices, InputServices, JobInput } from './jobInput';
import type { OpenedInput } from './toolDefinition';

const FULL_SIZE_CONVERSION: JpegConversion = { quality: 0.92 };

/** Converts the image at `uri`, and leaves no temporary file. */
export async function readAsJpeg(
  uri: string,
  conversion: JpegConversion,
  { fileSystem, imageConverter }: ImageServices,
): Promise<Uint8Array> {
  const jpegUri = await imageConverter.convertToJpeg(uri, conversion);
  try {
    const source = await fileSystem.openSource(jpegUri);
    return await source.read(0, source.size);
  } finally {
    await attemptCleanup(fileSystem.deleteEntry(jpegUri));
  }
}

export async function openInput(input: JobInput, services: InputServices): Promise<OpenedInput> {
  const source = await services.fileSystem.openSource(input.uri);
  return {
    ...input,
    source,
    locateJpegScan: async () => encodeScanRange(await source.read(0, source.size)),
    convertToJpeg: () => readAsJpeg(input.uri, FULL_SIZE_CONVERSION, services),
  };
}
