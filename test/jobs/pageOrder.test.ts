import { movePagesEarlier, movePagesLater, movePagesTo } from '../../src/jobs/pageOrder';

const ORDER = [0, 1, 2, 3, 4];

test('adjacent pages move earlier together', () => {
  expect(movePagesEarlier(ORDER, new Set([2, 3]))).toEqual([0, 2, 3, 1, 4]);
});

test('the first page stays while other selected pages move earlier', () => {
  expect(movePagesEarlier(ORDER, new Set([0, 3]))).toEqual([0, 1, 3, 2, 4]);
});

test('the last page stays while other selected pages move later', () => {
  expect(movePagesLater(ORDER, new Set([1, 4]))).toEqual([0, 2, 1, 3, 4]);
});

test('movePagesTo gathers pages in display order, not selection order', () => {
  expect(movePagesTo(ORDER, new Set([4, 0]), 1)).toEqual([1, 0, 4, 2, 3]);
});

test('movePagesTo puts pages that do not fit at the end', () => {
  expect(movePagesTo(ORDER, new Set([0, 1]), 4)).toEqual([2, 3, 4, 0, 1]);
});
