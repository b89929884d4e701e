import { parseSearchTerms, searchNotes } from '../../../src/notes/search/searchNotes';

function isFound(query: string, bodyText: string, title = '') {
  return searchNotes([{ title, bodyText }], parseSearchTerms(query)).length === 1;
}

test.each([
  ['cafe', 'CAFÉ'],
  ['CAFÉ', 'cafe'],
  ['café', 'cafe\u0301'],
  ['lodz', 'Łódź'],
  ['strasse', 'Straße'],
  ['coeur', 'cœur'],
  ['istanbul', 'İSTANBUL'],
  ['viet', 'Việt'],
  ['οδοσ', 'ΟΔΌΣ'],
  ['ΚΟΣ', 'κόσμος'],
  ['שלום', 'שָׁלוֹם'],
  ['你好', '说你好吗'],
  ["don't", 'don’t'],
  ['don’t', "don't"],
  ['vertrag', 'Ver\u00adtrag'],
  ['h2o', 'H₂O'],
  ['a b', 'a  b'],
  ['(a+b)*', 'x = (a+b)*c'],
  ['  ', 'anything'],
])('%j finds %j', (query, bodyText) => {
  expect(isFound(query, bodyText)).toBe(true);
});

test.each([
  ['a.c', 'abc'],
  ['red soup', 'red wine'],
  ['कुल', 'काल'],
])('%j does not find %j', (query, bodyText) => {
  expect(isFound(query, bodyText)).toBe(false);
});

test('the terms may be spread over the title and the text, in any order', () => {
  expect(isFound('lemon soup', 'Finish with lemon', 'Lentil soup')).toBe(true);
});

test('a term does not match across the end of the title', () => {
  expect(isFound('soupfinish', 'Finish with lemon', 'Lentil soup')).toBe(false);
});

test('maxCount limits the result to the first matches', () => {
  const notes = ['a1', 'b', 'a2', 'a3'].map((title) => ({ title, bodyText: '' }));

  expect(searchNotes(notes, ['a'], 2).map((note) => note.title)).toEqual(['a1', 'a2']);
});
