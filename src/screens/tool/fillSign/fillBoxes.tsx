import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CanvasBox } from '../../../components/pageCanvas/canvasProps';
import {
  INK_COLORS,
  type CharacterWidths,
  type FieldValue,
  type FormField,
  type FormWidget,
  type PlacedItem,
} from '../../../pdf/fill/fillModel';
import { MARK_INKS } from '../../../pdf/fill/markInks';
import { formatFieldValue, layOutFieldText, layOutItemText } from '../../../pdf/fill/textLayout';
import type { Size } from '../../../pdf/pageSizes';
import { InkView } from './InkView';
import { TextLayoutView } from './TextLayoutView';

export interface FieldBox extends CanvasBox {
  field: FormField;
  widget: FormWidget;
}

function getWidgetLabel(field: FormField, { onState }: FormWidget, value: FieldValue): string {
  if (field.kind === 'checkbox') return field.label;
  const detail = formatFieldValue(field, onState === undefined ? value : [onState]);
  return detail ? `${field.label}, ${detail}` : field.label;
}

function renderValue(
  field: FormField,
  widget: FormWidget,
  value: FieldValue,
  widths: CharacterWidths,
  size: Size,
): ReactNode {
  const { onState, rotation } = widget;
  if (onState === undefined) {
    const layout = layOutFieldText(field, widget, value, widths);
    return (
      <TextLayoutView layout={layout} color={INK_COLORS.black} size={size} rotation={rotation} />
    );
  }
  const ink = widget.isRadioButton ? MARK_INKS.dot : MARK_INKS.tick;
  const edge = Math.min(size.width, size.height);
  return value.includes(onState) && <InkView ink={ink} color={INK_COLORS.black} width={edge} />;
}

/** The page's picture shows the field's value in the file, so only a new `value` is drawn. */
export function createFieldBox(
  field: FormField,
  widget: FormWidget,
  value: FieldValue,
  widths: CharacterWidths,
): FieldBox {
  const { rect, onState } = widget;
  const isChanged = value !== field.value;
  const showsOldValue =
    onState === undefined
      ? field.value.length > 0 || field.kind === 'list'
      : field.value.includes(onState);
  return {
    id: `${field.widgets.indexOf(widget)} ${field.id}`,
    field,
    widget,
    rect,
    label: getWidgetLabel(field, widget, value),
    role: field.kind === 'radio' ? 'radio' : undefined,
    isChecked: onState === undefined ? undefined : value.includes(onState),
    style: [
      styles.field,
      isChanged && showsOldValue && styles.opaque,
      widget.isRadioButton && styles.round,
    ],
    renderContent: isChanged
      ? (size) => renderValue(field, widget, value, widths, size)
      : undefined,
  };
}

export function createItemBox(item: PlacedItem, t: TFunction): CanvasBox {
  const color = INK_COLORS[item.color];
  const name = t(`tools.fillSign.items.${item.kind}`);
  return {
    id: item.id,
    rect: item.rect,
    label: item.kind === 'text' ? `${name}, ${item.text}` : name,
    resizeMode: 'proportional',
    renderContent: (size) =>
      item.kind === 'text' ? (
        <TextLayoutView layout={layOutItemText(item.lines, size)} color={color} size={size} />
      ) : (
        <InkView ink={item.ink} color={color} width={size.width} />
      ),
  };
}

// The page is white in both themes, so these are not theme colours.
const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: 'rgba(37, 99, 235, 0.14)',
  },
  // It covers the field's own border too.
  opaque: { backgroundColor: '#e0e9fc', boxShadow: '0 0 0 0.5px #6b7280' },
  round: { borderRadius: '50%' },
});
