import { createMemorySink, createMemorySource, withRangeCopy } from '../../src/utils/byteStreams';

const MEGABYTE = 1024 * 1024;
// The pattern's length does not divide the chunk length, so a misplaced chunk shows.
const BYTES = new Uint8Array(Buffer.alloc(9 * MEGABYTE, 'pattern'));

describe('withRangeCopy', () => {
  it('copies a long range in chunks', async () => {
    const sink = createMemorySink();
    const write = jest.spyOn(sink, 'write');
    await withRangeCopy(sink).copyRange(createMemorySource(BYTES), 3, 2.5 * MEGABYTE);
    expect(Buffer.compare(sink.getBytes(), BYTES.subarray(3, 3 + 2.5 * MEGABYTE))).toBe(0);
    expect(write.mock.calls.map(([chunk]) => chunk.length / MEGABYTE)).toEqual([1, 1, 0.5]);
  });
});
