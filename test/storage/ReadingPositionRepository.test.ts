import { ReadingPositionRepository } from '../../src/storage/ReadingPositionRepository';
import { MemoryKeyValueStore } from '../support/MemoryKeyValueStore';

function buildPosition(id: string, second = 0) {
  return { id, pageNumber: 2, pageCount: 3, readAt: new Date(second * 1000).toISOString() };
}

test('a file that has been deleted gets no position', async () => {
  const store = new MemoryKeyValueStore();

  await new ReadingPositionRepository(store).savePosition(buildPosition('deleted'));

  expect(await store.getAllKeys()).toEqual([]);
});

test('only the 200 most recently read picked PDFs keep their position', async () => {
  const store = new MemoryKeyValueStore();
  const repository = new ReadingPositionRepository(store);
  const positions = Array.from({ length: 202 }, (_, index) =>
    buildPosition(`picked-${index}`, index),
  );
  for (const position of positions) await repository.savePosition(position);

  expect(await repository.listPositions()).toEqual(positions.slice(2).reverse());
  expect(await store.getAllKeys()).toHaveLength(200);
});
