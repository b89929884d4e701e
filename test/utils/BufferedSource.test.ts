import fc from 'fast-check';

import { BufferedSource } from '../../src/utils/BufferedSource';
import { createMemorySource } from '../../src/utils/byteStreams';

const FILE = Uint8Array.from({ length: 400_000 }, (_, index) => index % 251);

test('any sequence of reads gives the bytes of the file', async () => {
  const nearJump = fc
    .tuple(fc.nat(4), fc.integer({ min: -200, max: 5000 }))
    .map(([index, distance]) => Math.max(0, index * 100_000 + distance));
  const reads = fc.array(fc.tuple(nearJump, fc.nat(6000)), { minLength: 1 });

  await fc.assert(
    fc.asyncProperty(reads, async (ranges) => {
      const file = new BufferedSource(createMemorySource(FILE));
      file.expectEnds();
      file.expectJumps([100_000, 200_000, 399_900]);
      for (const [offset, length] of ranges) {
        const bytes = (await file.read(offset, length)).subarray(0, length);
        expect(Buffer.compare(bytes, FILE.subarray(offset, offset + length))).toBe(0);
      }
    }),
    { seed: 1 },
  );
});

test('an expected jump needs no further read', async () => {
  const source = createMemorySource(FILE);
  const file = new BufferedSource(source);
  file.expectJumps([100_000, 200_000]);
  const read = jest.spyOn(source, 'read');

  await file.read(100_010, 32);
  await file.read(200_010, 32);

  expect(read).not.toHaveBeenCalled();
});

test('returning to either end needs no further read', async () => {
  const source = createMemorySource(FILE);
  const file = new BufferedSource(source);
  file.expectEnds();
  await file.read(200_000, 32);
  const read = jest.spyOn(source, 'read');

  await file.read(399_990, 32);
  await file.read(10, 32);

  expect(read).not.toHaveBeenCalled();
});
