import { readFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import { compressPdf } from '../../../src/pdf/tools/compressPdf';
import { packSamples } from '../../support/buildImages';
import { formatStream, toText } from '../../support/buildPdf';
import { buildSinglePagePdf } from '../../support/buildSinglePagePdf';
import { renderPixels, setUpRenderer } from '../../support/pagePixels';
import { createPdfInput, runTool } from '../../support/runTool';

const renderer = setUpRenderer();
const FONT_DATA = deflateSync(
  readFileSync(require.resolve('@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf')),
);
const SIMPLE_FONT =
  '<</Type/Font/Subtype/TrueType/BaseFont/Sample/FontDescriptor 6 0 R/Encoding/WinAnsiEncoding>>';
const COMPOSITE_FONT =
  '<</Type/Font/Subtype/Type0/BaseFont/Sample/Encoding/Identity-H/DescendantFonts[' +
  '<</Type/Font/Subtype/CIDFontType2/BaseFont/Sample/FontDescriptor 6 0 R/CIDToGIDMap/Identity' +
  '/CIDSystemInfo<</Registry(Adobe)/Ordering(Identity)/Supplement 0>>>>]>>';

interface PageSyntax {
  font?: string;
  text?: string;
  /** Drawn by a form that inherits the page's font. */
  formText?: string;
  pageEntries?: string;
}

function buildTextPage({
  font = SIMPLE_FONT,
  text = '',
  formText = '',
  pageEntries = '',
}: PageSyntax) {
  return buildSinglePagePdf({
    pageEntries: `/MediaBox[0 0 200 60]/Resources<</Font<</F 5 0 R>>/XObject<</X 8 0 R>>>>${pageEntries}`,
    // Slanted text is not hinted. An automatic hinter also measures glyphs that are not shown.
    content: `1 0.02 -0.02 1 0 0 cm BT/F 18 Tf 10 35 Td ${text} ET/X Do`,
    objects: [
      font,
      '<</Type/FontDescriptor/FontName/Sample/Flags 32/MissingWidth 600/FontFile2 7 0 R>>',
      formatStream(toText(FONT_DATA), '/Filter/FlateDecode'),
      formatStream(`BT 10 10 Td ${formText} ET`, '/Subtype/Form/BBox[0 0 200 60]'),
    ],
  });
}

async function compressBytes(pdf: Uint8Array) {
  return (
    await runTool((context) => compressPdf(createPdfInput(pdf), { quality: 'medium' }, context))
  ).output;
}

async function renderSamples(pdf: Uint8Array) {
  return packSamples(await renderPixels(renderer, pdf));
}

test.each<[string, PageSyntax]>([
  ['accented letters', { text: '(Z\\374rich \\305re)Tj' }],
  ['glyph ids', { font: COMPOSITE_FONT, text: '[<00240025>-20<0044>]TJ' }],
  ['text in a form that inherits it', { text: '(Page)Tj', formText: '(Quiz)Tj' }],
])('a font shrinks without changing %s', async (_, syntax) => {
  const pdf = buildTextPage(syntax);
  const output = await compressBytes(pdf);
  expect(output.length).toBeLessThan(FONT_DATA.length / 4);
  expect(Buffer.compare(await renderSamples(output), await renderSamples(pdf))).toBe(0);
});

test.each<[string, PageSyntax]>([
  [
    'a field is typed in it',
    { pageEntries: '/Annots[<</FT/Tx/Rect[0 0 9 9]/DR<</Font<</F 5 0 R>>>>>>]' },
  ],
  ['some text cannot be read', { text: '(unterminated' }],
])('a font stays whole if %s', async (_, syntax) => {
  expect((await compressBytes(buildTextPage(syntax))).length).toBeGreaterThan(
    0.95 * FONT_DATA.length,
  );
});
