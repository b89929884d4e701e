import { PICKED_DOCUMENT_ID_PREFIX } from '../../records/readingPosition';
import type { ByteSource } from '../../utils/byteStreams';
import { updateCrc32 } from '../../utils/crc32';

const SAMPLE_LENGTH = 16 * 1024;
const SAMPLE_POSITIONS = [0, 0.5, 1];

/** Each pick has a new URI, so a picked PDF is recognised by its size and samples of its bytes. */
export async function computePickedDocumentId(source: ByteSource): Promise<string> {
  let checksum = 0;
  for (const position of SAMPLE_POSITIONS) {
    const offset = Math.floor(Math.max(0, source.size - SAMPLE_LENGTH) * position);
    checksum = updateCrc32(checksum, await source.read(offset, SAMPLE_LENGTH));
  }
  return `${PICKED_DOCUMENT_ID_PREFIX}${source.size}-${checksum.toString(16)}`;
}
