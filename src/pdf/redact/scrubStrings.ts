import { PDFArray, PDFDict, PDFName, PDFStream, type PDFObject } from 'pdf-lib/cjs';

import { isHiddenAnnotation } from '../catalog/annotations';
import { decodeOptionalStream } from '../catalog/decodeOptionalStream';
import type { DocumentIndex } from '../catalog/documentIndex';
import { createTextString, decodeTextBytes, decodeTextString } from '../catalog/textStrings';
import { createByteString, getDict, getName } from '../core/pdfObjects';
import { visitDicts } from '../core/visitDicts';
import type { TextScrubber } from './createTextScrubber';

/** Strings that a reader interprets. A short term such as "12" would corrupt them. */
const TECHNICAL_KEYS = new Set(
  [
    ...['CharSet', 'FontFamily', 'Ordering', 'Panose', 'Registry'],
    ...['DA', 'DS', 'Lang', 'OutputConditionIdentifier'],
  ].map((key) => PDFName.of(key)),
);
const VALUE_KEYS = ['V', 'DV'].map((key) => PDFName.of(key));
const APPEARANCE = PDFName.of('AP');
const APPEARANCE_STATE = PDFName.of('AS');
const ADDRESS = PDFName.of('URI');

/** A long field value may be a stream. */
async function convertValuesToStrings({ fields }: DocumentIndex): Promise<void> {
  for (const { dict } of fields) {
    for (const key of VALUE_KEYS) {
      const value = dict.lookup(key);
      if (!(value instanceof PDFStream)) continue;
      dict.set(key, createByteString((await decodeOptionalStream(value)) ?? new Uint8Array()));
    }
  }
}

/** The value of a check box or a radio button is the name of one of its appearances. */
function renameButtonStates({ fields }: DocumentIndex, scrubText: TextScrubber): number {
  const newNames = new Map<PDFName, PDFName>();
  function getNewName(name: PDFName): PDFName {
    const text = new TextDecoder().decode(name.asBytes());
    const hasTerm = [text, decodeTextBytes(name.asBytes())].some(scrubText);
    if (text === 'Off' || !hasTerm) return name;
    const newName = newNames.get(name) ?? PDFName.of(`_${newNames.size}`);
    newNames.set(name, newName);
    return newName;
  }

  for (const { dict } of fields) {
    for (const key of [...VALUE_KEYS, APPEARANCE_STATE]) {
      const value = dict.lookup(key);
      if (value instanceof PDFName) dict.set(key, getNewName(value));
    }
    const states = getDict(getDict(dict, 'AP'), 'N');
    for (const [name, appearance] of states?.entries() ?? []) {
      states?.delete(name);
      states?.set(getNewName(name), appearance);
    }
  }
  return newNames.size;
}

/** The search of the pages has read only the appearances that are shown at rest. */
function removeUnsearchedAppearances({ annotations, fields }: DocumentIndex): void {
  const listedDicts = new Set(annotations.map(({ dict }) => dict));
  for (const { dict } of [...annotations, ...fields]) {
    const appearances = getDict(dict, 'AP');
    appearances?.delete(PDFName.of('D'));
    appearances?.delete(PDFName.of('R'));
    const hasStates = getDict(appearances, 'N') !== undefined;
    if ((isHiddenAnnotation(dict) || !listedDicts.has(dict)) && !hasStates) dict.delete(APPEARANCE);
  }
}

/** Returns the replacement for a string or an array, or undefined if `entry` can stay. */
function scrubValue(
  entry: PDFObject,
  owner: PDFDict,
  scrubText: TextScrubber,
  visitedArrays: Set<PDFArray>,
): PDFObject | undefined {
  const value = owner.context.lookup(entry);
  if (!(value instanceof PDFArray)) {
    const text = decodeTextString(value);
    const scrubbedText = text && scrubText(text);
    return scrubbedText ? createTextString(scrubbedText) : undefined;
  }
  // The string in an indexed colour space is its palette.
  if (visitedArrays.has(value) || value.get(0) === PDFName.of('Indexed')) return undefined;
  visitedArrays.add(value);
  let isChanged = false;
  for (const [index, element] of value.asArray().entries()) {
    const replacement = scrubValue(element, owner, scrubText, visitedArrays);
    if (replacement) value.set(index, replacement);
    isChanged ||= replacement !== undefined;
  }
  return isChanged ? value : undefined;
}

/**
 * Removes the terms from every string in the document, whatever structure holds it, apart from
 * the values in `skippedDicts`. Returns the number of changes.
 */
export async function scrubStrings(
  index: DocumentIndex,
  scrubText: TextScrubber,
  skippedDicts: ReadonlySet<PDFDict>,
): Promise<number> {
  await convertValuesToStrings(index);
  removeUnsearchedAppearances(index);
  // Rich text repeats a comment or a value, with markup that can divide a term.
  for (const { dict } of [...index.annotations, ...index.fields]) {
    dict.delete(PDFName.of('RC'));
    dict.delete(PDFName.of('RV'));
  }
  let changeCount = renameButtonStates(index, scrubText);
  const visitedArrays = new Set<PDFArray>();
  visitDicts(index.document.context, [index.document.catalogRef], (dict) => {
    if (skippedDicts.has(dict)) return;
    for (const [key, entry] of dict.entries()) {
      if (TECHNICAL_KEYS.has(key)) continue;
      const replacement = scrubValue(entry, dict, scrubText, visitedArrays);
      if (!replacement) continue;
      // What is left of an address would lead somewhere else.
      const isAddress = key === ADDRESS && getName(dict, 'S') === 'URI';
      dict.set(key, isAddress ? createTextString('') : replacement);
      changeCount++;
    }
  });
  return changeCount;
}
