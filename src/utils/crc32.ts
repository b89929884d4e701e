const REVERSED_POLYNOMIAL = 0xedb88320;
const WORD_LENGTH = Int32Array.BYTES_PER_ELEMENT;

/** Returns the CRC of each byte value followed by `zeroCount` zero bytes. */
function createTable(zeroCount: number): Int32Array {
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8 * (1 + zeroCount); bit += 1)
      crc = crc & 1 ? REVERSED_POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
    return crc;
  });
}

const BYTE_TABLE = createTable(0);

let halfWordTables: [low: Int32Array, high: Int32Array] | undefined;

/** Returns the CRC of each pair of bytes followed by `zeroCount` zero bytes. */
function createHalfWordTable(zeroCount: number): Int32Array {
  const firstByteTable = createTable(zeroCount + 1);
  const secondByteTable = createTable(zeroCount);
  const table = new Int32Array(2 ** 16);
  for (let index = 0; index < table.length; index += 1) {
    table[index] = firstByteTable[index & 0xff]! ^ secondByteTable[index >> 8]!;
  }
  return table;
}

function addBytes(initialState: number, bytes: Uint8Array): number {
  return bytes.reduce(
    (state, byte) => BYTE_TABLE[(state ^ byte) & 0xff]! ^ (state >>> 8),
    initialState,
  );
}

/** Two lookups for four bytes, since an interpreter pays for each. Every supported CPU is little-endian. */
function addWords(initialState: number, words: Int32Array): number {
  const [lowTable, highTable] = (halfWordTables ??= [
    createHalfWordTable(2),
    createHalfWordTable(0),
  ]);
  let state = initialState;
  for (let index = 0, { length } = words; index < length; index += 1) {
    state ^= words[index]!;
    state = lowTable[state & 0xffff]! ^ highTable[state >>> 16]!;
  }
  return state;
}

/** Continues the CRC-32 of ZIP and PNG over `bytes`. Pass 0 as `crc` for the first chunk. */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  // An Int32Array has to start at a multiple of its element size.
  const wordsStart = (WORD_LENGTH - (bytes.byteOffset % WORD_LENGTH)) % WORD_LENGTH;
  const wordCount = Math.floor((bytes.length - wordsStart) / WORD_LENGTH);
  if (wordCount <= 0) return ~addBytes(~crc, bytes) >>> 0;
  let state = addBytes(~crc, bytes.subarray(0, wordsStart));
  state = addWords(state, new Int32Array(bytes.buffer, bytes.byteOffset + wordsStart, wordCount));
  return ~addBytes(state, bytes.subarray(wordsStart + wordCount * WORD_LENGTH)) >>> 0;
}
