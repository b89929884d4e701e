import { findTakenPage } from '../../../src/pdf/stamp/marginSearch';
import { createMemorySource } from '../../../src/utils/byteStreams';
import { buildLabeledPdf } from '../../support/buildLabeledPdf';
import { setUpRenderer } from '../../support/pagePixels';

const renderer = setUpRenderer();
const FOOTER = 'BT/F 8 Tf 270 26 Td(Page one of two)Tj ET';
const DARK_BAND = '0.1 0.2 0.5 rg 0 0 595 60 re f';

/** A picture of one row of gray levels, given in hexadecimal, over the bottom 60 points. */
function formatScan(levels: string): string {
  return `595 0 0 60 0 0 cm BI/W ${levels.length / 2}/H 1/BPC 8/CS/G/F/AHx ID ${levels}> EI`;
}

async function listTakenMargins(content: string, entries = '') {
  const pdf = buildLabeledPdf({ pageCount: 1, pages: { 1: { content, entries } } });
  const document = await renderer.openDocument(createMemorySource(pdf));
  const page = await document.readPageMargins(0);
  document.close();
  return (['Header', 'Footer'] as const).filter(
    (kind) => findTakenPage([page], { kind, widthEm: 0.56 }) === 0,
  );
}

test.each([
  ['text', FOOTER],
  ['a single small digit', 'BT/F 7 Tf 296 26 Td(1)Tj ET'],
  ['pale text', `0.7 g ${FOOTER}`],
  ['white text on a dark band', `${DARK_BAND} 1 g ${FOOTER}`],
  ['print in a scan', formatScan('e040'.repeat(150))],
  ['a solid logo', '1 0 0 rg 260 10 80 50 re f'],
  ['a rule', '0 28 m 595 28 l S'],
])('the default place is taken by %s', async (_name, content) => {
  expect(await listTakenMargins(content)).toEqual(['Footer']);
});

test.each([
  ['an empty band', DARK_BAND],
  ['the shadow on a scan', formatScan('f0e8e0d8d0c8c0b8b0a8a098908880')],
  ['a speck of dust', '297 28 1 1 re f'],
  ['text beside it', 'BT/F 8 Tf 330 26 Td(Page one of two)Tj ET'],
  ['text above it', 'BT/F 8 Tf 270 38 Td(Page one of two)Tj ET'],
])('the default place is not taken by %s', async (_name, content) => {
  expect(await listTakenMargins(content)).toEqual([]);
});

test('the margins are those of the page as a reader shows it', async () => {
  expect(await listTakenMargins(FOOTER, '/Rotate 180')).toEqual(['Header']);
});
