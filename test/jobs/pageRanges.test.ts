import fc from 'fast-check';

import { formatPageRanges, parsePageRanges, togglePageInRanges } from '../../src/jobs/pageRanges';
import { getMessage } from './jobHarness';

test.each([
  ['1-3, 7', [1, 2, 3, 7]],
  ['1–3;7', [1, 2, 3, 7]],
  [' 7 ,1 - 3', [1, 2, 3, 7]],
  ['1—3 7,', [1, 2, 3, 7]],
  ['1\u00a0−\u00a03\n7', [1, 2, 3, 7]],
  ['１～３、７', [1, 2, 3, 7]],
  ['5-', [5, 6, 7, 8, 9]],
  ['-2', [1, 2]],
  ['1-3, 2, 2-4', [1, 2, 3, 4]],
  ['', []],
])('%j selects pages %j of 9', (text, pageNumbers) => {
  expect(parsePageRanges(text, 9)).toEqual({ value: pageNumbers.map((page) => page - 1) });
});

test.each([
  ['0', 'There is no page 0'],
  ['0-3', 'There is no page 0'],
  ['9-2', '“9-2” runs backwards'],
  ['1, 12', 'There is no page 12: this PDF ends at page 9'],
  ['12-', 'There is no page 12'],
  ['1-99999999999', 'There is no page 99,999,999,999'],
  ['1-2-3', "“1-2-3” isn't a page or a range"],
  ['1.5', "“1.5” isn't a page or a range"],
  ['-', "“-” isn't a page or a range"],
])('%j is refused with a message that names it', (text, expectedMessage) => {
  expect(getMessage(parsePageRanges(text, 9).error)).toContain(expectedMessage);
});

test('the valid ranges beside an invalid one stay selected', () => {
  expect(parsePageRanges('1-2, x, 5', 9).value).toEqual([0, 1, 4]);
});

test('formatPageRanges joins consecutive pages', () => {
  expect(formatPageRanges([6, 0, 1, 2])).toBe('1-3, 7');
});

test('parsing formatted ranges gives the same pages', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(29)), (pageIndexes) => {
      const { value } = parsePageRanges(formatPageRanges(pageIndexes), 30);
      expect(new Set(value)).toEqual(new Set(pageIndexes));
    }),
    { seed: 1 },
  );
});

test.each([
  ['', 1, '2'],
  ['1-3', 1, '1, 3'],
  ['1-3, 40-99', 4, '1-3, 5, 40-99'],
  ['9-7, 2, x', 1, '9-7, x'],
])('in %j, toggling page index %i gives %j', (text, pageIndex, expected) => {
  expect(togglePageInRanges(text, pageIndex, 50)).toBe(expected);
});
