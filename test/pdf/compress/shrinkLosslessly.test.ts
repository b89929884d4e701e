import { deflateSync } from 'node:zlib';

import { decodeStream } from '../../../src/pdf/core/decodeStream';
import { getStream } from '../../../src/pdf/core/pdfObjects';
import { compressPdf } from '../../../src/pdf/tools/compressPdf';
import { buildLabeledPdf, type PdfSyntax } from '../../support/buildLabeledPdf';
import { formatStream, toBytes, toText } from '../../support/buildPdf';
import { readAllContent } from '../../support/readPdf';
import { openDocument } from '../../support/rewritePdf';
import { createPdfInput, runTool } from '../../support/runTool';
import { readFeatures, TAGGED_REPORT, TAGGED_REPORT_FEATURES } from '../../support/taggedReport';

const DATA = 'ledger'.repeat(2000);

function storeInZlib(text: string): string {
  return toText(deflateSync(toBytes(text), { level: 0 }));
}

async function compressDocument(syntax: PdfSyntax) {
  const input = createPdfInput(buildLabeledPdf(syntax));
  return (await runTool((context) => compressPdf(input, { quality: 'medium' }, context))).output;
}

test.each([
  ['raw', formatStream(DATA)],
  ['badly deflated', formatStream(storeInZlib(DATA), '/Filter/FlateDecode')],
  ['hexadecimal', formatStream(Buffer.from(DATA).toString('hex'), '/Filter/ASCIIHexDecode')],
  [
    'predicted',
    formatStream(
      storeInZlib('\0ledger'.repeat(2000)),
      '/Filter/FlateDecode/DecodeParms<</Predictor 15/Columns 6>>',
    ),
  ],
])('a %s stream shrinks and keeps its data', async (_, data) => {
  const output = await compressDocument({ catalog: '/Data @data', objects: { data } });
  const { catalog } = await openDocument(output);
  expect(output.length).toBeLessThan(DATA.length / 5);
  expect(toText(await decodeStream(getStream(catalog, 'Data')!))).toBe(DATA);
});

test("thumbnails and an editor's private data are dropped", async () => {
  const output = await compressDocument({
    pages: { 1: { entries: '/Thumb @thumbnail/PieceInfo<</Editor<</Private @original>>>>' } },
    objects: {
      thumbnail: formatStream('dropped picture'),
      original: formatStream('dropped layers'),
    },
  });
  expect(readAllContent(output)).not.toContain('dropped');
});

test('text, links, forms, attachments and tags are kept', async () => {
  expect(await readFeatures(await compressDocument(TAGGED_REPORT))).toEqual(TAGGED_REPORT_FEATURES);
});

test('a PDF/A-1 file gets neither object streams nor deflated XMP', async () => {
  const xmp = `<pdfaid:part>1</pdfaid:part>${' '.repeat(500)}`;
  const text = toText(
    await compressDocument({
      catalog: '/Metadata @xmp/Data @data',
      objects: { xmp: formatStream(xmp), data: formatStream(DATA) },
    }),
  );
  expect(text).toContain(xmp);
  expect(text).not.toMatch(/ObjStm|ledgerledger/);
});

test('a string loses its escapes and keeps its text', async () => {
  const output = await compressDocument({
    catalog: '/Data @data',
    info: String.raw`/Title(\101\142 \050c\\)`,
    objects: { data: formatStream(DATA) },
  });
  expect(readAllContent(output)).toContain(String.raw`/Title(Ab \(c\\)`);
});

test('a PDF/A-1 file holds an object in the place of its only reference', async () => {
  const output = await compressDocument({
    catalog:
      '/Metadata @xmp/Data @data/StructTreeRoot<</K[<</A @own>><</A @shared>><</A @shared>>]>>',
    objects: {
      xmp: formatStream('<pdfaid:part>1</pdfaid:part>'),
      data: formatStream(DATA),
      own: '<</O/Layout>>',
      shared: '<</O/Table>>',
    },
  });
  expect(toText(output)).toMatch(/\[<<\/A<<\/O\/Layout>>>><<\/A (\d+) 0 R>><<\/A \1 0 R>>\]/);
});
