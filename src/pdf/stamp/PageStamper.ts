import { PDFName, PDFStream, type PDFObject, type PDFRef } from 'pdf-lib/cjs';

import { decodeLatin1 } from '../../utils/latin1';
import { decodeContentStreams, joinContentStreams } from '../content/decodeContent';
import { formatTransform, registerContent } from '../contentStream';
import { getPage } from '../core/pageTree';
import type { PdfDocument } from '../core/pdfDocument';
import { getOneOrMany } from '../core/pdfObjects';
import { locateError } from '../errorLocation';
import { transformBox, type Box } from '../geometry';
import { getPageFrame } from '../getPageFrame';
import type { Size } from '../pageSizes';
import { PdfError } from '../PdfError';
import { planIsolation, type Isolation } from './planIsolation';
import { stampOverAnnotations } from './stampOverAnnotations';

export interface StampTarget {
  pageIndex: number;
  /** The visible, upright page. Stamps are drawn in its coordinates. */
  frame: Size;
  /** The operators of the stamps that earlier runs put on this page. */
  earlierStamps: string;
}

export interface Stamp {
  operators: string;
  /** The areas in which the stamp has to show, even where an annotation covers the page. */
  boxes: readonly Box[];
}

const MAX_STAMP_STREAM_BYTES = 1024;
const EARLIER_STAMP_PATTERN = /^q [-\d. ]+ cm \/Artifact</;
// Content beyond the decoding limit is assumed to balance its saves and restores.
const UNREAD_CONTENT = { prefix: 'q\n', suffix: '\nQ\n', earlierStamps: '' };

/** Draws over the pages of a document. Equal stamps share one stream. */
export class PageStamper {
  private readonly document: PdfDocument;
  private readonly refsByContent = new Map<string, PDFRef>();

  constructor(document: PdfDocument) {
    this.document = document;
  }

  /** Rejects with a `PdfError` that names the page if its content is damaged. */
  async stampPage(pageIndex: number, drawStamp: (target: StampTarget) => Stamp): Promise<void> {
    const { document } = this;
    const page = getPage(document, pageIndex);
    const { prefix, suffix, earlierStamps } = await this.inspectContent(pageIndex);

    const frame = getPageFrame(page);
    const stamp = drawStamp({ pageIndex, frame, earlierStamps });
    const operators = `q ${formatTransform(frame.matrix)} ${stamp.operators} Q\n`;
    const contents = [
      ...(prefix ? [this.getContentRef(prefix)] : []),
      ...this.listContentStreams(pageIndex),
      this.getContentRef(suffix),
      this.getContentRef(operators),
    ];
    page.dict.set(PDFName.Contents, document.context.obj(contents));

    const boxes = stamp.boxes.map((box) => transformBox(box, frame.matrix));
    await stampOverAnnotations(document, page, { operators, boxes });
  }

  async inspectContent(pageIndex: number): Promise<Isolation & { earlierStamps: string }> {
    try {
      const entries = this.listContentStreams(pageIndex);
      const parts = await decodeContentStreams(this.document.context, entries);
      const earlierStamps = parts
        .filter((bytes, index) => index > 0 && bytes.length <= MAX_STAMP_STREAM_BYTES)
        .map((bytes) => decodeLatin1(bytes))
        .filter((text) => EARLIER_STAMP_PATTERN.test(text))
        .join('');
      return { ...planIsolation(joinContentStreams(parts)), earlierStamps };
    } catch (error) {
      if (error instanceof PdfError && error.code === 'streamTooLarge') return UNREAD_CONTENT;
      throw locateError(error, { pageNumber: pageIndex + 1 });
    }
  }

  private listContentStreams(pageIndex: number): PDFObject[] {
    const { dict } = getPage(this.document, pageIndex);
    return getOneOrMany(dict, 'Contents').filter(
      (entry) => dict.context.lookup(entry) instanceof PDFStream,
    );
  }

  private getContentRef(content: string): PDFRef {
    const ref = this.refsByContent.get(content) ?? registerContent(this.document.context, content);
    this.refsByContent.set(content, ref);
    return ref;
  }
}
