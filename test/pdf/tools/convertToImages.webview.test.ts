import { parseJpeg } from '../../../src/pdf/image/parseJpeg';
import { parsePng } from '../../../src/pdf/image/parsePng';
import { createMemorySink } from '../../../src/utils/byteStreams';
import { buildLabeledPdf } from '../../support/buildLabeledPdf';
import { formatStream } from '../../support/buildPdf';
import { setUpEngine } from '../../support/engineClients';
import { createPdfInput } from '../../support/runTool';

const engine = setUpEngine();

async function convertPages(pdf: Uint8Array, format: 'jpg' | 'png') {
  const sinksByPage = new Map<number | undefined, ReturnType<typeof createMemorySink>>();
  await engine.runOperation(
    'convertToImages',
    [createPdfInput(pdf), { pageIndexes: [0, 2], format, dotsPerInch: 144 }],
    {
      createOutput: async ({ pageNumber }) =>
        sinksByPage.set(pageNumber, createMemorySink()).get(pageNumber)!,
    },
  );
  return Array.from(sinksByPage, ([pageNumber, sink]) => ({ pageNumber, file: sink.getBytes() }));
}

test.each([
  ['jpg', parseJpeg],
  ['png', parsePng],
] as const)('writes a %s of each chosen page at the resolution', async (format, parseImage) => {
  const outputs = await convertPages(buildLabeledPdf(), format);

  const size = { widthPixels: 1190, heightPixels: 1684 };
  expect(outputs.map(({ pageNumber, file }) => [pageNumber, parseImage(file)])).toMatchObject([
    [1, size],
    [3, size],
  ]);
});

test('names a page that pdf.js would draw blank', async () => {
  const content3 = formatStream(`x\x9c${'\0'.repeat(99)}`, '/Filter/FlateDecode');

  await expect(
    convertPages(buildLabeledPdf({ objects: { content3 } }), 'jpg'),
  ).rejects.toMatchObject({ code: 'unreadable', params: { pageNumber: 3 } });
});
