import { PDFDict, PDFName } from 'pdf-lib/cjs';

import type { TreeNode } from '../catalog/flattenTree';
import { collectWidgetFields, isWidget } from '../catalog/formFields';
import { getArray, getDict, getElements, getName, getOneOrMany } from '../core/pdfObjects';
import {
  combineCoverage,
  getPageCoverage,
  type Coverage,
  type PageSelection,
} from './pageSelection';
import { pruneTree } from './pruneTree';

const VALUE = PDFName.of('V');
const WIDGET_PAGE = PDFName.of('P');

function listStateNames(widget: PDFDict): PDFName[] {
  return getDict(getDict(widget, 'AP'), 'N')?.keys() ?? [];
}

/** Removes the export values of a button group's removed widgets, and a value that selects one. */
function pruneButtonGroup({ context, editor }: PageSelection, field: PDFDict): void {
  const kids = getOneOrMany(field, 'Kids');
  const keptStates = kids
    .filter((kid) => !editor.isOmitted(kid))
    .map((kid) => context.lookup(kid))
    .flatMap((kid) => (kid instanceof PDFDict ? listStateNames(kid) : []));
  if (keptStates.length === 0) return;

  for (const key of ['V', 'DV']) {
    const state = getName(field, key);
    if (state && !keptStates.includes(PDFName.of(state)))
      editor.setEntry(field, key, PDFName.of('Off'));
  }
  const exportValues = getElements(getArray(field, 'Opt'));
  if (exportValues.length > 0) {
    const keptValues = exportValues.filter((_value, index) => !editor.isOmitted(kids[index]));
    editor.setEntry(field, 'Opt', context.obj(keptValues));
  }
}

/** The catalog also reaches a signature, through Perms, and its certificates, through DSS. */
function omitSignature({ catalog, editor }: PageSelection, field: PDFDict): void {
  const value = field.get(VALUE);
  if (!value || !getArray(getDict(field, 'V'), 'ByteRange')) return;
  editor.omitObject(value);
  editor.deleteEntries(catalog, 'DSS');
}

/** Omits the fields that have no widget on a kept page. Fields that never had a widget stay. */
export function pruneForm(selection: PageSelection): void {
  const { editor, index } = selection;
  const keptFields = collectWidgetFields(selection.keptAnnotations);
  const removedFields = collectWidgetFields(selection.removedAnnotations);

  function getCoverage({ entry, dict }: TreeNode, kidsCoverage: Coverage): Coverage {
    if (keptFields.has(entry)) return combineCoverage('kept', kidsCoverage);
    if (removedFields.has(entry)) return combineCoverage('removed', kidsCoverage);
    if (!isWidget(dict)) return kidsCoverage;
    // No page lists this widget. Some editors leave such copies, with the values of the originals.
    const isOnKeptPage = getPageCoverage(selection, dict.get(WIDGET_PAGE)) === 'kept';
    return combineCoverage(isOnKeptPage ? 'kept' : 'removed', kidsCoverage);
  }

  const mixedFields = pruneTree(
    selection,
    index.fields,
    ({ dict }) => dict.get(PDFName.Parent),
    getCoverage,
  );
  for (const { dict } of mixedFields) {
    pruneButtonGroup(selection, dict);
    editor.removeOmittedElements(dict, 'Kids');
  }
  for (const { entry, dict } of index.fields) {
    if (editor.isOmitted(entry)) omitSignature(selection, dict);
  }
  editor.removeOmittedElements(index.form, 'Fields');
  editor.removeOmittedElements(index.form, 'CO');
}
