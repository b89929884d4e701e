import { PDFName, PDFStream, type PDFContext, type PDFRawStream, type PDFRef } from 'pdf-lib/cjs';

import { createProgressCounter, type ProgressContext } from '../../utils/progress';
import { decodeStream, getStreamFilters, replaceStreamData } from '../core/decodeStream';
import { deflateThoroughly } from '../core/flate';
import { getStreamLength } from '../core/InputStream';
import { isUnreadablePdfError } from '../PdfError';

const FLATE = 'FlateDecode';
const TEXT_FILTERS = ['ASCII85Decode', 'ASCIIHexDecode'];
const GENERAL_FILTERS = [...TEXT_FILTERS, FLATE, 'LZWDecode', 'RunLengthDecode'];
const EXTERNAL_FILE = PDFName.of('F');
// Deflating more than this again takes many seconds, for a few percent.
const MAX_REDEFLATED_LENGTH = 2 * 1024 * 1024;

export function isDeflated({ dict }: PDFStream): boolean {
  const filters = getStreamFilters(dict);
  return filters.length === 1 && filters[0]?.name === FLATE;
}

/** Lists other ways to store the stream's data. There is none for a bare image codec. */
async function listPackings(stream: PDFStream): Promise<PDFRawStream[]> {
  const filters = getStreamFilters(stream.dict);
  if (filters.some(({ name }) => !GENERAL_FILTERS.includes(name))) {
    const textFilterCount = filters.findIndex(({ name }) => !TEXT_FILTERS.includes(name));
    if (textFilterCount === 0) return [];
    const bytes = await decodeStream(stream, filters.slice(0, textFilterCount));
    return [replaceStreamData(stream, bytes, filters.slice(textFilterCount))];
  }
  const flateFilter = { name: FLATE };
  const packings = [
    replaceStreamData(stream, deflateThoroughly(await decodeStream(stream)), [flateFilter]),
  ];
  // A predictor helps a photo, and harms a screenshot.
  const lastFilter = filters.at(-1);
  if (lastFilter?.name === FLATE && lastFilter.parameters) {
    const predicted = await decodeStream(stream, [...filters.slice(0, -1), flateFilter]);
    packings.push(replaceStreamData(stream, deflateThoroughly(predicted), [lastFilter]));
  }
  return packings;
}

function measureStream(stream: PDFStream): number {
  const hasFilter = getStreamFilters(stream.dict).length > 0;
  return getStreamLength(stream) + (hasFilter ? `/Filter/${FLATE}`.length : 0);
}

/** Replaces each stream whose data can be packed smaller. One that cannot be decoded stays. */
export async function repackStreams(
  context: PDFContext,
  refs: readonly PDFRef[],
  { reportProgress }: ProgressContext,
): Promise<void> {
  const advanceProgress = createProgressCounter(refs.length, reportProgress);
  for (const ref of refs) {
    advanceProgress();
    const stream = context.lookup(ref, PDFStream);
    if (stream.dict.has(EXTERNAL_FILE)) continue;
    if (isDeflated(stream) && getStreamLength(stream) > MAX_REDEFLATED_LENGTH) continue;
    try {
      const packings = [stream, ...(await listPackings(stream))];
      context.assign(
        ref,
        packings.sort((first, second) => measureStream(first) - measureStream(second))[0]!,
      );
    } catch (error) {
      if (!isUnreadablePdfError(error)) throw error;
    }
  }
}
