import { randomBytes } from 'node:crypto';

import { createMemorySink } from '../../../src/utils/byteStreams';
import { CancelledError } from '../../../src/utils/TimeSlicer';
import { EngineClient } from '../../../src/webview/engine/EngineClient';
import { buildImagePdf } from '../../support/buildSinglePagePdf';
import { openAssetPack, startWebView } from '../../support/engineClients';
import { createPdfInput } from '../../support/runTool';

const IMAGE = randomBytes(3_000_000);
const SCAN = buildImagePdf(
  IMAGE,
  '/Width 1000/Height 1000/BitsPerComponent 8/ColorSpace/DeviceRGB',
);

const bridgeBytes = { toApp: 0, toWebView: 0 };
const engine = new EngineClient((options) => {
  const webView = startWebView({
    ...options,
    onMessage(message) {
      bridgeBytes.toApp += message.length;
      options.onMessage(message);
    },
  });
  return {
    ...webView,
    postMessage(message) {
      bridgeBytes.toWebView += message.length;
      webView.postMessage(message);
    },
  };
}, openAssetPack);

beforeEach(async () => {
  await engine.start();
  Object.assign(bridgeBytes, { toApp: 0, toWebView: 0 });
});
afterAll(() => engine.stop());

test('a large unchanged stream reaches the output without crossing the bridge', async () => {
  const sink = createMemorySink();

  await engine.runOperation(
    'rotatePages',
    [createPdfInput(SCAN), { pageIndexes: [0], angle: 90 }],
    {
      createOutput: async () => sink,
    },
  );

  expect(Buffer.from(sink.getBytes()).includes(IMAGE)).toBe(true);
  expect(bridgeBytes.toApp + bridgeBytes.toWebView).toBeLessThan(IMAGE.length / 10);
});

test('cancelling ends an operation that would never finish, and the next one runs', async () => {
  const controller = new AbortController();
  const source = { size: 1000, read: () => new Promise<never>(() => controller.abort()) };

  await expect(
    engine.runOperation('inspectPdf', [{ name: 'a.pdf', source }], controller),
  ).rejects.toThrow(CancelledError);

  expect(await engine.runOperation('inspectPdf', [createPdfInput(SCAN)])).toMatchObject({
    pageCount: 1,
  });
});
