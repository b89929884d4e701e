const REVERSED_POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit += 1)
    crc = crc & 1 ? REVERSED_POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

/** Continues the CRC-32 of ZIP and PNG over `bytes`. Pass 0 as `crc` for the first chunk. */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  const { length } = bytes;
  let state = ~crc;
  for (let index = 0; index < length; index += 1) {
    state = CRC_TABLE[(state ^ bytes[index]!) & 0xff]! ^ (state >>> 8);
  }
  return ~state >>> 0;
}
