import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createMemorySource } from '../../../src/utils/byteStreams';
import { CancelledError } from '../../../src/utils/TimeSlicer';
import type { WebViewOptions } from '../../../src/webview/engine/WebViewConnection';
import { EngineClient } from '../../../src/webview/engine/EngineClient';
import { buildPdf } from '../../support/buildPdf';
import { openAssetPack, startWebView } from '../../support/engineClients';

const TEXT_REQUEST = { text: 'Ж', pixelsPerEm: 20 };

let client: EngineClient;
let startedWebViews: WebViewOptions[];
let onHostMessage: jest.Mock<void, [string]>;

beforeEach(() => {
  startedWebViews = [];
  onHostMessage = jest.fn();
  client = new EngineClient((options) => {
    startedWebViews.push(options);
    const webView = startWebView(options);
    return {
      ...webView,
      postMessage(message) {
        webView.postMessage(message);
        onHostMessage(message);
      },
    };
  }, openAssetPack);
});

afterEach(() => client.stop());

test('starts one WebView for concurrent operations and keeps their results apart', async () => {
  const masks = await Promise.all(
    [10, 20, 30].map((pixelsPerEm) => client.renderer.drawTextMask({ text: 'Ж', pixelsPerEm })),
  );

  expect(masks.map((mask) => mask.pixelsPerEm)).toEqual([10, 20, 30]);
  expect(startedWebViews).toHaveLength(1);
});

test('a crash fails the running operation but not the next one', async () => {
  await client.renderer.drawTextMask(TEXT_REQUEST);
  onHostMessage.mockImplementationOnce(() => startedWebViews[0]!.onCrash());

  const results = await Promise.allSettled([
    client.renderer.drawTextMask(TEXT_REQUEST),
    client.renderer.drawTextMask(TEXT_REQUEST),
  ]);

  expect(results).toMatchObject([{ reason: { code: 'crashed' } }, { status: 'fulfilled' }]);
});

test('an open document still draws after a crash', async () => {
  const document = await client.renderer.openDocument(createMemorySource(await buildPdf()));

  startedWebViews[0]!.onCrash();

  expect(await document.renderThumbnail(0, 100)).toMatchObject({ heightPixels: 100 });
});

test('an operation that is cancelled in the queue never reaches the WebView', async () => {
  const controller = new AbortController();
  const first = client.renderer.drawTextMask(TEXT_REQUEST);
  const second = client.renderer.drawTextMask(
    { ...TEXT_REQUEST, text: 'skipped' },
    controller.signal,
  );

  controller.abort();
  await Promise.allSettled([first, second, client.renderer.drawTextMask(TEXT_REQUEST)]);

  expect(onHostMessage).not.toHaveBeenCalledWith(expect.stringContaining('skipped'));
});

test('the output of a cancelled operation does not leak into the next one', async () => {
  const expectedMask = await client.renderer.drawTextMask(TEXT_REQUEST);
  const controller = new AbortController();
  onHostMessage.mockImplementationOnce(() => controller.abort());

  await expect(client.renderer.drawTextMask(TEXT_REQUEST, controller.signal)).rejects.toThrow(
    CancelledError,
  );

  expect(await client.renderer.drawTextMask(TEXT_REQUEST)).toEqual(expectedMask);
});

test('a closed document draws nothing more', async () => {
  const document = await client.renderer.openDocument(createMemorySource(await buildPdf()));

  document.close();

  await expect(document.renderThumbnail(0, 100)).rejects.toThrow(CancelledError);
});

test('a WebView that refuses workers fails an operation as not started', async () => {
  client = new EngineClient(
    (options) => startWebView({ ...options, html: options.html.replace('worker-src blob:;', '') }),
    openAssetPack,
  );

  await expect(client.runOperation('mergePdfs', [[]])).rejects.toMatchObject({
    code: 'startFailed',
  });
});

test("the WebView's policy blocks a request to the test's own server", async () => {
  const onRequest = jest.fn((_request, response) => response.end());
  const server = createServer(onRequest);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  // A parser-blocking script is requested, or refused, before the WebView signals that it is ready.
  const script = `<script src="http://127.0.0.1:${(server.address() as AddressInfo).port}/"></script>`;
  client = new EngineClient(
    (options) =>
      startWebView({ ...options, html: options.html.replace('<body>', `<body>${script}`) }),
    openAssetPack,
  );

  await client.renderer.drawTextMask(TEXT_REQUEST).finally(() => server.close());

  expect(onRequest).not.toHaveBeenCalled();
});
