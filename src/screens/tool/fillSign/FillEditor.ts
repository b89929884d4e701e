import {
  isValueTooLong,
  type FieldValue,
  type FillableDocument,
  type FillEdits,
  type FormField,
  type FormWidget,
  type InkItem,
  type PlacedItem,
  type TextItem,
} from '../../../pdf/fill/fillModel';
import { getDefaultHeight, getItemHeight, placeInk, placeText } from '../../../pdf/fill/itemLayout';
import { PAPER_SIZES, type Size } from '../../../pdf/pageSizes';
import type { Ink } from '../../../records/signature';
import type { Point } from '../../../utils/geometry';
import { ObservableState } from '../../../utils/ObservableState';
import {
  getFieldValue,
  putItem,
  recordEdit,
  redoEdit,
  removeItem,
  setFieldValue,
  undoEdit,
  type EditHistory,
} from './editHistory';

/** What the next tap on the page adds. */
export type ItemTemplate = Pick<TextItem, 'kind' | 'text'> | Pick<InkItem, 'kind' | 'ink'>;

export type Selection =
  | { kind: 'field'; field: FormField; widget: FormWidget }
  | { kind: 'item'; itemId: string; isTyping: boolean };

export interface FillEditorState {
  history: EditHistory;
  pageIndex: number;
  selection?: Selection;
  template?: ItemTemplate;
}

// A signature may reach over its line, which is often no taller than a line of text.
const SIGNATURE_FIELD_OVERHANG = 1.4;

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

  /** The new item takes the size and colour of the last one of its kind. */
  addItem(template: ItemTemplate, point: Point): void {
    const { pageIndex } = this.getState();
    const pageSize = this.getPageSize(pageIndex);
    const previousItem = this.getEdits().items.findLast(({ kind }) => kind === template.kind);
    const height = previousItem
      ? getItemHeight(previousItem, this.getPageSize(previousItem.pageIndex))
      : getDefaultHeight(template.kind, pageSize);
    const base = { id: this.createId(), pageIndex, color: previousItem?.color ?? 'black' };
    if (template.kind === 'text') {
      const origin = { x: point.x, y: point.y - height / pageSize.height / 2 };
      const request = { text: template.text, origin, lineHeight: height };
      this.insertItem({
        ...base,
        ...template,
        ...placeText(request, pageSize, this.document.characterWidths),
      });
    } else {
      const rect = placeInk(template.ink, { center: point, height }, pageSize);
      this.insertItem({ ...base, ...template, rect });
    }
    // Ticks and crosses usually come several at a time.
    const isRepeated = template.kind === 'tick' || template.kind === 'cross';
    this.updateState({ template: isRepeated ? template : undefined });
  }

  signField({ pageIndex, rect }: FormWidget, ink: Ink): void {
    const pageSize = this.getPageSize(pageIndex);
    const fieldHeight = rect.height * pageSize.height;
    const minHeight = Math.min(
      fieldHeight * SIGNATURE_FIELD_OVERHANG,
      getDefaultHeight('signature', pageSize),
    );
    const area = {
      center: { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 },
      height: Math.max(fieldHeight, minHeight),
      maxWidth: rect.width * pageSize.width,
    };
    const placement = { id: this.createId(), pageIndex, rect: placeInk(ink, area, pageSize) };
    this.insertItem({ ...placement, kind: 'signature', ink, color: 'black' });
    this.updateState({ pageIndex });
  }

  updateItem(item: PlacedItem, changes: Partial<Pick<PlacedItem, 'rect' | 'color'>>): void {
    // Until it has text, a new text box stays one step, which disappears with it.
    const groupKey = item.kind === 'text' && !item.text ? `item:${item.id}` : undefined;
    this.applyEdit(putItem(this.getEdits(), { ...item, ...changes }), groupKey);
  }

  typeInItem(item: TextItem, text: string): void {
    const pageSize = this.getPageSize(item.pageIndex);
    const request = { text, origin: item.rect, lineHeight: getItemHeight(item, pageSize) };
    const layout = placeText(request, pageSize, this.document.characterWidths);
    this.applyEdit(putItem(this.getEdits(), { ...item, ...layout }), `item:${item.id}`);
  }

  deleteItem(itemId: string): void {
    this.applyEdit(removeItem(this.getEdits(), itemId));
    this.clearSelection();
  }

  undoEdit(): void {
    this.updateState({ history: undoEdit(this.getState().history) });
    this.dropMissingSelection();
  }

  redoEdit(): void {
    this.updateState({ history: redoEdit(this.getState().history) });
    this.dropMissingSelection();
  }

  private getPageSize(pageIndex: number): Size {
    return this.document.pageSizes[pageIndex] ?? PAPER_SIZES.letter;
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
