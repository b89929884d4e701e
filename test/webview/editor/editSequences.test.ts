import fc from 'fast-check';

import { countText } from '../../../src/notes/countText';
import { getBodyText } from '../../../src/notes/noteTree';
import { computeTextCounts } from '../../../src/webview/editor/model/computeTextCounts';
import type { EditorState } from '../../../src/webview/editor/model/editorState';
import {
  applyFormatCommand,
  type FormatCommand,
} from '../../../src/webview/editor/model/formatCommands';
import { insertLines } from '../../../src/webview/editor/model/insertLines';
import {
  applyLinePatch,
  buildTree,
  diffLines,
  getLineLength,
  getLineText,
} from '../../../src/webview/editor/model/lines';
import {
  deleteAtLineStart,
  insertText,
  splitLine,
} from '../../../src/webview/editor/model/textEdits';
import { formatLines, parseLines, parseState } from './stateNotation';

type Edit = (state: EditorState) => EditorState;

const RUN_OPTIONS = { seed: 20270108, numRuns: 200 };
const SAMPLE_HTML =
  '<p>a<b>b</b></p><ol><li>c<p>d</p><hr><ul><li>e</li><li></li></ul><p>f</p></li><li>g</li></ol>';
const COMMANDS: FormatCommand[] = [
  { name: 'toggleMark', mark: 'bold' },
  { name: 'setSize', size: 'heading' },
  { name: 'setAlignment', alignment: 'right' },
  { name: 'toggleList', listType: 'bullet' },
  { name: 'toggleList', listType: 'numbered' },
  { name: 'shiftListDepth', step: 1 },
  { name: 'shiftListDepth', step: -1 },
  { name: 'insertDivider' },
];
const EDITS: Edit[] = [
  splitLine,
  deleteAtLineStart,
  (state) => insertText(state, ''),
  (state) => insertText(state, ' x\n<y  '),
  (state) => insertLines(state, parseLines(SAMPLE_HTML)),
  ...COMMANDS.map((command) => (state: EditorState) => applyFormatCommand(state, command)),
];

function selectRange(state: EditorState, startSeed: number, length: number): EditorState {
  const positions = state.lines.flatMap((line, lineIndex) => {
    const positionCount = line.type === 'paragraph' ? getLineLength(line) + 1 : 0;
    return Array.from({ length: positionCount }, (_, offset) => ({ lineIndex, offset }));
  });
  const selected = positions.slice(startSeed % positions.length).slice(0, length + 1);
  return { ...state, selection: { start: selected[0]!, end: selected.at(-1)! } };
}

const editedStates = fc
  .array(fc.tuple(fc.constantFrom(...EDITS), fc.nat(), fc.nat(6)), { maxLength: 20, size: 'max' })
  .map((steps) =>
    steps.reduce(
      (state, [edit, startSeed, length]) => selectRange(edit(state), startSeed, length),
      parseState(SAMPLE_HTML),
    ),
  );

it('reopens any edited note with the same lines', () => {
  const property = fc.property(editedStates, ({ lines }) => {
    expect(parseLines(formatLines(lines))).toEqual(lines);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('keeps every character under any format command', () => {
  const property = fc.property(editedStates, fc.constantFrom(...COMMANDS), (state, command) => {
    const { lines } = applyFormatCommand(state, command);
    expect(lines.map(getLineText).join('')).toBe(state.lines.map(getLineText).join(''));
  });
  fc.assert(property, RUN_OPTIONS);
});

it('reproduces any edit from its patch', () => {
  const property = fc.property(editedStates, fc.constantFrom(...EDITS), (state, edit) => {
    const { lines } = edit(state);
    const patch = diffLines(state.lines, lines);
    expect(patch ? applyLinePatch(state.lines, patch) : state.lines).toEqual(lines);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('counts any edited note as its body text is counted', () => {
  const property = fc.property(editedStates, ({ lines }) => {
    expect(computeTextCounts(lines)).toEqual(countText(getBodyText(buildTree(lines))));
  });
  fc.assert(property, RUN_OPTIONS);
});
