import { isOwnerPassword } from './deriveKey';
import type { Encryption } from './readEncryption';

/** How an output is locked. */
export interface PdfLock {
  /** Empty if the file opens without one. */
  password: string;
  /** The flags of /P (ISO 32000-2, table 22), as a signed 32-bit integer. */
  permissions: number;
  /** Whether `password` also lifts the restrictions. Otherwise no password does. */
  isOwnerPassword: boolean;
}

export const ALL_PERMISSIONS = ~0b11;
const RESERVED_FLAGS = ~0b1111_0011_1111;
/** Each flag of revision 2 also covers one that later revisions split from it. */
const REVISION_2_IMPLIED_FLAGS = [
  [1 << 2, 1 << 11], // Printing: at high resolution
  [1 << 3, 1 << 10], // Modifying: assembling pages
  [1 << 4, 1 << 9], // Copying: extracting for accessibility
  [1 << 5, 1 << 8], // Annotating: filling in forms
] as const;

function getCurrentPermissions({ permissions, revision }: Encryption): number {
  let flags = permissions;
  for (const [flag, impliedFlag] of revision === 2 ? REVISION_2_IMPLIED_FLAGS : []) {
    flags = flags & flag ? flags | impliedFlag : flags & ~impliedFlag;
  }
  return (flags | RESERVED_FLAGS) & ALL_PERMISSIONS;
}

/** Returns the lock that gives `password` the access that it has to the input. */
export function readLock(encryption: Encryption, password = ''): PdfLock {
  return {
    password,
    permissions: getCurrentPermissions(encryption),
    isOwnerPassword: password !== '' && isOwnerPassword(encryption, password),
  };
}

/** Takes the first password among `locks`, and the restrictions of them all. */
export function joinLocks(locks: readonly PdfLock[]): PdfLock | undefined {
  if (locks.length === 0) return undefined;
  const password = locks.find((lock) => lock.password !== '')?.password ?? '';
  const hasFullAccess = locks.every(
    (lock) => lock.isOwnerPassword || lock.permissions === ALL_PERMISSIONS,
  );
  return {
    password,
    permissions: locks.reduce((flags, lock) => flags & lock.permissions, ALL_PERMISSIONS),
    isOwnerPassword: password !== '' && hasFullAccess,
  };
}
