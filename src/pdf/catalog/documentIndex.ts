import { PDFDict, PDFName } from 'pdf-lib/cjs';

import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getName } from '../core/pdfObjects';
import { listAnnotations, type Annotation } from './annotations';
import { flattenTree, type TreeNode } from './flattenTree';
import { listFormFields } from './formFields';
import { NAME_TREE, readLookupTree, type TreeEntry } from './lookupTrees';
import { readOutline, type OutlineItem } from './outline';
import { readPageLabels, type PageLabel } from './pageLabels';

const TARGET_KEYS = ['A', 'Dest', 'OpenAction', 'PA'].map((key) => PDFName.of(key));
const DESTINATION = PDFName.of('D');

export interface DictEntry {
  owner: PDFDict;
  key: PDFName;
}

/** Flat lists of the structures that refer to pages or that are addressed by name. */
export interface DocumentIndex {
  document: PdfDocument;
  annotations: Annotation[];
  form: PDFDict | undefined;
  fields: TreeNode[];
  outline: OutlineItem[];
  pageLabels: (PageLabel | undefined)[];
  /** The trees of the catalog's Names dictionary, by key. */
  nameTrees: Map<string, TreeEntry<string>[]>;
  /** Every action; `parent` is the action whose Next entry lists it. */
  actions: TreeNode[];
  /** The entries that hold the first action of a sequence. */
  actionEntries: DictEntry[];
  /** The entries that hold an explicit or a named destination within this document. */
  destinationEntries: DictEntry[];
}

function readNameTrees(catalog: PDFDict): DocumentIndex['nameTrees'] {
  const names = getDict(catalog, 'Names');
  const nameTrees: DocumentIndex['nameTrees'] = new Map();
  for (const key of names?.keys().map((name) => name.decodeText()) ?? []) {
    nameTrees.set(key, readLookupTree(NAME_TREE, getDict(names, key)));
  }
  return nameTrees;
}

/** Entries are classified by value, because producers store either kind under either key. */
function listTargetEntries(
  owners: readonly { dict: PDFDict }[],
): Pick<DocumentIndex, 'actionEntries' | 'destinationEntries'> {
  const actionEntries: DictEntry[] = [];
  const destinationEntries: DictEntry[] = [];
  const visited = new Set<PDFDict>();

  function addEntries(owner: PDFDict, keys: readonly PDFName[]): void {
    if (visited.has(owner)) return;
    visited.add(owner);
    for (const key of keys) {
      if (!owner.has(key)) continue;
      const isAction = owner.lookup(key) instanceof PDFDict;
      (isAction ? actionEntries : destinationEntries).push({ owner, key });
    }
  }

  for (const { dict } of owners) {
    addEntries(dict, TARGET_KEYS);
    const additionalActions = getDict(dict, 'AA');
    if (additionalActions) addEntries(additionalActions, additionalActions.keys());
  }
  return { actionEntries, destinationEntries };
}

export function indexDocument(document: PdfDocument): DocumentIndex {
  const { catalog, context, pages } = document;
  const annotations = listAnnotations(pages);
  const fields = listFormFields(catalog, annotations);
  const outline = readOutline(catalog);
  const pageLabels = readPageLabels(document);
  const nameTrees = readNameTrees(catalog);

  const owners = [{ dict: catalog }, ...pages, ...annotations, ...fields, ...outline];
  const targetEntries = listTargetEntries(owners);
  const firstActions = [
    ...targetEntries.actionEntries.flatMap(({ owner, key }) => owner.get(key) ?? []),
    ...(nameTrees.get('JavaScript') ?? []).map(({ value }) => value),
  ];
  const actions = flattenTree(context, firstActions, 'Next');
  for (const { dict } of actions) {
    const isGoTo = (getName(dict, 'S') ?? 'GoTo') === 'GoTo';
    if (isGoTo) targetEntries.destinationEntries.push({ owner: dict, key: DESTINATION });
  }
  return {
    document,
    annotations,
    form: getDict(catalog, 'AcroForm'),
    fields,
    outline,
    pageLabels,
    nameTrees,
    actions,
    ...targetEntries,
  };
}
