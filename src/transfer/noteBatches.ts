import type { Note } from '../records/records';

// A batch is encoded, decoded or saved in one step, which must fit in a time slice.
export const BATCH_CHARACTER_COUNT = 200_000;
const RECORD_OVERHEAD_CHARACTERS = 250;

export function estimateRecordLength({ bodyHtml, bodyText }: Note): number {
  return bodyHtml.length + bodyText.length + RECORD_OVERHEAD_CHARACTERS;
}

export function splitIntoBatches(notes: readonly Note[]): Note[][] {
  const batches: Note[][] = [];
  let batch: Note[] = [];
  let characterCount = 0;
  for (const note of notes) {
    if (batch.length === 0) batches.push(batch);
    batch.push(note);
    characterCount += estimateRecordLength(note);
    if (characterCount >= BATCH_CHARACTER_COUNT) {
      batch = [];
      characterCount = 0;
    }
  }
  return batches;
}
