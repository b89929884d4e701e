import { PDFDocument } from '@cantoo/pdf-lib';

import { buildPdf } from './buildPdf';

export async function buildLockedPdf(userPassword: string): Promise<Uint8Array> {
  const document = await PDFDocument.load(await buildPdf());
  document.encrypt({ userPassword });
  return document.save();
}
