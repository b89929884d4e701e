import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../../hooks/useConfirmation';

/** While `isJobRunning`, asks before any button or gesture removes the screen. */
export function useLeaveConfirmation(isJobRunning: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const controllerRef = useRef<AbortController>(undefined);

  // The dialog offers to stop the job, so it must not outlast it.
  useEffect(() => {
    if (!isJobRunning) controllerRef.current?.abort();
  }, [isJobRunning]);

  usePreventRemove(isJobRunning, async ({ data }) => {
    controllerRef.current = new AbortController();
    const isAccepted = await requestConfirmation({
      title: t('tools.job.leaveTitle'),
      message: t('tools.job.leaveMessage'),
      acceptLabel: t('tools.job.leave'),
      rejectLabel: t('tools.job.stay'),
      signal: controllerRef.current.signal,
    });
    if (isAccepted) navigation.dispatch(data.action);
  });
}
