import { PDFName, PDFRawStream, type PDFStream } from 'pdf-lib/cjs';

import { decodeOptionalStream } from '../catalog/decodeOptionalStream';
import { getStreamFilters } from '../core/decodeStream';
import { getStreamData } from '../core/InputStream';
import { isPhotoFile, removePhotoMetadata } from './removePhotoMetadata';
import { transformFileStream } from './transformFileStream';

/** A stream with one of these keys is a font, an XObject or another part of a page. */
const TYPE_KEYS = ['BBox', 'FunctionType', 'Length1', 'N', 'ShadingType', 'Width'].map(PDFName.of);
// Enough for the code tables of Flate and the first bytes after them.
const PEEK_LENGTH = 1024;

async function decodeFirstBytes(stream: PDFStream): Promise<Uint8Array> {
  const data = await getStreamData(stream);
  const length = Math.min(PEEK_LENGTH, data.length);
  const bytes = 'source' in data ? await data.source.read(data.offset, length) : data;
  return decodeOptionalStream(PDFRawStream.of(stream.dict, bytes.subarray(0, length)));
}

/** Cleans an image file in a stream that does not say what it holds, as XFA forms store theirs. */
export async function removeUntypedPhotoMetadata(stream: PDFStream): Promise<PDFStream> {
  const { dict } = stream;
  const isTyped = TYPE_KEYS.some((key) => dict.has(key)) && getStreamFilters(dict).length > 0;
  if (isTyped || !isPhotoFile(await decodeFirstBytes(stream))) return stream;
  return (await transformFileStream(stream, removePhotoMetadata)) ?? stream;
}
