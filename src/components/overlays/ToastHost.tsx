import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ToastControllerContext,
  type ToastController,
  type ToastRequest,
} from '../../hooks/toasts';
import { useIsAppCovered } from '../../hooks/useIsAppCovered';
import { GUTTER } from '../../theme/metrics';
import { SlideIn } from './SlideIn';
import { ToastCard } from './ToastCard';

const DURATION_MS = 4000;
const DURATION_WITH_ACTIONS_MS = 7000;
const BOTTOM_MARGIN = 12;

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isAppCovered = useIsAppCovered();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const [clearances, setClearances] = useState<{ height: number }[]>([]);
  const clearance = clearances.reduce((total, { height }) => total + height, BOTTOM_MARGIN);
  const message =
    typeof toast?.message === 'object' ? t(toast.message.key) : (toast?.message ?? '');
  const controller = useMemo<ToastController>(
    () => ({
      showToast: setToast,
      dismissToast: () => setToast((current) => (current?.tone === 'error' ? current : null)),
      addToastClearance(height) {
        const entry = { height };
        setClearances((current) => [...current, entry]);
        return () => setClearances((current) => current.filter((other) => other !== entry));
      },
    }),
    [],
  );

  useEffect(() => {
    // Behind the app lock, a toast is not spoken and does not expire.
    if (!toast || isAppCovered) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = toast.actions ? DURATION_WITH_ACTIONS_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, message, isAppCovered]);

  return (
    <ToastControllerContext value={controller}>
      {children}
      {/* Always mounted, so that it knows of a keyboard that opened before the toast. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        {toast && (
          <SlideIn
            distance={16}
            style={[styles.toast, { marginBottom: insets.bottom + clearance }]}
          >
            <ToastCard toast={toast} message={message} onDismiss={() => setToast(null)} />
          </SlideIn>
        )}
      </KeyboardAvoidingView>
    </ToastControllerContext>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: 528, alignSelf: 'center' },
});
