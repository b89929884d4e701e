import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobResult } from '../../../jobs/runJob';
import { Notice } from '../Notice';
import { UnsearchedPagesNotice } from './UnsearchedPagesNotice';

export function RedactionResult({ summary }: JobResult<'redact'>): ReactNode {
  const { t } = useTranslation();
  const count = summary.markCount;
  const message =
    count > 0 ? t('tools.redact.removed', { count }) : t('tools.redact.removedHidden');
  return (
    <>
      <Notice tone="info" message={message} />
      <UnsearchedPagesNotice pageIndexes={summary.unsearchedPageIndexes} />
    </>
  );
}
