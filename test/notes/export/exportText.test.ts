import { exportText } from '../../../src/notes/export/exportText';
import { parseNoteHtml } from '../../../src/notes/parseNote';

test.each([
  ['plain text', '<p><b>a</b>  &lt;b&gt;</p><p></p><p>c</p>', 'a  <b>\n\nc\n'],
  ['bullets', '<ul><li>a</li><li>b</li></ul>', '• a\n• b\n'],
  ['nested lists', '<ol><li>a<ul><li>b</li></ul></li><li>c</li></ol>', '1. a\n   • b\n2. c\n'],
  ['a divider', '<p>a</p><hr>', 'a\n--------------------\n'],
])('writes %s', (_name, html, expectedText) => {
  expect(exportText({ title: '', tree: parseNoteHtml(html) })).toBe(expectedText);
});

test('writes the title above a blank line', () => {
  expect(exportText({ title: 'Plan', tree: parseNoteHtml('a') })).toBe('Plan\n\na\n');
});
