import {
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Sets `globalThis.pdfjsWorker`, so pdf.js runs on this thread and loads no worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { PdfError } from '../../../pdf/PdfError';
import type { DocumentSummary } from '../../../pdf/renderer';
import type { ByteSource } from '../../../utils/byteStreams';
import { decodeLatin1 } from '../../../utils/latin1';
import { readAsset } from '../../engine/script/app';
import { FilterFactory } from './softMaskFilters';
import { startLossReport } from './startLossReport';

export interface LoadedPdf {
  pdf: PDFDocumentProxy;
  summary: DocumentSummary;
  /** pdf.js would wait forever for a range that cannot be read. Calls must not overlap. */
  rejectOnReadFailure<Result>(work: Promise<Result>): Promise<Result>;
}

/** A document for text decodes no image, which is most of the work on a scan. */
export type LoadPurpose = 'drawing' | 'text';

const RANGE_CHUNK_BYTES = 32 * 1024;

// A standard font would otherwise cross the bridge for each document. All the files are 3 MB.
const dataFiles = new Map<string, Uint8Array>();

/** Resolves with a copy, since pdf.js may change or detach it. */
async function readDataFile(fileName: string): Promise<Uint8Array> {
  const bytes = dataFiles.get(fileName) ?? (await readAsset(`pdfjs/${fileName}`));
  dataFiles.set(fileName, bytes);
  return bytes.slice();
}

class CMapReaderFactory {
  async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: true }> {
    return { cMapData: await readDataFile(`${name}.bcmap`), isCompressed: true };
  }
}

class DataFileFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return readDataFile(filename);
  }
}

/** Reads only the ranges that pdf.js asks for. */
class SourceTransport extends PDFDataRangeTransport {
  private readonly source: ByteSource;
  private readError: unknown;
  private rejectWork: ((error: unknown) => void) | undefined;

  constructor(source: ByteSource) {
    super(source.size, null);
    this.source = source;
  }

  override requestDataRange(start: number, end: number): void {
    this.source
      .read(start, end - start)
      .then((bytes) => this.onDataRange(start, bytes))
      .catch((error: unknown) => {
        this.readError = error;
        this.rejectWork?.(error);
      });
  }

  readonly rejectOnReadFailure: LoadedPdf['rejectOnReadFailure'] = (work) =>
    new Promise((resolve, reject) => {
      if (this.readError) reject(this.readError);
      this.rejectWork = reject;
      work.then(resolve, reject);
    });
}

/**
 * pdf.js takes each character of a password as one byte, except at revision 6, where it encodes
 * UTF-8 without SASLprep. These forms make it accept every password that the engine accepts.
 */
async function listPasswordForms(password: string): Promise<Set<string>> {
  const { encodePassword } = await import('../../../pdf/core/encryption/encodePassword');
  const utf8Forms = encodePassword(password, 6);
  return new Set([
    ...utf8Forms.map((bytes) => new TextDecoder().decode(bytes)),
    ...encodePassword(password, 4).map(decodeLatin1),
    ...utf8Forms.map(decodeLatin1),
  ]);
}

/** Resolves with undefined if pdf.js refuses the password. */
async function summarizeDocument(
  loading: Promise<PDFDocumentProxy>,
): Promise<DocumentSummary | undefined> {
  try {
    const lossReport = startLossReport();
    const pdf = await loading;
    return {
      pageCount: pdf.numPages,
      isEncrypted: (await pdf.getPermissions()) !== null,
      hasMissingPages: lossReport.arePagesLost,
    };
  } catch (error) {
    if ((error as Error).name === 'PasswordException') return undefined;
    throw new PdfError('unreadable');
  }
}

async function loadWithPassword(
  source: ByteSource,
  password: string | undefined,
  purpose: LoadPurpose,
): Promise<LoadedPdf | undefined> {
  const range = new SourceTransport(source);
  const { rejectOnReadFailure } = range;
  const task = getDocument({
    range,
    password,
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    maxImageSize: purpose === 'text' ? 0 : undefined,
    // Android has no Helvetica or Times, so the standard fonts come from pdf.js's own files.
    useSystemFonts: false,
    useWorkerFetch: false,
    FilterFactory,
    CMapReaderFactory,
    StandardFontDataFactory: DataFileFactory,
    WasmFactory: DataFileFactory,
  });
  let summary: DocumentSummary | undefined;
  try {
    summary = await rejectOnReadFailure(summarizeDocument(task.promise));
    return summary && { pdf: await task.promise, summary, rejectOnReadFailure };
  } finally {
    if (!summary) void task.destroy();
  }
}

/** Rejects with `PdfError`: `passwordRequired`, `incorrectPassword` or `unreadable`. */
export async function loadPdf(
  source: ByteSource,
  password: string | undefined,
  purpose: LoadPurpose,
): Promise<LoadedPdf> {
  for (const passwordForm of password ? await listPasswordForms(password) : [undefined]) {
    const document = await loadWithPassword(source, passwordForm, purpose);
    if (document) return document;
  }
  throw new PdfError(password ? 'incorrectPassword' : 'passwordRequired');
}
