import { PDFName, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import { normalizeDestinations } from '../catalog/destinations';
import { indexDocument, type DocumentIndex } from '../catalog/documentIndex';
import { buildOutline } from '../catalog/outline';
import { buildPageLabels } from '../catalog/pageLabels';
import { copyXmpWithout } from '../catalog/xmpMetadata';
import { joinLocks } from '../core/encryption/pdfLock';
import { setPages } from '../core/pageTree';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getName } from '../core/pdfObjects';
import { runAtLocation } from '../errorLocation';
import { concatArrays } from './concatArrays';
import { joinForms } from './joinForms';
import { joinLayers } from './joinLayers';
import { joinNames } from './joinNames';
import { joinTags } from './joinTags';

const OUTPUT_INTENTS = PDFName.of('OutputIntents');
/** These set how a document opens, so the first input's apply. */
const OPENING_KEYS = ['AA', 'Lang', 'OpenAction', 'PageLayout', 'PageMode', 'ViewerPreferences'];
/** Content depends on these, so each is taken from the first input that has it. */
const CONTENT_KEYS = ['Extensions', 'OutputIntents', 'URI'];
/** The first input's claim to meet PDF/A, PDF/UA or PDF/X does not hold for the output. */
const XMP_CONFORMANCE_PATTERN = /(?:pdfaid|pdfuaid|pdfxid):\w+/;

function pickEntries(
  catalogs: readonly PDFDict[],
  keys: readonly string[],
): Record<string, PDFObject | undefined> {
  return Object.fromEntries(
    keys.map((key) => [key, catalogs.map((catalog) => catalog.get(PDFName.of(key))).find(Boolean)]),
  );
}

function getHighestVersion(documents: readonly PdfDocument[]): string {
  return documents
    .flatMap(({ version, catalog }) => [version, getName(catalog, 'Version') ?? ''])
    .filter((version) => /^\d\.\d$/.test(version))
    .reduce((highest, version) => (version > highest ? version : highest), '1.0');
}

/** The catalog holds one input's output intents. The pages of the others keep their own. */
function moveOutputIntentsToPages(documents: readonly PdfDocument[]): void {
  const documentsWithIntents = documents.filter(({ catalog }) => catalog.has(OUTPUT_INTENTS));
  for (const { catalog, context, pages } of documentsWithIntents.slice(1)) {
    const intentsRef = context.register(
      context.obj(concatArrays([catalog], 'OutputIntents') ?? []),
    );
    for (const { dict } of pages)
      if (!dict.has(OUTPUT_INTENTS)) dict.set(OUTPUT_INTENTS, intentsRef);
  }
}

function prepareInput(document: PdfDocument): DocumentIndex {
  const index = indexDocument(document);
  normalizeDestinations(index);
  // A signature refers to its catalog, which would bring all of that catalog's entries along.
  document.context.delete(document.catalogRef);
  return index;
}

/**
 * Joins documents that share one context under a new catalog, with the first one's metadata. Their
 * objects are modified in place and not copied.
 */
export async function joinDocuments(documents: readonly PdfDocument[]): Promise<PdfDocument> {
  const [first] = documents;
  if (!first) throw new Error('documents must not be empty');
  const { context } = first;
  const catalogs = documents.map(({ catalog }) => catalog);
  const inputs = documents.map(prepareInput);
  moveOutputIntentsToPages(documents);
  getDict(first.catalog, 'ViewerPreferences')?.delete(PDFName.of('PrintPageRange'));

  const tagEntries = joinTags(documents, context);
  const form = await joinForms(inputs, context);
  const outlineItems = inputs.flatMap(({ outline }) => outline);
  const pageLabels = inputs.flatMap((input) => input.pageLabels);
  const editedMetadata = await runAtLocation({ fileName: first.fileName }, () =>
    copyXmpWithout(first.catalog, XMP_CONFORMANCE_PATTERN),
  );
  const catalog = context.obj({
    Type: 'Catalog',
    ...pickEntries([first.catalog], OPENING_KEYS),
    ...pickEntries(catalogs, CONTENT_KEYS),
    ...joinNames(inputs, context),
    ...tagEntries,
    AcroForm: form,
    AF: concatArrays(catalogs, 'AF'),
    Metadata: editedMetadata ?? first.catalog.get(PDFName.of('Metadata')),
    OCProperties: joinLayers(catalogs, context),
    Outlines: buildOutline(outlineItems, context),
    PageLabels: buildPageLabels(pageLabels, context),
    Threads: concatArrays(catalogs, 'Threads'),
  });
  const output: PdfDocument = {
    ...first,
    catalog,
    catalogRef: context.register(catalog),
    lock: joinLocks(documents.flatMap(({ lock }) => lock ?? [])),
    version: getHighestVersion(documents),
    usesObjectStreams: documents.some(({ usesObjectStreams }) => usesObjectStreams),
  };
  setPages(
    output,
    documents.flatMap(({ pages }) => pages),
  );
  return output;
}
