import {
  addToWordIndex,
  findMatchingLine,
  searchFiles,
} from '../../../src/jobs/fileIndex/searchFiles';
import { parseSearchTerms } from '../../../src/notes/search/searchNotes';
import type { OutputFile } from '../../../src/records/records';

const FILES = ['Résumé.pdf', 'Scan.pdf', 'Bills.zip'].map(
  (name) => ({ id: name, name }) as OutputFile,
);
const INDEX = addToWordIndex(new Map(), [
  { id: 'first', fileId: 'Scan.pdf', words: 'invoice plumber billed' },
  { id: 'second', fileId: 'Scan.pdf', words: 'invoice total 84.20' },
]);

test.each([
  ['by name, ignoring case and accents', 'RESUME', [['Résumé.pdf', undefined]]],
  ['by a part of a word inside', 'plumb', [['Scan.pdf', 'first']]],
  ['by name and text together', 'scan 84.20', [['Scan.pdf', 'second']]],
  ['the chunk that has all terms', 'invoice total', [['Scan.pdf', 'second']]],
  ['terms that are far apart', 'plumber total', [['Scan.pdf', 'first']]],
  [
    'a name before a text',
    'bill',
    [
      ['Bills.zip', undefined],
      ['Scan.pdf', 'first'],
    ],
  ],
  ['nothing if one term is missing', 'invoice roofer', []],
])('finds %s', (_description, query, expected) => {
  const matches = searchFiles(FILES, INDEX, parseSearchTerms(query));

  expect(matches.map(({ file, chunkId }) => [file.name, chunkId])).toEqual(expected);
});

test.each([
  ['MULLER', 'Dear Ms Müller'],
  ['total due', 'Total due: 84.20'],
  ['invoice 84.20', 'Total due: 84.20'],
])('the line quoted for %j starts with %j', (query, expected) => {
  const bodyText = 'Invoice\nDear Ms Müller\nSubtotal: 70\nTotal due: 84.20';

  const line = findMatchingLine({ title: 'Invoice.pdf', bodyText }, parseSearchTerms(query));

  expect(line.slice(0, expected.length)).toBe(expected);
});
