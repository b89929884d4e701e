import { PDFDocument, StandardFonts } from 'pdf-lib/cjs';

interface BuildOptions {
  pageCount?: number;
  useObjectStreams?: boolean;
  edit?: (document: PDFDocument) => void | Promise<void>;
}

/** Builds a PDF of A4 pages with pdf-lib's own writer. Page n shows "Page n". */
export async function buildPdf({
  pageCount = 1,
  useObjectStreams = false,
  edit,
}: BuildOptions = {}): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    document.addPage([595, 842]).drawText(`Page ${pageNumber}`, { x: 72, y: 720, size: 18, font });
  }
  await edit?.(document);
  return document.save({ useObjectStreams, addDefaultPage: false, objectsPerTick: Infinity });
}

export function toBytes(latin1Text: string): Uint8Array {
  return new Uint8Array(Buffer.from(latin1Text, 'latin1'));
}

export function toText(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('latin1');
}

/** Returns the body of a stream object. */
export function formatStream(data: string, entries = ''): string {
  return `<<${entries}/Length ${data.length}>>\nstream\n${data}\nendstream`;
}

/** Builds a PDF from literal syntax. Objects are numbered from 1, and the first is the catalog. */
export function buildRawPdf(objectBodies: readonly string[], trailerEntries = ''): Uint8Array {
  const size = objectBodies.length + 1;
  let text = '%PDF-1.7\n';
  let xref = `xref\n0 ${size}\n0000000000 65535 f \n`;
  objectBodies.forEach((body, index) => {
    xref += `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n${body}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${size}/Root 1 0 R${trailerEntries}>>\n`;
  return toBytes(`${text}${xref}${trailer}startxref\n${text.length}\n%%EOF\n`);
}

/** Edits a file's bytes without updating its offsets. Throws if `pattern` does not occur. */
export function replaceText(
  bytes: Uint8Array,
  pattern: string | RegExp,
  replacement: string,
): Uint8Array {
  const text = toText(bytes);
  const result = text.replace(pattern, replacement);
  if (result === text) throw new Error(`pattern ${pattern} does not occur`);
  return toBytes(result);
}
