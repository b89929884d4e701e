import type { Renderer, RendererDocument } from '../../pdf/renderer';
import { RenderError } from '../../pdf/RenderError';
import type { ByteSource } from '../../utils/byteStreams';
import { CodedError } from '../../utils/CodedError';
import { CancelledError } from '../../utils/TimeSlicer';
import type { CallMethod } from '../channel/Endpoint';
import type { SourceRegistry } from '../channel/remoteSources';
import { createPageTextReader } from './createPageTextReader';
import type { RendererMethods } from './messages';

type RunCall = <Result>(
  call: (callMethod: CallMethod<RendererMethods>) => Promise<Result>,
  signal: AbortSignal | undefined,
) => Promise<Result>;

/** How the app or the worker reaches the hidden WebView's main thread. */
interface RendererChannel {
  sources: SourceRegistry;
  runCall: RunCall;
  closeDocument(sourceId: number): void;
}

function throwAsRenderError(cause: unknown): never {
  if (cause instanceof CodedError || cause instanceof CancelledError) throw cause;
  throw new RenderError('rendererFailed', {}, { cause });
}

export function createRemoteRenderer(channel: RendererChannel): Renderer {
  const runCall: RunCall = (call, signal) =>
    channel.runCall(call, signal).catch(throwAsRenderError);

  async function openDocument(
    source: ByteSource,
    password?: string,
    openSignal?: AbortSignal,
  ): Promise<RendererDocument> {
    const handle = { ...channel.sources.registerSource(source), password };
    let isClosed = false;

    function close(): void {
      isClosed = true;
      channel.sources.releaseSource(handle);
      channel.closeDocument(handle.sourceId);
    }

    function throwIfClosed(): void {
      if (isClosed) throw new CancelledError('document was closed');
    }

    const run: RunCall = (call, signal) =>
      runCall(async (callMethod) => {
        throwIfClosed();
        return call(callMethod).finally(throwIfClosed);
      }, signal);

    try {
      return {
        ...(await run((call) => call('openDocument', handle), openSignal)),
        renderThumbnail: (pageIndex, maxEdgePixels, signal, region) =>
          run(
            (call) => call('renderThumbnail', handle, { pageIndex, maxEdgePixels, region }),
            signal,
          ),
        renderPageImage: (request, signal) =>
          run((call) => call('renderPageImage', handle, request), signal),
        renderPagePixels: (request, signal) =>
          run((call) => call('renderPagePixels', handle, request), signal),
        readPageMargins: (pageIndex, signal) =>
          run((call) => call('readPageMargins', handle, { pageIndex }), signal),
        readOverview: () => run((call) => call('readOverview', handle), undefined),
        readOutline: () => run((call) => call('readOutline', handle), undefined),
        readPageText: createPageTextReader((request, signal) =>
          run((call) => call('readPageTexts', handle, request), signal),
        ),
        readPageLayout: (pageIndex, signal) =>
          run((call) => call('readPageLayout', handle, { pageIndex }), signal),
        close,
      };
    } catch (error) {
      close();
      throw error;
    }
  }

  return {
    openDocument,
    drawTextMask: (request, signal) => runCall((call) => call('drawTextMask', request), signal),
    flattenImage: (file, signal) => runCall((call) => call('flattenImage', file), signal),
    resampleImage: (file, request, signal) =>
      runCall((call) => call('resampleImage', file, request), signal),
  };
}
