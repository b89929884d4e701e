import { findConfusableNameError } from '../../src/storage/findFolderNameError';
import { buildFolderRecord } from '../support/recordBuilders';

function findErrorCode(name: string) {
  const folders = [buildFolderRecord({ name: 'Tax 2026' })];
  return findConfusableNameError(name, folders, ['All', 'Unfiled'])?.code;
}

test.each(['\u200b', ' \u2060\u00ad ', '\u3164', '\u2800'])('%j is an empty name', (name) => {
  expect(findErrorCode(name)).toBe('folderNameEmpty');
});

test.each(['All', ' unfiled ', 'A\u200bLL'])('%j is a reserved name', (name) => {
  expect(findErrorCode(name)).toBe('folderNameReserved');
});

test.each(['Tax\u00a02026', 'tax  2026\u200b'])('%j looks like an existing folder', (name) => {
  expect(findErrorCode(name)).toBe('folderNameInUse');
});

test.each(['All recipes', 'Tax2026', '👩\u200d🍳'])('%j is accepted', (name) => {
  expect(findErrorCode(name)).toBeUndefined();
});
