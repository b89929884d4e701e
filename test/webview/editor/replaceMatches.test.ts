import { findMatches } from '../../../src/notes/findMatches';
import { getLineText } from '../../../src/webview/editor/model/lines';
import { replaceMatches } from '../../../src/webview/editor/model/replaceMatches';
import { formatLines, parseState } from './stateNotation';

it.each([
  ['<p><b>a cat</b> cat</p>', 'dog', '<p><b>a dog</b> dog</p>'],
  ['<p><b>a c</b>a<i>t b</i></p>', 'dog', '<p><b>a dog</b><i> b</i></p>'],
  ['<p>catc<u>atcat</u></p>', '$&', '<p>$&amp;$&amp;<u>$&amp;</u></p>'],
  ['<ol><li>cat</li><li>a<b>cat</b>b</li></ol>', '', '<ol><li></li><li>ab</li></ol>'],
])('replacing "cat" in %s with "%s" gives %s', (before, replacement, expected) => {
  const state = parseState(before);
  const matches = findMatches(state.lines.map(getLineText), { text: 'cat', matchCase: true });

  expect(formatLines(replaceMatches(state, matches, replacement).lines)).toBe(expected);
});
