import type { Note } from '../records/records';

interface IncomingNote extends Pick<Note, 'title' | 'bodyHtml'> {
  /** undefined if the source has no dates. It then matches any creation time. */
  createdAt: string | undefined;
}

const KEY_PREFIX_LENGTH = 64;

function getBucketKey({ title, bodyHtml }: IncomingNote): string {
  return `${bodyHtml.length} ${bodyHtml.slice(0, KEY_PREFIX_LENGTH)}${title}`;
}

/**
 * Pairs incoming notes with local notes that have the same title, body and creation time. The id
 * is not enough: imported notes, and second versions that a restore has added, get new ids.
 */
export class NoteMatcher {
  private readonly buckets = new Map<string, Note[]>();

  constructor(localNotes: Note[]) {
    for (const note of localNotes) {
      const key = getBucketKey(note);
      const bucket = this.buckets.get(key);
      if (bucket) bucket.push(note);
      else this.buckets.set(key, [note]);
    }
  }

  /** Returns each local note at most once. */
  takeMatch(note: IncomingNote): Note | undefined {
    const bucket = this.buckets.get(getBucketKey(note)) ?? [];
    const index = bucket.findIndex(
      ({ bodyHtml, createdAt }) =>
        (note.createdAt === undefined || note.createdAt === createdAt) &&
        note.bodyHtml === bodyHtml,
    );
    return index < 0 ? undefined : bucket.splice(index, 1)[0];
  }
}
