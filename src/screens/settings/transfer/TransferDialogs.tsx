import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/display/AppText';
import { Button } from '../../../components/controls/Button';
import { Dialog } from '../../../components/overlays/Dialog';
import { ProgressBar } from '../../../components/display/ProgressBar';
import type { TransferProgress, TransferRunner } from './useTransferRunner';

function TransferProgressBar({ title, store }: TransferProgress): ReactNode {
  const { fraction } = useSyncExternalStore(store.subscribe, store.getState);
  return <ProgressBar label={title} fraction={fraction} />;
}

export function TransferDialogs({ runner }: { runner: TransferRunner }): ReactNode {
  const { t } = useTranslation();
  const { progress, notice, setNotice } = runner;

  if (progress) {
    return (
      <Dialog
        key="progress"
        title={progress.title}
        onClose={progress.cancel}
        buttons={
          <Button variant="secondary" label={t('common.cancel')} onPress={progress.cancel} />
        }
      >
        <TransferProgressBar {...progress} />
      </Dialog>
    );
  }
  if (!notice) return null;
  return (
    <Dialog
      key="notice"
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
