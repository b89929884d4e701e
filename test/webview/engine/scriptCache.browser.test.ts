import { startChromiumWebView } from '../../../dev/startChromiumWebView';
import { EngineClient } from '../../../src/webview/engine/EngineClient';
import { trackWebViewUsage } from '../../../bench/jobs/webViewUsage';
import { openAssetPack } from '../../support/engineClients';

const INPUT_BYTES = 120_000_000;

const engine = new EngineClient(startChromiumWebView, openAssetPack);

afterAll(() => engine.stop());

// Only Linux reports the memory of the browser's processes.
const testOnLinux = process.platform === 'linux' ? test : test.skip;

testOnLinux(
  "the WebView's memory does not grow with the bytes that it is sent",
  async () => {
    const source = {
      size: INPUT_BYTES,
      read: async (_: number, length: number) => new Uint8Array(length),
    };
    const output = { write: async () => {}, reopen: async () => source };
    await engine.start();
    const getUsage = trackWebViewUsage(process.pid);

    await engine.runOperation('zipPdfs', [[{ name: 'Large.pdf', source }]], {
      createOutput: async () => output,
    });

    // With every message kept, it would be over 2.5 times the input.
    expect(getUsage().peakMemoryBytes).toBeGreaterThan(0);
    expect(getUsage().peakMemoryBytes).toBeLessThan(1.6 * INPUT_BYTES);
  },
  120_000,
);
