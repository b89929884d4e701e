import fc from 'fast-check';

import type { FormatCommand } from '../../../src/webview/editor/model/formatCommands';
import { setUpEditorWebView } from '../../support/editor/EditorWebView';
import type { KeyboardAction, KeyboardName } from '../../support/editor/injected/keyboards';

type Edit =
  | { type: 'type' | 'dictate' | 'autocorrect' | 'suggest'; text: string }
  | { type: 'enter' | 'backspace' | 'swipeDelete' }
  | { type: 'select'; offsetSeed: number; length: number }
  | { type: 'selectLineStart'; lineSeed: number }
  | { type: 'format'; command: FormatCommand };

const KEYBOARD_NAMES: KeyboardName[] = ['Gboard', 'Samsung', 'SwiftKey', 'iOS'];
const RUN_OPTIONS = { seed: 20270109, numRuns: 12, endOnFailure: true };
const PROPERTY_TIMEOUT_MS = 300_000;
const NOTES = [
  '<p>|</p>',
  '<ul><li>milk</li><li>eggs|</li></ul>',
  '<p><span class="size-heading">Plan</span></p><p style="text-align:center">a <b>bold</b>ly|</p>',
  '<ol><li>one<ul><li><i>two</i></li><li></li></ul></li><li>|three</li></ol><hr><p>end</p>',
];
const COMMANDS: FormatCommand[] = [
  { name: 'toggleMark', mark: 'bold' },
  { name: 'setSize', size: 'heading' },
  { name: 'toggleList', listType: 'bullet' },
  { name: 'shiftListDepth', step: 1 },
];

const editArbitrary = fc.oneof<fc.Arbitrary<Edit>[]>(
  fc.record({
    type: fc.constant('type'),
    text: fc.constantFrom('a', 'see', 'it ', ' ', '.', '- ', '1. '),
  }),
  fc.record({
    type: fc.constantFrom('autocorrect', 'suggest'),
    text: fc.constantFrom('the', 'green'),
  }),
  fc.constantFrom({ type: 'dictate', text: 'call me later' }, { type: 'swipeDelete' }),
  fc.constant({ type: 'enter' }),
  fc.constant({ type: 'backspace' }),
  fc.record({
    type: fc.constant('select'),
    offsetSeed: fc.nat(),
    length: fc.constantFrom(0, 0, 2, 9),
  }),
  fc.record({ type: fc.constant('selectLineStart'), lineSeed: fc.nat() }),
  fc.record({ type: fc.constant('format'), command: fc.constantFrom(...COMMANDS) }),
);

const editor = setUpEditorWebView();

function spellText(text: string): KeyboardAction[] {
  return [...text].map((character) => ['typeCharacter', character]);
}

/** Returns the two words before the caret, which may be on different lines. */
async function findSwipeRange() {
  const { start, end } = await editor.callInjected('getSelectionOffsets');
  const words = /(\S+\s+)?\S+\s*$/.exec((await editor.callInjected('getPlainText')).slice(0, end));
  return words && start === end ? { start: words.index, end } : null;
}

/** Performs the edits that need no keyboard. */
async function applyTouchEdit(edit: Edit) {
  if (edit.type === 'format') return editor.applyFormat(edit.command);
  const text = await editor.callInjected('getPlainText');
  if (edit.type === 'select') {
    const start = edit.offsetSeed % (text.length + 1);
    await editor.callInjected('selectOffsets', start, Math.min(start + edit.length, text.length));
  } else if (edit.type === 'selectLineStart') {
    const lineStarts = [...text.matchAll(/^/gm)].map(({ index }) => index);
    const offset = lineStarts[edit.lineSeed % lineStarts.length]!;
    await editor.callInjected('selectOffsets', offset, offset);
  }
}

async function applyHardwareEdit(edit: Edit) {
  switch (edit.type) {
    case 'type':
    case 'dictate':
      return editor.typeText(edit.text);
    case 'autocorrect':
    case 'suggest':
      return editor.typeText(`${edit.text} `);
    case 'enter':
      return editor.pressKeys('Enter');
    case 'backspace':
      return editor.pressKeys('Backspace');
    case 'swipeDelete': {
      const range = await findSwipeRange();
      if (!range) return;
      await editor.callInjected('selectOffsets', range.start, range.end);
      return editor.pressKeys('Backspace');
    }
    default:
      return applyTouchEdit(edit);
  }
}

async function listKeyboardActions(edit: Edit): Promise<KeyboardAction[]> {
  switch (edit.type) {
    case 'type':
      return spellText(edit.text);
    case 'dictate':
      return [
        ['updateDictation', '', 'cool'],
        ['updateDictation', 'cool', 'cool meal'],
        ['updateDictation', 'cool meal', edit.text],
      ];
    case 'autocorrect':
      return [...spellText('teh'), ['autocorrect', 3, edit.text]];
    case 'suggest':
      return [...spellText(edit.text.slice(0, 2)), ['pickSuggestion', 2, edit.text]];
    case 'enter':
      return [['pressEnter']];
    case 'backspace':
      return [['pressBackspace']];
    case 'swipeDelete': {
      const range = await findSwipeRange();
      return range ? [['swipeDelete', range.end - range.start]] : [];
    }
    default:
      return [];
  }
}

async function applySoftEdit(edit: Edit) {
  await editor.callInjected('performKeyboardActions', ['restartInput']);
  const actions = await listKeyboardActions(edit);
  if (actions.length === 0) await applyTouchEdit(edit);
  await editor.callInjected('performKeyboardActions', ...actions, ['finishInput']);
}

/** Returns the note and the caret after each edit. */
async function traceEdits(edits: Edit[], applyEdit: (edit: Edit) => Promise<void>) {
  const trace: string[] = [];
  for (const edit of edits) {
    await applyEdit(edit);
    trace.push(`${edit.type}: ${await editor.readMarkedHtml()}`);
  }
  return trace;
}

async function openNote(markedHtml: string, keyboardName: KeyboardName) {
  await editor.openNote(markedHtml);
  await editor.callInjected('switchKeyboard', keyboardName);
}

it(
  'gives the same note and caret on every keyboard for any edits',
  async () => {
    const editsArbitrary = fc.array(editArbitrary, { minLength: 12, maxLength: 12 });
    const property = fc.asyncProperty(
      fc.constantFrom(...NOTES),
      editsArbitrary,
      async (note, edits) => {
        await editor.openNote(note);
        const expectedTrace = await traceEdits(edits, applyHardwareEdit);
        for (const keyboardName of KEYBOARD_NAMES) {
          await openNote(note, keyboardName);
          const trace = await traceEdits(edits, applySoftEdit);
          expect({ keyboardName, trace }).toEqual({ keyboardName, trace: expectedTrace });
        }
      },
    );
    await fc.assert(property, { ...RUN_OPTIONS, includeErrorInReport: true });
  },
  PROPERTY_TIMEOUT_MS,
);

describe.each(KEYBOARD_NAMES)('%s', (keyboardName) => {
  it.each<[string, string, KeyboardAction[], string]>([
    ['deletes nothing by marking a word', '<p>o|ne</p><p>tw|o</p>', [], '<p>one</p><p>tw|o</p>'],
    [
      'types over several lines',
      '<p>o|ne</p><ul><li>tw|o</li></ul>',
      spellText('abc'),
      '<p>oabc|o</p>',
    ],
    [
      'removes the bullet with Backspace at the start of an item',
      '<ul><li>milk</li><li>|eggs</li></ul>',
      [['pressBackspace']],
      '<ul><li>milk</li></ul><p>|eggs</p>',
    ],
    [
      'removes only the divider with Backspace below it',
      '<p>a</p><hr><p>|b</p>',
      [['pressBackspace']],
      '<p>a</p><p>|b</p>',
    ],
    [
      'leaves a list with a second Enter',
      '<ul><li>milk|</li></ul>',
      [['pressEnter'], ['pressEnter']],
      '<ul><li>milk</li></ul><p>|</p>',
    ],
  ])('%s', async (_description, before, actions, expected) => {
    await openNote(before, keyboardName);

    await editor.callInjected('performKeyboardActions', ['restartInput'], ...actions, [
      'finishInput',
    ]);

    expect(await editor.readMarkedHtml()).toBe(expected);
  });
});

it('redraws only the split line after an Enter that comes without any warning', async () => {
  const filler = '<p>filler</p>'.repeat(200);
  await editor.openNote(`${filler}<p>one|two</p>${filler}`);

  const replacedCount = await editor.callInjected('countReplacedElements', 'insertParagraph');

  expect(replacedCount).toBeLessThanOrEqual(1);
  expect(await editor.readMarkedHtml()).toBe(`${filler}<p>one</p><p>|two</p>${filler}`);
});
