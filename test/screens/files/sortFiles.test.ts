import type { OutputFile } from '../../../src/records/records';
import { sortFiles } from '../../../src/screens/files/sortFiles';

const FILES = [
  { name: 'scan (2).pdf', sizeBytes: 5 },
  { name: 'Übung 10.pdf', sizeBytes: 900 },
  { name: 'Zoo.txt', sizeBytes: 5 },
  { name: 'Scan.pdf', sizeBytes: 1000 },
  { name: 'Übung 9.pdf', sizeBytes: 70 },
] as OutputFile[];

test.each([
  ['name', ['Scan.pdf', 'scan (2).pdf', 'Übung 9.pdf', 'Übung 10.pdf', 'Zoo.txt']],
  ['size', ['Scan.pdf', 'Übung 10.pdf', 'Übung 9.pdf', 'scan (2).pdf', 'Zoo.txt']],
] as const)('sorts by %s', (order, expected) => {
  expect(sortFiles(FILES, order, 'en-GB').map(({ name }) => name)).toEqual(expected);
});
