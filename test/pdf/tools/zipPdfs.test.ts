import JSZip from 'jszip';

import { zipPdfs } from '../../../src/pdf/tools/zipPdfs';
import { toBytes } from '../../support/buildPdf';
import { createPdfInput, runTool } from '../../support/runTool';

/** Takes and returns pairs of name and content. */
async function zipAndExtract(files: [string, string][]) {
  const inputs = files.map(([name, content]) => createPdfInput(toBytes(content), { name }));
  const { output } = await runTool((context) => zipPdfs(inputs, context));
  const zip = await JSZip.loadAsync(output, { checkCRC32: true });
  return Promise.all(
    Object.values(zip.files).map(async (file) => [file.name, await file.async('string')]),
  );
}

test('files of different sizes keep their bytes and order', async () => {
  const files: [string, string][] = [
    ['b.pdf', 'long'.repeat(40_000)],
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
