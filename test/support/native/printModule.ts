// The native half of expo-print.
import fs from 'node:fs';
import path from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';
import type { FilePrintOptions } from 'expo-print';

import { fakePhone, IS_IOS, parseFileUri } from './fakePhone';
import { createBrowserPage } from './systemBrowser';

function toCssLength(points: number): string {
  return `${points / 72}in`;
}

/** The default page is US Letter, and only iOS reads `margins`. */
async function printToFile({
  html = '',
  width = 612,
  height = 792,
  margins,
}: FilePrintOptions): Promise<{ uri?: string }> {
  const marginEntries = IS_IOS && margins ? Object.entries(margins) : [];
  const page = await createBrowserPage();
  await page.setContent(html);
  const bytes = await page.pdf({
    width: toCssLength(width),
    height: toCssLength(height),
    margin: Object.fromEntries(marginEntries.map(([side, points]) => [side, toCssLength(points)])),
  });
  await page.close();
  return { uri: fakePhone.writeCacheFile('Print', '.pdf', bytes) };
}

/** Called with each PDF that reaches the print dialog. */
export const receivePrintJob = jest.fn();

/** Rejects for an encrypted file, because neither system asks for a password. */
async function printFile({ uri }: { uri: string }): Promise<void> {
  const filePath = parseFileUri(uri);
  const pdf = await PDFDocument.load(new Uint8Array(fs.readFileSync(filePath)));
  receivePrintJob({ name: path.basename(filePath), pageCount: pdf.getPageCount() });
}

export const printModule = { printToFileAsync: jest.fn(printToFile), print: jest.fn(printFile) };
