// Reads the entries of field and widget dictionaries (ISO 32000-1, 12.7).
import { PDFArray, PDFName, PDFNumber, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import { decodeTextString, getBinaryString } from '../catalog/textStrings';
import { getDict, getName, getNumber } from '../core/pdfObjects';
import type { FieldOption } from './fillModel';

/** A widget, its ancestors and the form, which is the order in which entries are inherited. */
export type Lineage = readonly [PDFDict, ...PDFDict[]];

export const OFF_STATE = 'Off';

const FIELD_FLAG_BITS = {
  readOnly: 1,
  required: 2,
  multiline: 13,
  password: 14,
  radio: 16,
  pushButton: 17,
  combo: 18,
  edit: 19,
  fileSelect: 21,
  multiSelect: 22,
  comb: 25,
};
const ANNOTATION_FLAG_BITS = { hidden: 2, print: 3, noView: 6 };
const NUMBER = '[-+]?[\\d.]+\\s+';
const FONT_SIZE_PATTERN = new RegExp(`\\s(${NUMBER})Tf`);
const FILL_COLOR_PATTERN = new RegExp(`(?:${NUMBER}g|(?:${NUMBER}){3}rg|(?:${NUMBER}){4}k)\\b`);

export function getLineage(widget: PDFDict, form: PDFDict | undefined): Lineage {
  const ancestors = new Set<PDFDict>();
  for (
    let dict = getDict(widget, 'Parent');
    dict && !ancestors.has(dict);
    dict = getDict(dict, 'Parent')
  ) {
    ancestors.add(dict);
  }
  if (form) ancestors.add(form);
  return [widget, ...ancestors];
}

export function getInherited(lineage: Lineage, key: string): PDFObject | undefined {
  const name = PDFName.of(key);
  return lineage.find((dict) => dict.has(name))?.lookup(name);
}

export function getInheritedNumber(lineage: Lineage, key: string): number {
  const value = getInherited(lineage, key);
  return value instanceof PDFNumber ? value.asNumber() : 0;
}

function hasBit(flags: number, bitNumber: number): boolean {
  return (flags & (1 << (bitNumber - 1))) !== 0;
}

export function hasFieldFlag(lineage: Lineage, flag: keyof typeof FIELD_FLAG_BITS): boolean {
  return hasBit(getInheritedNumber(lineage, 'Ff'), FIELD_FLAG_BITS[flag]);
}

export function hasWidgetFlag(widget: PDFDict, flag: keyof typeof ANNOTATION_FLAG_BITS): boolean {
  return hasBit(getNumber(widget, 'F') ?? 0, ANNOTATION_FLAG_BITS[flag]);
}

export function isWidgetShown(widget: PDFDict): boolean {
  return !hasWidgetFlag(widget, 'hidden') && !hasWidgetFlag(widget, 'noView');
}

/** From the root field down. */
export function listNameParts(lineage: Lineage): string[] {
  return lineage.flatMap((dict) => decodeTextString(dict.lookup(PDFName.of('T'))) ?? []).reverse();
}

/** Returns the dictionary that holds the value of the widget's field. */
export function getTerminalField(lineage: Lineage): PDFDict {
  return lineage.find((dict) => dict.has(PDFName.of('T'))) ?? lineage[0];
}

export function readDefaultAppearance(lineage: Lineage): { fontSize: number; fillColor: string } {
  const operators = getBinaryString(getInherited(lineage, 'DA')) ?? '';
  return {
    fontSize: Math.abs(Number(FONT_SIZE_PATTERN.exec(operators)?.[1])) || 0,
    fillColor: FILL_COLOR_PATTERN.exec(operators)?.[0] ?? '0 g',
  };
}

/** An entry is a text, or a pair of a value and a label. */
export function readOptions(lineage: Lineage): FieldOption[] {
  const entries = getInherited(lineage, 'Opt');
  if (!(entries instanceof PDFArray)) return [];
  return entries.asArray().map((_entry, index) => {
    const [value = '', label = value] = readTexts(entries.lookup(index));
    return { value, label };
  });
}

/** Reads one text string, or an array of them. */
export function readTexts(object: PDFObject | undefined): string[] {
  const objects =
    object instanceof PDFArray
      ? object.asArray().map((_element, index) => object.lookup(index))
      : [object];
  return objects.flatMap((element) => decodeTextString(element) ?? []);
}

/** Each form names the "on" state of its buttons as it likes. */
export function findOnState(widget: PDFDict): string | undefined {
  const appearances = getDict(widget, 'AP');
  const states = ['N', 'D'].flatMap((key) => getDict(appearances, key)?.keys() ?? []);
  return [...states.map((name) => name.asString().slice(1)), getName(widget, 'AS')].find(
    (state) => state && state !== OFF_STATE,
  );
}

/** In degrees counterclockwise. */
export function getWidgetRotation(widget: PDFDict): number {
  const quarterTurns = Math.round((getNumber(getDict(widget, 'MK'), 'R') ?? 0) / 90);
  return (quarterTurns & 3) * 90;
}
