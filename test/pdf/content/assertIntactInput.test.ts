import { constants, deflateSync } from 'node:zlib';

import { assertIntactInput } from '../../../src/pdf/content/assertIntactInput';
import { buildRawPdf, formatStream, toText } from '../../support/buildPdf';
import { createPdfInput } from '../../support/runTool';

const CONTENT = Array.from(
  { length: 200 },
  (_, index) => `BT /F 9 Tf ${(index * 37) % 500} ${index * 4} Td (Line ${index ** 3}) Tj ET`,
).join('\n');
const DEFLATED = toText(deflateSync(CONTENT));

const formatDeflated = (data: string, entries = '') =>
  formatStream(data, `/Filter/FlateDecode${entries}`);
const zeroMiddle = (data: string) => data.slice(0, 400) + '\0'.repeat(300) + data.slice(700);

function createInput(secondContent: string, form = formatStream('')) {
  const formatPage = (contentNumber: number) =>
    `<</Type/Page/Parent 2 0 R/Contents ${contentNumber} 0 R/Resources<</XObject<</Form 7 0 R>>>>>>`;
  return createPdfInput(
    buildRawPdf([
      '<</Type/Catalog/Pages 2 0 R>>',
      '<</Type/Pages/Kids[3 0 R 4 0 R]/Count 2>>',
      formatPage(5),
      formatPage(6),
      formatStream(CONTENT),
      secondContent,
      form,
    ]),
  );
}

test.each([
  ['is truncated', formatDeflated(DEFLATED.slice(0, 500))],
  ['has zeros in its compressed data', formatDeflated(zeroMiddle(DEFLATED))],
  ['is zeros after its header', formatDeflated(`x\x9c${'\0'.repeat(500)}`)],
  ['has zeros in its plain data', formatStream(zeroMiddle(CONTENT))],
  ['has lost its filter', formatStream(DEFLATED)],
])('names a page whose content %s', async (_description, content) => {
  await expect(assertIntactInput(createInput(content))).rejects.toMatchObject({
    code: 'unreadable',
    params: { pageNumber: 2 },
  });
});

test('names a page that draws a damaged form', async () => {
  const form = formatDeflated(DEFLATED.slice(0, 500), '/Subtype/Form');

  await expect(
    assertIntactInput(createInput(formatStream('/Form Do'), form)),
  ).rejects.toMatchObject({ params: { pageNumber: 2 } });
});

test.each([
  ['is empty', formatDeflated('')],
  ['has a wrong checksum', formatDeflated(`${DEFLATED.slice(0, -4)}\0\0\0\0`)],
  ['has no checksum', formatDeflated(DEFLATED.slice(0, -4))],
  [
    'was flushed but not finished',
    formatDeflated(toText(deflateSync(CONTENT, { finishFlush: constants.Z_SYNC_FLUSH }))),
  ],
  ['is padded with zeros', formatStream(CONTENT + '\0'.repeat(500))],
])('accepts content that %s', async (_description, content) => {
  await expect(assertIntactInput(createInput(content))).resolves.toBeUndefined();
});

test('ignores damage on a page that is not asked for', async () => {
  await expect(
    assertIntactInput(createInput(formatStream(DEFLATED)), [0]),
  ).resolves.toBeUndefined();
});
