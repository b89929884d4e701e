import type { PDFContext, PDFDict, PDFRef } from 'pdf-lib/cjs';

import { decodeLatin1, encodeLatin1 } from '../../utils/latin1';
import { getStream } from '../core/pdfObjects';
import { decodeOptionalStream } from './decodeOptionalStream';

export const XMP_THUMBNAIL_PATTERN = /(?:xmp|xap):(?:PageInfo|Thumbnails)/;

/** Resolves with one character for each byte, and with no text if there is no readable XMP. */
export async function readXmp(catalog: PDFDict): Promise<string> {
  const stream = getStream(catalog, 'Metadata');
  return stream ? decodeLatin1(await decodeOptionalStream(stream)) : '';
}

export function registerXmp(context: PDFContext, xml: string): PDFRef {
  return context.register(context.stream(encodeLatin1(xml), { Type: 'Metadata', Subtype: 'XML' }));
}

/** XMP stores a property as an attribute, as an empty element or as an element with content. */
function removeProperties(xml: string, namePattern: RegExp): string {
  const name = `(?:${namePattern.source})`;
  return xml
    .replace(new RegExp(`\\s${name}\\s*=\\s*(?:"[^"<]*"|'[^'<]*')`, 'g'), '')
    .replace(new RegExp(`<${name}(?:\\s[^<>]*)?/>`, 'g'), '')
    .replace(new RegExp(`<(${name})[\\s>][^]*?(?:</\\1\\s*>|$)`, 'g'), '');
}

/**
 * Copies the catalog's XMP stream without the properties whose qualified name matches
 * `namePattern`. Returns undefined if it has no such property.
 */
export async function copyXmpWithout(
  catalog: PDFDict,
  namePattern: RegExp,
): Promise<PDFRef | undefined> {
  const xml = await readXmp(catalog);
  if (!namePattern.test(xml)) return undefined;
  return registerXmp(catalog.context, removeProperties(xml, namePattern));
}
