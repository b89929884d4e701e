import JSZip from 'jszip';

import { zipPdfs } from '../../src/jobs/zipPdfs';
import { createMemorySink } from '../../src/utils/byteStreams';
import { CancelledError } from '../../src/utils/TimeSlicer';
import { toBytes } from '../support/buildPdf';
import { createPdfInput } from '../support/runTool';

/** Takes and returns pairs of name and content. */
async function zipAndExtract(files: [string, string][]) {
  const inputs = files.map(([name, content]) => createPdfInput(toBytes(content), { name }));
  const sink = createMemorySink();
  await zipPdfs(inputs, { createOutput: async () => sink });
  const zip = await JSZip.loadAsync(sink.getBytes(), { checkCRC32: true });
  return Promise.all(
    Object.values(zip.files).map(async (file) => [file.name, await file.async('string')]),
  );
}

test('files of different sizes keep their bytes and order', async () => {
  const files: [string, string][] = [
    ['b.pdf', 'longer'.repeat(100_000)],
    ['a.pdf', 'short'],
    ['c.pdf', 'medium'.repeat(20_000)],
  ];

  expect(await zipAndExtract(files)).toEqual(files);
});

test('two different files of one name are both stored', async () => {
  expect(
    await zipAndExtract([
      ['statement.pdf', 'May'],
      ['statement.pdf', 'June'],
    ]),
  ).toEqual([
    ['statement.pdf', 'May'],
    ['statement (2).pdf', 'June'],
  ]);
});

test('a name cannot leave the directory into which the archive is extracted', async () => {
  expect(await zipAndExtract([['../../a.pdf', 'content']])).toEqual([['a.pdf', 'content']]);
});

test('cancelling ends an archive that would take very long', async () => {
  const controller = new AbortController();
  const source = { size: 4e9, read: async (_: number, length: number) => new Uint8Array(length) };

  const job = zipPdfs([{ name: 'large.pdf', source }], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
    createOutput: async () => createMemorySink(),
  });

  await expect(job).rejects.toThrow(CancelledError);
});
