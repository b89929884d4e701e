import type { PdfSyntax } from './buildLabeledPdf';
import {
  readAttachments,
  readBookmarks,
  readFieldValues,
  readLayers,
  readLinkTargets,
  readPageLabels,
} from './pageTools';
import { readPages, readPageTexts } from './readPdf';
import { SAMPLE_REPORT } from './sampleReport';

/** `SAMPLE_REPORT` with a tagged heading on its second page. */
export const TAGGED_REPORT: PdfSyntax = {
  ...SAMPLE_REPORT,
  catalog: `${SAMPLE_REPORT.catalog}/MarkInfo<</Marked true>>/StructTreeRoot @tags`,
  pages: { ...SAMPLE_REPORT.pages, 2: { entries: '/StructParents 0' } },
  objects: {
    ...SAMPLE_REPORT.objects,
    tags: '<</Type/StructTreeRoot/K[@heading]/ParentTree<</Nums[0[@heading]]>>>>',
    heading: '<</Type/StructElem/S/H1/P @tags/Pg @page2/K 0>>',
  },
};

export const TAGGED_REPORT_FEATURES = {
  texts: ['Page 1', 'Page 2', 'Page 3'],
  bookmarks: ['Start: 1', 'End: 3'],
  linkTargets: [3, 1],
  fieldValues: { name: 'Ada', date: '1 May' },
  attachments: { 'data.txt': 'attached text' },
  layers: [['Draft', false]],
  pageLabels: ['i', 'A-7', 'A-8'],
  tagCounts: [0, 1, 0],
};

/** Reads what a tool that does not select pages must leave unchanged. */
export async function readFeatures(bytes: Uint8Array): Promise<Record<string, unknown>> {
  return {
    texts: await readPageTexts(bytes),
    bookmarks: await readBookmarks(bytes),
    linkTargets: await readLinkTargets(bytes),
    fieldValues: await readFieldValues(bytes),
    attachments: await readAttachments(bytes),
    layers: await readLayers(bytes),
    pageLabels: await readPageLabels(bytes),
    tagCounts: await readPages(
      bytes,
      async (page) => (await page.getStructTree())?.children.length ?? 0,
    ),
  };
}
