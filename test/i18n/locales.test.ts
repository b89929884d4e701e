import fs from 'node:fs';
import path from 'node:path';

import { createTranslator } from '../../src/i18n/createTranslator';
import { LANGUAGE_CODES, type LanguageCode } from '../../src/records/records';

interface MessageGroup {
  [name: string]: string | MessageGroup;
}

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(group: MessageGroup, keyPrefix = ''): [string, string][] {
  return Object.entries(group).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenMessages(value, `${keyPrefix}${name}.`),
  );
}

function loadMessages(language: LanguageCode): Map<string, string> {
  const bundle = createTranslator(language).getResourceBundle(language, 'translation');
  return new Map(flattenMessages(bundle));
}

/** A singular form may omit `count`, as in "Delete this note?". */
function listPlaceholders(key: string, message = ''): string[] {
  return (message.match(/\{\{.*?\}\}/g) ?? [])
    .filter((placeholder) => !(key.endsWith('_one') && placeholder === '{{count, number}}'))
    .sort();
}

function readSourceCode(): string {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath) && !filePath.includes('generated'))
    .map((filePath) => fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

/** Returns a pattern for each dotted string literal. A `${...}` matches one segment of a key. */
function listKeyPatterns(sourceCode: string): RegExp[] {
  const literals = sourceCode.match(/(?<=['"`])\w+(\.(\w+|\$\{[^}]+\}))+(?=['"`])/g) ?? [];
  return literals.map((literal) => new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '\\w+')}$`));
}

const englishMessages = loadMessages('en');

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const messages = loadMessages(language);

  test('has exactly the English keys, in each of its plural categories', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(new Set(messages.keys())).toEqual(new Set(expectedKeys));
  });

  test('has the English placeholders in every message', () => {
    for (const [key, message] of messages) {
      const englishMessage = englishMessages.get(key.replace(/_(few|many)$/, '_other'));

      expect({ key, placeholders: listPlaceholders(key, message) }).toEqual({
        key,
        placeholders: listPlaceholders(key, englishMessage),
      });
    }
  });
});

test('the source code refers to every English key', () => {
  const keyPatterns = listKeyPatterns(readSourceCode());

  const unusedKeys = [...englishMessages.keys()]
    .map((key) => key.replace(PLURAL_SUFFIX, ''))
    .filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
