// The app delivers each message as a script, and V8 keeps every script that it has compiled: over
// 4 MB for each megabyte of a file. It empties that cache only when an allocation fails.

const PURGE_INTERVAL_CHARACTERS = 16_000_000;
// Valid lengths that cannot be allocated: the first in a 32-bit process, the second in a 64-bit one.
const UNALLOCATABLE_LENGTHS = [2 ** 31 - 1, 2 ** 34];

let cachedCharacterCount = 0;

function purgeScriptCache(): void {
  for (const length of UNALLOCATABLE_LENGTHS) {
    try {
      new ArrayBuffer(length);
    } catch {
      // V8 has collected all garbage before it threw.
    }
  }
}

/** Call it for each delivered message. WebKit limits its cache itself. */
export function limitScriptCache(message: string): void {
  cachedCharacterCount += message.length;
  if (cachedCharacterCount < PURGE_INTERVAL_CHARACTERS) return;
  cachedCharacterCount = 0;
  if (navigator.userAgent.includes('Chrome/')) purgeScriptCache();
}
