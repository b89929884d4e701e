import {
  isValueTooLong,
  type FieldValue,
  type FillableDocument,
  type FillEdits,
  type FormField,
  type FormWidget,
  type PlacedItem,
  type TextItem,
} from '../../../pdf/fill/fillModel';
import type { Ink } from '../../../records/signature';
import type { Point } from '../../../utils/geometry';
import { ObservableState } from '../../../utils/ObservableState';
import {
  getFieldValue,
  listChangedPages,
  putItem,
  recordEdit,
  redoEdit,
  removeItem,
  setFieldValue,
  undoEdit,
  type EditHistory,
} from './editHistory';
import {
  createFieldSignature,
  createItem,
  findFieldSignature,
  setItemText,
  type ItemTemplate,
} from './placedItems';

export type Selection =
  | { kind: 'field'; field: FormField; widget: FormWidget }
  | { kind: 'item'; itemId: string; isTyping: boolean };

export interface FillEditorState {
  history: EditHistory;
  pageIndex: number;
  selection?: Selection;
  template?: ItemTemplate;
}

/** The state and the commands of the Fill & Sign screen. */
export class FillEditor extends ObservableState<FillEditorState> {
  readonly document: FillableDocument;
  private readonly createId: () => string;

  constructor(document: FillableDocument, edits: FillEdits, createId: () => string) {
    super({ history: { past: [], present: edits, future: [] }, pageIndex: 0 });
    this.document = document;
    this.createId = createId;
  }

  getEdits(): FillEdits {
    return this.getState().history.present;
  }

  findItem(itemId: string): PlacedItem | undefined {
    return this.getEdits().items.find(({ id }) => id === itemId);
  }

  showPage(pageIndex: number): void {
    this.setSelection(undefined);
    this.updateState({ pageIndex });
  }

  chooseTemplate(template: ItemTemplate | undefined): void {
    this.setSelection(undefined);
    this.updateState({ template });
  }

  clearSelection(): void {
    this.chooseTemplate(undefined);
  }

  selectField(field: FormField, widget = field.widgets[0]): void {
    this.setSelection({ kind: 'field', field, widget });
    this.updateState({ pageIndex: widget.pageIndex, template: undefined });
  }

  selectItem(itemId: string, isTyping = false): void {
    this.setSelection({ kind: 'item', itemId, isTyping });
  }

  /** `step` is 1 for the next field in tab order, and -1 for the previous one. */
  findAdjacentField(field: FormField, step: number): FormField | undefined {
    const { fields } = this.document;
    return fields[fields.indexOf(field) + step];
  }

  findInvalidField(): FormField | undefined {
    const edits = this.getEdits();
    return this.document.fields.find((field) => {
      const value = getFieldValue(edits, field);
      return value !== field.value && isValueTooLong(field, value);
    });
  }

  typeInField(field: FormField, text: string): void {
    this.applyEdit(setFieldValue(this.getEdits(), field, text ? [text] : []), `field:${field.id}`);
  }

  /** Chooses a button's state or a list's entry, or takes it back if it is already chosen. */
  toggleOption(field: FormField, option: string): void {
    const value = getFieldValue(this.getEdits(), field);
    const otherOptions: FieldValue = field.isMultiSelect
      ? value.filter((other) => other !== option)
      : [];
    const newValue = value.includes(option) ? otherOptions : [...otherOptions, option];
    this.applyEdit(setFieldValue(this.getEdits(), field, newValue));
  }

  addItem(template: ItemTemplate, point: Point): void {
    const target = { id: this.createId(), pageIndex: this.getState().pageIndex, point };
    this.insertItem(createItem(template, target, this.getEdits().items, this.document));
    // Ticks and crosses usually come several at a time.
    const isRepeated = template.kind === 'tick' || template.kind === 'cross';
    this.updateState({ template: isRepeated ? template : undefined });
  }

  /** Replaces the signature that the field already has. */
  signField(widget: FormWidget, ink: Ink): void {
    const id = findFieldSignature(this.getEdits().items, widget)?.id ?? this.createId();
    this.insertItem(createFieldSignature(id, widget, ink, this.document));
    this.updateState({ pageIndex: widget.pageIndex });
  }

  updateItem(item: PlacedItem, changes: Partial<Pick<PlacedItem, 'rect' | 'color'>>): void {
    // Until it has text, a new text box stays one step, which disappears with it.
    const groupKey = item.kind === 'text' && !item.text ? `item:${item.id}` : undefined;
    this.applyEdit(putItem(this.getEdits(), { ...item, ...changes }), groupKey);
  }

  typeInItem(item: TextItem, text: string): void {
    this.applyEdit(
      putItem(this.getEdits(), setItemText(item, text, this.document)),
      `item:${item.id}`,
    );
  }

  deleteItem(itemId: string): void {
    this.applyEdit(removeItem(this.getEdits(), itemId));
    this.clearSelection();
  }

  undoEdit(): void {
    this.restoreHistory(undoEdit(this.getState().history));
  }

  redoEdit(): void {
    this.restoreHistory(redoEdit(this.getState().history));
  }

  /** Turns to the page that changes, so that Undo never acts out of sight. */
  private restoreHistory(history: EditHistory): void {
    const pageIndexes = listChangedPages(this.getEdits(), history.present, this.document.fields);
    this.updateState({ history });
    this.dropMissingSelection();
    const [pageIndex] = pageIndexes;
    if (pageIndex !== undefined && !pageIndexes.includes(this.getState().pageIndex)) {
      this.updateState({ pageIndex, selection: undefined });
    }
  }

  private applyEdit(edits: FillEdits, groupKey?: string): void {
    this.updateState({ history: recordEdit(this.getState().history, edits, groupKey) });
  }

  private insertItem(item: PlacedItem): void {
    this.setSelection(undefined);
    const isTyping = item.kind === 'text' && item.text === '';
    this.applyEdit(putItem(this.getEdits(), item), isTyping ? `item:${item.id}` : undefined);
    this.updateState({ selection: { kind: 'item', itemId: item.id, isTyping } });
  }

  /** Ends the current undo step, and discards a text box that was left blank. */
  private setSelection(selection: Selection | undefined): void {
    for (const item of this.getEdits().items) {
      if (item.kind !== 'text' || item.text.trim()) continue;
      this.applyEdit(removeItem(this.getEdits(), item.id), `item:${item.id}`);
    }
    this.updateState({ selection, history: { ...this.getState().history, groupKey: undefined } });
    this.dropMissingSelection();
  }

  private dropMissingSelection(): void {
    const { selection } = this.getState();
    if (selection?.kind === 'item' && !this.findItem(selection.itemId)) {
      this.updateState({ selection: undefined });
    }
  }
}
