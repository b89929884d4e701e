import { PDFName, PDFStream } from 'pdf-lib/cjs';

import { listAnnotations } from '../catalog/annotations';
import { decodeOptionalStream } from '../catalog/decodeOptionalStream';
import { isWidget } from '../catalog/formFields';
import { decodeTextBytes, decodeTextString } from '../catalog/textStrings';
import { getPageRotation } from '../core/pageTree';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getName, getOneOrMany } from '../core/pdfObjects';
import { readBox, transformBox } from '../geometry';
import { invertMatrix } from '../matrix';
import { getPageFrame } from '../getPageFrame';
import {
  findOnState,
  getInherited,
  getInheritedNumber,
  getLineage,
  getTerminalField,
  getWidgetRotation,
  hasFieldFlag,
  listNameParts,
  OFF_STATE,
  readDefaultAppearance,
  readOptions,
  readTexts,
  type Lineage,
} from './fieldEntries';
import type { FieldOption, FieldValue, FormField, FormWidget } from './fillModel';

export interface DocumentWidget extends FormWidget {
  lineage: Lineage;
}

/** Any field that a page shows, or could show, with its objects. */
export interface DocumentField extends FormField {
  widgets: [DocumentWidget, ...DocumentWidget[]];
}

type Widgets = DocumentField['widgets'];

const ALIGNMENTS = ['left', 'center', 'right'] as const;
const DEFAULT_ON_STATE = 'Yes';

function listWidgets({ catalog, pages }: PdfDocument): DocumentWidget[] {
  const form = getDict(catalog, 'AcroForm');
  return pages.flatMap((page, pageIndex) => {
    const frame = getPageFrame(page);
    return listAnnotations([page]).flatMap(({ dict }) => {
      const box = isWidget(dict) && readBox(dict, 'Rect');
      if (!box) return [];
      const lineage = getLineage(dict, form);
      const { left, bottom, right, top } = transformBox(box, invertMatrix(frame.matrix));
      const [width, height] = [box.right - box.left, box.top - box.bottom];
      const widgetRotation = getWidgetRotation(dict);
      return {
        lineage,
        pageIndex,
        rect: {
          x: left / frame.width,
          y: 1 - top / frame.height,
          width: (right - left) / frame.width,
          height: (top - bottom) / frame.height,
        },
        size: widgetRotation % 180 === 0 ? { width, height } : { width: height, height: width },
        rotation: (getPageRotation(page) - widgetRotation + 360) % 360,
        fontSize: readDefaultAppearance(lineage).fontSize,
        alignment: ALIGNMENTS[getInheritedNumber(lineage, 'Q')] ?? 'left',
      };
    });
  });
}

/** A push button is read as a text field that shows its caption. */
function getFieldKind(lineage: Lineage): FormField['kind'] | undefined {
  switch (String(getInherited(lineage, 'FT'))) {
    case '/Tx':
      if (hasFieldFlag(lineage, 'multiline')) return 'multiline';
      return hasFieldFlag(lineage, 'comb') && getInheritedNumber(lineage, 'MaxLen') > 0
        ? 'comb'
        : 'text';
    case '/Btn':
      if (hasFieldFlag(lineage, 'pushButton')) return 'text';
      return hasFieldFlag(lineage, 'radio') ? 'radio' : 'checkbox';
    case '/Ch':
      return hasFieldFlag(lineage, 'combo') ? 'dropdown' : 'list';
    case '/Sig':
      return 'signature';
    default:
      return undefined;
  }
}

async function readTextValue(lineage: Lineage): Promise<FieldValue> {
  const value = hasFieldFlag(lineage, 'pushButton')
    ? getDict(lineage[0], 'MK')?.lookup(PDFName.of('CA'))
    : getInherited(lineage, 'V');
  const texts =
    value instanceof PDFStream
      ? [decodeTextBytes(await decodeOptionalStream(value))]
      : readTexts(value);
  return texts.filter(Boolean).map((text) => text.replace(/\r\n?/g, '\n'));
}

/** A name is UTF-8 in newer files, and Latin-1 in older ones. */
function decodeStateName(state: string): string {
  const name = PDFName.of(state);
  const text = new TextDecoder().decode(name.asBytes());
  return text.includes('\ufffd') ? name.decodeText() : text;
}

/** Opt, if a button group has it, holds a label for each of the field's kids. */
function getButtonLabel({ lineage }: DocumentWidget, state: string): string {
  const [dict] = lineage;
  const kids = getOneOrMany(getTerminalField(lineage), 'Kids');
  const kidIndex = kids.findIndex((kid) => dict.context.lookup(kid) === dict);
  return readOptions(lineage)[kidIndex]?.label || decodeStateName(state);
}

/** Also sets `onState` and `isRadioButton` on each of `widgets`. */
function readButtonGroup(widgets: Widgets): Pick<FormField, 'kind' | 'value' | 'options'> {
  const { lineage } = widgets[0];
  const isRadio = hasFieldFlag(lineage, 'radio');
  const fieldState = getName(getTerminalField(lineage), 'V');
  const checkboxState = fieldState && fieldState !== OFF_STATE ? fieldState : DEFAULT_ON_STATE;
  const optionsByState = new Map<string, FieldOption>();
  let value: FieldValue = [];
  for (const [index, widget] of widgets.entries()) {
    const [dict] = widget.lineage;
    const state = findOnState(dict) ?? (isRadio ? String(index) : checkboxState);
    widget.onState = state;
    widget.isRadioButton = isRadio;
    optionsByState.set(state, { value: state, label: getButtonLabel(widget, state) });
    if ((getName(dict, 'AS') ?? fieldState) === state) value = [state];
  }
  // Check boxes of one field with different states exclude each other, as radio buttons do.
  const kind = optionsByState.size > 1 ? 'radio' : 'checkbox';
  return { kind, value, options: [...optionsByState.values()] };
}

async function readField(
  id: string,
  kind: FormField['kind'],
  widgets: Widgets,
): Promise<DocumentField> {
  const { lineage } = widgets[0];
  const maxLength = getInheritedNumber(lineage, 'MaxLen');
  const isChoice = kind === 'dropdown' || kind === 'list';
  const content =
    kind === 'checkbox' || kind === 'radio'
      ? readButtonGroup(widgets)
      : {
          kind,
          value: await readTextValue(lineage),
          options: isChoice ? readOptions(lineage) : [],
          maxLength: !isChoice && maxLength > 0 ? maxLength : undefined,
        };
  return {
    id,
    label: decodeTextString(getTerminalField(lineage).lookup(PDFName.of('TU')))?.trim() ?? '',
    isRequired: hasFieldFlag(lineage, 'required'),
    isEditable: kind === 'dropdown' && hasFieldFlag(lineage, 'edit'),
    isMultiSelect: kind === 'list' && hasFieldFlag(lineage, 'multiSelect'),
    widgets,
    ...content,
  };
}

/** Widgets of one full name and type are one field, even under different dictionaries. */
export function readFields(document: PdfDocument): Promise<DocumentField[]> {
  const groupsById = new Map<string, { kind: FormField['kind']; type: string; widgets: Widgets }>();
  for (const [index, widget] of listWidgets(document).entries()) {
    const kind = getFieldKind(widget.lineage);
    if (!kind) continue;
    const type = hasFieldFlag(widget.lineage, 'pushButton')
      ? `#${index}`
      : String(getInherited(widget.lineage, 'FT'));
    const name = listNameParts(widget.lineage).join('.') || `#${index}`;
    const id = (groupsById.get(name)?.type ?? type) === type ? name : name + type;
    const group = groupsById.get(id);
    if (group) group.widgets.push(widget);
    else groupsById.set(id, { kind, type, widgets: [widget] });
  }
  return Promise.all(
    Array.from(groupsById, ([id, { kind, widgets }]) => readField(id, kind, widgets)),
  );
}
