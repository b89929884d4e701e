import type { PDFDocumentProxy } from 'pdfjs-dist';

import { mergePdfs } from '../../src/pdf/tools/mergePdfs';
import { removePages } from '../../src/pdf/tools/removePages';
import { buildLabeledPdf, type PdfSyntax } from './buildLabeledPdf';
import { readPages, readPdf } from './readPdf';
import { createPdfInput, runTool } from './runTool';

type OutlineNode = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];
type Destination = OutlineNode['dest'] | undefined;

export async function removeSecondPage(syntax: PdfSyntax): Promise<Uint8Array> {
  const input = createPdfInput(buildLabeledPdf(syntax));
  return (await runTool((context) => removePages(input, { pageIndexes: [1] }, context))).output;
}

export async function mergeDocuments(...syntaxes: PdfSyntax[]): Promise<Uint8Array> {
  const inputs = syntaxes.map((syntax) => createPdfInput(buildLabeledPdf(syntax)));
  return (await runTool((context) => mergePdfs(inputs, context))).output;
}

async function findPageNumber(
  document: PDFDocumentProxy,
  destination: Destination,
): Promise<number | undefined> {
  const explicitDestination =
    typeof destination === 'string' ? await document.getDestination(destination) : destination;
  const target = explicitDestination?.[0];
  if (target === undefined) return undefined;
  return 1 + (typeof target === 'number' ? target : await document.getPageIndex(target));
}

/** Returns one line for each bookmark, such as `Part > Chapter: 3`, where 3 is the page number. */
export function readBookmarks(bytes: Uint8Array): Promise<string[]> {
  return readPdf(bytes, async (document) => {
    const lines: string[] = [];
    async function addLines(nodes: OutlineNode[], prefix: string): Promise<void> {
      for (const { title, dest, items } of nodes) {
        const pageNumber = await findPageNumber(document, dest);
        lines.push(pageNumber ? `${prefix}${title}: ${pageNumber}` : prefix + title);
        await addLines(items, `${prefix}${title} > `);
      }
    }
    await addLines((await document.getOutline()) ?? [], '');
    return lines;
  });
}

export async function readAnnotations(bytes: Uint8Array) {
  return (await readPages(bytes, (page) => page.getAnnotations())).flat();
}

/** Returns the page number that each link leads to, in the order of the links. */
export async function readLinkTargets(bytes: Uint8Array): Promise<(number | undefined)[]> {
  const links = (await readAnnotations(bytes)).filter(({ subtype }) => subtype === 'Link');
  return readPdf(bytes, (document) =>
    Promise.all(links.map(({ dest }) => findPageNumber(document, dest))),
  );
}

/** Returns the page number of each named destination. */
export function readNamedDestinations(
  bytes: Uint8Array,
): Promise<Record<string, number | undefined>> {
  return readPdf(bytes, async (document) => {
    const pageNumberByName: Record<string, number | undefined> = {};
    for (const name of Object.keys(await document.getDestinations())) {
      pageNumberByName[name] = await findPageNumber(document, name);
    }
    return pageNumberByName;
  });
}

/** Returns the value of each terminal field that the form lists, by full name. */
export async function readFieldValues(bytes: Uint8Array): Promise<Record<string, unknown>> {
  const fields = await readPdf(bytes, (document) => document.getFieldObjects());
  return Object.fromEntries(
    Object.entries(fields ?? {}).flatMap(([name, widgets]) =>
      widgets.flatMap((widget) => ('value' in widget ? [[name, widget.value]] : [])),
    ),
  );
}

/** Returns the text of each attachment, by its key in the name tree. */
export async function readAttachments(bytes: Uint8Array): Promise<Record<string, string>> {
  const files = await readPdf(bytes, (document) => document.getAttachments());
  return Object.fromEntries(
    Object.keys(files ?? {}).map((key) => [key, Buffer.from(files[key].content).toString()]),
  );
}

/** Returns the name and the visibility of each layer. */
export function readLayers(bytes: Uint8Array): Promise<[string, boolean][]> {
  return readPdf(bytes, async (document) =>
    Array.from(await document.getOptionalContentConfig(), ([, layer]) => [
      layer.name,
      layer.visible,
    ]),
  );
}

export function readPageLabels(bytes: Uint8Array): Promise<string[] | null> {
  return readPdf(bytes, (document) => document.getPageLabels());
}
