import { PDFName, type PDFContext, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import { getDestinationName } from '../catalog/destinations';
import type { DictEntry, DocumentIndex } from '../catalog/documentIndex';
import { buildLookupTree, NAME_TREE, type TreeEntry } from '../catalog/lookupTrees';
import { createTextString } from '../catalog/textStrings';
import { getDict, getName } from '../core/pdfObjects';
import { NameRegistry, type NameScope } from './NameRegistry';

/** Returns `key`, a name or a string, as it is in the output. Any other object is unchanged. */
function renameKey(key: PDFObject, scope: NameScope): PDFObject {
  const name = getDestinationName(key);
  if (name === undefined) return key;
  const suffix = scope.claimName(name).slice(name.length);
  if (suffix === '') return key;
  return key instanceof PDFName
    ? PDFName.of(key.asString().slice(1) + suffix)
    : createTextString(name + suffix);
}

/** Lists the entries that may hold a key of the name tree `treeKey`. */
function listReferences(input: DocumentIndex, treeKey: string): DictEntry[] {
  if (treeKey === 'Dests') return input.destinationEntries;
  if (treeKey !== 'EmbeddedFiles') return [];
  return input.actions.flatMap(({ dict }) => {
    const target = getName(dict, 'S') === 'GoToE' && getDict(dict, 'T');
    return target ? { owner: target, key: PDFName.of('N') } : [];
  });
}

/**
 * Returns the input's entries of one name tree with their output keys, and updates the references
 * to them. An undefined name is claimed too, so that it does not resolve in another input.
 */
function renameTree(input: DocumentIndex, treeKey: string, scope: NameScope): TreeEntry<string>[] {
  const entries: TreeEntry<string>[] = [];
  for (const entry of input.nameTrees.get(treeKey) ?? []) {
    const key = renameKey(entry.key, scope);
    entries.push(
      key === entry.key ? entry : { ...entry, key, sortKey: NAME_TREE.getSortKey(key)! },
    );
  }
  for (const { owner, key } of listReferences(input, treeKey)) {
    const value = owner.lookup(key);
    const renamedValue = value && renameKey(value, scope);
    if (renamedValue && renamedValue !== value) owner.set(key, renamedValue);
  }
  return entries;
}

/** Joins named destinations, attachments, scripts and the other name trees into catalog entries. */
export function joinNames(
  inputs: readonly DocumentIndex[],
  context: PDFContext,
): { Names?: PDFDict; Dests?: PDFDict } {
  let names: PDFDict | undefined;
  let destinations: PDFDict | undefined;
  const treeKeys = new Set(['Dests', ...inputs.flatMap(({ nameTrees }) => [...nameTrees.keys()])]);
  for (const treeKey of treeKeys) {
    const registry = new NameRegistry();
    let entries: TreeEntry<string>[] = [];
    for (const input of inputs) {
      const scope = registry.createScope();
      entries = entries.concat(renameTree(input, treeKey, scope));
      if (treeKey !== 'Dests') continue;
      // Viewers look a destination up both in the name tree and in this older dictionary.
      for (const [key, value] of getDict(input.document.catalog, 'Dests')?.entries() ?? []) {
        destinations ??= context.obj({});
        destinations.set(renameKey(key, scope) as PDFName, value);
      }
    }
    if (entries.length === 0) continue;
    names ??= context.obj({});
    names.set(PDFName.of(treeKey), buildLookupTree(NAME_TREE, entries, context));
  }
  return { Names: names, Dests: destinations };
}
