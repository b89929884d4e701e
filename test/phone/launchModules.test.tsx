// In a file of its own, because a module that any earlier test had loaded would be recorded.
import '../support/native/installNativeModules';

import { screen } from '@testing-library/react-native';

import { fakePhone } from '../support/native/fakePhone';
import { buildNoteRecord } from '../support/recordBuilders';

const mockEvaluateModule = jest.fn((_moduleName: string) => ({}));

jest.mock('pdf-lib/cjs', () => mockEvaluateModule('pdf-lib'));
jest.mock('jszip/dist/jszip.js', () => mockEvaluateModule('jszip'));
jest.mock('marked', () => mockEvaluateModule('marked'));
jest.mock('yaml', () => mockEvaluateModule('yaml'));
jest.mock('css-tree/parser', () => mockEvaluateModule('css-tree'));
jest.mock('@exodus/bytes/encoding.js', () => mockEvaluateModule('@exodus/bytes'));

test('launch reaches the notes list without evaluating a heavy module', async () => {
  const note = buildNoteRecord({ title: 'Groceries' });
  fakePhone.asyncStorageRows.set(`note:${note.id}`, JSON.stringify(note));

  // Imported here, so that evaluating the entry's own imports is part of the test.
  const { launchApp } = await import('./phoneApp');
  launchApp();
  await screen.findByText('Groceries');

  expect(mockEvaluateModule.mock.calls).toEqual([]);
}, 300_000);
