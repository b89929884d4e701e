import { countText } from '../../src/notes/countText';

test.each([
  ['', 0, 0],
  ['Hello big world', 3, 15],
  ['a  b', 2, 4],
  ['a\nb\n\nc', 3, 6],
  ['你好 😀', 2, 4],
])('counts %j as %i words and %i characters', (text, wordCount, characterCount) => {
  expect(countText(text)).toEqual({ wordCount, characterCount });
});
