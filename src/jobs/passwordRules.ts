import { countUtf8Bytes } from '../utils/countUtf8Bytes';
import { JobError } from './JobError';

// A PDF ignores the rest.
const MAX_PASSWORD_BYTES = 127;

/** The rules for any new password, of a PDF or of a backup. */
export function findTypedPasswordError(password: string): Error | undefined {
  if (password === '') return new JobError('newPasswordRequired');
  // A keyboard or a paste can add one, and it cannot be seen even when the password is shown.
  return password === password.trim() ? undefined : new JobError('passwordEdgeSpace');
}

export function findNewPasswordError(password: string): Error | undefined {
  const error = findTypedPasswordError(password);
  if (error) return error;
  return countUtf8Bytes(password) > MAX_PASSWORD_BYTES
    ? new JobError('passwordTooLong')
    : undefined;
}

export function findConfirmationError(password: string, confirmation: string): Error | undefined {
  if (confirmation === password) return undefined;
  return new JobError(confirmation === '' ? 'passwordUnconfirmed' : 'passwordMismatch');
}
