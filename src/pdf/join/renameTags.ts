import { PDFDict, PDFName, type PDFObject, type PDFString } from 'pdf-lib/cjs';

import { encodeLatin1 } from '../../utils/latin1';
import { flattenTree } from '../catalog/flattenTree';
import { getBinaryString } from '../catalog/textStrings';
import { createByteString, getArray, getDict, getOneOrMany } from '../core/pdfObjects';

/** The names of one input that an earlier input uses for something else, and their replacements. */
interface TagRenames {
  roles: ReadonlyMap<PDFObject | undefined, PDFName>;
  classes: ReadonlyMap<PDFObject | undefined, PDFName>;
  /** Binary strings. */
  ids: ReadonlyMap<string | undefined, string>;
}

const NAMESPACE = PDFName.of('NS');

export function createElementId(binaryString: string): PDFString {
  return createByteString(encodeLatin1(binaryString));
}

/** Replaces the value at `key`, or those elements of an array there, that `getReplacement` knows. */
function replaceValues(
  dict: PDFDict,
  key: string,
  getReplacement: (value: PDFObject | undefined) => PDFObject | undefined,
): void {
  const values = getOneOrMany(dict, key);
  const newValues = values.map((value) => getReplacement(dict.context.lookup(value)) ?? value);
  if (newValues.every((value, index) => value === values[index])) return;
  dict.set(PDFName.of(key), getArray(dict, key) ? dict.context.obj(newValues) : newValues[0]!);
}

/** Applies `renames` to the elements below `root`. Without any, the elements are not parsed. */
export function renameTags(root: PDFDict, { roles, classes, ids }: TagRenames): void {
  if (roles.size + classes.size + ids.size === 0) return;
  const { context } = root;
  function renameId(value: PDFObject | undefined): PDFObject | undefined {
    const id = ids.get(getBinaryString(value));
    return id === undefined ? undefined : createElementId(id);
  }

  const classMap = getDict(root, 'ClassMap');
  const attributeEntries =
    classMap?.keys().flatMap((key) => getOneOrMany(classMap, key.asString().slice(1))) ?? [];
  for (const { dict } of flattenTree(context, getOneOrMany(root, 'K'), 'K')) {
    // An element with a namespace uses the role map of that namespace.
    if (!dict.has(NAMESPACE)) replaceValues(dict, 'S', (role) => roles.get(role));
    replaceValues(dict, 'C', (name) => classes.get(name));
    if (ids.size === 0) continue;
    replaceValues(dict, 'ID', renameId);
    attributeEntries.push(...getOneOrMany(dict, 'A'));
  }
  // A table cell names its header cells by their ids. Cells may share their attributes.
  for (const attributes of new Set(attributeEntries.map((entry) => context.lookup(entry)))) {
    if (attributes instanceof PDFDict) replaceValues(attributes, 'Headers', renameId);
  }
}
