import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  type PDFObject,
} from 'pdf-lib/cjs';

import { copyEntries } from '../catalog/copyEntries';
import { checkNestingDepth } from '../core/limits';
import { readPageTree } from '../core/pageTree';
import type { ObjectLoader } from '../core/parse/ObjectLoader';
import { createPdfDocument, type PdfDocument } from '../core/pdfDocument';
import { getName } from '../core/pdfObjects';
import type { PdfFile } from '../core/readPdfFile';
import { PdfError } from '../PdfError';

const COUNT = PDFName.of('Count');
const FORM = PDFName.of('AcroForm');
const KIDS = PDFName.of('Kids');
const PAGES = PDFName.of('Pages');
const CATALOG_KEYS = ['OCProperties', 'OutputIntents', 'Pages'];
const FORM_KEYS = ['DA', 'DR', 'NeedAppearances', 'Q'];
/** A link or a signature refers to a dictionary of these types, and that to the whole document. */
const BOUNDARY_TYPES = new Set<string | undefined>(['Catalog', 'Page', 'StructElem']);

async function loadTreeNode(loader: ObjectLoader, entry: PDFObject | undefined): Promise<PDFDict> {
  const node = await loader.loadObject(entry);
  if (!(node instanceof PDFDict)) throw new PdfError('damagedPages');
  return node;
}

async function loadPageCount(loader: ObjectLoader, node: PDFDict): Promise<number> {
  const count = node.has(KIDS) && (await loader.loadObject(node.get(COUNT)));
  return count instanceof PDFNumber ? count.asNumber() : 1;
}

/** Cuts the page tree down to the path to one page, and returns the nodes of that path. */
async function loadPagePath(
  loader: ObjectLoader,
  catalog: PDFDict,
  pageIndex: number,
): Promise<PDFDict[]> {
  const root = await loadTreeNode(loader, catalog.get(PAGES));
  const pageCount = await loadPageCount(loader, root);
  const path = [root];
  let skipCount = pageIndex;
  for (const node of path) {
    checkNestingDepth(path.length);
    const kids = await loader.loadObject(node.get(KIDS));
    if (!(kids instanceof PDFArray)) return path;
    for (const entry of kids.asArray()) {
      const kid = await loadTreeNode(loader, entry);
      const kidPageCount = await loadPageCount(loader, kid);
      if (skipCount < kidPageCount) {
        node.set(KIDS, loader.context.obj([entry]));
        node.delete(COUNT);
        path.push(kid);
        break;
      }
      skipCount -= kidPageCount;
    }
  }
  throw new PdfError('pageOutOfRange', { page: pageIndex + 1, pageCount });
}

/** Loads what `roots` refer to, except other pages and other fields. */
async function loadReferencedObjects(
  loader: ObjectLoader,
  roots: readonly PDFDict[],
): Promise<void> {
  const entries = new Set<PDFObject>(roots);
  for (const entry of entries) {
    const object = entry instanceof PDFRef ? await loader.loadObject(entry) : entry;
    if (object instanceof PDFStream) entries.add(object.dict);
    if (object instanceof PDFArray) for (const element of object.asArray()) entries.add(element);
    if (!(object instanceof PDFDict)) continue;
    const isBoundary = BOUNDARY_TYPES.has(getName(object, 'Type')) && !roots.includes(object);
    if (isBoundary && entry instanceof PDFRef) loader.context.delete(entry);
    else for (const [key, value] of object.entries()) if (key !== KIDS) entries.add(value);
  }
}

/** Returns a document of one page of `file`, parsing only the objects that draw that page. */
export async function loadSinglePage(
  { loader, version }: PdfFile,
  pageIndex: number,
): Promise<PdfDocument> {
  const document = createPdfDocument(loader.context);
  const inputCatalog = await loadTreeNode(loader, loader.trailer.get(PDFName.of('Root')));
  const catalog = copyEntries(inputCatalog, document.catalog, CATALOG_KEYS);
  const form = await loader.loadObject(inputCatalog.get(FORM));
  if (form instanceof PDFDict) {
    catalog.set(FORM, copyEntries(form, loader.context.obj({ Fields: [] }), FORM_KEYS));
  }
  const path = await loadPagePath(loader, catalog, pageIndex);
  await loadReferencedObjects(loader, [catalog, ...path]);
  return { ...document, version, pages: readPageTree(catalog) };
}
