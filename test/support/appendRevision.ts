import { deflateSync } from 'node:zlib';

import { formatStream, toBytes, toText } from './buildPdf';

interface Revision {
  /** By object number. `null` frees the object. */
  objects?: Record<number, string | null>;
  /** Objects for an object stream. They need an `xrefType` other than `table`. */
  compressedObjects?: Record<number, string>;
  xrefType?: 'table' | 'stream' | 'hybrid';
  generation?: number;
  trailerEntries?: string;
}

type XrefRow = [objectNumber: number, type: number, position: number, index: number];

function formatTable(rows: XrefRow[]): string {
  const lines = rows.map(([objectNumber, type, position, index]) => {
    const fields = `${String(position).padStart(10, '0')} ${String(index).padStart(5, '0')}`;
    return `${objectNumber} 1\n${type === 1 ? `${fields} n` : '0000000000 00001 f'} \n`;
  });
  return `xref\n${lines.join('')}`;
}

function formatXrefStream(rows: XrefRow[], entries: string): string {
  const data = Buffer.alloc(rows.length * 6);
  rows.forEach(([, type, position, index], rowIndex) => {
    data.writeUInt8(type, rowIndex * 6);
    data.writeUInt32BE(position, rowIndex * 6 + 1);
    data.writeUInt8(index, rowIndex * 6 + 5);
  });
  const ranges = rows.map(([objectNumber]) => `${objectNumber} 1`).join(' ');
  return formatStream(toText(data), `/Type/XRef/W[1 4 1]/Index[${ranges}]${entries}`);
}

function formatObjectStream(members: [string, string][]): string {
  let header = '';
  let bodies = '';
  for (const [objectNumber, body] of members) {
    header += `${objectNumber} ${bodies.length} `;
    bodies += `${body}\n`;
  }
  const entries = `/Type/ObjStm/N ${members.length}/First ${header.length}/Filter/FlateDecode`;
  return formatStream(toText(deflateSync(toBytes(header + bodies))), entries);
}

/** Appends an incremental update to a PDF whose catalog is object 1. */
export function appendRevision(pdf: Uint8Array, revision: Revision): Uint8Array {
  const { objects = {}, xrefType = 'table', generation = 0, trailerEntries = '' } = revision;
  let text = toText(pdf);
  const previousOffset = /(\d+)\s+%%EOF\s*$/.exec(text)![1];
  // The file's length is above every object number in it.
  const objectStreamNumber = pdf.length;
  const xrefStreamNumber = pdf.length + 1;
  const trailer = `/Size ${xrefStreamNumber + 1}/Root 1 0 R/Prev ${previousOffset}${trailerEntries}`;
  const rows: XrefRow[] = [];
  function appendObject(objectNumber: number, body: string, objectGeneration = 0): void {
    rows.push([objectNumber, 1, text.length, objectGeneration]);
    text += `${objectNumber} ${objectGeneration} obj\n${body}\nendobj\n`;
  }

  for (const [objectNumber, body] of Object.entries(objects)) {
    if (body === null) rows.push([Number(objectNumber), 0, 0, 1]);
    else appendObject(Number(objectNumber), body, generation);
  }
  const members = Object.entries(revision.compressedObjects ?? {});
  members.forEach(([number], index) => rows.push([Number(number), 2, objectStreamNumber, index]));
  if (members.length > 0) appendObject(objectStreamNumber, formatObjectStream(members));

  let xrefOffset = text.length;
  if (xrefType !== 'table') appendObject(xrefStreamNumber, formatXrefStream(rows, trailer));
  if (xrefType !== 'stream') {
    const hybridEntry = xrefType === 'hybrid' ? `/XRefStm ${xrefOffset}` : '';
    xrefOffset = text.length;
    text += `${formatTable(rows)}trailer\n<<${trailer}${hybridEntry}>>\n`;
  }
  return toBytes(`${text}startxref\n${xrefOffset}\n%%EOF\n`);
}
