import { useEffect, useState } from 'react';

import type { RendererDocument } from '../pdf/renderer';
import { skipDamagedPage } from '../pdf/RenderError';
import { runWithDocument } from '../pdf/runWithDocument';
import type { PageText } from '../pdf/text/pageLayout';
import { useRenderer } from './EngineProvider';
import { useDevice } from './services';

export interface PageTexts {
  /** The pages read so far. Each keeps its identity as the list grows. */
  pages: readonly PageText[];
  /** 0 until the first page has been read. */
  pageCount: number;
  isComplete: boolean;
  error?: unknown;
}

const INITIAL_STATE: PageTexts = { pages: [], pageCount: 0, isComplete: false };
const UPDATE_INTERVAL_MS = 250;

async function readPages(
  document: RendererDocument,
  signal: AbortSignal,
  onUpdate: (state: PageTexts) => void,
): Promise<void> {
  const { pageCount } = document;
  const pages: PageText[] = [];
  let updateTime = 0;
  while (pages.length < pageCount) {
    const page = await document.readPageText(pages.length, signal).catch(skipDamagedPage);
    pages.push(page ?? { text: '', isSearchable: false });
    if (Date.now() - updateTime < UPDATE_INTERVAL_MS) continue;
    updateTime = Date.now();
    onUpdate({ pages: [...pages], pageCount, isComplete: false });
  }
  onUpdate({ pages, pageCount, isComplete: true });
}

/** Reads the text of a PDF page by page while the caller is mounted. The text is never cached. */
export function usePageTexts({ uri, password }: { uri: string; password?: string }): PageTexts {
  const renderer = useRenderer();
  const { fileSystem } = useDevice();
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const readAll = (document: RendererDocument): Promise<void> =>
      readPages(document, signal, setState);
    fileSystem
      .openSource(uri)
      .then((source) => runWithDocument(renderer, { source, password }, readAll, signal))
      .catch((error: unknown) => {
        if (!signal.aborted) setState((current) => ({ ...current, error }));
      });
    return () => {
      controller.abort();
      setState(INITIAL_STATE);
    };
  }, [fileSystem, renderer, uri, password]);

  return state;
}
