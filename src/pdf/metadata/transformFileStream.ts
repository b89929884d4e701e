import { PDFName, PDFRawStream, type PDFStream } from 'pdf-lib/cjs';

import { decodeStream, getStreamFilters, setStreamFilters } from '../core/decodeStream';
import { deflateBytes } from '../core/flate';

type TransformFile = (file: Uint8Array) => Promise<Uint8Array | undefined> | Uint8Array | undefined;

const PARAMETERS = PDFName.of('Params');

/** Returns a copy of `stream` that holds the file from `transformFile`, if that gives one. */
export async function transformFileStream(
  stream: PDFStream,
  transformFile: TransformFile,
): Promise<PDFStream | undefined> {
  const file = await transformFile(await decodeStream(stream));
  if (!file) return undefined;

  const dict = stream.dict.clone();
  // These hold the size and the checksum of the original file.
  if (dict.has(PARAMETERS)) dict.set(PARAMETERS, dict.context.obj({ Size: file.length }));
  dict.delete(PDFName.of('DL'));
  if (getStreamFilters(dict).length === 0) return PDFRawStream.of(dict, file);
  setStreamFilters(dict, [{ name: 'FlateDecode' }]);
  return PDFRawStream.of(dict, deflateBytes(file));
}
