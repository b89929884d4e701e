import { PDFName, PDFStream, type PDFObject } from 'pdf-lib/cjs';

import { listAppearanceStreams, type Annotation } from '../catalog/annotations';
import type { PdfPage } from '../core/pdfDocument';
import { getDict, getStringBytes } from '../core/pdfObjects';
import type { PageSelection } from './pageSelection';
import { filterNameTree } from './pruneNames';
import { collectListedResources, getPageContent, getResource, type Content } from './resources';
import { ResourceTracker } from './ResourceTracker';

const DEFAULT_APPEARANCE = PDFName.of('DA');

function listContents(
  { index }: PageSelection,
  pages: readonly PdfPage[],
  annotations: readonly Annotation[],
): Content[] {
  const defaultResources = getDict(index.form, 'DR');
  const pageNumbers = new Map(index.document.pages.map((page, pageIndex) => [page, pageIndex + 1]));
  const contents: Content[] = pages.map((page) => ({
    ...getPageContent(page.dict),
    pageNumber: pageNumbers.get(page),
  }));
  for (const annotation of annotations) {
    for (const stream of listAppearanceStreams(annotation.dict)) {
      const resources = getDict(stream.dict, 'Resources') ?? defaultResources;
      contents.push({ streams: [stream], resources });
    }
  }
  return contents;
}

/** The default appearance strings are content that uses the form's default resources. */
function getFormContent(selection: PageSelection): Content {
  const { context, editor, index } = selection;
  const { form } = index;
  const content: Content = { streams: [], resources: getDict(form, 'DR') };
  if (!form) return content;
  const owners = [{ entry: form, dict: form }, ...index.fields, ...selection.keptAnnotations];
  for (const { entry, dict } of owners) {
    const bytes = !editor.isOmitted(entry) && getStringBytes(dict.lookup(DEFAULT_APPEARANCE));
    if (bytes) content.streams.push(context.stream(bytes));
  }
  return content;
}

/** Removes each resource that `candidateContents` list and that `keptContents` do not use. */
export async function removeUnusedResources(
  { context, editor }: Pick<PageSelection, 'context' | 'editor'>,
  candidateContents: readonly Content[],
  keptContents: readonly Content[],
): Promise<void> {
  const candidates = collectListedResources(candidateContents);
  if (candidates.size === 0) return;
  const tracker = new ResourceTracker(candidates, context);
  for (const list of await tracker.visitContents(keptContents)) {
    for (const name of list.keys()) {
      if (tracker.isUnusedCandidate(getResource(list, name))) editor.deleteEntries(list, name);
    }
  }
}

/** Acrobat keeps the artwork of each stamp, such as a scanned signature, in a name tree too. */
function pruneNamedAppearances(selection: PageSelection): void {
  const { context, index } = selection;
  if (!index.nameTrees.has('AP')) return;
  function collectArtwork(annotations: readonly Annotation[]): Set<PDFObject> {
    const contents = listContents(selection, [], annotations);
    const resources = collectListedResources(contents);
    return new Set([...contents.flatMap(({ streams }) => streams), ...resources]);
  }
  const removedArtwork = collectArtwork(selection.removedAnnotations);
  const keptArtwork = collectArtwork(selection.keptAnnotations);
  filterNameTree(selection, 'AP', (entry) => {
    const stream = context.lookup(entry);
    return stream instanceof PDFStream && removedArtwork.has(stream) && !keptArtwork.has(stream);
  });
}

/** Many producers give every page a list of all the document's images and fonts. */
export async function pruneResources(selection: PageSelection): Promise<void> {
  const { keptPages, keptAnnotations, removedPages, removedAnnotations } = selection;
  const removedContents = listContents(selection, removedPages, removedAnnotations);
  const keptContents = listContents(selection, keptPages, keptAnnotations);
  keptContents.push(getFormContent(selection));
  await removeUnusedResources(selection, removedContents, keptContents);
  pruneNamedAppearances(selection);
}
