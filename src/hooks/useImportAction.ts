import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useShowToast } from './toasts';
import { useHaptic } from './useHaptic';
import { describeError } from '../i18n/describeError';
import type { ImportReport } from '../transfer/import/importNotes';
import { usePickAction, type PickAction } from './usePickAction';
import type { TransferNotice, TransferRunner } from './useTransferRunner';

const MAX_LISTED_FAILURES = 50;

function describeReport(report: ImportReport, t: TFunction): TransferNotice {
  const { importedCount, presentCount, trashedCount, withAttachmentsCount, failures } = report;
  const lines = [
    presentCount > 0 && t('transfer.import.present', { count: presentCount }),
    trashedCount > 0 && t('transfer.import.trashed', { count: trashedCount }),
    withAttachmentsCount > 0 && t('transfer.import.attachments', { count: withAttachmentsCount }),
    failures.length > 0 && t('transfer.import.failures', { count: failures.length }),
  ];
  return {
    title:
      importedCount > 0
        ? t('transfer.import.done', { count: importedCount })
        : t('transfer.import.nothingImported'),
    lines: lines.filter((line) => line !== false),
    errorLines: failures.slice(0, MAX_LISTED_FAILURES).map((error) => describeError(error, t)),
  };
}

export function useImportAction({ runTask, setNotice }: TransferRunner): PickAction {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const playHaptic = useHaptic();

  return usePickAction(
    { multiple: true, loadModule: () => import('../transfer/import/importNotes') },
    async (files, { importNotes }) => {
      const report = await runTask('import', (context) => importNotes(files, context));
      if (!report) return;
      playHaptic();
      const notice = describeReport(report, t);
      if (notice.lines.length === 0) showToast({ tone: 'success', message: notice.title });
      else setNotice(notice);
    },
  );
}
