import { findTextRanges } from '../../../src/pdf/text/findTextRanges';

function findTexts(text: string, query: string) {
  return findTextRanges(text, query).map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['case and accents', 'Herr MÜLLER, Frau Mu\u0308ller', 'muller', ['MÜLLER', 'Mu\u0308ller']],
  ['a letter that folds to two', 'Große Straße 5', 'strasse', ['Straße']],
  ['a hyphen and a line break', 'Quill-\nfeather', 'Quillfeather', ['Quill-\nfeather']],
  ['a hyphen that only the query has', 'a wellknown fact', 'well-known', ['wellknown']],
  ['letter spacing', 'For A N N A only', 'Anna', ['A N N A']],
  ['the grouping of a number', 'GB29 6016 1331 9268 19', '31926819', ['31 9268 19']],
  ['the punctuation of a number', 'Call 555.010.4477', '(555) 010-4477', ['555.010.4477']],
  ['a line break in Japanese', 'これは山\n田です', '山田', ['山\n田']],
])('ignores %s', (_name, text, query, expectedTexts) => {
  expect(findTexts(text, query)).toEqual(expectedTexts);
});

test('finds a term inside a longer word', () => {
  expect(findTexts('Savannah', 'anna')).toEqual(['anna']);
});

test('does not assemble a short term from parts of two words', () => {
  expect(findTexts('Ryan Nash', 'Anna')).toEqual([]);
});

test('does not take an amount for a whole number', () => {
  expect(findTexts('12.50', '1250')).toEqual([]);
});

test('treats the syntax of regular expressions as text', () => {
  expect(findTexts('a.* and abc', 'a.*')).toEqual(['a.*']);
});

test('finds nothing for a blank query', () => {
  expect(findTexts('a - b', ' - ')).toEqual([]);
});
