import { insertLines } from '../../../src/webview/editor/model/insertLines';
import {
  deleteAtLineEnd,
  deleteAtLineStart,
  insertDivider,
  insertText,
  splitLine,
} from '../../../src/webview/editor/model/textEdits';
import { formatCaretState, parseLines, parseState } from './stateNotation';

const CENTERED = '<p style="text-align:center">';

it.each([
  ['<p>a|b</p>', '<p>a</p><p>|b</p>'],
  ['<p>|a</p>', '<p></p><p>|a</p>'],
  ['<p>a|b</p><hr><p>c|d</p>', '<p>a</p><p>|d</p>'],
  [`${CENTERED}<b>a|</b></p>`, `${CENTERED}<b>a</b></p>${CENTERED}<b>|</b></p>`],
  ['<ol><li>a|b</li></ol>', '<ol><li>a</li><li>|b</li></ol>'],
  ['<ul><li>a</li><li>|</li><li>b</li></ul>', '<ul><li>a</li></ul><p>|</p><ul><li>b</li></ul>'],
  ['<ol><li>a<ul><li>|</li></ul></li></ol>', '<ol><li>a</li><li>|</li></ol>'],
])('Enter in %s gives %s', (before, expected) => {
  expect(formatCaretState(splitLine(parseState(before)))).toBe(expected);
});

it.each([
  ['<p>|a</p>', '<p>|a</p>'],
  ['<p>a</p><p>|<b>b</b></p>', '<p>a|<b>b</b></p>'],
  [`<p></p>${CENTERED}|a</p>`, `${CENTERED}|a</p>`],
  ['<p>a</p><hr><p>|b</p>', '<p>a</p><p>|b</p>'],
  ['<ul><li>a</li></ul><p>|b</p>', '<ul><li>a|b</li></ul>'],
  ['<ol><li>a</li></ol><p>|</p><ol><li>b</li></ol>', '<ol><li>a|</li><li>b</li></ol>'],
  ['<ul><li>|a<ul><li>b</li><li>c</li></ul></li></ul>', '<p>|a</p><ul><li>b</li><li>c</li></ul>'],
  ['<ul><li>a<p>|b</p></li></ul>', '<ul><li>a|b</li></ul>'],
])('Backspace in %s gives %s', (before, expected) => {
  expect(formatCaretState(deleteAtLineStart(parseState(before)))).toBe(expected);
});

it.each([
  ['<p>a|</p>', '<p>a|</p>'],
  ['<p>a|</p><hr><p>b</p>', '<p>a|</p><p>b</p>'],
  ['<p>a|</p><ul><li>b</li><li>c</li></ul>', '<p>a|b</p><ul><li>c</li></ul>'],
])('Delete in %s gives %s', (before, expected) => {
  expect(formatCaretState(deleteAtLineEnd(parseState(before)))).toBe(expected);
});

it.each([
  ['<p>a|b</p>', '<p>a</p><hr><p>|b</p>'],
  ['<p>a</p><p>|</p>', '<p>a</p><hr><p>|</p>'],
  ['<p>|a|</p>', '<p>a</p><hr><p>|</p>'],
  ['<ul><li>a|</li></ul>', '<ul><li>a</li></ul><hr><p>|</p>'],
])('a divider in %s gives %s', (before, expected) => {
  expect(formatCaretState(insertDivider(parseState(before)))).toBe(expected);
});

it.each([
  ['x\r\ny', '<p><b>a|b</b></p>', '<p><b>ax</b></p><p><b>y|b</b></p>'],
  ['x\ny', `${CENTERED}|</p>`, `${CENTERED}x</p>${CENTERED}y|</p>`],
  ['x\n', '<p>|a</p>', '<p>x</p><p>|a</p>'],
  ['x\ny', '<ol><li>|</li></ol>', '<ol><li>x</li><li>y|</li></ol>'],
  ['', '<p><b>|a|</b></p>', '<p><b>|</b></p>'],
])('the text %j in %s gives %s', (text, before, expected) => {
  expect(formatCaretState(insertText(parseState(before), text))).toBe(expected);
});

it.each([
  [`${CENTERED}<i>x</i></p>`, '<p>a|b</p>', '<p>a<i>x|</i>b</p>'],
  ['<ul><li>x</li></ul>', '<p>|</p>', '<ul><li>x|</li></ul>'],
  ['<ul><li>x</li><li>y</li></ul>', '<p>a|b</p>', '<p>a</p><ul><li>x</li><li>y</li></ul><p>|b</p>'],
  [
    '<ul><li>x<ul><li>y</li></ul></li></ul>',
    '<ol><li>|</li></ol>',
    '<ol><li>x<ul><li>y|</li></ul></li></ol>',
  ],
  ['<hr>', '<p>a|</p>', '<p>a</p><hr><p>|</p>'],
])('the fragment %s in %s gives %s', (fragment, before, expected) => {
  expect(formatCaretState(insertLines(parseState(before), parseLines(fragment)))).toBe(expected);
});
