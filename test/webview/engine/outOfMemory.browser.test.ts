import { startChromiumWebView } from '../../../dev/startChromiumWebView';
import { runJob } from '../../../src/jobs/runJob';
import { EngineClient } from '../../../src/webview/engine/EngineClient';
import { buildJobInput, createJobHarness, getMessage } from '../../jobs/jobHarness';
import { buildSinglePagePdf } from '../../support/buildSinglePagePdf';
import { openAssetPack } from '../../support/engineClients';

const engine = new EngineClient(
  (options) => startChromiumWebView(options, ['--js-flags=--max-old-space-size=64']),
  openAssetPack,
);
const harness = { ...createJobHarness(), engine };

afterAll(() => engine.stop());

function removeMetadata(pdf: Uint8Array) {
  const inputs = [buildJobInput({ ...harness.putFile(pdf), pageCount: 1 })];
  const request = { toolId: 'removeMetadata', inputs, options: {} } as const;
  return runJob({ ...request, getOutputName: () => 'Result' }, harness);
}

test('a worker that fills its heap fails only its own job', async () => {
  const pageEntries = `/MediaBox[0 0 9 9]/Data[${'<</A[]>>'.repeat(1_000_000)}]`;

  const message = await removeMetadata(buildSinglePagePdf({ pageEntries })).catch(getMessage);
  await removeMetadata(buildSinglePagePdf({}));

  expect(message).toBe('File too large to process');
  expect(harness.fileSystem.listPaths('documents')).toEqual(['exports/Result.pdf']);
  expect(harness.fileSystem.listPaths('cache')).toEqual(['input.pdf']);
});
