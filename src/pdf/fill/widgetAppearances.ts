import { PDFName, PDFStream, type PDFDict, type PDFObject, type PDFRef } from 'pdf-lib/cjs';

import { formatNumbers, type Matrix } from '../contentStream';
import { getDict, getName, getNumber, getStream } from '../core/pdfObjects';
import { readNumbers } from '../geometry';
import { listCharacterWidths } from '../stamp/helvetica';
import { drawInk } from './drawInk';
import { getWidgetRotation, hasFieldFlag, OFF_STATE, readDefaultAppearance } from './fieldEntries';
import type { FieldValue } from './fillModel';
import { MARK_INKS } from './markInks';
import type { DocumentField, DocumentWidget } from './readFields';
import { registerDrawing } from './registerDrawing';
import { layOutFieldText } from './textLayout';
import type { Drawing, TextPainter } from './TextPainter';

const APPEARANCES = PDFName.of('AP');
const FILL_COLOR_OPERATORS: Record<number, string | undefined> = { 1: 'g', 3: 'rg', 4: 'k' };
// A reader moves the turned box back onto the widget's rectangle.
const ROTATION_MATRICES: Record<number, Matrix | undefined> = {
  90: [0, 1, -1, 0, 0, 0],
  180: [-1, 0, 0, -1, 0, 0],
  270: [0, -1, 1, 0, 0, 0],
};

function readFillColor(widget: PDFDict, key: 'BG' | 'BC'): string | undefined {
  const components = readNumbers(getDict(widget, 'MK'), key) ?? [];
  const operator = FILL_COLOR_OPERATORS[components.length];
  return operator && `${formatNumbers(components)} ${operator}`;
}

function drawBorder(
  { lineage: [dict], size: { width, height } }: DocumentWidget,
  cellCount: number,
): string {
  const strokeColor = readFillColor(dict, 'BC')?.toUpperCase();
  const lineWidth = getNumber(getDict(dict, 'BS'), 'W') ?? readNumbers(dict, 'Border', 3)?.[2] ?? 1;
  if (!strokeColor || lineWidth <= 0) return '';
  const style = getName(getDict(dict, 'BS'), 'S');
  const inset = lineWidth / 2;
  const outline =
    style === 'U'
      ? `${formatNumbers([0, inset])} m ${formatNumbers([width, inset])} l`
      : `${formatNumbers([inset, inset, width - lineWidth, height - lineWidth])} re`;
  // Dividers that are closer than their own width would only blacken the field.
  const dividerCount = cellCount * lineWidth < width ? cellCount - 1 : 0;
  const dividers = Array.from({ length: dividerCount }, (_unused, index) => {
    const x = ((index + 1) * width) / cellCount;
    return `${formatNumbers([x, 0])} m ${formatNumbers([x, height])} l`;
  });
  const dash = style === 'D' ? '[3] 0 d' : '';
  return `q ${strokeColor} ${formatNumbers([lineWidth])} w ${dash} ${outline} ${dividers.join(' ')} S Q\n`;
}

/** Draws the background and the border that the form asks for. */
function drawFrame(widget: DocumentWidget, cellCount = 1): string {
  const fillColor = readFillColor(widget.lineage[0], 'BG');
  const rectangle = formatNumbers([0, 0, widget.size.width, widget.size.height]);
  return (fillColor ? `q ${fillColor} ${rectangle} re f Q\n` : '') + drawBorder(widget, cellCount);
}

function registerAppearance({ lineage: [dict], size }: DocumentWidget, drawing: Drawing): PDFRef {
  return registerDrawing(dict.context, drawing, size, ROTATION_MATRICES[getWidgetRotation(dict)]);
}

/** Returns the unresolved entry of the appearance that a reader shows. */
export function findShownAppearance(widget: PDFDict): PDFObject | undefined {
  const appearances = getDict(widget, 'AP');
  const states = getDict(appearances, 'N');
  const entry = states
    ? states.get(PDFName.of(getName(widget, 'AS') ?? OFF_STATE))
    : appearances?.get(PDFName.of('N'));
  return widget.context.lookup(entry) instanceof PDFStream ? entry : undefined;
}

/** Keeps the form's own mark, and draws one only if it has none. */
function writeButtonAppearance(widget: DocumentWidget, onState: string, isOn: boolean): void {
  const [dict] = widget.lineage;
  dict.set(PDFName.of('AS'), PDFName.of(isOn ? onState : OFF_STATE));
  if (getStream(getDict(getDict(dict, 'AP'), 'N'), onState)) return;

  const { width, height } = widget.size;
  const edge = Math.min(width, height);
  const [left, bottom] = [(width - edge) / 2, (height - edge) / 2];
  const ink = widget.isRadioButton ? MARK_INKS.dot : MARK_INKS.tick;
  const mark = drawInk(ink, { left, bottom, right: left + edge, top: bottom + edge });
  const frame = drawFrame(widget);
  const states = {
    [onState]: registerAppearance(widget, { operators: `${frame}0 G ${mark}`, resources: {} }),
    [OFF_STATE]: registerAppearance(widget, { operators: frame, resources: {} }),
  };
  dict.set(APPEARANCES, dict.context.obj({ N: states }));
}

/** Makes `widget` show `value` in every reader. */
export async function writeAppearance(
  field: DocumentField,
  widget: DocumentWidget,
  value: FieldValue,
  painter: TextPainter,
): Promise<void> {
  const { onState, lineage } = widget;
  if (onState !== undefined) return writeButtonAppearance(widget, onState, value.includes(onState));

  const alignment = hasFieldFlag(lineage, 'pushButton') ? 'center' : widget.alignment;
  const layout = layOutFieldText(field, { ...widget, alignment }, value, listCharacterWidths());
  const { operators, resources } = await painter.drawText(layout);
  const frame = drawFrame(widget, field.kind === 'comb' ? field.maxLength : 1);
  const { fillColor } = readDefaultAppearance(lineage);
  // A reader that edits the field later replaces the part that is marked Tx.
  const content = `${frame}/Tx BMC q ${fillColor}\n${operators}\nQ EMC`;
  const appearance = registerAppearance(widget, { operators: content, resources });
  lineage[0].set(APPEARANCES, lineage[0].context.obj({ N: appearance }));
}
