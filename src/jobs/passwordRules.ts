import { countUtf8Bytes } from '../utils/countUtf8Bytes';
import { JobError } from './JobError';

// A PDF ignores the rest.
const MAX_PASSWORD_BYTES = 127;

export function findNewPasswordError(password: string): Error | undefined {
  if (password === '') return new JobError('newPasswordRequired');
  // A keyboard or a paste can add one, and it cannot be seen even when the password is shown.
  if (password !== password.trim()) return new JobError('passwordEdgeSpace');
  return countUtf8Bytes(password) > MAX_PASSWORD_BYTES
    ? new JobError('passwordTooLong')
    : undefined;
}

export function findConfirmationError(password: string, confirmation: string): Error | undefined {
  if (confirmation === password) return undefined;
  return new JobError(confirmation === '' ? 'passwordUnconfirmed' : 'passwordMismatch');
}
