import { getNoteTitle } from '../../src/notes/getNoteTitle';

test.each([
  ['the title', ' Plan ', 'Body', 'Plan'],
  ['the first non-blank line without a title', ' ', '\n \n First \nSecond', 'First'],
  ['at most 200 code points of that line', '', '😀'.repeat(300), '😀'.repeat(200)],
  ['an empty string without any text', '', '\n', ''],
])('returns %s', (_name, title, bodyText, expectedTitle) => {
  expect(getNoteTitle({ title, bodyText })).toBe(expectedTitle);
});
