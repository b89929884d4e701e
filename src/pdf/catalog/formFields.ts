import { PDFDict, PDFName, type PDFObject } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../../utils/TimeSlicer';
import { getArray, getDict, getElements, getName } from '../core/pdfObjects';
import type { Annotation } from './annotations';
import { flattenTree, type TreeNode } from './flattenTree';

export function isWidget(dict: PDFDict): boolean {
  return getName(dict, 'Subtype') === 'Widget';
}

/** Collects the widgets among `annotations` and all their ancestors, keyed by reference. */
export async function collectWidgetFields(
  annotations: readonly Annotation[],
  slicer: TimeSlicer,
): Promise<Map<PDFObject, PDFDict>> {
  const fields = new Map<PDFObject, PDFDict>();
  for (const annotation of annotations) {
    let entry = isWidget(annotation.dict) ? annotation.entry : undefined;
    while (entry && !fields.has(entry)) {
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
      const field = annotation.dict.context.lookup(entry);
      if (!(field instanceof PDFDict)) break;
      fields.set(entry, field);
      entry = field.get(PDFName.Parent);
    }
  }
  return fields;
}

/** Lists fields and widgets, also those that only a page reaches: viewers treat them as fields. */
export async function listFormFields(
  catalog: PDFDict,
  annotations: readonly Annotation[],
  slicer: TimeSlicer,
): Promise<TreeNode[]> {
  const listedRoots = getElements(getArray(getDict(catalog, 'AcroForm'), 'Fields'));
  const widgetRoots: PDFObject[] = [];
  const widgetDescendants: PDFObject[] = [];
  for (const [entry, field] of await collectWidgetFields(annotations, slicer)) {
    (field.has(PDFName.Parent) ? widgetDescendants : widgetRoots).push(entry);
  }
  // Descendants come last, so they become roots only if their parent's Kids does not list them.
  const roots = [...listedRoots, ...widgetRoots, ...widgetDescendants];
  return flattenTree(catalog.context, roots, 'Kids', slicer);
}
