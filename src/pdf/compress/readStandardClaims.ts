import { readXmp } from '../catalog/xmpMetadata';
import type { PdfDocument } from '../core/pdfDocument';

interface StandardClaims {
  /** Any part of PDF/A or PDF/X. */
  meetsStandard: boolean;
  /** A part that is based on PDF 1.4 or earlier, and so allows no object streams. */
  meetsOldStandard: boolean;
}

const STANDARD_CLAIM_PATTERN = /pdfaid:part|GTS_PDFXVersion/;
const OLD_STANDARD_CLAIM_PATTERN = /pdfaid:part\W+1|PDF\/X-[13]/;

export async function readStandardClaims({ catalog, info }: PdfDocument): Promise<StandardClaims> {
  const claims = `${await readXmp(catalog)} ${info?.toString() ?? ''}`;
  return {
    meetsStandard: STANDARD_CLAIM_PATTERN.test(claims),
    meetsOldStandard: OLD_STANDARD_CLAIM_PATTERN.test(claims),
  };
}
