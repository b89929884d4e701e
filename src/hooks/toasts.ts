import { createContext, use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../i18n/describeError';
import { logError } from '../utils/errorLog/errorLog';
import { requireValue } from '../utils/requireValue';

interface ToastButton {
  label: string;
  onPress(): void;
}

export interface ToastRequest {
  message: string;
  tone: 'success' | 'info' | 'warning' | 'error';
  actions?: [ToastButton] | [ToastButton, ToastButton];
}

export interface ToastController {
  /** Replaces the toast that is showing. */
  showToast(request: ToastRequest): void;
  /** Removes the toast that is showing, unless it reports an error. */
  dismissToast(): void;
  /** Lifts toasts by `height` beyond the bottom bar that they always clear. */
  setToastClearance(height: number): void;
}

export const ToastControllerContext = createContext<ToastController | undefined>(undefined);

export function useToastController(): ToastController {
  return requireValue(use(ToastControllerContext), 'ToastControllerContext');
}

export function useShowToast(): ToastController['showToast'] {
  return useToastController().showToast;
}

export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      logError('action', error);
      showToast({ tone: 'error', message: describeError(error, t) });
    },
    [showToast, t],
  );
}
