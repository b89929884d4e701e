import { PDFName, PDFStream, type PDFContext, type PDFObject, type PDFRef } from 'pdf-lib/cjs';

import { decodeLatin1 } from '../../utils/latin1';
import { createProgressCounter, type ProgressContext } from '../../utils/progress';
import { formatTransform, registerContent } from '../contentStream';
import { readStreamBytes } from '../core/InputStream';
import type { PdfDocument } from '../core/pdfDocument';
import { getNumber, getOneOrMany } from '../core/pdfObjects';
import { getPageFrame } from '../getPageFrame';
import type { Size } from '../pageSizes';

export interface StampTarget {
  pageIndex: number;
  /** The visible, upright page. Stamps are drawn in its coordinates. */
  frame: Size;
  /** The operators of the stamps that earlier runs put on this page. */
  earlierStamps: string;
}

// A page's content may leave a transformation or a clip in force, with or without balanced q and Q
// operators. Counting those would mean inflating every page. Instead the initial state is saved
// many times, and the page's streams become: OPEN, its own content, RESTORE, the stamps, CLOSE.
// This leaves the content 8 of the 28 nesting levels that the standard recommends.
const MAX_UNCLOSED_SAVES = 15;
const MAX_EXCESS_RESTORES = 4;
const OPEN_CONTENT = 'q\n'.repeat(1 + MAX_UNCLOSED_SAVES + MAX_EXCESS_RESTORES);
// The leading line feed ends a comment or token at the very end of the page's content.
const RESTORE_CONTENT = `\n${'Q\n'.repeat(1 + MAX_UNCLOSED_SAVES)}`;
const CLOSE_CONTENT = 'Q\n'.repeat(MAX_EXCESS_RESTORES);

const MAX_STAMP_STREAM_BYTES = 1024;
const MIN_STAMPED_STREAM_COUNT = 4;

type ReadShortStream = (value: PDFObject) => Promise<string | undefined>;

/** The reader resolves with `undefined` for a stream that is too long to be part of a stamp. */
function createShortStreamReader(context: PDFContext): ReadShortStream {
  const textsByValue = new Map<PDFObject, string>();
  return async (value) => {
    const stream = context.lookup(value, PDFStream);
    if ((getNumber(stream.dict, 'Length') ?? Infinity) > MAX_STAMP_STREAM_BYTES) return undefined;
    const text = textsByValue.get(value) ?? decodeLatin1(await readStreamBytes(stream));
    textsByValue.set(value, text);
    return text;
  };
}

/** Resolves with an empty string unless `contents` has the layout that `stampPages` writes. */
async function readEarlierStamps(
  contents: readonly PDFObject[],
  readShortStream: ReadShortStream,
): Promise<string> {
  if (contents.length < MIN_STAMPED_STREAM_COUNT) return '';
  if ((await readShortStream(contents[0]!)) !== OPEN_CONTENT) return '';
  if ((await readShortStream(contents.at(-1)!)) !== CLOSE_CONTENT) return '';
  let stamps = '';
  for (const value of contents.slice(1, -1).reverse()) {
    const text = await readShortStream(value);
    if (text === RESTORE_CONTENT) return stamps;
    if (text === undefined) break;
    stamps += text;
  }
  return '';
}

/** Draws the operators from `drawStamp` over each page. Equal stamps share one stream. */
export async function stampPages(
  { context, pages }: PdfDocument,
  drawStamp: (target: StampTarget) => string,
  { reportProgress }: ProgressContext,
): Promise<void> {
  const readShortStream = createShortStreamReader(context);
  const openRef = registerContent(context, OPEN_CONTENT);
  const restoreRef = registerContent(context, RESTORE_CONTENT);
  const closeRef = registerContent(context, CLOSE_CONTENT);
  const refsByStamp = new Map<string, PDFRef>();
  const advanceProgress = createProgressCounter(pages.length, reportProgress);

  for (let pageIndex = 0; pageIndex < pages.length; pageIndex++) {
    const page = pages[pageIndex]!;
    const contents = getOneOrMany(page.dict, 'Contents').filter(
      (value) => context.lookup(value) instanceof PDFStream,
    );
    const earlierStamps = await readEarlierStamps(contents, readShortStream);

    const frame = getPageFrame(page);
    const operators = drawStamp({ pageIndex, frame, earlierStamps });
    const stamp = `q ${formatTransform(frame.matrix)} ${operators} Q\n`;
    const stampRef = refsByStamp.get(stamp) ?? registerContent(context, stamp);
    refsByStamp.set(stamp, stampRef);

    const beforeStamp = earlierStamps ? contents.slice(0, -1) : [openRef, ...contents, restoreRef];
    page.dict.set(PDFName.Contents, context.obj([...beforeStamp, stampRef, closeRef]));
    advanceProgress();
  }
}
