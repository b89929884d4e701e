import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { DocumentOverview, OutlineEntry } from '../../../pdf/renderer';

type OutlineNode = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

/** A signature or a push button alone does not make a form. */
async function hasFillableField(pdf: PDFDocumentProxy): Promise<boolean> {
  const fields: { type?: string; editable?: boolean }[] = Object.values(
    (await pdf.getFieldObjects()) ?? {},
  ).flat();
  return fields.some(({ type, editable }) => editable && type !== 'button');
}

export async function readOverview(pdf: PDFDocumentProxy): Promise<DocumentOverview> {
  return { pageLabels: (await pdf.getPageLabels()) ?? [], hasForm: await hasFillableField(pdf) };
}

async function findPageIndex(pdf: PDFDocumentProxy, { dest }: OutlineNode): Promise<number | null> {
  const target = (typeof dest === 'string' ? await pdf.getDestination(dest) : dest)?.[0];
  const pageIndex = Number.isInteger(target) ? target : await pdf.getPageIndex(target);
  return pageIndex >= 0 && pageIndex < pdf.numPages ? pageIndex : null;
}

export async function readOutline(pdf: PDFDocumentProxy): Promise<OutlineEntry[]> {
  async function listEntries(node: OutlineNode, depth: number): Promise<OutlineEntry[]> {
    const childLists = node.items.map((child: OutlineNode) => listEntries(child, depth + 1));
    const descendants = (await Promise.all(childLists)).flat();
    // pdf.js rejects a missing or broken destination. A heading without one leads to its section.
    const ownPageIndex = await findPageIndex(pdf, node).catch(() => null);
    const pageIndex = ownPageIndex ?? descendants[0]?.pageIndex;
    const title = node.title.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    if (pageIndex === undefined || title === '') return descendants;
    return [{ title, depth, pageIndex }, ...descendants];
  }

  const nodes = (await pdf.getOutline()) ?? [];
  return (await Promise.all(nodes.map((node) => listEntries(node, 0)))).flat();
}
