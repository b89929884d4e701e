import { startChromiumWebView } from '../../../dev/startChromiumWebView';
import { createMemorySource } from '../../../src/utils/byteStreams';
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
    // A header and no objects, so the engine scans every byte before it gives up.
    const file = Buffer.alloc(INPUT_BYTES, 'x');
    file.write('%PDF-1.7\n');
    const source = createMemorySource(file);
    await engine.start();
    const getUsage = trackWebViewUsage(process.pid);

    await expect(
      engine.runOperation('inspectPdf', [{ name: 'a.pdf', source }]),
    ).rejects.toMatchObject({ code: 'unreadable' });

    // With every message kept, it would be over 2.5 times the input.
    expect(getUsage().peakMemoryBytes).toBeGreaterThan(0);
    expect(getUsage().peakMemoryBytes).toBeLessThan(1.6 * INPUT_BYTES);
  },
  120_000,
);
