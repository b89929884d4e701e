import { deflateSync } from 'node:zlib';

import { removeMetadata } from '../../../src/pdf/tools/removeMetadata';
import { buildLabeledPdf, formatFormXObject, type PdfSyntax } from '../../support/buildLabeledPdf';
import { buildRawPdf, formatStream, toBytes, toText } from '../../support/buildPdf';
import { readAllContent } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';

const MARKED_PATH = '/Figure<</Alt(/Users/marlowe/logo.png)>>BDC EMC';
const OVERSIZED_PADDING = ' '.repeat(33 * 1024 * 1024);

function formatDeflated(content: string): string {
  return formatStream(toText(deflateSync(toBytes(content), { level: 1 })), '/Filter/FlateDecode');
}

async function cleanPdf(pdf: Uint8Array): Promise<Uint8Array> {
  const input = createPdfInput(pdf);
  return (await runTool((context) => removeMetadata(input, {}, context))).output;
}

function buildPagePdf(contentObject: string): Uint8Array {
  return buildRawPdf([
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Count 1/Kids[3 0 R]>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 99 99]/Contents 4 0 R>>',
    contentObject,
  ]);
}

test.each<[string, PdfSyntax]>([
  ['content', { objects: { content2: formatStream(MARKED_PATH, '/Filter/Unknown') } }],
  [
    'form',
    {
      pages: { 2: { entries: '/Resources<</XObject<</Form @form>>>>' } },
      objects: { form: formatFormXObject(MARKED_PATH, '/Filter/Unknown') },
    },
  ],
])('names the page whose %s cannot be decoded', async (_name, syntax) => {
  await expect(cleanPdf(buildLabeledPdf(syntax))).rejects.toMatchObject({
    code: 'unreadable',
    params: { pageNumber: 2 },
  });
});

test('names the page whose content has a description and is too large to clean', async () => {
  const pdf = buildPagePdf(formatDeflated(OVERSIZED_PADDING + MARKED_PATH));

  await expect(cleanPdf(pdf)).rejects.toMatchObject({
    code: 'streamTooLarge',
    params: { pageNumber: 1 },
  });
});

test('keeps content of that size that has no description', async () => {
  const content = formatDeflated(OVERSIZED_PADDING);

  expect(toText(await cleanPdf(buildPagePdf(content)))).toContain(content);
});

test('cleans an appearance that does not say that it is a form', async () => {
  const pdf = buildLabeledPdf({
    pages: { 1: { entries: '/Annots[<</Subtype/Stamp/Rect[0 0 9 9]/AP<</N @appearance>>>>]' } },
    objects: { appearance: formatStream(MARKED_PATH, '/BBox[0 0 9 9]') },
  });

  expect(readAllContent(await cleanPdf(pdf))).not.toContain('marlowe');
});
