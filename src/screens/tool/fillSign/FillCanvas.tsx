import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createPagePicture } from '../../../components/pageCanvas/createPagePicture';
import { PageCanvas } from '../../../components/pageCanvas/PageCanvas';
import type { ListedInput } from '../../../jobs/InputList';
import type { Point, Rect } from '../../../utils/geometry';
import { getFieldValue } from './editHistory';
import type { OpenFieldSheet } from './FieldControl';
import { createFieldBox, createItemBox, type FieldBox } from './fillBoxes';
import type { FillEditor, FillEditorState } from './FillEditor';

interface FillCanvasProps {
  input: ListedInput;
  editor: FillEditor;
  state: FillEditorState;
  onOpenSheet: OpenFieldSheet;
}

/** The page with its fields and the items that have been placed on it. */
export function FillCanvas({ input, editor, state, onOpenSheet }: FillCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { history, pageIndex, selection, template } = state;
  const { fields, pageSizes, characterWidths } = editor.document;
  // An unchanged box keeps its identity, so that a keystroke does not render every field.
  const unchangedBoxes = useMemo(
    () =>
      fields.flatMap((field) =>
        field.widgets
          .filter((widget) => widget.pageIndex === pageIndex)
          .map((widget) => createFieldBox(field, widget, field.value, characterWidths)),
      ),
    [fields, pageIndex, characterWidths],
  );
  const fieldBoxes = unchangedBoxes.map((box) => {
    const { field, widget } = box;
    const value = getFieldValue(history.present, field);
    return value === field.value ? box : createFieldBox(field, widget, value, characterWidths);
  });
  const itemBoxes = history.present.items
    .filter((item) => item.pageIndex === pageIndex)
    .map((item) => createItemBox(item, t));
  const selectedBox =
    selection?.kind === 'field'
      ? fieldBoxes.find(({ widget }) => widget === selection.widget)
      : itemBoxes.find(({ id }) => id === selection?.itemId);
  const isFilling = selection?.kind === 'field' || selection?.isTyping;

  function pressField({ field, widget }: FieldBox): void {
    if (widget.onState !== undefined) {
      editor.toggleOption(field, widget.onState);
      if (selection?.kind === 'field') editor.selectField(field, widget);
      return;
    }
    editor.selectField(field, widget);
    const hasOnlyOptions = field.options.length > 0 && !field.isEditable;
    if (hasOnlyOptions || field.kind === 'signature') onOpenSheet(field, widget);
  }

  function pressBox(id: string): void {
    const fieldBox = fieldBoxes.find((box) => box.id === id);
    if (fieldBox) pressField(fieldBox);
    else editor.selectItem(id, id === selectedBox?.id && editor.findItem(id)?.kind === 'text');
  }

  function changeBox(id: string, rect: Rect): void {
    const item = editor.findItem(id);
    if (!item) return;
    if (id !== selectedBox?.id) editor.selectItem(id);
    editor.updateItem(item, { rect });
  }

  function pressPage(point: Point): void {
    const isOnPage = point.x >= 0 && point.x <= 1 && point.y >= 0 && point.y <= 1;
    const startsText = !selection && fieldBoxes.length === 0;
    if (isOnPage && (template || startsText))
      editor.addItem(template ?? { kind: 'text', text: '' }, point);
    else editor.clearSelection();
  }

  return (
    <PageCanvas
      picture={createPagePicture(input, pageIndex, t)}
      paging={{
        pageIndex,
        pageCount: pageSizes.length,
        onChange: (index) => editor.showPage(index),
      }}
      boxes={[...fieldBoxes, ...itemBoxes]}
      selectedBoxId={selectedBox?.id}
      focusRect={isFilling ? selectedBox?.rect : undefined}
      areControlsHidden={isFilling}
      onBoxPress={template ? undefined : pressBox}
      onBoxChange={changeBox}
      onPagePress={pressPage}
    />
  );
}
