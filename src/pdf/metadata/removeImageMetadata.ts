import { PDFRawStream, type PDFStream } from 'pdf-lib/cjs';

import { decodeLatin1, encodeLatin1 } from '../../utils/latin1';
import { decodeStream, getStreamFilters, setStreamFilters } from '../core/decodeStream';
import { deflateBytes } from '../core/flate';
import { stripJpegMetadata } from '../image/stripJpegMetadata';

const BOX_HEADER_LENGTH = 8;
const EXTENDED_BOX_HEADER_LENGTH = 16;
// EXIF, XMP and IPTC data are stored in boxes of these types.
const METADATA_BOX_TYPES = ['uuid', 'uinf', 'xml ', 'jp2i'];

function getBoxLength(view: DataView, offset: number): number {
  const remainingLength = view.byteLength - offset;
  const length = view.getUint32(offset);
  // 1 announces a 64-bit length, and 0 a box that extends to the end.
  if (length === 1 && remainingLength >= EXTENDED_BOX_HEADER_LENGTH) {
    return view.getUint32(offset + 12);
  }
  return length === 0 ? remainingLength : length;
}

/** Turns the metadata boxes of a JPEG 2000 file into blank ones, which keeps its offsets valid. */
function blankJpxMetadata(bytes: Uint8Array): Uint8Array {
  if (decodeLatin1(bytes.subarray(4, 8)) !== 'jP  ') return bytes;
  const output = bytes.slice();
  const view = new DataView(output.buffer);
  for (let offset = 0; offset + BOX_HEADER_LENGTH <= output.length;) {
    const length = Math.max(BOX_HEADER_LENGTH, getBoxLength(view, offset));
    if (METADATA_BOX_TYPES.includes(decodeLatin1(output.subarray(offset + 4, offset + 8)))) {
      output.fill(0, offset, offset + length);
      view.setUint32(offset, length);
      output.set(encodeLatin1('free'), offset + 4);
    }
    offset += length;
  }
  return output;
}

/** Resolves with `stream` itself unless it is a JPEG or JPEG 2000 image. */
export async function removeImageMetadata(stream: PDFStream): Promise<PDFStream> {
  const outerFilters = getStreamFilters(stream.dict);
  const imageFilter = outerFilters.pop();
  if (imageFilter?.name !== 'DCTDecode' && imageFilter?.name !== 'JPXDecode') return stream;
  const bytes = await decodeStream(stream, outerFilters);
  const strippedBytes =
    imageFilter.name === 'DCTDecode' ? stripJpegMetadata(bytes) : blankJpxMetadata(bytes);
  if (strippedBytes === bytes) return stream;
  const dict = stream.dict.clone();
  if (outerFilters.length === 0) return PDFRawStream.of(dict, strippedBytes);
  // Flate can halve the JPEG of a mostly blank scan, so dropping it would enlarge the file.
  setStreamFilters(dict, [{ name: 'FlateDecode' }, imageFilter]);
  return PDFRawStream.of(dict, deflateBytes(strippedBytes));
}
