import { toBase64 } from '@exodus/bytes/base64.js';

import type { PageThumbnail, Renderer, RendererDocument } from '../pdf/renderer';
import { runWithDocument } from '../pdf/runWithDocument';
import type { PageMargins } from '../pdf/stamp/marginSearch';
import type { PageLayout } from '../pdf/text/pageLayout';
import type { PdfInput } from '../pdf/toolContext';
import { attemptCleanup } from '../storage/attemptCleanup';
import type { Rect } from '../utils/geometry';
import { SerialQueue } from '../utils/SerialQueue';
import { throwIfCancelled } from '../utils/TimeSlicer';
import type { ImageServices, InputServices, JobInput } from './jobInput';
import { readAsJpeg } from './openInput';

const PHOTO_THUMBNAIL_QUALITY = 0.8;

// One PDF is decoded at a time, and a request that still waits here can be cancelled.
const coverQueue = new SerialQueue();

/** Leaves no document open in the renderer. */
export function renderFirstPage(
  renderer: Renderer,
  input: Omit<PdfInput, 'name'>,
  maxEdgePixels: number,
  signal: AbortSignal,
): Promise<PageThumbnail> {
  return runWithDocument(
    renderer,
    input,
    (document) => document.renderThumbnail(0, maxEdgePixels, signal),
    signal,
  );
}

export async function renderPhotoThumbnail(
  uri: string,
  maxEdgePixels: number,
  services: ImageServices,
): Promise<{ uri: string }> {
  const jpeg = await readAsJpeg(uri, { maxEdgePixels, quality: PHOTO_THUMBNAIL_QUALITY }, services);
  return { uri: `data:image/jpeg;base64,${toBase64(jpeg)}` };
}

/** Renders the thumbnails of one input. They are `data:` URIs, so none is left on disk. */
export class InputImages {
  private readonly input: JobInput;
  private readonly services: InputServices;
  private pendingDocument: Promise<RendererDocument> | undefined;

  constructor(input: JobInput, services: InputServices) {
    this.input = input;
    this.services = services;
  }

  /** For lists of many PDFs, which must not all stay open in the renderer. */
  renderCover(maxEdgePixels: number, signal: AbortSignal): Promise<PageThumbnail> {
    return coverQueue.enqueue(async () => {
      throwIfCancelled(signal);
      const { fileSystem, renderer } = this.services;
      const source = await fileSystem.openSource(this.input.uri);
      return renderFirstPage(renderer, { ...this.input, source }, maxEdgePixels, signal);
    });
  }

  /** Keeps the document open in the renderer until `close`. */
  async renderPage(
    pageIndex: number,
    maxEdgePixels: number,
    signal: AbortSignal,
    region?: Rect,
  ): Promise<PageThumbnail> {
    return (await this.getDocument()).renderThumbnail(pageIndex, maxEdgePixels, signal, region);
  }

  async readPageLayout(pageIndex: number, signal: AbortSignal): Promise<PageLayout> {
    return (await this.getDocument()).readPageLayout(pageIndex, signal);
  }

  async readPageMargins(pageIndex: number, signal: AbortSignal): Promise<PageMargins> {
    return (await this.getDocument()).readPageMargins(pageIndex, signal);
  }

  close(): void {
    if (!this.pendingDocument) return;
    void attemptCleanup(this.pendingDocument.then((document) => document.close()));
    this.pendingDocument = undefined;
  }

  private getDocument(): Promise<RendererDocument> {
    this.pendingDocument ??= this.openDocument().catch((error: unknown) => {
      // The renderer restarts after a crash, so a later request may succeed.
      this.pendingDocument = undefined;
      throw error;
    });
    return this.pendingDocument;
  }

  private async openDocument(): Promise<RendererDocument> {
    const { fileSystem, renderer } = this.services;
    return renderer.openDocument(await fileSystem.openSource(this.input.uri), this.input.password);
  }
}
