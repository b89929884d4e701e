import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../../hooks/useConfirmation';

/** While `isJobRunning`, asks before any button or gesture removes the screen. */
export function useLeaveConfirmation(isJobRunning: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isJobRunning, async ({ data }) => {
    const isAccepted = await requestConfirmation({
      title: t('tools.job.leaveTitle'),
      message: t('tools.job.leaveMessage'),
      acceptLabel: t('tools.job.leave'),
      rejectLabel: t('tools.job.stay'),
    });
    if (isAccepted) navigation.dispatch(data.action);
  });
}
