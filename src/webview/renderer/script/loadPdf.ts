import {
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Sets `globalThis.pdfjsWorker`, so pdf.js runs on this thread and loads no worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import type { SourceHandle } from '../messages';
import { readAsset, readSourceRange } from './host';

export interface LoadingPdf {
  task: PDFDocumentLoadingTask;
  /** Rejects when a range cannot be read. pdf.js would wait for that range forever. */
  readFailure: Promise<never>;
}

const RANGE_CHUNK_BYTES = 32 * 1024;

class CMapReaderFactory {
  async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: true }> {
    return { cMapData: await readAsset('cMap', `${name}.bcmap`), isCompressed: true };
  }
}

class StandardFontDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return readAsset('font', filename);
  }
}

class WasmFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return readAsset('wasm', filename);
  }
}

/** Starts pdf.js on a source of the host, from which it reads only the ranges that it needs. */
export function loadPdf({ sourceId, size }: SourceHandle, password?: string): LoadingPdf {
  const range = new PDFDataRangeTransport(size, null);
  const readFailure = new Promise<never>((_resolve, reject) => {
    range.requestDataRange = (start, end) => {
      readSourceRange(sourceId, start, end)
        .then((bytes) => range.onDataRange(start, bytes))
        .catch(reject);
    };
  });
  const task = getDocument({
    range,
    password,
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    // Android has no Helvetica or Times, so the standard fonts come from pdf.js's own files.
    useSystemFonts: false,
    useWorkerFetch: false,
    CMapReaderFactory,
    StandardFontDataFactory,
    WasmFactory,
  });
  return { task, readFailure };
}
