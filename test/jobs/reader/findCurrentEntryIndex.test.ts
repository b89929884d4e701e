import { findCurrentEntryIndex } from '../../../src/jobs/reader/findCurrentEntryIndex';

const ENTRIES = [2, 2, 8, 5].map((pageIndex) => ({ title: 'Section', depth: 0, pageIndex }));

test.each([
  ['before the first section', 1, -1],
  ['where two sections start', 2, 0],
  ['after two sections have started', 3, 1],
  ['in a section that is listed out of order', 6, 3],
  ['in the last section', 9, 2],
])('a page %s', (_, pageIndex, expectedIndex) => {
  expect(findCurrentEntryIndex(ENTRIES, pageIndex)).toBe(expectedIndex);
});
