import { MAX_NOTE_BYTES } from '../../storage/noteRules';
import type { Note } from '../../records/records';
import { BYTES_PER_MEGABYTE } from '../../utils/byteUnits';
import { countUtf8Bytes } from '../../utils/countUtf8Bytes';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import { JobError } from '../JobError';

// The printer lays out all pages at once. Chromium needs about 300 MB for each MB of HTML, and its
// time grows faster than the page count.
const MAX_NOTE_COUNT = 1000;
// Any single note is within this limit.
const MAX_HTML_BYTES = MAX_NOTE_BYTES;

/** Rejects with `JobError('notesTooLarge')` if `notes` exceed the limits of one PDF. */
export async function assertPrintable(notes: Note[], slicer: TimeSlicer): Promise<void> {
  let byteCount = 0;
  for (const { bodyHtml } of notes) {
    byteCount += countUtf8Bytes(bodyHtml);
    if (notes.length > MAX_NOTE_COUNT || byteCount > MAX_HTML_BYTES) {
      const maxMegabytes = MAX_HTML_BYTES / BYTES_PER_MEGABYTE;
      throw new JobError('notesTooLarge', { maxNotes: MAX_NOTE_COUNT, maxMegabytes });
    }
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
}
