import type { Alignment, Marks, TextSize } from '../../../notes/noteTree';
import {
  createLineRange,
  getTypingMarks,
  isCollapsed,
  sliceSelection,
  type EditorState,
} from './editorState';
import {
  canIndent,
  getSelectedListType,
  setAlignment,
  shiftListDepth,
  toggleListType,
  type ListType,
} from './lineFormats';
import { concatRuns, getLine, getLineLength, sliceRuns } from './lines';
import { insertDivider } from './textEdits';

export const TOGGLE_MARKS = ['bold', 'italic', 'underline'] as const;

export type FormatCommand =
  | { name: 'toggleMark'; mark: (typeof TOGGLE_MARKS)[number] }
  | { name: 'setSize'; size: TextSize }
  | { name: 'setAlignment'; alignment: Alignment }
  | { name: 'toggleList'; listType: ListType }
  | { name: 'shiftListDepth'; step: 1 | -1 }
  | { name: 'insertDivider' };

/** A mark is active if all of the selected text has it. */
export interface ActiveFormat extends Omit<Marks, 'size'> {
  /** null if the selection mixes sizes. */
  size: TextSize | null;
  alignment: Alignment | null;
  listType: ListType | null;
  canIndent: boolean;
  canOutdent: boolean;
}

function listSelectedMarks(state: EditorState): Marks[] {
  return sliceSelection(state).flatMap((line) => line.runs.map((run) => run.marks));
}

export function getActiveFormat(state: EditorState): ActiveFormat {
  const [firstMarks = getTypingMarks(state), ...otherMarks] = listSelectedMarks(state);
  const isUniform = (key: keyof Marks): boolean =>
    otherMarks.every((marks) => marks[key] === firstMarks[key]);
  const firstLine = getLine(state.lines, state.selection.start.lineIndex);
  return {
    bold: firstMarks.bold && isUniform('bold'),
    italic: firstMarks.italic && isUniform('italic'),
    underline: firstMarks.underline && isUniform('underline'),
    size: isUniform('size') ? firstMarks.size : null,
    alignment: firstLine.alignment,
    listType: getSelectedListType(state),
    canIndent: canIndent(state),
    canOutdent: firstLine.list !== null,
  };
}

/** Applies `changes` to the selected text or, if there is none, to the text typed next. */
function setMarks(state: EditorState, changes: Partial<Marks>): EditorState {
  if (listSelectedMarks(state).length === 0) {
    return { ...state, pendingMarks: { ...getTypingMarks(state), ...changes } };
  }
  const { start, end } = state.selection;
  const lines = state.lines.map((line, lineIndex) => {
    if (lineIndex < start.lineIndex || lineIndex > end.lineIndex) return line;
    const startOffset = lineIndex === start.lineIndex ? start.offset : 0;
    const endOffset = lineIndex === end.lineIndex ? end.offset : Infinity;
    const changedRuns = sliceRuns(line.runs, startOffset, endOffset).map(({ text, marks }) => ({
      text,
      marks: { ...marks, ...changes },
    }));
    const headRuns = sliceRuns(line.runs, 0, startOffset);
    return { ...line, runs: concatRuns(headRuns, changedRuns, sliceRuns(line.runs, endOffset)) };
  });
  return { ...state, lines, pendingMarks: null };
}

/** A heading is a whole line, so at a caret the whole line becomes one or stops being one. */
function setSize(state: EditorState, size: TextSize): EditorState {
  const { selection, pendingMarks } = state;
  const line = getLine(state.lines, selection.start.lineIndex);
  const isHeading = line.runs.every(({ marks }) => marks.size === 'heading');
  if (!isCollapsed(selection) || line.runs.length === 0 || (size !== 'heading' && !isHeading)) {
    return setMarks(state, { size });
  }
  const lineRange = createLineRange(selection.start.lineIndex, 0, getLineLength(line));
  const { lines } = setMarks({ ...state, selection: lineRange }, { size });
  return { lines, selection, pendingMarks: pendingMarks && { ...pendingMarks, size } };
}

export function applyFormatCommand(state: EditorState, command: FormatCommand): EditorState {
  switch (command.name) {
    case 'toggleMark':
      return setMarks(state, { [command.mark]: !getActiveFormat(state)[command.mark] });
    case 'setSize':
      return setSize(state, command.size);
    case 'setAlignment':
      return setAlignment(state, command.alignment);
    case 'toggleList':
      return toggleListType(state, command.listType);
    case 'shiftListDepth':
      return shiftListDepth(state, command.step);
    case 'insertDivider':
      return insertDivider(state);
  }
}
