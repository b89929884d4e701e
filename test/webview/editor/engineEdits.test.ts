import { applyLineText } from '../../../src/webview/editor/model/engineEdits';
import { formatLines, parseState } from './stateNotation';

it.each([
  ['a repeated letter takes the marks at the caret', '<b>a|</b>a', 'aaa', 2, '<b>aa</b>a'],
  ['a repeated letter is deleted at the caret', '<b>a|</b>a', 'a', 0, 'a'],
  ['text typed at offset 0 takes the marks after it', '<i>|a</i>', 'xa', 1, '<i>xa</i>'],
  ['a correction keeps the marks of its word', 'a <b>teh</b> |', 'a the ', 6, 'a <b>the</b> '],
  [
    'a correction keeps the marks of the following text',
    '<b>teh</b> x|',
    'the x',
    5,
    '<b>the</b> x',
  ],
  ['a replaced emoji stays in one run', '<b>😀|</b>😁', '😁', 0, '😁'],
  ['an emoji typed before a similar one stays whole', '<b>a|</b>😀', 'a😁😀', 3, '<b>a😁</b>😀'],
])('%s', (_description, before, newText, caretOffset, expected) => {
  const state = applyLineText(parseState(`<p>${before}</p>`), 0, newText, caretOffset);

  expect(formatLines(state.lines)).toBe(`<p>${expected}</p>`);
});
