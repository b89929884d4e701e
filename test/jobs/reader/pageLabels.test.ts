import { findPageNumber } from '../../../src/jobs/reader/pageLabels';

const LABELS = ['i', 'ii', '1', '2', 'I', 'A-1'];

test.each([
  ['a roman label', 'ii', 2],
  ['a label in another case', ' a-1 ', 6],
  ['the label whose case matches', 'I', 5],
  ['a label before the position of the same number', '1', 3],
  ['a position that is no label', '6', 6],
  ['nothing past the end', '7', undefined],
  ['nothing for an unknown label', 'iii', undefined],
])('finds %s', (_, text, expectedPageNumber) => {
  expect(findPageNumber(text, LABELS, LABELS.length)).toBe(expectedPageNumber);
});

test('empty text does not match a page without a label', () => {
  expect(findPageNumber('', ['', '1'], 2)).toBeUndefined();
});
