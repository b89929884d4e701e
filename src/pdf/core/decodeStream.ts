import {
  decodePDFRawStream,
  PDFContext,
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFObject,
  type PDFStream,
} from 'pdf-lib/cjs';

import { concatBytes } from '../../utils/byteStreams';
import { PdfError } from '../PdfError';
import { inflateBytes } from './flate';
import { readStreamBytes } from './InputStream';
import { checkDecodedLength } from './limits';
import { getOneOrMany } from './pdfObjects';
import { reversePredictor } from './reversePredictor';

interface StreamFilter {
  name: string;
  parameters?: PDFDict;
}

const DECODE_STEP_LENGTH = 32 * 1024;
// The standard allows these only in inline images, but readers accept them in any stream.
const FULL_FILTER_NAMES = new Map([
  ['A85', 'ASCII85Decode'],
  ['AHx', 'ASCIIHexDecode'],
  ['DCT', 'DCTDecode'],
  ['Fl', 'FlateDecode'],
  ['LZW', 'LZWDecode'],
  ['RL', 'RunLengthDecode'],
]);

/** Returns the filters of a stream dictionary in decoding order. */
export function getStreamFilters(dict: PDFDict): StreamFilter[] {
  const parameterList = getOneOrMany(dict, 'DecodeParms');
  return getOneOrMany(dict, 'Filter').map((element, index) => {
    const filter = dict.context.lookup(element);
    const parameters = dict.context.lookup(parameterList[index]);
    const name = filter instanceof PDFName ? filter.asString().slice(1) : '';
    return {
      name: FULL_FILTER_NAMES.get(name) ?? name,
      parameters: parameters instanceof PDFDict ? parameters : undefined,
    };
  });
}

export function setStreamFilters(dict: PDFDict, filters: readonly StreamFilter[]): void {
  dict.delete(PDFName.of('Filter'));
  dict.delete(PDFName.of('DecodeParms'));
  function setEntry(key: string, values: (PDFObject | undefined)[]): void {
    if (!values.some(Boolean)) return;
    dict.set(PDFName.of(key), values.length === 1 ? values[0]! : dict.context.obj(values));
  }
  setEntry(
    'Filter',
    filters.map(({ name }) => PDFName.of(name)),
  );
  setEntry(
    'DecodeParms',
    filters.map(({ parameters }) => parameters),
  );
}

export function replaceStreamData(
  stream: PDFStream,
  bytes: Uint8Array,
  filters: readonly StreamFilter[],
): PDFRawStream {
  const dict = stream.dict.clone();
  setStreamFilters(dict, filters);
  return PDFRawStream.of(dict, bytes);
}

/** pdf-lib's decoders throw plain errors for malformed data and unknown filters. */
function callDecoder<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch (cause) {
    throw new PdfError('unreadable', { reason: 'stream cannot be decoded' }, { cause });
  }
}

function decodeWithPdfLib(bytes: Uint8Array, { name, parameters }: StreamFilter): Uint8Array {
  const stream = PDFContext.create().stream(bytes, { Filter: name, DecodeParms: parameters });
  const decoder = callDecoder(() => decodePDFRawStream(stream));
  const chunks: Uint8Array[] = [];
  let decodedLength = 0;
  for (;;) {
    const chunk = new Uint8Array(callDecoder(() => decoder.getBytes(DECODE_STEP_LENGTH)));
    if (chunk.length === 0) return concatBytes(chunks);
    decodedLength += chunk.length;
    checkDecodedLength(decodedLength);
    chunks.push(chunk);
  }
}

/** Applies `filters`, by default all of the stream's. Rejects with a `PdfError` if it cannot. */
export async function decodeStream(
  stream: PDFStream,
  filters: readonly StreamFilter[] = getStreamFilters(stream.dict),
): Promise<Uint8Array> {
  let bytes = await readStreamBytes(stream);
  for (const filter of filters) {
    // pdf-lib inflates a whole block at once, and a block has no maximum length.
    bytes = filter.name === 'FlateDecode' ? inflateBytes(bytes) : decodeWithPdfLib(bytes, filter);
    bytes = reversePredictor(bytes, filter.parameters);
  }
  return bytes;
}
