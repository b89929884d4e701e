import fc from 'fast-check';
import { crc32 } from 'node:zlib';

import { updateCrc32 } from '../../src/utils/crc32';

test('the checksum equals that of zlib wherever the data is split into two chunks', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 40, size: 'max' }), fc.nat(40), (bytes, offset) => {
      const firstCrc = updateCrc32(0, bytes.subarray(0, offset));
      expect(updateCrc32(firstCrc, bytes.subarray(offset))).toBe(crc32(bytes));
    }),
  );
});
