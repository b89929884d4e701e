import type { PDFDict, PDFRef } from 'pdf-lib/cjs';

import { decodeLatin1, encodeLatin1 } from '../../utils/latin1';
import { getStream } from '../core/pdfObjects';
import { decodeOptionalStream } from './decodeOptionalStream';

export const XMP_THUMBNAIL_PATTERN = /(?:xmp|xap):(?:PageInfo|Thumbnails)/;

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
  const stream = getStream(catalog, 'Metadata');
  if (!stream) return undefined;
  const xml = decodeLatin1(await decodeOptionalStream(stream));
  if (!namePattern.test(xml)) return undefined;
  const { context } = catalog;
  const bytes = encodeLatin1(removeProperties(xml, namePattern));
  return context.register(context.stream(bytes, { Type: 'Metadata', Subtype: 'XML' }));
}
