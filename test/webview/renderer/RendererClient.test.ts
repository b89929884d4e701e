import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createMemorySource } from '../../../src/utils/byteStreams';
import { CancelledError } from '../../../src/utils/TimeSlicer';
import type { PageOptions } from '../../../src/webview/renderer/PageConnection';
import { RendererClient } from '../../../src/webview/renderer/RendererClient';
import { buildPdf } from '../../support/buildPdf';
import { startChromiumPage } from '../../support/chromiumRenderer';

const TEXT_REQUEST = { text: 'Ж', pixelsPerEm: 20 };

let client: RendererClient;
let startedPages: PageOptions[];
let onHostMessage: jest.Mock<void, [string]>;

beforeEach(() => {
  startedPages = [];
  onHostMessage = jest.fn();
  client = new RendererClient((options) => {
    startedPages.push(options);
    const page = startChromiumPage(options);
    return {
      ...page,
      postMessage(message) {
        page.postMessage(message);
        onHostMessage(message);
      },
    };
  });
});

afterEach(() => {
  client.stop();
  jest.useRealTimers();
});

test('starts one page for concurrent operations and keeps their results apart', async () => {
  const masks = await Promise.all(
    [10, 20, 30].map((pixelsPerEm) => client.drawTextMask({ text: 'Ж', pixelsPerEm })),
  );

  expect(masks.map((mask) => mask.pixelsPerEm)).toEqual([10, 20, 30]);
  expect(startedPages).toHaveLength(1);
});

test('a crash fails the running operation but not the next one', async () => {
  await client.drawTextMask(TEXT_REQUEST);
  onHostMessage.mockImplementationOnce(() => startedPages[0]!.onCrash());

  const results = await Promise.allSettled([
    client.drawTextMask(TEXT_REQUEST),
    client.drawTextMask(TEXT_REQUEST),
  ]);

  expect(results).toMatchObject([{ reason: { code: 'rendererFailed' } }, { status: 'fulfilled' }]);
});

test('an open document still draws after a crash', async () => {
  const document = await client.openDocument(createMemorySource(await buildPdf()));

  startedPages[0]!.onCrash();

  expect(await document.renderThumbnail(0, 100)).toMatchObject({ heightPixels: 100 });
});

test('an operation that is cancelled in the queue never reaches the page', async () => {
  const controller = new AbortController();
  const first = client.drawTextMask(TEXT_REQUEST);
  const second = client.drawTextMask({ ...TEXT_REQUEST, text: 'skipped' }, controller.signal);

  controller.abort();
  await Promise.allSettled([first, second, client.drawTextMask(TEXT_REQUEST)]);

  expect(onHostMessage).not.toHaveBeenCalledWith(expect.stringContaining('skipped'));
});

test('the output of a cancelled operation does not leak into the next one', async () => {
  const expectedMask = await client.drawTextMask(TEXT_REQUEST);
  const controller = new AbortController();
  onHostMessage.mockImplementationOnce(() => controller.abort());

  await expect(client.drawTextMask(TEXT_REQUEST, controller.signal)).rejects.toThrow(
    CancelledError,
  );

  expect(await client.drawTextMask(TEXT_REQUEST)).toEqual(expectedMask);
});

test('a closed document draws nothing more', async () => {
  const document = await client.openDocument(createMemorySource(await buildPdf()));

  document.close();

  await expect(document.renderThumbnail(0, 100)).rejects.toThrow(CancelledError);
});

test('stops a page that never becomes ready', async () => {
  jest.useFakeTimers();
  const stop = jest.fn();
  client = new RendererClient(() => ({ postMessage: jest.fn(), stop }));
  const failure = client.drawTextMask(TEXT_REQUEST).catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(31_000);

  expect(await failure).toMatchObject({ code: 'rendererFailed' });
  expect(stop).toHaveBeenCalledTimes(1);
});

test("the page's policy blocks a request to the test's own server", async () => {
  const onRequest = jest.fn((_request, response) => response.end());
  const server = createServer(onRequest);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  // A parser-blocking script is requested, or refused, before the page signals that it is ready.
  const script = `<script src="http://127.0.0.1:${(server.address() as AddressInfo).port}/"></script>`;
  client = new RendererClient((options) =>
    startChromiumPage({ ...options, html: options.html.replace('<body>', `<body>${script}`) }),
  );

  await client.drawTextMask(TEXT_REQUEST).finally(() => server.close());

  expect(onRequest).not.toHaveBeenCalled();
});
