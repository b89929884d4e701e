import { PDFDict, PDFName, type PDFRef } from 'pdf-lib/cjs';

import type { PdfDocument } from '../core/pdfDocument';

function getOrCreateDict(parent: PDFDict, key: PDFName): PDFDict {
  const value = parent.lookup(key);
  if (value instanceof PDFDict) return value;
  const dict = PDFDict.withContext(parent.context);
  parent.set(key, dict);
  return dict;
}

/**
 * Adds `ref` to the resources of every page under a name that none of them uses, and resolves with
 * that name. A dictionary that pages share is extended once instead of being copied.
 */
export function addPageResource(
  { pages }: PdfDocument,
  category: 'Font' | 'XObject',
  ref: PDFRef,
): string {
  const categoryKey = PDFName.of(category);
  const dicts: PDFDict[] = [];
  for (const page of pages) {
    dicts.push(getOrCreateDict(getOrCreateDict(page.dict, PDFName.Resources), categoryKey));
  }

  for (let suffix = 1; ; suffix++) {
    const name = `Stamp${suffix}`;
    const key = PDFName.of(name);
    if (dicts.some((dict) => dict.has(key))) continue;
    for (const dict of dicts) dict.set(key, ref);
    return name;
  }
}
