import { PDFContext, PDFName } from 'pdf-lib/cjs';

import { ObjectSerializer } from '../../../../src/pdf/core/write/ObjectSerializer';
import { CancelledError, TimeSlicer } from '../../../../src/utils/TimeSlicer';
import { createExpiredSlicer } from '../../../support/createExpiredSlicer';

const MEMBER_COUNT = 5000;
const context = PDFContext.create();
const keys = Array.from({ length: MEMBER_COUNT }, (_, index) => `K${index}`);
const largeArray = context.obj(keys.map(() => context.nextRef()));
const largeDict = context.obj(Object.fromEntries(keys.map((key) => [key, [1]])));

describe('ObjectSerializer with a large object', () => {
  const serializer = new ObjectSerializer(() => 7, new TimeSlicer());

  it('writes every element of a nested array', async () => {
    const text = await serializer.serializeObject(context.obj({ A: [1, largeArray], B: 2 }));
    expect(text).toBe(`<</A[ 1[${' 7 0 R'.repeat(MEMBER_COUNT)}]]/B 2>>`);
  });

  it('writes every entry of a dictionary', async () => {
    const text = await serializer.serializeObject(largeDict);
    expect(text).toBe(`<<${keys.map((key) => `/${key}[ 1]`).join('')}>>`);
  });

  it('leaves out omittedKey and null values', async () => {
    const dict = context.obj({ Length: 1, A: null, B: largeArray });
    expect(await serializer.serializeObject(dict, PDFName.Length)).toMatch(/^<<\/B\[/);
  });

  it.each([
    ['an array', largeArray],
    ['a dictionary', largeDict],
  ])('can be cancelled inside %s', async (_, object) => {
    const controller = new AbortController();
    const slicer = createExpiredSlicer(controller.signal);
    const result = new ObjectSerializer(() => 7, slicer).serializeObject(object);
    setTimeout(() => controller.abort());
    await expect(result).rejects.toThrow(CancelledError);
  });
});
