import { PDFName, type PDFDict } from 'pdf-lib/cjs';

import { getDestinationName } from '../catalog/destinations';
import type { DictEntry } from '../catalog/documentIndex';
import type { TreeNode } from '../catalog/flattenTree';
import { getName, getNumber, getOneOrMany } from '../core/pdfObjects';
import type { PageSelection } from './pageSelection';
import { isRemovedDestination } from './pruneNames';

const ACTION = PDFName.of('A');
const ACTION_DESTINATION = PDFName.of('D');
const DESTINATION = PDFName.of('Dest');
/** In a form action, this flag makes Fields a list of exclusions. */
const EXCLUDE_FLAG = 1;

/** For each type of action, the entry that lists the objects it acts on. */
const OPERAND_KEY_BY_ACTION_TYPE = new Map<string | undefined, string>([
  ['GoTo3DView', 'TA'],
  ['Hide', 'T'],
  ['Movie', 'Annotation'],
  ['Rendition', 'AN'],
  ['ResetForm', 'Fields'],
  ['RichMediaExecute', 'TA'],
  ['SubmitForm', 'Fields'],
  ['Thread', 'D'],
]);

/** Whether a link or a bookmark does anything. */
export function hasTarget(dict: PDFDict): boolean {
  return dict.has(ACTION) || dict.has(DESTINATION);
}

/** Removes the omitted operands of `action`. Returns true if that leaves nothing to act on. */
function pruneOperands({ editor }: PageSelection, action: PDFDict): boolean {
  const key = OPERAND_KEY_BY_ACTION_TYPE.get(getName(action, 'S'));
  if (!key) return false;
  const operands = getOneOrMany(action, key);
  editor.removeOmittedElements(action, key);
  const isExclusion = ((getNumber(action, 'Flags') ?? 0) & EXCLUDE_FLAG) !== 0;
  return !isExclusion && operands.length > 0 && operands.every((entry) => editor.isOmitted(entry));
}

/** An action with successors becomes one that hides nothing, so that the successors still run. */
function removeAction({ context, editor }: PageSelection, { entry, dict }: TreeNode): void {
  if (getOneOrMany(dict, 'Next').length === 0) {
    editor.omitObject(entry);
    return;
  }
  editor.setEntry(dict, 'S', PDFName.of('Hide'));
  editor.setEntry(dict, 'T', context.obj([]));
}

/**
 * Removes the destinations and actions that lead to removed pages or to omitted objects. Returns
 * the dictionaries that lost one.
 */
export function pruneActions(
  selection: PageSelection,
  removedDestinationNames: ReadonlySet<string>,
): Set<PDFDict> {
  const { editor, index } = selection;
  const prunedOwners = new Set<PDFDict>();
  const prunedGoToActions = new Set<PDFDict>();

  function deleteTarget({ owner, key }: DictEntry): void {
    editor.deleteEntries(owner, key);
    prunedOwners.add(owner);
    // A link stays, as its border is part of the page, but its description is about the target.
    if (getName(owner, 'Subtype') === 'Link' && !hasTarget(owner)) {
      editor.deleteEntries(owner, 'Contents');
    }
  }

  for (const entry of index.destinationEntries) {
    const destination = entry.owner.lookup(entry.key);
    const name = getDestinationName(destination);
    const isRemoved =
      name === undefined
        ? isRemovedDestination(selection, destination)
        : removedDestinationNames.has(name);
    if (!isRemoved) continue;
    deleteTarget(entry);
    if (entry.key === ACTION_DESTINATION) prunedGoToActions.add(entry.owner);
  }
  // In reverse order, the successors of an action are pruned before the action is.
  for (const action of index.actions.toReversed()) {
    editor.removeOmittedElements(action.dict, 'Next');
    const hasNoEffect = prunedGoToActions.has(action.dict) || pruneOperands(selection, action.dict);
    if (hasNoEffect) removeAction(selection, action);
  }
  for (const entry of index.actionEntries) {
    if (editor.isOmitted(entry.owner.get(entry.key))) deleteTarget(entry);
  }
  return prunedOwners;
}
