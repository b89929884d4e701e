import { useFocusEffect } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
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
  /** A `key` is translated as the toast is drawn, after an action that may change the language. */
  message: string | { key: ParseKeys };
  tone: 'success' | 'info' | 'warning' | 'error';
  actions?: [ToastButton] | [ToastButton, ToastButton];
}

export interface ToastController {
  /** Replaces the toast that is showing. */
  showToast(request: ToastRequest): void;
  /** Removes the toast that is showing, unless it reports an error. */
  dismissToast(): void;
  /** Lifts toasts by a further `height`, until the result is called. */
  addToastClearance(height: number): () => void;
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

/** Keeps toasts off a bar or button at the bottom of the window, while its screen is focused. */
export function useToastClearance(height: number): void {
  const { addToastClearance } = useToastController();
  useFocusEffect(useCallback(() => addToastClearance(height), [addToastClearance, height]));
}
