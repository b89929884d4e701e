import { PDFArray, PDFBool, PDFDict, PDFName, PDFNumber, type PDFObject } from 'pdf-lib/cjs';

import { LazyContext } from './core/LazyContext';
import { loadDocument } from './core/openPdf';
import type { ObjectLoader } from './core/parse/ObjectLoader';
import { readPdfFile } from './core/readPdfFile';
import { PdfError } from './PdfError';
import type { PdfInput } from './toolContext';

/** A kind of PDF whose only page asks for a reader that can show the real content. */
export type Placeholder = 'portfolio' | 'dynamicForm';

export type PdfInspection =
  | { lock: 'needsPassword' }
  | {
      lock: 'none' | 'opensWithoutPassword' | 'openedWithPassword';
      pageCount: number;
      isSigned: boolean;
      /** The only signature is the one with which a form's publisher enables it in Acrobat Reader. */
      hasOnlyUsageRights: boolean;
      /** Files are attached to the document as a whole. */
      hasAttachments: boolean;
      placeholder?: Placeholder;
      /** For `PdfInput`. Undefined if the file is not encrypted. */
      encryptionKey?: Uint8Array;
    };

// Once this many nodes have proved to hold the pages that they count, the others are trusted.
const SAMPLED_LEAF_NODE_COUNT = 2;

async function loadDict(
  loader: ObjectLoader,
  dict: PDFDict | undefined,
  key: string,
): Promise<PDFDict | undefined> {
  const value = await loader.loadObject(dict?.get(PDFName.of(key)));
  return value instanceof PDFDict ? value : undefined;
}

async function loadElements(
  loader: ObjectLoader,
  dict: PDFDict | undefined,
  key: string,
): Promise<PDFObject[] | undefined> {
  const value = await loader.loadObject(dict?.get(PDFName.of(key)));
  return value instanceof PDFArray ? value.asArray() : undefined;
}

async function loadCount(
  loader: ObjectLoader,
  node: PDFDict | undefined,
): Promise<number | undefined> {
  const value = await loader.loadObject(node?.get(PDFName.of('Count')));
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

async function areOuterKidsPages(
  loader: ObjectLoader,
  kids: readonly PDFObject[],
): Promise<boolean> {
  for (const value of [kids[0], kids[kids.length - 1]]) {
    const kid = await loader.loadObject(value);
    if (!(kid instanceof PDFDict) || kid.has(PDFName.of('Kids'))) return false;
  }
  return true;
}

/**
 * Loads few of the pages themselves, because each of them can cost a read. Resolves with undefined
 * if the page tree is irregular.
 */
async function countPages(loader: ObjectLoader): Promise<number | undefined> {
  const root = await loadDict(loader, await loadDict(loader, loader.trailer, 'Root'), 'Pages');
  const visitedNodes = new Set<PDFDict>();
  const stack: (PDFObject | undefined)[] = [root];
  let pageCount = 0;
  let leafNodeCount = 0;
  while (stack.length > 0) {
    const node = await loader.loadObject(stack.pop());
    if (!(node instanceof PDFDict) || visitedNodes.has(node)) return undefined;
    visitedNodes.add(node);
    const kids = await loadElements(loader, node, 'Kids');
    if (!kids) {
      pageCount++;
    } else if (
      (await loadCount(loader, node)) === kids.length &&
      (leafNodeCount >= SAMPLED_LEAF_NODE_COUNT || (await areOuterKidsPages(loader, kids)))
    ) {
      leafNodeCount++;
      pageCount += kids.length;
    } else {
      kids.forEach((kid) => stack.push(kid));
    }
  }
  return pageCount > 0 && pageCount === (await loadCount(loader, root)) ? pageCount : undefined;
}

async function hasSignedField(loader: ObjectLoader, catalog?: PDFDict): Promise<boolean> {
  const form = await loadDict(loader, catalog, 'AcroForm');
  const fields = new Set(await loadElements(loader, form, 'Fields'));
  for (const value of fields) {
    const field = await loader.loadObject(value);
    if (!(field instanceof PDFDict)) continue;
    if ((await loadDict(loader, field, 'V'))?.has(PDFName.of('ByteRange'))) return true;
    (await loadElements(loader, field, 'Kids'))?.forEach((kid) => fields.add(kid));
  }
  return false;
}

async function inspectSignatures(
  loader: ObjectLoader,
  catalog?: PDFDict,
): Promise<{ isSigned: boolean; hasOnlyUsageRights: boolean }> {
  const permissionKeys = (await loadDict(loader, catalog, 'Perms'))?.keys() ?? [];
  const hasSigner =
    permissionKeys.includes(PDFName.of('DocMDP')) || (await hasSignedField(loader, catalog));
  const isSigned = hasSigner || permissionKeys.length > 0;
  return { isSigned, hasOnlyUsageRights: isSigned && !hasSigner };
}

async function hasAttachments(loader: ObjectLoader, catalog?: PDFDict): Promise<boolean> {
  const names = await loadDict(loader, catalog, 'Names');
  return Boolean(names?.has(PDFName.of('EmbeddedFiles')) || catalog?.has(PDFName.of('AF')));
}

/** The content of a portfolio is its attachments, and that of a dynamic XFA form is XML. */
async function findPlaceholder(
  loader: ObjectLoader,
  catalog?: PDFDict,
): Promise<Placeholder | undefined> {
  const collection = await loadDict(loader, catalog, 'Collection');
  if (collection && (await hasAttachments(loader, catalog))) return 'portfolio';
  const hasXfa = (await loadDict(loader, catalog, 'AcroForm'))?.has(PDFName.of('XFA'));
  const needsRendering = await loader.loadObject(catalog?.get(PDFName.of('NeedsRendering')));
  return hasXfa && needsRendering === PDFBool.True ? 'dynamicForm' : undefined;
}

/**
 * Reads what a screen needs to know before a job, loading only a few objects of an intact file.
 * Rejects with `incorrectPassword` if `input.password` is given and wrong.
 */
export async function inspectPdf(input: PdfInput): Promise<PdfInspection> {
  try {
    return await readPdfFile(input, new LazyContext(), async (file) => {
      const { loader, encryptionKey } = file;
      // A damaged file is checked in full, so that it is refused now and not at the end of the job.
      const pageCount =
        (file.isXrefRebuilt ? undefined : await countPages(loader)) ??
        (await loadDocument(file, { reportProgress: () => {} })).pages.length;
      const catalog = await loadDict(loader, loader.trailer, 'Root');
      const encryptedLock = input.password ? 'openedWithPassword' : 'opensWithoutPassword';
      return {
        lock: encryptionKey ? encryptedLock : 'none',
        pageCount,
        ...(await inspectSignatures(loader, catalog)),
        hasAttachments: await hasAttachments(loader, catalog),
        placeholder: await findPlaceholder(loader, catalog),
        encryptionKey,
      };
    });
  } catch (error) {
    if (error instanceof PdfError && error.code === 'passwordRequired') {
      return { lock: 'needsPassword' };
    }
    throw error;
  }
}
