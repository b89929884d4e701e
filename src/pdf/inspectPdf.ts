import { PDFArray, PDFContext, PDFDict, PDFName, PDFNumber, type PDFObject } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../utils/TimeSlicer';
import { loadDocument } from './core/openPdf';
import type { ObjectLoader } from './core/parse/ObjectLoader';
import { readPdfFile } from './core/readPdfFile';
import { PdfError } from './PdfError';
import type { PdfInput } from './toolContext';

export type PdfInspection =
  | { lock: 'needsPassword' }
  | {
      lock: 'none' | 'opensWithoutPassword' | 'openedWithPassword';
      pageCount: number;
      isSigned: boolean;
      /** For `PdfInput`. Undefined if the file is not encrypted. */
      encryptionKey?: Uint8Array;
    };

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

/** True if /Count says that each kid of `node` is one page, and the first and the last kid are. */
async function hasOnlyPages(
  loader: ObjectLoader,
  node: PDFDict,
  kids: readonly PDFObject[],
): Promise<boolean> {
  const count = await loader.loadObject(node.get(PDFName.of('Count')));
  if (!(count instanceof PDFNumber) || count.asNumber() !== kids.length) return false;
  for (const value of [kids[0], kids[kids.length - 1]]) {
    const kid = await loader.loadObject(value);
    if (!(kid instanceof PDFDict) || kid.has(PDFName.of('Kids'))) return false;
  }
  return true;
}

/** Loads few of the pages themselves, because each of them can cost a read. */
async function countPages(loader: ObjectLoader, catalog: PDFDict | undefined): Promise<number> {
  const visitedNodes = new Set<PDFDict>();
  const stack = [catalog?.get(PDFName.of('Pages'))];
  let pageCount = 0;
  while (stack.length > 0) {
    const node = await loader.loadObject(stack.pop());
    if (!(node instanceof PDFDict) || visitedNodes.has(node)) throw new PdfError('damagedPages');
    const kids = await loadElements(loader, node, 'Kids');
    if (!kids) {
      pageCount++;
      continue;
    }
    visitedNodes.add(node);
    if (await hasOnlyPages(loader, node, kids)) pageCount += kids.length;
    else kids.forEach((kid) => stack.push(kid));
  }
  if (pageCount === 0) throw new PdfError('unreadable', { reason: 'no pages' });
  return pageCount;
}

/** Looks for a certification or usage-rights signature, and for a signed field. */
async function hasSignature(loader: ObjectLoader, catalog: PDFDict | undefined): Promise<boolean> {
  if ((await loadDict(loader, catalog, 'Perms'))?.keys().length) return true;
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

/**
 * Reads what a screen needs to know before a job, loading only a few objects of an intact file.
 * Rejects with `incorrectPassword` if `input.password` is given and wrong.
 */
export async function inspectPdf(input: PdfInput, slicer: TimeSlicer): Promise<PdfInspection> {
  try {
    return await readPdfFile(input, PDFContext.create(), slicer, async (file) => {
      const { loader, encryptionKey } = file;
      // A damaged file is checked in full, so that it is refused now and not at the end of the job.
      if (file.isXrefRebuilt) await loadDocument(file, { slicer, reportProgress: () => {} });
      const catalog = await loadDict(loader, loader.trailer, 'Root');
      const encryptedLock = input.password ? 'openedWithPassword' : 'opensWithoutPassword';
      return {
        lock: encryptionKey ? encryptedLock : 'none',
        pageCount: await countPages(loader, catalog),
        isSigned: await hasSignature(loader, catalog),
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
