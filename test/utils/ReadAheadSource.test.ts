import fc from 'fast-check';

import { createMemorySource } from '../../src/utils/byteStreams';
import { ReadAheadSource } from '../../src/utils/ReadAheadSource';

const FILE = Uint8Array.from({ length: 3_000_000 }, (_, index) => index % 251);

function createRecordingSource() {
  const source = createMemorySource(FILE);
  const read = jest.spyOn(source, 'read');
  const countFetchedBytes = () =>
    read.mock.calls.reduce(
      (total, [offset, length]) => total + Math.min(length, FILE.length - offset),
      0,
    );
  return { source: new ReadAheadSource(source), read, countFetchedBytes };
}

test('any sequence of reads gives the bytes of the file', async () => {
  const gap = fc.oneof(
    fc.integer({ min: -5000, max: 5000 }),
    fc.integer({ min: -900_000, max: 900_000 }),
  );
  const steps = fc.array(fc.tuple(gap, fc.nat(600_000)), { maxLength: 12 });

  await fc.assert(
    fc.asyncProperty(steps, async (gapsAndLengths) => {
      const source = new ReadAheadSource(createMemorySource(FILE));
      let end = 0;
      for (const [gapLength, length] of gapsAndLengths) {
        const offset = Math.max(0, end + gapLength);
        end = offset + length;
        expect(Buffer.compare(await source.read(offset, length), FILE.subarray(offset, end))).toBe(
          0,
        );
      }
    }),
    { seed: 1 },
  );
});

test('consecutive reads fetch the next bytes in advance', async () => {
  const { source, countFetchedBytes } = createRecordingSource();

  await source.read(0, 100_000);
  await source.read(100_000, 100_000);

  expect(countFetchedBytes()).toBeGreaterThanOrEqual(400_000);
});

test('reading the whole file in order fetches each byte once', async () => {
  const { source, countFetchedBytes } = createRecordingSource();

  for (let offset = 0; offset < FILE.length; offset += 100_000) await source.read(offset, 100_000);

  expect(countFetchedBytes()).toBe(FILE.length);
});

test('scattered reads fetch nothing more', async () => {
  const { source, countFetchedBytes } = createRecordingSource();

  for (const offset of [0, 2_000_000, 1_000_000]) await source.read(offset, 200_000);

  expect(countFetchedBytes()).toBe(600_000);
});

test('a failed read in advance rejects the read that needs it', async () => {
  const { source, read } = createRecordingSource();
  await source.read(0, 100_000);
  read.mockResolvedValueOnce(new Uint8Array(100_000)).mockRejectedValue(new Error('disk error'));
  await source.read(100_000, 100_000);

  await expect(source.read(200_000, 1)).rejects.toThrow('disk error');
});
