import { findConfirmationError, findNewPasswordError } from '../../src/jobs/passwordRules';

test.each([
  ['', 'newPasswordRequired'],
  ['green door ', 'passwordEdgeSpace'],
  ['ü'.repeat(64), 'passwordTooLong'],
])('the new password %j gives %s', (password, code) => {
  expect(findNewPasswordError(password)).toMatchObject({ code });
});

test('a new password may have 127 bytes', () => {
  expect(findNewPasswordError('x'.repeat(127))).toBeUndefined();
});

test.each([
  ['', 'passwordUnconfirmed'],
  ['Door', 'passwordMismatch'],
])('the confirmation %j gives %s', (confirmation, code) => {
  expect(findConfirmationError('door', confirmation)).toMatchObject({ code });
});
