import {
  applyFormatCommand,
  getActiveFormat,
  type FormatCommand,
} from '../../../src/webview/editor/model/formatCommands';
import { formatLines, parseState } from './stateNotation';

const BOLD: FormatCommand = { name: 'toggleMark', mark: 'bold' };
const BULLETS: FormatCommand = { name: 'toggleList', listType: 'bullet' };
const INDENT: FormatCommand = { name: 'shiftListDepth', step: 1 };

it.each<[string, FormatCommand, string, string]>([
  ['a partly bold selection becomes bold', BOLD, '<p>|a<b>b</b>|</p>', '<p><b>ab</b></p>'],
  ['a bold selection becomes plain', BOLD, '<p><b>a|b|c</b></p>', '<p><b>a</b>b<b>c</b></p>'],
  [
    'the normal size removes a size',
    { name: 'setSize', size: 'normal' },
    '<p><span class="size-large">|a|</span></p>',
    '<p>a</p>',
  ],
  [
    'Heading at a caret applies to the line',
    { name: 'setSize', size: 'heading' },
    '<p>a|b</p><p>c</p>',
    '<p><span class="size-heading">ab</span></p><p>c</p>',
  ],
  [
    'another size at a caret in a heading applies to the line',
    { name: 'setSize', size: 'normal' },
    '<p><span class="size-heading">a|b</span></p>',
    '<p>ab</p>',
  ],
  [
    'a selection that ends at a line start leaves that line out',
    BULLETS,
    '<p>|a</p><p>|b</p>',
    '<ul><li>a</li></ul><p>b</p>',
  ],
  [
    'a divider stays outside a new list',
    BULLETS,
    '<p>|a</p><hr><p>b|</p>',
    '<ul><li>a</li></ul><hr><ul><li>b</li></ul>',
  ],
  ['a list changes its type', BULLETS, '<ol><li>|a</li></ol>', '<ul><li>a</li></ul>'],
  ['an active list is removed', BULLETS, '<ul><li>|a</li><li>b|</li></ul>', '<p>a</p><p>b</p>'],
  ['a first item cannot be indented', INDENT, '<ul><li>|a</li></ul>', '<ul><li>a</li></ul>'],
  [
    'an item is indented with its descendants',
    INDENT,
    '<ul><li>a</li><li>|b<ul><li>c</li></ul></li></ul>',
    '<ul><li>a<ul><li>b<ul><li>c</li></ul></li></ul></li></ul>',
  ],
  [
    'an indented item joins the sublist above it',
    INDENT,
    '<ul><li>a<ol><li>b</li></ol></li><li>|c</li></ul>',
    '<ul><li>a<ol><li>b</li><li>c</li></ol></li></ul>',
  ],
])('%s', (_description, command, before, expected) => {
  expect(formatLines(applyFormatCommand(parseState(before), command).lines)).toBe(expected);
});

it('reports only the formats that the whole selection has', () => {
  const state = parseState('<p><b>|a</b><span class="size-small"><b><i>b|</i></b></span></p>');

  expect(getActiveFormat(state)).toMatchObject({ bold: true, italic: false, size: null });
});
