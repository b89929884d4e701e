import {
  createMemorySink,
  createMemorySource,
  readRange,
  writeInChunks,
} from '../../src/utils/byteStreams';
import { TimeSlicer } from '../../src/utils/TimeSlicer';

const MEGABYTE = 1024 * 1024;
// The pattern's length does not divide the chunk length, so a misplaced chunk shows.
const BYTES = new Uint8Array(Buffer.alloc(9 * MEGABYTE, 'pattern'));

describe('readRange', () => {
  it('reads a long range in chunks', async () => {
    const source = createMemorySource(BYTES);
    const read = jest.spyOn(source, 'read');
    const bytes = await readRange(source, 3, 5 * MEGABYTE, new TimeSlicer());
    expect(Buffer.compare(bytes, BYTES.subarray(3, 3 + 5 * MEGABYTE))).toBe(0);
    expect(read.mock.calls.map(([, length]) => length / MEGABYTE)).toEqual([4, 1]);
  });
});

describe('writeInChunks', () => {
  it('writes a long array in chunks', async () => {
    const sink = createMemorySink();
    const write = jest.spyOn(sink, 'write');
    await writeInChunks(sink, BYTES, new TimeSlicer());
    expect(Buffer.compare(sink.getBytes(), BYTES)).toBe(0);
    expect(write.mock.calls.map(([chunk]) => chunk.length / MEGABYTE)).toEqual([4, 4, 1]);
  });
});
