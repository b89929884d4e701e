import { createTranslator } from '../../src/i18n/createTranslator';
import { describeError } from '../../src/i18n/describeError';
import { StorageError } from '../../src/storage/StorageError';

const { t } = createTranslator('en');

test('a coded error is described with its parameters', () => {
  const error = new StorageError('folderNameTooLong', { limit: 40 });

  expect(describeError(error, t)).toBe('A folder name can have up to 40 characters.');
});

test('an unexpected error does not expose its technical message', () => {
  expect(describeError(new TypeError('x is undefined'), t)).toBe(
    'Something went wrong. Please try again.',
  );
});
