import { PDFRef, PDFStream } from 'pdf-lib/cjs';

import { concatBytes } from '../../utils/byteStreams';
import { decodeLatin1 } from '../../utils/latin1';
import { decodeStream } from '../core/decodeStream';
import { deflateBytes } from '../core/flate';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getOneOrMany } from '../core/pdfObjects';

/** An XFA form carries its own copy of the document's XMP, as one of its XML packets. */
export async function removeXfaMetadata({ context, catalog }: PdfDocument): Promise<void> {
  const form = getDict(catalog, 'AcroForm');
  for (const ref of form ? getOneOrMany(form, 'XFA') : []) {
    const stream = context.lookup(ref);
    if (!(ref instanceof PDFRef) || !(stream instanceof PDFStream)) continue;
    const bytes = await decodeStream(stream);
    const xml = decodeLatin1(bytes);
    const start = xml.indexOf('<x:xmpmeta');
    const endTagStart = xml.indexOf('</x:xmpmeta', start);
    if (start < 0 || endTagStart < 0) continue;
    const end = xml.indexOf('>', endTagStart) + 1 || xml.length;
    const remainder = concatBytes([bytes.subarray(0, start), bytes.subarray(end)]);
    const compressed = deflateBytes(remainder);
    context.assign(ref, context.stream(compressed, { Filter: 'FlateDecode' }));
  }
}
