import { computePickedDocumentId } from '../../../src/jobs/reader/computePickedDocumentId';
import { createMemorySource } from '../../../src/utils/byteStreams';

const SIZE = 200_000;

function computeId(changedOffset?: number): Promise<string> {
  const bytes = new Uint8Array(SIZE);
  if (changedOffset !== undefined) bytes[changedOffset] = 1;
  return computePickedDocumentId(createMemorySource(bytes));
}

test('the same bytes have the same id', async () => {
  expect(await computeId()).toBe(await computeId());
});

test.each([0, SIZE / 2, SIZE - 1])(
  'a file that differs at byte %i has another id',
  async (offset) => {
    expect(await computeId(offset)).not.toBe(await computeId());
  },
);
