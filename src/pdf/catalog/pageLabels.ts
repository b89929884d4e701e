import { PDFDict, PDFNumber, type PDFContext, type PDFRef } from 'pdf-lib/cjs';

import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getNumber } from '../core/pdfObjects';
import { copyEntries } from './copyEntries';
import { buildLookupTree, NUMBER_TREE, readLookupTree, type TreeEntry } from './lookupTrees';

export interface PageLabel {
  /** Holds the numbering style and the prefix. */
  range: PDFDict;
  number: number;
}

/** Returns one element for each page; it is undefined where the page has no label. */
export function readPageLabels({
  catalog,
  context,
  pages,
}: PdfDocument): (PageLabel | undefined)[] {
  const entries = readLookupTree(NUMBER_TREE, getDict(catalog, 'PageLabels'));
  const rangeByPageIndex = new Map(entries.map(({ sortKey, value }) => [sortKey, value]));
  let label: PageLabel | undefined;
  return pages.map((_page, pageIndex) => {
    const range = context.lookup(rangeByPageIndex.get(pageIndex));
    if (range instanceof PDFDict) label = { range, number: getNumber(range, 'St') ?? 1 };
    else if (label) label = { range: label.range, number: label.number + 1 };
    return label;
  });
}

/**
 * Builds the number tree for `labels`, or returns undefined if no page has a label. A page without
 * a label is numbered by its position, as viewers do.
 */
export function buildPageLabels(
  labels: readonly (PageLabel | undefined)[],
  context: PDFContext,
): PDFRef | undefined {
  if (labels.every((label) => !label)) return undefined;
  const decimalRange = context.obj({ S: 'D' });
  const entries: TreeEntry<number>[] = [];
  let previous: PageLabel | undefined;
  for (const [pageIndex, sourceLabel] of labels.entries()) {
    const label = sourceLabel ?? { range: decimalRange, number: pageIndex + 1 };
    if (label.range !== previous?.range || label.number !== previous.number + 1) {
      const value = copyEntries(label.range, context.obj({ St: label.number }), ['S', 'P']);
      entries.push({ key: PDFNumber.of(pageIndex), sortKey: pageIndex, value });
    }
    previous = label;
  }
  return buildLookupTree(NUMBER_TREE, entries, context);
}
