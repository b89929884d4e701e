import { PDFName, PDFStream, type PDFDict, type PDFRef } from 'pdf-lib/cjs';

import { scaleProgress, type ProgressContext } from '../../utils/progress';
import {
  copyXmpWithout,
  readXmp,
  registerXmp,
  XMP_THUMBNAIL_PATTERN,
} from '../catalog/xmpMetadata';
import { isSignatureContents } from '../core/encryption/exemptions';
import type { PdfDocument } from '../core/pdfDocument';
import { createByteString, getName, getStream, isString } from '../core/pdfObjects';
import { visitDicts } from '../core/visitDicts';
import { subsetFonts } from '../font/subsetFonts';
import { shareDuplicates } from '../share/shareDuplicates';
import { inlineObjects } from './inlineObjects';
import { readStandardClaims } from './readStandardClaims';
import { isDeflated, repackStreams } from './repackStreams';

/** What editors store to reopen the file as their own, and a list that no reader uses. */
const UNNEEDED_KEYS = [PDFName.of('PieceInfo'), PDFName.of('ProcSet')];
const METADATA = PDFName.of('Metadata');

function trimDict(dict: PDFDict): void {
  for (const key of UNNEEDED_KEYS) dict.delete(key);
  dict.forEach((value, key) => {
    // Hexadecimal digits and octal escapes take two and four bytes for one.
    if (isString(value) && !isSignatureContents(dict, key))
      dict.set(key, createByteString(value.asBytes()));
  });
}

async function trimXmp({ catalog, context }: PdfDocument): Promise<void> {
  const withoutThumbnails = await copyXmpWithout(catalog, XMP_THUMBNAIL_PATTERN);
  if (withoutThumbnails) catalog.set(METADATA, withoutThumbnails);
  const xml = await readXmp(catalog);
  // The packet is padded, so that editors can change it in place.
  const trailerOffset = xml.lastIndexOf('<?xpacket end');
  if (trailerOffset < 0) return;
  catalog.set(
    METADATA,
    registerXmp(context, xml.slice(0, trailerOffset).trimEnd() + xml.slice(trailerOffset)),
  );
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
  const { meetsStandard, meetsOldStandard } = await readStandardClaims(document);
  document.usesObjectStreams ||= !meetsOldStandard;
  visitDicts(context, info ? [catalogRef, info] : [catalogRef], trimDict);
  for (const { dict } of document.pages) dict.delete(PDFName.of('Thumb'));
  await trimXmp(document);
  await shareDuplicates(document, scaleProgress(progressContext, 0, 0.2));
  // PDF/A and PDF/X have further rules for a font subset.
  if (!meetsStandard) await subsetFonts(document);
  if (!document.usesObjectStreams) inlineObjects(document);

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
