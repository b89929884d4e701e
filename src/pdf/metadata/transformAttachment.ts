import { PDFName, PDFNumber, PDFRawStream, type PDFStream } from 'pdf-lib/cjs';

import { decodeStream, getStreamFilters, setStreamFilters } from '../core/decodeStream';
import { deflateBytes } from '../core/flate';

/** Returns a copy of an embedded file stream that holds the file from `transformFile`. */
export async function transformAttachment(
  stream: PDFStream,
  transformFile: (file: Uint8Array) => Promise<Uint8Array>,
): Promise<PDFStream> {
  const originalFile = await decodeStream(stream);
  const file = await transformFile(originalFile);
  if (file === originalFile) return stream;

  const dict = stream.dict.clone();
  // The old parameters hold the size and the checksum of the original file.
  dict.set(PDFName.of('Params'), dict.context.obj({ Size: file.length }));
  dict.set(PDFName.of('DL'), PDFNumber.of(file.length));
  if (getStreamFilters(dict).length === 0) return PDFRawStream.of(dict, file);
  setStreamFilters(dict, [{ name: 'FlateDecode' }]);
  return PDFRawStream.of(dict, deflateBytes(file));
}
