import { LazyContext } from './core/LazyContext';
import { readPdfFile } from './core/readPdfFile';
import { writePdf } from './core/writePdf';
import { loadSinglePage } from './select/loadSinglePage';
import { removeUnusedResources } from './select/pruneResources';
import { getPageContent } from './select/resources';
import { ReversibleEditor } from './select/ReversibleEditor';
import type { OutputContext, PdfInput } from './toolContext';

/**
 * Writes one page with only what affects its appearance, without parsing the rest of the file. The
 * result is for a preview: unlike the other tools, it does not look for data of other pages.
 */
export async function extractPage(
  input: PdfInput,
  { pageIndex }: { pageIndex: number },
  context: OutputContext,
): Promise<void> {
  const document = await readPdfFile(input, new LazyContext(), (file) =>
    loadSinglePage(file, pageIndex),
  );
  // In many scans, the resources of each page list the images of all pages.
  const contents = document.pages.map(({ dict }) => getPageContent(dict));
  const editor = new ReversibleEditor();
  await removeUnusedResources({ context: document.context, editor }, contents, contents);
  await writePdf(document, context);
}
