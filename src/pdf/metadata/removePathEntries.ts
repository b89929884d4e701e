import { PDFName, type PDFDict } from 'pdf-lib/cjs';

import { buildLookupTree, NAME_TREE, readLookupTree } from '../catalog/lookupTrees';
import { createTextString, decodeTextString, getBinaryString } from '../catalog/textStrings';
import { getDict, isString } from '../core/pdfObjects';
import { removeLocalPaths, shortenHomePaths, shortenLocalPaths } from './localPaths';

const FILE_KEYS = ['F', 'UF', 'DOS', 'Mac', 'Unix', 'Desc', 'URI'];
const LABEL_KEYS = ['Name', 'NM', 'Title', 'TU'];
/** For the texts that both a tag and marked content can have. */
export const TAG_CLEANERS_BY_KEY = new Map([
  // Word and PowerPoint describe a picture by the path that it was inserted from.
  [PDFName.of('Alt'), removeLocalPaths],
  [PDFName.of('ActualText'), shortenHomePaths],
]);
const CLEANERS_BY_KEY = new Map([
  ...TAG_CLEANERS_BY_KEY,
  ...FILE_KEYS.map((key) => [PDFName.of(key), shortenLocalPaths] as const),
  ...LABEL_KEYS.map((key) => [PDFName.of(key), shortenHomePaths] as const),
]);
const FILE_TREE_KEYS = ['EmbeddedFiles', 'XFAImages'];

/** Removes the paths on the author's computer from the hidden texts of `dict`. */
export function removePathEntries(dict: PDFDict): void {
  dict.forEach((entry, key) => {
    const cleanText = CLEANERS_BY_KEY.get(key);
    const value = cleanText && dict.context.lookup(entry);
    if (!cleanText || !isString(value)) return;
    const text = decodeTextString(value)!;
    const cleanedText = cleanText(text);
    if (cleanedText === text) return;
    if (cleanedText.trim()) dict.set(key, createTextString(cleanedText));
    else dict.delete(key);
  });
}

/** Attached files and the pictures of an XFA form can be listed under their paths. */
export function removePathKeys(catalog: PDFDict): void {
  const names = getDict(catalog, 'Names');
  for (const treeKey of FILE_TREE_KEYS) {
    const entries = readLookupTree(NAME_TREE, getDict(names, treeKey));
    const usedNames = new Set(entries.map(({ key }) => decodeTextString(key)));
    const renamedEntries = entries.map((entry) => {
      const path = decodeTextString(entry.key)!;
      let name = shortenLocalPaths(path);
      if (name === path) return entry;
      while (usedNames.has(name)) name = `_${name}`;
      usedNames.add(name);
      const key = createTextString(name);
      return { ...entry, key, sortKey: getBinaryString(key)! };
    });
    if (renamedEntries.every((entry, index) => entry === entries[index])) continue;
    names?.set(PDFName.of(treeKey), buildLookupTree(NAME_TREE, renamedEntries, catalog.context));
  }
}
