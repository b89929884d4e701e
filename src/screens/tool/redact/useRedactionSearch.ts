import { useMemo } from 'react';

import { usePageMatches } from '../../../hooks/usePageMatches';
import { usePageTexts, type PageTexts } from '../../../hooks/usePageTexts';
import type { JobInput } from '../../../jobs/jobInput';
import { listRedactedTerms, type RedactionForm } from '../../../jobs/redactionForm';
import { createTermFinder, type TermMatch } from '../../../pdf/redact/marks';
import { findSensitiveTexts, type SensitiveText } from '../../../pdf/text/findSensitiveTexts';

export interface RedactionSearch extends Pick<PageTexts, 'pages' | 'error'> {
  hasTerms: boolean;
  isSearching: boolean;
  matches: readonly TermMatch[];
  /** Each once, in the order of the document. */
  suggestions: readonly SensitiveText[];
  unsearchedPageIndexes: number[];
}

export function useRedactionSearch(
  input: JobInput,
  { terms, query }: RedactionForm,
): RedactionSearch {
  const { pages, isComplete, error } = usePageTexts(input);
  const allTerms = useMemo(() => listRedactedTerms({ terms, query }), [terms, query]);
  const findMatches = useMemo(() => createTermFinder(allTerms), [allTerms]);
  const { matches, isSearching } = usePageMatches(pages, findMatches);
  const sensitiveTexts = usePageMatches(pages, findSensitiveTexts).matches;
  const suggestions = useMemo(
    () => [...new Map(sensitiveTexts.map((item) => [item.text.replace(/\s/g, ''), item])).values()],
    [sensitiveTexts],
  );

  return {
    pages,
    error,
    hasTerms: allTerms.length > 0,
    isSearching: isSearching || !isComplete,
    matches,
    suggestions,
    unsearchedPageIndexes: pages.flatMap((page, pageIndex) => (page.isSearchable ? [] : pageIndex)),
  };
}
