import type {
  EncodedImage,
  Renderer,
  RendererDocument,
  ResampleRequest,
  TextMask,
  TextMaskRequest,
} from '../../pdf/renderer';
import { RenderError } from '../../pdf/RenderError';
import { createMemorySource, type ByteSource } from '../../utils/byteStreams';
import { SerialQueue } from '../../utils/SerialQueue';
import { CancelledError, throwIfCancelled } from '../../utils/TimeSlicer';
import type { SourceHandle } from './messages';
import { openInPage } from './openInPage';
import { PageConnection, type StartPage } from './PageConnection';
import { loadRendererHtml } from './pageResources';

/** Implements `Renderer` on the renderer page, which it starts on first use and after a crash. */
export class RendererClient implements Renderer {
  private readonly startPage: StartPage;
  private connection: PageConnection | undefined;
  private readonly queue = new SerialQueue();
  private nextSourceId = 1;

  constructor(startPage: StartPage) {
    this.startPage = startPage;
  }

  async openDocument(
    source: ByteSource,
    password?: string,
    openSignal?: AbortSignal,
  ): Promise<RendererDocument> {
    const sourceId = this.nextSourceId++;
    const input = { sourceId, source, password };
    const summary = await this.runOperation(openSignal, (connection) =>
      openInPage(connection, input),
    ).catch((error: unknown) => {
      // A cancelled open still completes in the page.
      this.closeDocument(sourceId);
      throw error;
    });

    let isClosed = false;
    async function reopenAfterCrash(connection: PageConnection): Promise<void> {
      if (isClosed) throw new CancelledError('document was closed');
      if (!connection.sources.has(sourceId)) await openInPage(connection, input);
    }

    return {
      ...summary,
      renderThumbnail: (pageIndex, maxEdgePixels, signal, region) =>
        this.runOperation(signal, async (connection) => {
          await reopenAfterCrash(connection);
          const params = { sourceId, pageIndex, maxEdgePixels, region };
          const { result } = await connection.callMethod('renderThumbnail', params);
          if (!result) throw new RenderError('pageUndecodable', { page: pageIndex + 1 });
          return result;
        }),
      renderPageImage: (request, signal) =>
        this.runOperation(signal, async (connection) => {
          await reopenAfterCrash(connection);
          const params = { sourceId, ...request };
          const { result, bytes } = await connection.callMethod('renderPageImage', params);
          if (!result) throw new RenderError('pageUndecodable', { page: request.pageIndex + 1 });
          return { ...result, bytes };
        }),
      close: () => {
        isClosed = true;
        this.closeDocument(sourceId);
      },
    };
  }

  drawTextMask(request: TextMaskRequest, signal?: AbortSignal): Promise<TextMask> {
    return this.runOperation(signal, async (connection) => {
      const { result, bytes } = await connection.callMethod('drawTextMask', request);
      return { ...result, bytes };
    });
  }

  flattenImage(file: Uint8Array, signal?: AbortSignal): Promise<EncodedImage | undefined> {
    return this.runFileOperation(file, signal, async (connection, handle) => {
      const { result, bytes } = await connection.callMethod('flattenImage', handle);
      return result ? { ...result, bytes } : undefined;
    });
  }

  resampleImage(
    file: Uint8Array,
    request: ResampleRequest,
    signal?: AbortSignal,
  ): Promise<EncodedImage | undefined> {
    return this.runFileOperation(file, signal, async (connection, handle) => {
      const params = { ...handle, ...request };
      const { result, bytes } = await connection.callMethod('resampleImage', params);
      return result ? { ...result, bytes } : undefined;
    });
  }

  /** Stops the page and fails the running operation. A later operation starts it again. */
  stop(): void {
    this.connection?.close('the client was stopped');
  }

  private closeDocument(sourceId: number): void {
    // The queue absorbs a failure here: a page that has crashed holds no document.
    void this.queue.enqueue(async () => {
      if (!this.connection?.sources.delete(sourceId)) return;
      await this.connection.callMethod('closeDocument', { sourceId });
    });
  }

  private runFileOperation<Result>(
    file: Uint8Array,
    signal: AbortSignal | undefined,
    operation: (connection: PageConnection, handle: SourceHandle) => Promise<Result>,
  ): Promise<Result> {
    return this.runOperation(signal, async (connection) => {
      const sourceId = this.nextSourceId++;
      connection.sources.set(sourceId, createMemorySource(file));
      try {
        return await operation(connection, { sourceId, size: file.length });
      } finally {
        connection.sources.delete(sourceId);
      }
    });
  }

  /** An operation that is cancelled while it waits in the queue never reaches the page. */
  private runOperation<Result>(
    signal: AbortSignal | undefined,
    operation: (connection: PageConnection) => Promise<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      throwIfCancelled(signal);
      const rejectAsCancelled = (): void => reject(new CancelledError('signal was aborted'));
      signal?.addEventListener('abort', rejectAsCancelled);
      this.queue
        .enqueue(async () => {
          throwIfCancelled(signal);
          return operation(await this.getConnection());
        })
        .finally(() => signal?.removeEventListener('abort', rejectAsCancelled))
        .then(resolve, reject);
    });
  }

  private async getConnection(): Promise<PageConnection> {
    if (!this.connection || this.connection.isClosed) {
      const html = await loadRendererHtml();
      this.connection = new PageConnection();
      await this.connection.open(this.startPage, html);
    }
    return this.connection;
  }
}
