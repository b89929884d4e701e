import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToastController } from './toasts';

/** Offers Undo for a change of the component's own state. The offer ends when it unmounts. */
export function useUndoToast(): (message: string, onUndo: () => void) => void {
  const { t } = useTranslation();
  const { showToast, dismissToast } = useToastController();
  const hasOfferedRef = useRef(false);

  useEffect(
    () => () => {
      if (hasOfferedRef.current) dismissToast();
    },
    [dismissToast],
  );

  return (message, onUndo) => {
    hasOfferedRef.current = true;
    showToast({ tone: 'info', message, actions: [{ label: t('common.undo'), onPress: onUndo }] });
  };
}
