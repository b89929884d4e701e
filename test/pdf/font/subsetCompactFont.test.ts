import { PDFContext } from 'pdf-lib/cjs';

import { listCompactGlyphs } from '../../../src/pdf/font/listCompactGlyphs';
import { readCompactFont } from '../../../src/pdf/font/readCompactFont';
import { subsetCompactFont } from '../../../src/pdf/font/subsetCompactFont';

const [HSTEM, RLINETO, RETURN, ENDCHAR, HINTMASK, CALLGSUBR] = [1, 5, 11, 14, 19, 29];
const encodeNumber = (value: number) => value + 139;
const LINE = [encodeNumber(9), encodeNumber(9), RLINETO];
const callSubroutine = (index: number) => [encodeNumber(index - 107), CALLGSUBR];
const GLYPHS = {
  '.notdef': [ENDCHAR],
  // The mask's byte would read as the end of the glyph.
  A: [encodeNumber(0), encodeNumber(9), HSTEM, HINTMASK, ENDCHAR, ...callSubroutine(0), ENDCHAR],
  B: [...callSubroutine(1), ENDCHAR],
  Bdot: [...[0, 0, 66, 65].map(encodeNumber), ENDCHAR],
};
const CHARSET = [0, 0, 34, 0, 35, 1, 135];

function encodeIndex(items: number[][]) {
  const offsets = items.map((_, index) => 1 + items.slice(0, index + 1).flat().length);
  return [0, items.length, 1, 1, ...offsets, ...items.flat()];
}

function buildFont() {
  const encodeStart = (length: number) => [
    ...[1, 0, 4, 1],
    ...encodeIndex([[70]]),
    ...encodeIndex([[encodeNumber(length), 15, encodeNumber(length + CHARSET.length), 17]]),
    ...encodeIndex([[...Buffer.from('Bdot')]]),
    ...encodeIndex([
      [...LINE, RETURN],
      [...LINE, RETURN],
    ]),
  ];
  return Uint8Array.from([
    ...encodeStart(encodeStart(0).length),
    ...CHARSET,
    ...encodeIndex(Object.values(GLYPHS)),
  ]);
}

function subsetForText(text: string, differences: (number | string)[] = []) {
  const file = readCompactFont(buildFont());
  const font = PDFContext.create().obj({
    Subtype: 'Type1',
    Encoding: { Differences: differences },
  });
  const codes = { bytes: new Set(Buffer.from(text)), pairs: new Set<number>() };
  subsetCompactFont(file, listCompactGlyphs(font, codes, file)!);
  return {
    glyphs: Object.keys(GLYPHS).filter((_, glyphId) => file.charStrings[glyphId]![0] !== ENDCHAR),
    subroutines: [0, 1].filter((index) => file.globalSubroutines[index]![0] !== RETURN),
  };
}

test('only the glyphs of the text and their subroutines stay', () => {
  expect(subsetForText('A')).toEqual({ glyphs: ['A'], subroutines: [0] });
});

test('a glyph that /Differences moves to another code stays', () => {
  expect(subsetForText('!', [33, 'B'])).toEqual({ glyphs: ['B'], subroutines: [1] });
});

test('an accented letter keeps the glyphs that it is made of', () => {
  expect(subsetForText('!', [33, 'Bdot']).glyphs).toEqual(['A', 'B', 'Bdot']);
});

test('a truncated font is refused', () => {
  expect(() => readCompactFont(buildFont().subarray(0, -1))).toThrow(RangeError);
});
