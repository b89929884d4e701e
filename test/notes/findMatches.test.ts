import { findMatches } from '../../src/notes/findMatches';

function findMatchedTexts(lineText: string, text: string, matchCase = false): string[] {
  return findMatches([lineText], { text, matchCase }).map(({ start, end }) =>
    lineText.slice(start, end),
  );
}

it('returns the matches of every line in reading order', () => {
  expect(findMatches(['a cat', '', 'cat'], { text: 'cat', matchCase: true })).toEqual([
    { lineIndex: 0, start: 2, end: 5 },
    { lineIndex: 2, start: 0, end: 3 },
  ]);
});

it('respects matchCase', () => {
  expect(findMatchedTexts('Cat cat', 'Cat', true)).toEqual(['Cat']);
});

it.each([
  ['nothing for an empty query', 'cat', '', []],
  ['no overlapping occurrence', 'aaa', 'aa', ['aa']],
  ['pattern syntax literally', 'a.* ab [x]', '.*', ['.*']],
  ['either case outside ASCII', 'ÄPFEL ΟΔΟΣ', 'οδος', ['ΟΔΟΣ']],
  ['at the right offset after a letter whose lower case is longer', 'İİ cat', 'cat', ['cat']],
  ['curly quotes with straight ones', 'don’t', "don't", ['don’t']],
  ['a decomposed accent with a composed one', 'cafe\u0301', 'caf\u00e9', ['cafe\u0301']],
  ['no letter apart from its combining accent', 'cafe\u0301', 'cafe', []],
  ['a word with a soft hyphen', 'Ver\u00adtrag', 'Vertrag', ['Ver\u00adtrag']],
  ['no half of a surrogate pair', '😀', '\ud83d', []],
])('matches %s', (_description, lineText, text, expected) => {
  expect(findMatchedTexts(lineText, text)).toEqual(expected);
});
