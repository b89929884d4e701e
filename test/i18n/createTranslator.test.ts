import type * as translatorModule from '../../src/i18n/createTranslator';

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

let createTranslator: typeof translatorModule.createTranslator;

// The polyfill captures members of Intl when it loads, so Intl is reduced before the import.
beforeAll(async () => {
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_INTL_MEMBERS.includes(name)) Reflect.deleteProperty(Intl, name);
  }
  ({ createTranslator } = await import('../../src/i18n/createTranslator'));
});

function formatNoteCounts(localeTag: string, counts: number[]): string[] {
  const { t } = createTranslator(localeTag);
  return counts.map((count) => t('folders.noteCount', { count }));
}

test.each([
  ['en', ['0 notes', '1 note', '2 notes', '5 notes']],
  ['de', ['0 Notizen', '1 Notiz', '2 Notizen', '5 Notizen']],
  ['es', ['0 notas', '1 nota', '2 notas', '5 notas']],
  ['fr', ['0 note', '1 note', '2 notes', '5 notes']],
  ['it', ['0 note', '1 nota', '2 note', '5 note']],
  ['nl', ['0 notities', '1 notitie', '2 notities', '5 notities']],
  ['pl', ['0 notatek', '1 notatka', '2 notatki', '5 notatek']],
  ['pt', ['0 nota', '1 nota', '2 notas', '5 notas']],
])('%s selects the plural forms of 0, 1, 2 and 5', (language, expected) => {
  expect(formatNoteCounts(language, [0, 1, 2, 5])).toEqual(expected);
});

test.each([
  ['de-AT', ['0 Notizen', '1 Notiz', '5 Notizen']],
  ['es-419', ['0 notas', '1 nota', '5 notas']],
  ['fr-CA-u-ca-gregory', ['0 note', '1 note', '5 notes']],
  ['pl-PL-u-fw-mon-mu-celsius', ['0 notatek', '1 notatka', '5 notatek']],
  ['pt-BR', ['0 nota', '1 nota', '5 notas']],
])('the regional tag %s selects its messages and plural rules', (localeTag, expected) => {
  expect(formatNoteCounts(localeTag, [0, 1, 5])).toEqual(expected);
});

test('Polish selects a plural form by the last two digits', () => {
  expect(formatNoteCounts('pl', [12, 21, 22])).toEqual(['12 notatek', '21 notatek', '22 notatki']);
});

test.each([
  ['es', '1.000.000 de notas'],
  ['fr', '1\u202f000\u202f000 de notes'],
  ['it', '1.000.000 di note'],
  ['pt', '1.000.000 de notas'],
])('%s has a plural form for millions', (language, expected) => {
  expect(formatNoteCounts(language, [1_000_000])).toEqual([expected]);
});
