import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useRenderer } from '../../hooks/EngineProvider';
import { CACHE_KEYS } from '../../hooks/queryCache';
import { useDevice } from '../../hooks/services';
import { DocumentSearch } from '../../jobs/reader/DocumentSearch';
import { ReaderDocument } from '../../jobs/reader/ReaderDocument';
import type { DocumentOverview } from '../../pdf/renderer';
import type { FileReference } from '../../storage/createFileReference';

/** What the device's PDF view cannot tell about the open document. */
export interface Reader extends DocumentOverview {
  /** Distinguishes this document's cache entries. */
  id: string;
  pageCount: number;
  pdf: ReaderDocument;
  search: DocumentSearch;
}

const EMPTY_OVERVIEW: DocumentOverview = { pageLabels: [], hasForm: false };

/** Reads nothing while `pageCount` is 0, so that the first page is drawn first. */
export function useReader(
  { uri, password }: FileReference,
  pageCount: number,
  initialQuery = '',
): Reader {
  const renderer = useRenderer();
  const { fileSystem, createId } = useDevice();
  const session = useMemo(() => {
    const pdf = new ReaderDocument(async () =>
      renderer.openDocument(await fileSystem.openSource(uri), password),
    );
    const search = new DocumentSearch(pageCount, (pageIndex) => pdf.readPageText(pageIndex));
    return { id: createId(), pageCount, pdf, search };
  }, [renderer, fileSystem, createId, uri, password, pageCount]);

  useEffect(() => {
    void session.search.searchFor(initialQuery);
    return () => {
      session.search.clearSearch();
      session.pdf.close();
    };
  }, [session, initialQuery]);

  const { data: overview = EMPTY_OVERVIEW } = useQuery({
    queryKey: [...CACHE_KEYS.viewer, session.id, 'overview'],
    queryFn: async () => (await session.pdf.getDocument()).readOverview(),
    enabled: pageCount > 0,
    gcTime: 0,
  });
  return useMemo(() => ({ ...session, ...overview }), [session, overview]);
}
