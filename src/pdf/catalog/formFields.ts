import { PDFDict, PDFName, type PDFObject } from 'pdf-lib/cjs';

import { getArray, getDict, getElements, getName } from '../core/pdfObjects';
import type { Annotation } from './annotations';
import { flattenTree, type TreeNode } from './flattenTree';

const FIELD_KEYS = ['FT', 'Kids', 'T'].map((key) => PDFName.of(key));

export function isWidget(dict: PDFDict): boolean {
  return getName(dict, 'Subtype') === 'Widget';
}

/** In a damaged file, the parent of a widget can be any object. */
function isField(object: PDFObject | undefined): object is PDFDict {
  if (!(object instanceof PDFDict) || getName(object, 'Type') === 'Pages') return false;
  return isWidget(object) || FIELD_KEYS.some((key) => object.has(key));
}

/** Collects the widgets among `annotations` and all their ancestors, keyed by reference. */
export function collectWidgetFields(annotations: readonly Annotation[]): Map<PDFObject, PDFDict> {
  const fields = new Map<PDFObject, PDFDict>();
  for (const annotation of annotations) {
    let entry = isWidget(annotation.dict) ? annotation.entry : undefined;
    while (entry && !fields.has(entry)) {
      const field = annotation.dict.context.lookup(entry);
      if (!isField(field)) break;
      fields.set(entry, field);
      entry = field.get(PDFName.Parent);
    }
  }
  return fields;
}

/** Lists fields and widgets, also those that only a page reaches: viewers treat them as fields. */
export function listFormFields(catalog: PDFDict, annotations: readonly Annotation[]): TreeNode[] {
  const { context } = catalog;
  const entries = [
    ...getElements(getArray(getDict(catalog, 'AcroForm'), 'Fields')),
    ...collectWidgetFields(annotations).keys(),
  ];
  const roots = entries.filter((entry) => {
    const field = context.lookup(entry);
    return field instanceof PDFDict && !field.has(PDFName.Parent);
  });
  // A field with a parent becomes a root only if the parent's Kids does not list it.
  return flattenTree(context, [...roots, ...entries], 'Kids');
}
