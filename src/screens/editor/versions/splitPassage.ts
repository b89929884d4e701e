import type { DiffPassage } from '../../../notes/diffTexts';

const MAX_ROW_LENGTH = 2000;
// Ends at a line break if it can, or else at a space.
const TEXT_CHUNK = new RegExp(
  ['$', '\\n', '\\s', ''].map((end) => `[^]{1,${MAX_ROW_LENGTH}}${end}`).join('|'),
  'gu',
);

/** Splits a long passage into list rows, so that only those in view are laid out. */
export function splitPassage(passage: DiffPassage): DiffPassage[] {
  const rows: DiffPassage[] = [];
  let rowLength = Infinity;
  for (const { kind, text } of passage) {
    const chunks = text.match(TEXT_CHUNK) ?? [];
    chunks.forEach((chunk, index) => {
      if (rowLength + chunk.length > MAX_ROW_LENGTH) {
        rows.push([]);
        rowLength = 0;
      }
      const endsRow = index < chunks.length - 1;
      rows.at(-1)?.push({ kind, text: endsRow ? chunk.trimEnd() : chunk });
      rowLength = endsRow ? Infinity : rowLength + chunk.length;
    });
  }
  return rows;
}
