import { buildPageLayout } from '../../../src/pdf/text/buildPageLayout';
import { getWordBounds } from '../../../src/pdf/text/pageLayout';
import { formatStream } from '../../support/buildPdf';
import { buildSinglePagePdf } from '../../support/buildSinglePagePdf';
import { readLayout, readLayoutText } from '../../support/readLayout';

const RESOURCES =
  '/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>>>>>';

function buildPage(content: string, pageEntries = '', objects: string[] = []) {
  return buildSinglePagePdf({
    pageEntries: `/MediaBox[0 0 400 600]${RESOURCES}${pageEntries}`,
    content,
    objects,
  });
}

function formatText(text: string, x: number, y: number) {
  return `BT/F 10 Tf ${x} ${y} Td(${text})Tj ET `;
}

function formatLines(lines: string[], x = 20, y = 500) {
  return lines.map((line, index) => formatText(line, x, y - 12 * index)).join('');
}

describe('word boxes', () => {
  test("follow each glyph's own width", async () => {
    const { words } = await readLayout(buildPage(formatText('iiii WW', 20, 500)));

    // In Helvetica, i is 0.222 em wide, a space 0.278 and W 0.944.
    expect(getWordBounds(words[1])).toMatchObject({
      left: expect.closeTo(31.66),
      right: expect.closeTo(50.54),
    });
  });

  test('are given on the page as it is cropped and rotated', async () => {
    const page = buildPage(formatText('W', 120, 250), '/CropBox[100 200 300 500]/Rotate 90');

    const { width, height, words } = await readLayout(page);

    expect({ width, height }).toEqual({ width: 300, height: 200 });
    expect(words[0]).toMatchObject({ x: 50, y: 20, angle: Math.PI / 2 });
  });
});

describe('words', () => {
  test.each([
    ['kerning and several strings', '[(Qu)-10(ill)]TJ(feather)Tj', 'Quillfeather'],
    ['a space drawn over a ligature', '[(OW)470( )-192(L)]TJ', 'OWL'],
    ['a space that is kerned close', '[(A)60( )60(V)]TJ', 'A V'],
    ['a gap instead of a space', '[(two)-250(words)]TJ', 'two words'],
    ['an accent that is drawn separately', '[(M\\250)445(uller)]TJ', 'Müller'],
    ['each glyph drawn twice', '[(B)640(Bo)530(o)]TJ', 'Bo'],
    ['a whole word drawn twice', '(Bold)Tj 0.3 0 Td(Bold)Tj', 'Bold'],
    ['a double letter', '(illicit)Tj', 'illicit'],
  ])('are read from %s', async (_name, operators, expectedText) => {
    const page = buildPage(`BT/F 10 Tf 20 500 Td${operators} ET`);

    expect(await readLayoutText(page)).toBe(expectedText);
  });

  test("include a form field's value, beside its label", async () => {
    const page = buildPage(
      formatLines(['Name:', 'Signed']),
      '/Annots[<</Subtype/Widget/FT/Tx/T(a)/V(Ada)/F 4/Rect[52 495 152 515]/AP<</N 5 0 R>>>>]',
      [formatStream(formatText('Ada', 2, 5), `/Subtype/Form/BBox[0 0 100 20]${RESOURCES}`)],
    );

    expect(await readLayoutText(page)).toBe('Name: Ada\nSigned');
  });

  test('outside the crop box are kept apart', async () => {
    const content = formatText('shown', 20, 500) + formatText('cropped', 20, 20);

    const layout = await readLayout(buildPage(content, '/CropBox[0 100 400 600]'));

    expect(layout).toMatchObject({ words: [{ text: 'shown' }], croppedText: 'cropped' });
  });
});

describe('reading order', () => {
  const listProseLines = (name: string) =>
    [1, 2, 3, 4].map((number) => `line ${number} of the ${name} column of text`);

  test('takes columns one after another, even if they are drawn by rows', async () => {
    const [left, right] = [listProseLines('first'), listProseLines('other')];
    const rows = left.map(
      (line, index) =>
        formatText(line, 20, 500 - 12 * index) + formatText(right[index], 200, 500 - 12 * index),
    );
    const page = buildPage(rows.join('') + formatText('A title across both columns', 130, 530));

    expect(await readLayoutText(page)).toBe(
      ['A title across both columns', left.join(' '), right.join(' ')].join('\n\n'),
    );
  });

  test('takes a table by rows, even if it is drawn by columns', async () => {
    const descriptions = listProseLines('wide');
    const page = buildPage(
      formatLines(['1 May', '2 May', '3 May', '4 May']) +
        formatLines(descriptions, 100) +
        formatLines(['1.00', '2.00', '3.00', '4.00'], 320),
    );

    expect((await readLayoutText(page)).split('\n')).toEqual(
      descriptions.map((text, index) => `${index + 1} May\t${text}\t${index + 1}.00`),
    );
  });
});

describe('lines', () => {
  test('are joined over a line-end hyphen', async () => {
    const page = buildPage(formatLines(['The holder of the account is Quill-', 'feather.']));

    expect(await readLayoutText(page)).toBe('The holder of the account is Quillfeather.');
  });

  test('of an address stay apart', async () => {
    const page = buildPage(formatLines(['Flat 4', '12 High Street', 'York']));

    expect(await readLayoutText(page)).toBe('Flat 4\n12 High Street\nYork');
  });

  test('of a list stay apart', async () => {
    const items = ['1. The first item fills its line', '2. The next item fills its line'];

    expect(await readLayoutText(buildPage(formatLines(items)))).toBe(items.join('\n'));
  });
});

test.each([
  ['a few words', 'Page 1', false, true],
  ['no text', '', false, false],
  ['a picture with only a page number', 'Page 1', true, false],
  ['a picture with a text layer', 'recognised '.repeat(10), true, true],
  ['glyphs that map to no characters', '\ue001\ue002\ufffd', false, false],
])('tells whether a page with %s can be searched', (_name, text, hasImage, isSearchable) => {
  const metrics = { y: 20, angle: 0, width: 3, ascent: 8, descent: 2 };
  const glyphs = [...text].map((character, index) => ({
    ...metrics,
    text: character,
    x: 3 * index,
  }));

  expect(buildPageLayout({ width: 400, height: 600, glyphs, hasImage })).toMatchObject({
    isSearchable,
  });
});
