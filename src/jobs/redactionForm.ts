import type { DrawnArea, RedactOptions } from '../pdf/redact/marks';

export interface RedactionForm extends RedactOptions {
  /** The text in the search field. Its matches are shown as marked, so it is a term too. */
  query: string;
  areas: readonly (DrawnArea & { id: string })[];
}

export const EMPTY_REDACTION_FORM: RedactionForm = {
  query: '',
  terms: [],
  skippedMatchIds: [],
  areas: [],
};

export function listRedactedTerms({
  terms,
  query,
}: Pick<RedactionForm, 'terms' | 'query'>): string[] {
  return [...new Set([...terms, query.trim()])].filter(Boolean);
}
