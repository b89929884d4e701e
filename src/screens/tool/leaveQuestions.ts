import type { TFunction } from 'i18next';

import type { ConfirmationRequest } from '../../hooks/useConfirmation';

export function createStopQuestion(t: TFunction): ConfirmationRequest {
  return {
    title: t('tools.job.leaveTitle'),
    message: t('tools.job.leaveMessage'),
    acceptLabel: t('tools.job.leave'),
    rejectLabel: t('tools.job.stay'),
  };
}

/** `message` names the work that would be lost. */
export function createDiscardQuestion(message: string, t: TFunction): ConfirmationRequest {
  return {
    title: t('tools.unsaved.title'),
    message,
    acceptLabel: t('tools.unsaved.discard'),
    rejectLabel: t('tools.job.stay'),
    isDestructive: true,
  };
}
