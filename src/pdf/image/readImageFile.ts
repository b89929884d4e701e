import type { ByteSource } from '../../utils/byteStreams';
import { DeviceError } from '../../utils/DeviceError';
import { RenderError } from '../RenderError';
import { isJpeg } from './jpegSegments';
import { parseJpeg } from './parseJpeg';
import { parsePng } from './parsePng';
import type { ImageFile, ImageParseResult } from './pdfImage';
import { isPng } from './pngChunks';

export interface ImageInput {
  name: string;
  source: ByteSource;
  /** Converts the image with the platform's decoders. Only called for other formats, like HEIC. */
  convertToJpeg(): Promise<Uint8Array>;
  /** Runs `encodeScanRange` on the app's side of the bridge. */
  locateJpegScan?(): Promise<Uint8Array>;
}

/** Goes by the first bytes, because Android's picker names HEIC files `.jpeg`. */
function parseImage(file: Uint8Array, source?: ByteSource): ImageParseResult {
  if (isJpeg(file)) return parseJpeg(file, source);
  if (isPng(file)) return parsePng(file);
  return 'unsupported';
}

async function convertImage(input: ImageInput): Promise<Uint8Array> {
  try {
    return await input.convertToJpeg();
  } catch (error) {
    if (!(error instanceof DeviceError) || error.code !== 'imageConversionFailed') throw error;
    throw new RenderError('imageUnreadable', { name: input.name }, { cause: error });
  }
}

export async function readImageFile(input: ImageInput): Promise<ImageFile> {
  const { name, source } = input;
  let result = parseImage(await source.read(0, source.size), source);
  if (result === 'unsupported') result = parseImage(await convertImage(input));
  if (typeof result === 'string') throw new RenderError('imageUnreadable', { name });
  return result;
}
