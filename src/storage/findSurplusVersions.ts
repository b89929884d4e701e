import {
  DAILY_VERSION_DAYS,
  MAX_NOTE_HISTORY_BYTES,
  type NoteVersionEntry,
} from '../records/noteVersion';

const DAY_MS = 24 * 60 * 60 * 1000;
const WEEKLY_VERSION_DAYS = 365;

function getAgeDays({ storedAtMs }: NoteVersionEntry, nowMs: number): number {
  return (nowMs - storedAtMs) / DAY_MS;
}

function getDayKey({ storedAtMs }: NoteVersionEntry): string {
  return new Date(storedAtMs).toDateString();
}

function getPeriodKey(entry: NoteVersionEntry, nowMs: number): string {
  const ageDays = getAgeDays(entry, nowMs);
  if (ageDays <= 1) return entry.id;
  if (ageDays <= DAILY_VERSION_DAYS) return getDayKey(entry);
  const periodDays = ageDays <= WEEKLY_VERSION_DAYS ? 7 : 28;
  return `${periodDays}:${Math.floor(entry.storedAtMs / DAY_MS / periodDays)}`;
}

function selectFirstOfEach(
  entries: readonly NoteVersionEntry[],
  getKey: (entry: NoteVersionEntry) => string,
): NoteVersionEntry[] {
  const firstEntries = new Map<string, NoteVersionEntry>();
  for (const entry of entries) {
    const key = getKey(entry);
    if (!firstEntries.has(key)) firstEntries.set(key, entry);
  }
  return [...firstEntries.values()];
}

/**
 * Returns those of a note's `entries`, which are newest first, that thinning removes. Each period
 * keeps its newest version and its largest, which is the likeliest to hold text that was deleted.
 */
export function findSurplusVersions(
  entries: readonly NoteVersionEntry[],
  nowMs: number,
): NoteVersionEntry[] {
  const recentEntries = entries.filter((entry) => getAgeDays(entry, nowMs) <= DAILY_VERSION_DAYS);
  const largestFirst = [...entries].sort((first, second) => second.sizeBytes - first.sizeBytes);
  const entriesByPriority = new Set([
    ...selectFirstOfEach(recentEntries, getDayKey),
    ...selectFirstOfEach(entries, (entry) => getPeriodKey(entry, nowMs)),
    ...selectFirstOfEach(largestFirst, (entry) => getPeriodKey(entry, nowMs)),
  ]);

  const keptEntries = new Set<NoteVersionEntry>();
  let totalBytes = 0;
  for (const entry of entriesByPriority) {
    totalBytes += entry.sizeBytes;
    if (totalBytes <= MAX_NOTE_HISTORY_BYTES) keptEntries.add(entry);
  }
  return entries.filter((entry) => !keptEntries.has(entry));
}
