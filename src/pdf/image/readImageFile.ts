import { readRange, type ByteSource } from '../../utils/byteStreams';
import { DeviceError } from '../../utils/DeviceError';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import { RenderError } from '../RenderError';
import { isJpeg } from './jpegSegments';
import { parseJpeg } from './parseJpeg';
import { isPng, parsePng } from './parsePng';
import type { ImageFile, ImageParseResult } from './pdfImage';

export interface ImageInput {
  name: string;
  source: ByteSource;
  /** Converts the image with the platform's decoders. Only called for other formats, like HEIC. */
  convertToJpeg(): Promise<Uint8Array>;
}

/** Goes by the first bytes, because Android's picker names HEIC files `.jpeg`. */
async function parseImage(file: Uint8Array, slicer: TimeSlicer): Promise<ImageParseResult> {
  if (isJpeg(file)) return parseJpeg(file, slicer);
  if (isPng(file)) return parsePng(file, slicer);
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

export async function readImageFile(input: ImageInput, slicer: TimeSlicer): Promise<ImageFile> {
  const { name, source } = input;
  let result = await parseImage(await readRange(source, 0, source.size, slicer), slicer);
  if (result === 'unsupported') result = await parseImage(await convertImage(input), slicer);
  if (typeof result === 'string') throw new RenderError('imageUnreadable', { name });
  return result;
}
