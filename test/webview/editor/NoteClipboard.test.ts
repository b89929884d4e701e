import fc from 'fast-check';

import type { EditorState } from '../../../src/webview/editor/model/editorState';
import {
  flattenTree,
  getLineLength,
  normalizeLines,
  type Line,
} from '../../../src/webview/editor/model/lines';
import { NoteClipboard } from '../../../src/webview/editor/model/NoteClipboard';
import { noteTreeArbitrary } from '../../support/noteArbitraries';
import { formatCaretState, formatLines, parseState } from './stateNotation';

const RUN_OPTIONS = { seed: 20270109, numRuns: 500, includeErrorInReport: true };

const linesArbitrary = noteTreeArbitrary.map((tree) => normalizeLines(flattenTree(tree)));

function removeNesting(lines: Line[]): Line[] {
  return lines.map(({ list, ...line }) => ({
    ...line,
    list: list && line.type === 'paragraph' ? { ...list, depth: 1, startsItem: true } : null,
  }));
}

function selectAnyRange(arbitrary: fc.Arbitrary<Line[]>): fc.Arbitrary<EditorState> {
  return fc
    .tuple(arbitrary, fc.nat(), fc.nat())
    .map(([lines, ...seeds]) => {
      const positions = lines.flatMap((line, lineIndex) => {
        const positionCount = line.type === 'paragraph' ? getLineLength(line) + 1 : 0;
        return Array.from({ length: positionCount }, (_, offset) => ({ lineIndex, offset }));
      });
      const indexes = seeds.map((seed) => seed % positions.length);
      const start = positions[Math.min(...indexes)]!;
      const end = positions[Math.max(...indexes)]!;
      return { lines, selection: { start, end }, pendingMarks: null };
    })
    .filter(({ selection }) => selection.start !== selection.end);
}

it('changes nothing when any range of any note is cut and pasted back', () => {
  const property = fc.property(selectAnyRange(linesArbitrary), (state) => {
    const clipboard = new NoteClipboard();
    const content = clipboard.copySelection(state);

    const { lines } = clipboard.pasteContent(clipboard.cutSelection(state), content)!;

    expect(formatLines(lines)).toBe(formatLines(state.lines));
  });
  fc.assert(property, RUN_OPTIONS);
});

it('restores a note without nested lists from the clipboard content alone', () => {
  const property = fc.property(selectAnyRange(linesArbitrary.map(removeNesting)), (state) => {
    const content = new NoteClipboard().copySelection(state);
    const cutState = new NoteClipboard().cutSelection(state);

    const { lines } = new NoteClipboard().pasteContent(cutState, content)!;

    expect(formatLines(lines)).toBe(formatLines(state.lines));
  });
  fc.assert(property, RUN_OPTIONS);
});

it.each([
  ['<ul><li>|a<ol><li>b</li></ol></li></ul><p>c|</p>', '• a\n  1. b\nc'],
  ['<ol><li>a</li><li>|b</li><li>c|</li></ol>', '2. b\n3. c'],
  ['<ol><li>|a</li><li>|b</li></ol>', '1. a\n'],
  ['<ul><li>a |word|</li></ul>', 'word'],
])('copies %s as the plain text %j', (markedHtml, expected) => {
  expect(new NoteClipboard().copySelection(parseState(markedHtml)).text).toBe(expected);
});

it.each([
  [
    '<p>|a</p><p>|b</p>',
    '<p style="text-align:right">|x</p>',
    '<p>a</p><p style="text-align:right">|x</p>',
  ],
  ['<p>|a|</p>', '<p>|x</p><p>|y</p>', '<p>a|</p><p>y</p>'],
  [
    '<p>|a</p><ol><li>b|</li></ol>',
    '<ul><li>x</li><li>|</li></ul>',
    '<ul><li>x</li></ul><p>a</p><ol><li>b|</li></ol>',
  ],
])('pastes the selection of %s into %s as %s', (source, target, expected) => {
  const clipboard = new NoteClipboard();
  const content = clipboard.copySelection(parseState(source));

  expect(formatCaretState(clipboard.pasteContent(parseState(target), content)!)).toBe(expected);
});

it('leaves the format of the next line alone when whole lines are cut', () => {
  const state = new NoteClipboard().cutSelection(parseState('<p>|a</p><ul><li>|b</li></ul>'));

  expect(formatCaretState(state)).toBe('<ul><li>|b</li></ul>');
});
