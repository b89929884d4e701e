import { addHeaderFooter } from '../../src/pdf/tools/addHeaderFooter';
import { addPageNumbers } from '../../src/pdf/tools/addPageNumbers';
import { addWatermark } from '../../src/pdf/tools/addWatermark';
import { compressPdf } from '../../src/pdf/tools/compressPdf';
import { extractPage } from '../../src/pdf/extractPage';
import { MARK_INKS } from '../../src/pdf/fill/markInks';
import { fillAndSign } from '../../src/pdf/tools/fillAndSign';
import { mergePdfs } from '../../src/pdf/tools/mergePdfs';
import { removeMetadata } from '../../src/pdf/tools/removeMetadata';
import { removePages } from '../../src/pdf/tools/removePages';
import { reorderPages } from '../../src/pdf/tools/reorderPages';
import { rotatePages } from '../../src/pdf/tools/rotatePages';
import { splitPdf } from '../../src/pdf/tools/splitPdf';
import type { PdfInput, ToolContext } from '../../src/pdf/toolContext';
import { unlockPdf } from '../../src/pdf/tools/unlockPdf';

export interface PdfTool {
  name: string;
  run(input: PdfInput, context: ToolContext): Promise<unknown>;
  /** The input's page numbers that each output holds. */
  outputPages: number[][];
}

const ALL_PAGES = [[1, 2, 3]];
const TICK = {
  id: 'tick',
  kind: 'tick',
  ink: MARK_INKS.tick,
  color: 'black',
  pageIndex: 0,
  rect: { x: 0.5, y: 0.5, width: 0.02, height: 0.02 },
} as const;

/** Each tool that parses a PDF, with options for an input of three pages. */
export const PDF_TOOLS: readonly PdfTool[] = [
  {
    name: 'merge',
    run: (input, context) => mergePdfs([input, input], context),
    outputPages: [[1, 2, 3, 1, 2, 3]],
  },
  {
    name: 'split',
    run: (input, context) => splitPdf(input, { firstPartPageCount: 1 }, context),
    outputPages: [[1], [2, 3]],
  },
  {
    name: 'removePages',
    run: (input, context) => removePages(input, { pageIndexes: [0] }, context),
    outputPages: [[2, 3]],
  },
  {
    name: 'reorder',
    run: (input, context) => reorderPages(input, { pageIndexes: [2, 0, 1] }, context),
    outputPages: [[3, 1, 2]],
  },
  {
    name: 'extractPage',
    run: (input, context) => extractPage(input, { pageIndex: 0 }, context),
    outputPages: [[1]],
  },
  {
    name: 'rotate',
    run: (input, context) => rotatePages(input, { pageIndexes: [0], angle: 90 }, context),
    outputPages: ALL_PAGES,
  },
  {
    name: 'watermark',
    run: (input, context) =>
      addWatermark(input, { text: 'Draft', opacity: 0.3, size: 'medium' }, context),
    outputPages: ALL_PAGES,
  },
  {
    name: 'pageNumbers',
    run: (input, context) =>
      addPageNumbers(input, { format: 'n', startNumber: 1, lastNumber: 3 }, context),
    outputPages: ALL_PAGES,
  },
  {
    name: 'headerFooter',
    run: (input, context) => addHeaderFooter(input, { header: 'Top', footer: 'Bottom' }, context),
    outputPages: ALL_PAGES,
  },
  {
    name: 'compress',
    run: (input, context) => compressPdf(input, { quality: 'medium' }, context),
    outputPages: ALL_PAGES,
  },
  {
    name: 'removeMetadata',
    run: (input, context) => removeMetadata(input, {}, context),
    outputPages: ALL_PAGES,
  },
  {
    name: 'fillSign',
    run: (input, context) =>
      fillAndSign(input, { fieldChanges: [], items: [TICK], isFinal: true }, context),
    outputPages: ALL_PAGES,
  },
  { name: 'unlock', run: unlockPdf, outputPages: ALL_PAGES },
];
