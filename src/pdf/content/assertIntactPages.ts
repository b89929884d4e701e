import { Inflate } from 'pako';
import { PDFName, PDFStream, type PDFContext, type PDFObject } from 'pdf-lib/cjs';

import { decodeLatin1 } from '../../utils/latin1';
import { getStreamFilters } from '../core/decodeStream';
import { readStreamBytes } from '../core/InputStream';
import { getPage } from '../core/pageTree';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict } from '../core/pdfObjects';
import { locateError } from '../errorLocation';
import { PdfError } from '../PdfError';
import { getPageContent, getResource, getResourceContent, type Content } from '../select/resources';
import { ContentScanner } from './ContentScanner';
import { decodeContent } from './decodeContent';

const OPERATORS = new Set(
  `b B b* B* BDC BI BMC BT BX c cm CS cs d d0 d1 Do DP EI EMC ET EX f F f* G g gs h i ID j J K k l m
  M MP n q Q re RG rg ri s S SC sc SCN scn sh T* Tc Td TD Tf Tj TJ TL Tm Tr Ts Tw Tz v w W W* y ' "`.split(
    /\s+/,
  ),
);
// Some producers leave a few stray bytes after the last operator.
const MAX_BINARY_TOKEN_COUNT = 2;
// Zeros may pad the end of a stream, and a string may hold a few.
const ZEROED_DATA_PATTERN = /^\0{16}|[^\0]\0{256}[\0\s]*[^\0\s]/;
// A producer that flushes its compressor without finishing it ends the stream with an empty block.
const FLUSHED_END_PATTERN = /\0\0\xff\xff\s*$/;

/** Reports the zlib data that `inflateBytes` accepts although it may have lost content. */
async function checkZlibData(stream: PDFStream): Promise<'intact' | 'unverified' | 'truncated'> {
  if (getStreamFilters(stream.dict)[0]?.name !== 'FlateDecode') return 'intact';
  const bytes = await readStreamBytes(stream);
  if (bytes.length === 0 || FLUSHED_END_PATTERN.test(decodeLatin1(bytes.subarray(-8))))
    return 'intact';
  function reachesEnd(data: Uint8Array, raw: boolean): boolean {
    const inflater = new Inflate({ raw });
    let status: number | undefined;
    inflater.onData = () => {};
    inflater.onEnd = (endStatus) => (status = endStatus);
    inflater.push(data, false);
    return status === 0;
  }
  if (reachesEnd(bytes, false)) return 'intact';
  return reachesEnd(bytes.subarray(2), true) ? 'unverified' : 'truncated';
}

/** Rejects if `content` is damaged. Resolves with the names of the XObjects that it draws. */
async function checkContent(context: PDFContext, { streams }: Content): Promise<Set<string>> {
  const bytes = await decodeContent(context, streams);
  const scanner = new ContentScanner(bytes);
  const xObjectNames = new Set<string>();
  const unknownTokens: string[] = [];
  let hasInlineImage = false;
  for (let operator = scanner.readOperator(); operator; operator = scanner.readOperator()) {
    if (operator === 'Do') xObjectNames.add(scanner.getOperands().at(-1) ?? '');
    else if (operator === 'ID') hasInlineImage = true;
    else if (!OPERATORS.has(operator)) unknownTokens.push(operator);
  }

  let isDamaged =
    unknownTokens.filter((token) => /[^ -~]/.test(token)).length > MAX_BINARY_TOKEN_COUNT ||
    (!hasInlineImage && scanner.missingDelimiters.length > 0) ||
    (!hasInlineImage && ZEROED_DATA_PATTERN.test(decodeLatin1(bytes)));
  for (const entry of streams) {
    const stream = context.lookup(entry);
    const state = stream instanceof PDFStream ? await checkZlibData(stream) : 'intact';
    // A wrong checksum alone proves nothing: some producers always write one.
    isDamaged ||= state === 'truncated' || (state === 'unverified' && unknownTokens.length > 0);
  }
  if (isDamaged) throw new PdfError('unreadable', { reason: 'damaged content' });
  return xObjectNames;
}

/**
 * Rejects with the number of the first page whose content or forms are damaged. pdf.js draws such
 * a page blank or in part, often without a warning.
 */
export async function assertIntactPages(
  document: PdfDocument,
  pageIndexes: Iterable<number>,
): Promise<void> {
  const checkedForms = new Set<PDFObject>();
  for (const pageIndex of pageIndexes) {
    // The loop also visits the forms that it appends.
    const contents = [getPageContent(getPage(document, pageIndex).dict)];
    try {
      for (const content of contents) {
        for (const name of await checkContent(document.context, content)) {
          const xObject = getResource(getDict(content.resources, 'XObject'), PDFName.of(name));
          const formContent = xObject && !checkedForms.has(xObject) && getResourceContent(xObject);
          if (!formContent) continue;
          checkedForms.add(xObject);
          contents.push(formContent);
        }
      }
    } catch (error) {
      // pdf.js can draw content that is too large to check.
      if (error instanceof PdfError && error.code === 'streamTooLarge') continue;
      throw locateError(error, { pageNumber: pageIndex + 1 });
    }
  }
}
