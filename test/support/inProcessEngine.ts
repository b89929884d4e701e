import type { Renderer } from '../../src/pdf/renderer';
import { createMemorySource } from '../../src/utils/byteStreams';
import { Endpoint } from '../../src/webview/channel/Endpoint';
import { decodeMessage, encodeMessage } from '../../src/webview/channel/messageCodec';
import { EngineClient } from '../../src/webview/engine/EngineClient';
import type { RunningWebView, WebViewOptions } from '../../src/webview/engine/WebViewConnection';

const PACK_INDEX = '{"main.html":[0,0]}';
const EMPTY_HTML_PACK = Uint8Array.from([0, 0, 0, PACK_INDEX.length, ...Buffer.from(PACK_INDEX)]);

export async function openEmptyHtmlPack() {
  return createMemorySource(EMPTY_HTML_PACK);
}

/** Runs the worker's code in this process, behind the same string channel, without a browser. */
export function startInProcessWebView(
  { onMessage }: Pick<WebViewOptions, 'onMessage'>,
  renderer: Partial<Renderer> = {},
): RunningWebView {
  const endpoint: Endpoint<any, any> = new Endpoint({
    methods: {
      startWorker() {},
      restartWorker() {},
      async runOperation(request: never) {
        const { runOperation } = await import('../../src/webview/engine/worker/runOperation');
        return runOperation(request, endpoint.callMethod, { renderer } as never);
      },
    },
    sendMessage: (message) => void Promise.resolve(encodeMessage(message)).then(onMessage),
  });
  endpoint.signalReady();
  return {
    postMessage: (text) => endpoint.receiveMessage(decodeMessage(text)),
    stop: () => endpoint.close(new Error('the WebView was stopped')),
  };
}

/** Only the methods of `renderer` that the operations call are needed. */
export function createInProcessEngine(renderer?: Partial<Renderer>): EngineClient {
  return new EngineClient((options) => startInProcessWebView(options, renderer), openEmptyHtmlPack);
}
