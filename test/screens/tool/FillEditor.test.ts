import { randomUUID } from 'node:crypto';

import { NO_EDITS, type FillableDocument, type TextItem } from '../../../src/pdf/fill/fillModel';
import { MARK_INKS } from '../../../src/pdf/fill/markInks';
import { FillEditor } from '../../../src/screens/tool/fillSign/FillEditor';
import { buildApplicationForm } from '../../support/applicationForm';
import { readForm } from '../../support/formTools';

const CENTER = { x: 0.5, y: 0.5 };
const EMPTY_TEXT = { kind: 'text', text: '' } as const;
const TICK = { kind: 'tick', ink: MARK_INKS.tick } as const;

let document: FillableDocument;
let editor: FillEditor;

const getField = (id: string) => document.fields.find((field) => field.id === id)!;
const getLastItem = () => editor.getEdits().items.at(-1) as TextItem;

beforeAll(async () => {
  document = await readForm(await buildApplicationForm());
});
beforeEach(() => {
  editor = new FillEditor(document, NO_EDITS, randomUUID);
});

test('typing in one field is one undo step', () => {
  editor.typeInField(getField('Postcode'), '75');
  for (const text of ['A', 'Ad', 'Ada']) editor.typeInField(getField('Full name'), text);

  editor.undoEdit();

  expect(editor.getEdits().fieldChanges).toEqual([{ fieldId: 'Postcode', value: ['75'] }]);
});

test('a field that is set back to its value in the file is not a change', () => {
  editor.toggleOption(getField('Plan'), '1');
  editor.toggleOption(getField('Plan'), '0');

  expect(editor.getEdits()).toEqual(NO_EDITS);
});

test('a text box that is left blank leaves no item and no undo step', () => {
  editor.addItem(EMPTY_TEXT, CENTER);
  editor.updateItem(getLastItem(), { color: 'red' });
  editor.typeInItem(getLastItem(), ' ');

  editor.clearSelection();

  expect(editor.getState().history).toMatchObject({ past: [], present: NO_EDITS });
});

test('Undo brings back a deleted item', () => {
  editor.addItem(TICK, CENTER);
  const item = getLastItem();
  editor.deleteItem(item.id);

  editor.undoEdit();

  expect(editor.getEdits().items).toEqual([item]);
});

test('signing a field again replaces its signature', () => {
  const [widget] = getField('Remarks').widgets;
  editor.signField(widget, MARK_INKS.tick);

  editor.signField(widget, MARK_INKS.cross);

  expect(editor.getEdits().items).toMatchObject([{ kind: 'signature', ink: MARK_INKS.cross }]);
});

test('Undo turns to the page that it changes', () => {
  editor.addItem(TICK, CENTER);
  editor.showPage(1);

  editor.undoEdit();

  expect(editor.getState().pageIndex).toBe(0);
});

test('a new mark has the size and colour of the last one', () => {
  editor.addItem(TICK, CENTER);
  editor.updateItem(getLastItem(), {
    color: 'blue',
    rect: { ...CENTER, width: 0.14, height: 0.1 },
  });

  editor.addItem(TICK, { x: 0.2, y: 0.2 });

  expect(getLastItem()).toMatchObject({ color: 'blue', rect: { height: expect.closeTo(0.1) } });
});

test.each(['word '.repeat(40), '東京'.repeat(40), 'x'.repeat(200)])(
  "text wraps before the page's edge (%#)",
  (text) => {
    editor.addItem(EMPTY_TEXT, CENTER);

    editor.typeInItem(getLastItem(), text);

    const { lines, rect } = getLastItem();
    expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    expect(rect.x).toBe(CENTER.x);
    expect(rect.width).toBeLessThan(0.5);
  },
);

test('a value beyond its limit is kept and reported, not cut', () => {
  editor.typeInField(getField('Postcode'), '750 11');

  expect(editor.findInvalidField()).toBe(getField('Postcode'));
});
