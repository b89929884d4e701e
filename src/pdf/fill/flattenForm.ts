import { PDFName, PDFStream, type PDFDict, type PDFObject, type PDFRef } from 'pdf-lib/cjs';

import { listAnnotations } from '../catalog/annotations';
import { getAppearancePlacement } from '../catalog/appearances';
import { indexDocument } from '../catalog/documentIndex';
import { isWidget } from '../catalog/formFields';
import { formatTransform } from '../contentStream';
import type { PdfDocument, PdfPage } from '../core/pdfDocument';
import { getDict } from '../core/pdfObjects';
import type { WriteOptions } from '../core/PdfWriter';
import { invertMatrix } from '../matrix';
import { getPageFrame } from '../getPageFrame';
import { createPageSelection } from '../select/pageSelection';
import { pruneStructureTree } from '../select/pruneStructureTree';
import { readStructureTree } from '../select/readStructureTree';
import { getLineage, hasFieldFlag, hasWidgetFlag, isWidgetShown } from './fieldEntries';
import { registerDrawing } from './registerDrawing';
import { findShownAppearance } from './widgetAppearances';

/** A Print or Reset button that is not meant for paper would be left as a picture of a button. */
function isDrawn(widget: PDFDict, form: PDFDict | undefined): boolean {
  const isPushButton = hasFieldFlag(getLineage(widget, form), 'pushButton');
  return isWidgetShown(widget) && (!isPushButton || hasWidgetFlag(widget, 'print'));
}

/** An appearance may omit its subtype and rely on the form's fonts, but an XObject may not. */
function completeAppearance({ dict }: PDFStream, form: PDFDict | undefined): void {
  dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const resources = getDict(dict, 'Resources') ?? dict.context.obj({});
  const formFonts = getDict(form, 'DR')?.get(PDFName.Font);
  if (formFonts && !resources.has(PDFName.Font)) resources.set(PDFName.Font, formFonts);
  if (!getDict(dict, 'Resources')) dict.set(PDFName.Resources, resources);
}

/** Registers a form, in the page's frame, that draws its widgets. It is undefined if none shows. */
export function registerWidgetLayer(
  { catalog, context }: PdfDocument,
  page: PdfPage,
): PDFRef | undefined {
  const form = getDict(catalog, 'AcroForm');
  const forms: Record<string, PDFObject> = {};
  const layers: Record<string, PDFObject> = {};
  const operators: string[] = [];
  for (const [index, { dict }] of listAnnotations([page]).entries()) {
    const entry = isWidget(dict) && isDrawn(dict, form) && findShownAppearance(dict);
    if (!entry) continue;
    const appearance = context.lookup(entry, PDFStream);
    const placement = getAppearancePlacement(dict, appearance);
    if (!placement) continue;
    completeAppearance(appearance, form);
    const name = `Field${index}`;
    forms[name] = entry;
    const drawing = `q ${formatTransform(placement)} /${name} Do Q`;
    const layer = dict.get(PDFName.of('OC'));
    if (layer) layers[name] = layer;
    operators.push(layer ? `/OC /${name} BDC ${drawing} EMC` : drawing);
  }
  if (operators.length === 0) return undefined;

  const frame = getPageFrame(page);
  const content = [formatTransform(invertMatrix(frame.matrix)), ...operators].join('\n');
  const resources = { XObject: forms, Properties: layers };
  return registerDrawing(context, { operators: content, resources }, frame);
}

/** Removes every field with its tags. The writer needs the result to follow no other link to one. */
export function removeForm(document: PdfDocument): WriteOptions {
  const { catalog, pages } = document;
  const index = indexDocument(document);
  if (index.fields.length === 0) return {};
  const selection = createPageSelection(index, [...pages.keys()]);
  const { editor } = selection;
  for (const { entry } of index.fields) editor.omitObject(entry);
  for (const { dict } of pages) editor.removeOmittedElements(dict, 'Annots');
  const structureTree = readStructureTree(document);
  if (structureTree) pruneStructureTree(selection, structureTree);
  editor.deleteEntries(catalog, 'AcroForm', 'Perms', 'DSS');
  return { replacements: editor.replacements };
}
