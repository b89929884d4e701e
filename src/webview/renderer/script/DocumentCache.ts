import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { SerialQueue } from '../../../utils/SerialQueue';
import { createRemoteSource, type SourceMethods } from '../../channel/remoteSources';
import type { DocumentHandle } from '../messages';
import { loadPdf, type LoadedPdf, type LoadPurpose } from './loadPdf';
import { runWithPage } from './runWithPage';

// Shared by all caches, because a loss report covers whatever pdf.js does while it is open.
const pdfJsQueue = new SerialQueue();

/** The pdf.js documents of one caller. A document is loaded by the first call that names it. */
export class DocumentCache {
  private readonly readSource: SourceMethods['readSource'];
  private readonly documentsByPurpose: Record<LoadPurpose, Map<number, LoadedPdf>> = {
    drawing: new Map(),
    text: new Map(),
  };

  constructor(readSource: SourceMethods['readSource']) {
    this.readSource = readSource;
  }

  createDocumentMethod<Args extends unknown[], Result>(
    operation: (document: LoadedPdf, ...args: Args) => Promise<Result>,
    purpose: LoadPurpose = 'drawing',
  ): (handle: DocumentHandle, ...args: Args) => Promise<Result> {
    const documents = this.documentsByPurpose[purpose];
    return (handle, ...args) =>
      pdfJsQueue.enqueue(async () => {
        const document =
          documents.get(handle.sourceId) ??
          (await loadPdf(createRemoteSource(handle, this.readSource), handle.password, purpose));
        documents.set(handle.sourceId, document);
        return document.rejectOnReadFailure(operation(document, ...args));
      });
  }

  /** The method rejects with `RenderError('pageUndecodable')` if the page cannot be parsed. */
  createPageMethod<Request extends { pageIndex: number }, Result>(
    operation: (page: PDFPageProxy, request: Request) => Promise<Result>,
    purpose?: LoadPurpose,
  ): (handle: DocumentHandle, request: Request) => Promise<Result> {
    return this.createDocumentMethod(
      ({ pdf }, request: Request) =>
        runWithPage(pdf, request.pageIndex, (page) => operation(page, request)),
      purpose,
    );
  }

  closeDocument(sourceId: number): Promise<void> {
    return pdfJsQueue.enqueue(async () => this.destroyDocument(sourceId));
  }

  closeAll(): Promise<void> {
    return pdfJsQueue.enqueue(async () => {
      for (const documents of Object.values(this.documentsByPurpose)) {
        for (const sourceId of documents.keys()) this.destroyDocument(sourceId);
      }
    });
  }

  private destroyDocument(sourceId: number): void {
    for (const documents of Object.values(this.documentsByPurpose)) {
      // Not awaited: after a read failure, pdf.js never finishes the work that `destroy` waits for.
      void documents.get(sourceId)?.pdf.destroy();
      documents.delete(sourceId);
    }
  }
}
