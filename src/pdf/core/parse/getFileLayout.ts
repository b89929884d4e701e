import { PdfError } from '../../PdfError';
import type { FileParser } from './FileParser';
import type { UncompressedEntry, Xref } from './readXref';

export interface FileLayout {
  /** The uncompressed objects in file order, each with the offset of the next one. */
  limitsByEntry: Map<UncompressedEntry, number>;
  /** The numbers of the compressed objects, by the number of their object stream. */
  membersByStream: Map<number, number[]>;
}

export function getFileLayout({ entries }: Xref, { file }: FileParser): FileLayout {
  const entriesByOffset = new Map<number, UncompressedEntry>();
  const membersByStream = new Map<number, number[]>();
  entries.forEach((entry, objectNumber) => {
    if (entry.type === 'uncompressed') {
      if (entriesByOffset.has(entry.offset)) {
        throw new PdfError('unreadable', { reason: `two objects at offset ${entry.offset}` });
      }
      entriesByOffset.set(entry.offset, entry);
    } else if (entry.type === 'compressed') {
      const members = membersByStream.get(entry.objectStreamNumber);
      if (members) members.push(objectNumber);
      else membersByStream.set(entry.objectStreamNumber, [objectNumber]);
    }
  });

  const offsets = new Float64Array([...entriesByOffset.keys()]).sort();
  const limitsByEntry = new Map<UncompressedEntry, number>();
  for (let index = 0; index < offsets.length; index++) {
    limitsByEntry.set(
      entriesByOffset.get(offsets[index]!)!,
      offsets[index + 1] ?? file.source.size,
    );
  }
  return { limitsByEntry, membersByStream };
}
