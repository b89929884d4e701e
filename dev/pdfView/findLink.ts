import { PDFArray, type PDFObject } from 'pdf-lib/cjs';

import { listAnnotations } from '../../src/pdf/catalog/annotations';
import { getDestinationName, getExplicitDestination } from '../../src/pdf/catalog/destinations';
import { NAME_TREE, readLookupTree } from '../../src/pdf/catalog/lookupTrees';
import { decodeTextString } from '../../src/pdf/catalog/textStrings';
import { openPdf } from '../../src/pdf/core/openPdf';
import type { PdfDocument } from '../../src/pdf/core/pdfDocument';
import { getDict, getName } from '../../src/pdf/core/pdfObjects';
import { intersectBoxes, readBox, transformBox } from '../../src/pdf/geometry';
import { getPageFrame } from '../../src/pdf/getPageFrame';
import type { PdfInput } from '../../src/pdf/toolContext';
import type { Point } from '../../src/utils/geometry';

/** Returns the address or the page number of the link at `point`, in fractions of the page. */
export type FindLink = (pageIndex: number, point: Point) => string | number | undefined;

function findPageNumber(
  { context, catalog, pages }: PdfDocument,
  destination: PDFObject | undefined,
): number | undefined {
  const name = getDestinationName(destination) ?? '';
  const definition =
    destination instanceof PDFArray
      ? destination
      : (getDict(catalog, 'Dests')?.get(context.obj(name)) ??
        readLookupTree(NAME_TREE, getDict(getDict(catalog, 'Names'), 'Dests')).find(
          ({ key }) => getDestinationName(key) === name,
        )?.value);
  const pageRef = getExplicitDestination(context, definition)?.get(0);
  return pages.findIndex(({ ref }) => ref === pageRef) + 1 || undefined;
}

export async function createLinkFinder(input: PdfInput): Promise<FindLink> {
  const pdf = await openPdf(input, { reportProgress: () => {} });
  return (pageIndex, { x, y }) => {
    const page = pdf.pages[pageIndex]!;
    const { width, height, matrix } = getPageFrame(page);
    const [left, bottom] = [x * width, (1 - y) * height];
    const tapBox = transformBox({ left, bottom, right: left + 1, top: bottom + 1 }, matrix);
    const link = listAnnotations([page]).find(({ dict }) => {
      const box = readBox(dict, 'Rect');
      return getName(dict, 'Subtype') === 'Link' && box && intersectBoxes(box, tapBox);
    })?.dict;
    if (!link) return undefined;
    const action = getDict(link, 'A');
    const destination =
      link.lookup(pdf.context.obj('Dest')) ?? action?.lookup(pdf.context.obj('D'));
    return (
      decodeTextString(action?.lookup(pdf.context.obj('URI'))) ?? findPageNumber(pdf, destination)
    );
  };
}
