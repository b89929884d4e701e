import { PDFName, PDFStream, type PDFRef } from 'pdf-lib/cjs';

import { decodeLatin1 } from '../../utils/latin1';
import { scaleProgress, type ProgressContext } from '../../utils/progress';
import { decodeOptionalStream } from '../catalog/decodeOptionalStream';
import { copyXmpWithout, XMP_THUMBNAIL_PATTERN } from '../catalog/xmpMetadata';
import type { PdfDocument } from '../core/pdfDocument';
import { getName, getStream } from '../core/pdfObjects';
import { visitDicts } from '../core/visitDicts';
import { subsetFonts } from '../font/subsetFonts';
import { shareDuplicates } from '../share/shareDuplicates';
import { isDeflated, repackStreams } from './repackStreams';

const PRIVATE_DATA = PDFName.of('PieceInfo');
const STANDARD_CLAIM_PATTERN = /pdfaid:part|GTS_PDFXVersion/;
/** These standards are based on PDF 1.4 or earlier. */
const OLD_STANDARD_CLAIM_PATTERN = /pdfaid:part\W+1|PDF\/X-[13]/;

async function readXmp({ catalog }: PdfDocument): Promise<string> {
  const stream = getStream(catalog, 'Metadata');
  return stream ? decodeLatin1(await decodeOptionalStream(stream)) : '';
}

/** Removes thumbnails, and what editors store to reopen the file as their own. */
async function removePrivateData({
  catalog,
  catalogRef,
  context,
  pages,
}: PdfDocument): Promise<void> {
  visitDicts(context, [catalogRef], (dict) => dict.delete(PRIVATE_DATA));
  for (const { dict } of pages) dict.delete(PDFName.of('Thumb'));
  const metadata = await copyXmpWithout(catalog, XMP_THUMBNAIL_PATTERN);
  if (metadata) catalog.set(PDFName.of('Metadata'), metadata);
}

/**
 * Takes every saving that changes nothing on a page. Resolves with the deflated pictures, which it
 * leaves for `repackStreams`, since most of them are about to be resampled.
 */
export async function shrinkLosslessly(
  document: PdfDocument,
  progressContext: ProgressContext,
): Promise<PDFRef[]> {
  const { catalog, catalogRef, context, info } = document;
  const claims = `${await readXmp(document)} ${info?.toString() ?? ''}`;
  const meetsOldStandard = OLD_STANDARD_CLAIM_PATTERN.test(claims);
  document.usesObjectStreams ||= !meetsOldStandard;
  await removePrivateData(document);
  await shareDuplicates(document, scaleProgress(progressContext, 0, 0.2));
  // PDF/A and PDF/X have further rules for a font subset.
  if (!STANDARD_CLAIM_PATTERN.test(claims)) await subsetFonts(document);

  const plaintextXmp = meetsOldStandard ? getStream(catalog, 'Metadata') : undefined;
  const pictureRefs: PDFRef[] = [];
  const otherRefs: PDFRef[] = [];
  visitDicts(context, [catalogRef], (dict, ref) => {
    const stream = context.lookup(ref);
    if (!ref || !(stream instanceof PDFStream) || stream === plaintextXmp) return;
    (getName(dict, 'Subtype') === 'Image' && isDeflated(stream) ? pictureRefs : otherRefs).push(
      ref,
    );
  });
  await repackStreams(context, otherRefs, scaleProgress(progressContext, 0.3, 1));
  return pictureRefs;
}
