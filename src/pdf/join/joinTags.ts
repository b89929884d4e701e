import {
  PDFBool,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFString,
  type PDFContext,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib/cjs';

import {
  buildLookupTree,
  NAME_TREE,
  NUMBER_TREE,
  readLookupTree,
  type TreeEntry,
} from '../catalog/lookupTrees';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getOneOrMany } from '../core/pdfObjects';
import { visitDicts } from '../core/visitDicts';
import { concatArrays } from './concatArrays';
import { NameRegistry } from './NameRegistry';
import { createElementId, renameTags } from './renameTags';

const STRUCTURE_TREE_ROOT = PDFName.of('StructTreeRoot');
const PARENT_TREE_KEYS = [PDFName.of('StructParent'), PDFName.of('StructParents')];
const PARENT = PDFName.of('P');
const LANGUAGE = PDFName.of('Lang');

/** Maps each role to the end of its chain, so that it does not depend on another input's roles. */
function readRoles(root: PDFDict): [PDFName, PDFObject][] {
  const roleMap = getDict(root, 'RoleMap');
  return (roleMap?.keys() ?? []).map((name) => {
    const chain = new Set([name]);
    for (const role of chain) {
      const nextRole = roleMap?.lookup(role);
      if (nextRole instanceof PDFName) chain.add(nextRole);
    }
    return [name, [...chain].at(-1)!];
  });
}

/** Adds `definitions` to `output`. Returns new names for those that it defines differently. */
function addDefinitions(
  output: PDFDict,
  definitions: readonly [PDFName, PDFObject][],
  suffix: string,
): Map<PDFObject | undefined, PDFName> {
  const ownNames = new Set(definitions.map(([name]) => name));
  const newNames = new Map<PDFObject | undefined, PDFName>();
  for (const [name, value] of definitions) {
    if (String(output.lookup(name)) === String(output.context.lookup(value))) continue;
    let newName = name;
    while (output.has(newName) || (newName !== name && ownNames.has(newName))) {
      newName = PDFName.of(newName.asString().slice(1) + suffix);
    }
    output.set(newName, value);
    if (newName !== name) newNames.set(name, newName);
  }
  return newNames;
}

/** Collects the structure trees of the inputs, in order, under one element, as PDF/UA requires. */
class TagJoiner {
  private readonly context: PDFContext;
  private readonly elementRef: PDFRef;
  private readonly language: PDFObject | undefined;
  private readonly roleMap: PDFDict;
  private readonly classMap: PDFDict;
  private readonly inputRoots: PDFDict[] = [];
  private readonly parentTree: TreeEntry<number>[] = [];
  private readonly idTree: TreeEntry<string>[] = [];
  private readonly idRegistry = new NameRegistry();

  /** `language` is that of the output's catalog. */
  constructor(context: PDFContext, language: PDFObject | undefined) {
    this.context = context;
    this.elementRef = context.nextRef();
    this.language = language;
    this.roleMap = context.obj({});
    this.classMap = context.obj({});
  }

  addDocument({ catalog }: PdfDocument): void {
    const root = getDict(catalog, 'StructTreeRoot');
    catalog.delete(STRUCTURE_TREE_ROOT);
    this.addParentTree(catalog, root);
    if (!root) return;
    this.inputRoots.push(root);
    this.addNames(root);
    this.adoptElements(catalog, root);
  }

  buildRoot(): PDFRef {
    const { context, inputRoots, parentTree, idTree } = this;
    const rootRef = context.nextRef();
    const children = inputRoots.flatMap((inputRoot) => getOneOrMany(inputRoot, 'K'));
    context.assign(
      this.elementRef,
      context.obj({ Type: 'StructElem', S: 'Document', P: rootRef, K: children }),
    );
    const root = context.obj({
      Type: 'StructTreeRoot',
      K: this.elementRef,
      ParentTree: buildLookupTree(NUMBER_TREE, parentTree, context),
      ParentTreeNextKey: parentTree.length,
      IDTree: idTree.length > 0 ? buildLookupTree(NAME_TREE, idTree, context) : undefined,
      RoleMap: this.roleMap,
      ClassMap: this.classMap,
      AF: concatArrays(inputRoots, 'AF'),
      Namespaces: concatArrays(inputRoots, 'Namespaces'),
      PronunciationLexicon: concatArrays(inputRoots, 'PronunciationLexicon'),
    });
    context.assign(rootRef, root);
    return rootRef;
  }

  /**
   * Renumbers the keys by which pages, annotations and XObjects find their tags. A key that the
   * input's own tree lacks is deleted, or it would find the tags of another input.
   */
  private addParentTree(catalog: PDFDict, root: PDFDict | undefined): void {
    const newKeys = new Map<number, PDFNumber>();
    for (const { sortKey, value } of readLookupTree(NUMBER_TREE, getDict(root, 'ParentTree'))) {
      const key = PDFNumber.of(this.parentTree.length);
      newKeys.set(sortKey, key);
      this.parentTree.push({ key, sortKey: key.asNumber(), value });
    }
    const owners = new Set<PDFDict>();
    visitDicts(this.context, [catalog], (dict) => {
      if (PARENT_TREE_KEYS.some((name) => dict.has(name))) owners.add(dict);
    });
    for (const owner of owners) {
      for (const name of PARENT_TREE_KEYS) {
        const key = owner.lookup(name);
        const newKey = key instanceof PDFNumber && newKeys.get(key.asNumber());
        if (newKey) owner.set(name, newKey);
        else owner.delete(name);
      }
    }
  }

  private addNames(root: PDFDict): void {
    const scope = this.idRegistry.createScope();
    for (const entry of readLookupTree(NAME_TREE, getDict(root, 'IDTree'))) {
      const sortKey = scope.claimName(entry.sortKey);
      this.idTree.push({ ...entry, key: createElementId(sortKey), sortKey });
    }
    const suffix = `_${this.inputRoots.length}`;
    renameTags(root, {
      roles: addDefinitions(this.roleMap, readRoles(root), suffix),
      classes: addDefinitions(this.classMap, getDict(root, 'ClassMap')?.entries() ?? [], suffix),
      ids: scope.changedNames,
    });
  }

  /** The top-level elements take over their catalog's language. An empty one means unknown. */
  private adoptElements(catalog: PDFDict, root: PDFDict): void {
    const language = catalog.lookup(LANGUAGE);
    const hasOwnLanguage = String(language) !== String(this.language);
    for (const entry of getOneOrMany(root, 'K')) {
      const element = this.context.lookup(entry);
      if (!(element instanceof PDFDict)) continue;
      element.set(PARENT, this.elementRef);
      if (hasOwnLanguage && !element.has(LANGUAGE))
        element.set(LANGUAGE, language ?? PDFString.of(''));
    }
  }
}

function hasMarkFlag({ catalog }: PdfDocument, flag: string): boolean {
  return getDict(catalog, 'MarkInfo')?.lookup(PDFName.of(flag)) === PDFBool.True;
}

/** Joins the accessibility tags of `documents` into catalog entries. */
export function joinTags(
  documents: readonly PdfDocument[],
  context: PDFContext,
): { StructTreeRoot?: PDFRef; MarkInfo?: PDFDict } {
  if (!documents.some(({ catalog }) => getDict(catalog, 'StructTreeRoot'))) return {};
  const joiner = new TagJoiner(context, documents[0]?.catalog.lookup(LANGUAGE));
  for (const document of documents) joiner.addDocument(document);
  const flags = {
    Marked: documents.some((document) => hasMarkFlag(document, 'Marked')),
    // Tells readers that the tags may not cover all content.
    Suspects: documents.some(
      (document) => !hasMarkFlag(document, 'Marked') || hasMarkFlag(document, 'Suspects'),
    ),
    UserProperties: documents.some((document) => hasMarkFlag(document, 'UserProperties')),
  };
  const markInfo = context.obj(
    Object.fromEntries(Object.entries(flags).filter(([, isSet]) => isSet)),
  );
  return { StructTreeRoot: joiner.buildRoot(), MarkInfo: markInfo };
}
