import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPageRanges } from '../../../jobs/pageRanges';
import { Notice } from '../Notice';

export function UnsearchedPagesNotice({
  pageIndexes,
  action,
}: {
  pageIndexes: readonly number[];
  action?: { label: string; onPress(): void };
}): ReactNode {
  const { t } = useTranslation();
  if (pageIndexes.length === 0) return null;
  const params = { count: pageIndexes.length, pages: formatPageRanges(pageIndexes) };
  return <Notice tone="warning" message={t('tools.redact.unsearched', params)} action={action} />;
}
