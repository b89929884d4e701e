import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../display/AppText';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';
import { PasswordDialog } from '../overlays/PasswordDialog';
import { TaskDialog } from '../overlays/TaskDialog';
import type { TransferRunner } from '../../hooks/useTransferRunner';

export function TransferDialogs({ runner }: { runner: TransferRunner }): ReactNode {
  const { t } = useTranslation();
  const { progress, notice, setNotice, passwordRequest } = runner;

  if (progress) return <TaskDialog {...progress} />;
  if (passwordRequest)
    return <PasswordDialog title={t('transfer.restore.passwordTitle')} {...passwordRequest} />;
  if (!notice) return null;
  return (
    <Dialog
      title={notice.title}
      onClose={() => setNotice(null)}
      buttons={<Button label={t('common.close')} onPress={() => setNotice(null)} />}
    >
      {notice.lines.map((line) => (
        <AppText key={line} color="secondaryText">
          {line}
        </AppText>
      ))}
      {[...new Set(notice.errorLines)].map((line) => (
        <AppText key={line} variant="help" color="danger">
          {line}
        </AppText>
      ))}
    </Dialog>
  );
}
