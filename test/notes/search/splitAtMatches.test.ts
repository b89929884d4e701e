import fc from 'fast-check';

import { foldText } from '../../../src/notes/search/foldText';
import { parseSearchTerms } from '../../../src/notes/search/searchNotes';
import { splitAtMatches } from '../../../src/notes/search/splitAtMatches';

function bracketMatches(text: string, query: string) {
  return splitAtMatches(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['Le Café noir', 'cafe', 'Le [Café] noir'],
  ['e\u0301te\u0301 cafe\u0301!', 'cafe', 'e\u0301te\u0301 [cafe\u0301]!'],
  ['Große Straße', 'strasse', 'Große [Straße]'],
  ['Straße', 'stras', '[Straß]e'],
  ['한국어 공부', '공부', '한국어 [공부]'],
  ['😀😁😂', '😁', '😀[😁]😂'],
  ['red lentil soup', 'soup red', '[red] lentil [soup]'],
  ['notebook', 'notebook te', '[notebook]'],
  ['plain', 'other', 'plain'],
])('in %j, %j is marked as %j', (text, query, expected) => {
  expect(bracketMatches(text, query)).toBe(expected);
});

test('the segments keep all the text, and the marked one contains the term', () => {
  const unit = fc.constantFrom('a', 'S', 'ß', 'É', 'e\u0301', 'İ', 'Σ', '한', '😀');
  const word = fc.string({ unit, minLength: 1 });
  fc.assert(
    fc.property(word, word, word, (prefix, query, suffix) => {
      const segments = splitAtMatches(prefix + query + suffix, parseSearchTerms(query));

      expect(segments.map(({ text }) => text).join('')).toBe(prefix + query + suffix);
      expect(foldText(segments.find(({ isMatch }) => isMatch)!.text)).toContain(foldText(query));
    }),
    { seed: 1 },
  );
});
