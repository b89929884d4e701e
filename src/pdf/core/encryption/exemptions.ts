import { PDFName, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import { getOneOrMany } from '../pdfObjects';

const BYTE_RANGE = PDFName.of('ByteRange');

/** The one string of an indirect object that is never encrypted. */
export function isSignatureContents(dict: PDFDict, key: PDFName): boolean {
  return key === PDFName.Contents && dict.has(BYTE_RANGE);
}

/** Removes a leading /Crypt filter, and returns its unresolved parameters if there was one. */
export function takeCryptFilter(dict: PDFDict): PDFObject | undefined {
  const [firstFilter, ...filters] = getOneOrMany(dict, 'Filter');
  if (firstFilter !== PDFName.of('Crypt')) return undefined;
  const [cryptParameters, ...parameters] = getOneOrMany(dict, 'DecodeParms');
  dict.set(PDFName.of('Filter'), dict.context.obj(filters));
  if (parameters.length > 0) dict.set(PDFName.of('DecodeParms'), dict.context.obj(parameters));
  else dict.delete(PDFName.of('DecodeParms'));
  return cryptParameters ?? dict.context.obj({});
}
