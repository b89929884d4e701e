import type { OutputFile } from '../../../src/records/records';
import { listBackupStates } from '../../../src/screens/settings/transfer/listBackupStates';

const MAY = '2026-05-01T10:00:00.000Z';
const JUNE = '2026-06-01T10:00:00.000Z';

test.each([
  ['no backup', [], null, null, []],
  ['an unshared backup', [JUNE], JUNE, null, [['local', JUNE]]],
  ['a backup whose time was not recorded', [JUNE], null, null, [['local', JUNE]]],
  ['a shared backup', [JUNE], JUNE, JUNE, [['shared', JUNE]]],
  ['a shared, then deleted backup', [], JUNE, JUNE, [['shared', JUNE]]],
  ['a backup after a shared one', [JUNE, MAY], JUNE, MAY, [['local', JUNE]]],
  ['a deleted, unshared backup', [], JUNE, null, [['gone', JUNE]]],
  [
    'a deleted backup after a shared one',
    [],
    JUNE,
    MAY,
    [
      ['gone', JUNE],
      ['shared', MAY],
    ],
  ],
])('reports %s', (_description, fileTimes, lastBackupAt, sharedBackupAt, expected) => {
  const files = fileTimes.map((createdAt) => ({ source: 'backup', createdAt }) as OutputFile);

  const states = listBackupStates(files, { lastBackupAt, sharedBackupAt });

  expect(states.map(({ location, createdAt }) => [location, createdAt])).toEqual(expected);
});
