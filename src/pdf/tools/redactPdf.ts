import type { PDFDict } from 'pdf-lib/cjs';

import { scaleProgress } from '../../utils/progress';
import { normalizeDestinations } from '../catalog/destinations';
import { indexDocument } from '../catalog/documentIndex';
import { collectWidgetFields } from '../catalog/formFields';
import { assertIntactPages } from '../content/assertIntactPages';
import { openPdf } from '../core/openPdf';
import { getPage } from '../core/pageTree';
import type { PdfDocument } from '../core/pdfDocument';
import { PdfWriter } from '../core/PdfWriter';
import { PdfError } from '../PdfError';
import { createTextScrubber } from '../redact/createTextScrubber';
import { drawRedactedPage } from '../redact/drawRedactedPage';
import type { RedactionSummary, RedactOptions } from '../redact/marks';
import { listAnnotationsUnder } from '../redact/listAnnotationsUnder';
import { planRedaction, type PagePlan } from '../redact/planRedaction';
import { planSharedContent } from '../redact/planSharedContent';
import { removeHiddenData } from '../redact/removeHiddenData';
import { replacePages } from '../redact/replacePages';
import { scrubBookmarks } from '../redact/scrubBookmarks';
import { scrubStrings } from '../redact/scrubStrings';
import { verifyRedaction } from '../redact/verifyRedaction';
import type { RendererDocument } from '../renderer';
import { runWithDocument } from '../runWithDocument';
import { InvisibleTextWriter } from '../textLayer/InvisibleTextWriter';
import type { PdfInput, ToolContext } from '../toolContext';

const PLAN_END_PROGRESS = 0.2;
const WRITE_END_PROGRESS = 0.85;
const EMPTY_FORM = { Subtype: 'Form', BBox: [0, 0, 0, 0] };

/** A comment or a field that shows an unticked match keeps its text. */
function collectSkippedDicts(document: PdfDocument, plans: readonly PagePlan[]): Set<PDFDict> {
  const annotations = plans.flatMap(({ pageIndex, skippedRectangles }) =>
    listAnnotationsUnder(getPage(document, pageIndex), skippedRectangles),
  );
  return new Set([
    ...annotations.map(({ dict }) => dict),
    ...collectWidgetFields(annotations).values(),
  ]);
}

function createNoMatchError(plans: readonly PagePlan[]): PdfError {
  const unsearchedPlan = plans.find(({ isSearchable }) => !isSearchable);
  return unsearchedPlan
    ? new PdfError('pageNotSearchable', { page: unsearchedPlan.pageIndex + 1 })
    : new PdfError('nothingToRedact');
}

async function writeRedactedPdf(
  input: PdfInput,
  original: RendererDocument,
  { terms, plans }: { terms: readonly string[]; plans: readonly PagePlan[] },
  context: ToolContext,
): Promise<void> {
  const rebuiltPlans = plans.filter(({ isRebuilt }) => isRebuilt);
  const scrubText = createTextScrubber(terms);
  const document = await openPdf(input, scaleProgress(context, 0, 0.1));
  const sharedContent = await planSharedContent(document, rebuiltPlans);
  rebuiltPlans.push(...sharedContent.plans);
  await assertIntactPages(
    document,
    new Set([...plans, ...rebuiltPlans].map(({ pageIndex }) => pageIndex)),
  );
  removeHiddenData(document);
  const index = indexDocument(document);
  normalizeDestinations(index);
  scrubBookmarks(index, rebuiltPlans);
  const replacements = await replacePages(index, rebuiltPlans, scrubText);
  if (terms.length > 0) {
    const skippedDicts = collectSkippedDicts(document, plans);
    const changeCount = await scrubStrings(indexDocument(document), scrubText, skippedDicts);
    if (changeCount + rebuiltPlans.length === 0) throw createNoMatchError(plans);
  }

  const finishContext = scaleProgress(context, 0.9, 1);
  const writer = new PdfWriter(document, await context.createOutput(), finishContext, {
    replacements,
    // No page draws these any longer, but something that is never drawn can still refer to them.
    transformStream: async (stream) =>
      sharedContent.secretSources.has(stream) ? document.context.stream('', EMPTY_FORM) : stream,
  });
  const textWriter = new InvisibleTextWriter(document.context);
  const { reportProgress } = scaleProgress(context, 0.1, 0.9);
  for (const [planIndex, plan] of rebuiltPlans.entries()) {
    const page = getPage(document, plan.pageIndex);
    await writer.flushObject(await drawRedactedPage(page, plan, original, textWriter));
    reportProgress((planIndex + 1) / rebuiltPlans.length);
  }
  textWriter.finishFont();
  await writer.finish();
}

/**
 * Rebuilds each marked page as a picture. Cutting glyphs out of a page's content would leave the
 * text in the many other objects that can repeat it.
 */
export async function redactPdf(
  input: PdfInput,
  options: RedactOptions,
  context: ToolContext,
): Promise<RedactionSummary> {
  const { terms } = options;
  const plans = await runWithDocument(context.renderer, input, async (original) => {
    const pagePlans = await planRedaction(
      original,
      options,
      scaleProgress(context, 0, PLAN_END_PROGRESS),
    );
    const writeContext = scaleProgress(context, PLAN_END_PROGRESS, WRITE_END_PROGRESS);
    await writeRedactedPdf(input, original, { terms, plans: pagePlans }, writeContext);
    return pagePlans;
  });

  const outputFile = { source: await context.reopenOutput(), password: input.password };
  await runWithDocument(context.renderer, outputFile, (output) =>
    verifyRedaction(output, terms, plans, scaleProgress(context, WRITE_END_PROGRESS, 1)),
  );
  return {
    markCount: plans.reduce((sum, { markCount }) => sum + markCount, 0),
    unsearchedPageIndexes: plans
      .filter(({ isSearchable }) => terms.length > 0 && !isSearchable)
      .map(({ pageIndex }) => pageIndex),
  };
}
