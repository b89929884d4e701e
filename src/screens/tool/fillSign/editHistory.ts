import type { FieldValue, FillEdits, FormField, PlacedItem } from '../../../pdf/fill/fillModel';

export interface EditHistory {
  past: readonly FillEdits[];
  present: FillEdits;
  future: readonly FillEdits[];
  /** Edits that follow each other with one key, such as typing in a field, are one step. */
  groupKey?: string;
}

function areEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function recordEdit(history: EditHistory, edits: FillEdits, groupKey?: string): EditHistory {
  const isGrouped = groupKey !== undefined && groupKey === history.groupKey;
  const past = isGrouped ? history.past : [...history.past, history.present];
  const previous = past.at(-1);
  // A step that changes nothing, such as a text box that was left empty, is not worth an Undo.
  const isUnchanged =
    previous?.items.length === edits.items.length &&
    previous.items.every((item, index) => item === edits.items[index]) &&
    areEqual(previous.fieldChanges, edits.fieldChanges);
  if (isUnchanged) return { past: past.slice(0, -1), present: edits, future: history.future };
  return { past, present: edits, future: [], groupKey };
}

export function undoEdit(history: EditHistory): EditHistory {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (!previous) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoEdit(history: EditHistory): EditHistory {
  const [next, ...future] = history.future;
  return next ? { past: [...history.past, history.present], present: next, future } : history;
}

export function getFieldValue({ fieldChanges }: FillEdits, field: FormField): FieldValue {
  return fieldChanges.find(({ fieldId }) => fieldId === field.id)?.value ?? field.value;
}

export function setFieldValue(edits: FillEdits, field: FormField, value: FieldValue): FillEdits {
  const fieldChanges = edits.fieldChanges.filter(({ fieldId }) => fieldId !== field.id);
  if (!areEqual(value, field.value)) fieldChanges.push({ fieldId: field.id, value });
  return { ...edits, fieldChanges };
}

/** Replaces the item with the same id, or adds `item` on top. */
export function putItem(edits: FillEdits, item: PlacedItem): FillEdits {
  const isNew = !edits.items.some(({ id }) => id === item.id);
  const items = edits.items.map((other) => (other.id === item.id ? item : other));
  return { ...edits, items: isNew ? [...items, item] : items };
}

export function removeItem(edits: FillEdits, itemId: string): FillEdits {
  return { ...edits, items: edits.items.filter(({ id }) => id !== itemId) };
}

function listDifferences<Entry>(first: readonly Entry[], second: readonly Entry[]): Entry[] {
  return [...first, ...second].filter((entry) => !first.includes(entry) || !second.includes(entry));
}

export function listChangedPages(
  before: FillEdits,
  after: FillEdits,
  fields: readonly FormField[],
): number[] {
  const widgets = listDifferences(before.fieldChanges, after.fieldChanges).flatMap(
    ({ fieldId }) => fields.find(({ id }) => id === fieldId)?.widgets ?? [],
  );
  return [...widgets, ...listDifferences(before.items, after.items)].map(
    ({ pageIndex }) => pageIndex,
  );
}
