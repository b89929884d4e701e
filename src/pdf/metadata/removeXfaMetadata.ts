import { PDFRef, PDFStream } from 'pdf-lib/cjs';

import { decodeLatin1, encodeLatin1 } from '../../utils/latin1';
import { decodeStream } from '../core/decodeStream';
import { deflateBytes } from '../core/flate';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getOneOrMany } from '../core/pdfObjects';
import { cleanXfaPacket } from './cleanXfaPacket';

/** An XFA form is XML, in one stream or in one for each packet, with metadata of its own. */
export async function removeXfaMetadata({ context, catalog }: PdfDocument): Promise<void> {
  const form = getDict(catalog, 'AcroForm');
  for (const ref of form ? getOneOrMany(form, 'XFA') : []) {
    const stream = context.lookup(ref);
    if (!(ref instanceof PDFRef) || !(stream instanceof PDFStream)) continue;
    const xml = decodeLatin1(await decodeStream(stream));
    const cleanedXml = cleanXfaPacket(xml);
    if (cleanedXml === xml) continue;
    const bytes = deflateBytes(encodeLatin1(cleanedXml));
    context.assign(ref, context.stream(bytes, { Filter: 'FlateDecode' }));
  }
}
