import { PDFName, type PDFDict } from 'pdf-lib/cjs';

import type { DocumentIndex } from '../catalog/documentIndex';
import { createTextString, decodeTextString } from '../catalog/textStrings';
import { getDict, getName, getOneOrMany } from '../core/pdfObjects';
import type { NameScope } from './NameRegistry';

const PARTIAL_NAME = PDFName.of('T');
const FIELDS_KEY_BY_ACTION_TYPE = new Map<string | undefined, string>([
  ['Hide', 'T'],
  ['ResetForm', 'Fields'],
  ['SubmitForm', 'Fields'],
]);

function getFirstSegment(fieldName: string): string {
  return fieldName.split('.', 1)[0] ?? '';
}

/** Only the first segment of a full name such as `address.city` ever changes. */
export function getOutputFieldName(fieldName: string, scope: NameScope): string {
  const segment = getFirstSegment(fieldName);
  return (scope.changedNames.get(segment) ?? segment) + fieldName.slice(segment.length);
}

function renameFieldList(dict: PDFDict, key: string, scope: NameScope): void {
  const fields = getOneOrMany(dict, key).map((field) => {
    const name = decodeTextString(dict.context.lookup(field));
    return name === undefined ? field : createTextString(getOutputFieldName(name, scope));
  });
  if (fields.length > 0) dict.set(PDFName.of(key), dict.context.obj(fields));
}

/** Renames the top-level fields whose name an earlier input has, and the lists that name them. */
export function renameFields({ actions, fields }: DocumentIndex, scope: NameScope): void {
  const namedFields = new Set<PDFDict | undefined>();
  const locks = new Set<PDFDict>();
  for (const { dict } of fields) {
    const lock = getDict(dict, 'Lock');
    if (lock) locks.add(lock);
    const hasNamedAncestor = namedFields.has(getDict(dict, 'Parent'));
    const name = hasNamedAncestor ? undefined : decodeTextString(dict.lookup(PARTIAL_NAME));
    if (hasNamedAncestor || name) namedFields.add(dict);
    if (!name) continue;
    scope.claimName(getFirstSegment(name));
    const outputName = getOutputFieldName(name, scope);
    if (outputName !== name) dict.set(PARTIAL_NAME, createTextString(outputName));
  }
  if (scope.changedNames.size === 0) return;

  for (const lock of locks) renameFieldList(lock, 'Fields', scope);
  for (const { dict } of actions) {
    const key = FIELDS_KEY_BY_ACTION_TYPE.get(getName(dict, 'S'));
    if (key) renameFieldList(dict, key, scope);
  }
}
