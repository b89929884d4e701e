import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';

import { useDevice } from '../../hooks/services';
import { useSetting } from '../../hooks/settingsData';
import { AppCoveredContext } from '../../hooks/useIsAppCovered';
import { requireValue } from '../../utils/requireValue';
import { AppLock } from './AppLock';
import { LockScreen } from './LockScreen';

const AppLockContext = createContext<AppLock | undefined>(undefined);

/** Hides `children` while the app is locked or away. They stay mounted, so no work is lost. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { screenLock } = useDevice();
  const delaySeconds = useSetting('appLockDelaySeconds');
  const [lock] = useState(() => new AppLock(screenLock));
  const state = useSyncExternalStore(lock.subscribe, lock.getState);
  const isEnabled = delaySeconds !== null;
  const isCovered = isEnabled && (!state.isUnlocked || state.isAway);

  const handleAppState = useEffectEvent((appState: string) =>
    lock.handleAppState(appState, delaySeconds ?? 0),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppState(appState),
    );
    return () => subscription.remove();
  }, []);
  useEffect(
    () => (isEnabled ? screenLock.hideInAppSwitcher() : undefined),
    [screenLock, isEnabled],
  );

  return (
    <AppLockContext value={lock}>
      {/* A collapsable view would be re-created natively, with its WebViews, as these props change. */}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        // A hardware keyboard can still tab into a hidden field.
        onFocus={isCovered ? () => Keyboard.dismiss() : undefined}
        style={[styles.content, isCovered && styles.covered]}
      >
        <AppCoveredContext value={isCovered}>{children}</AppCoveredContext>
      </View>
      {isCovered && (
        <screenLock.TopLayer>
          <LockScreen lock={lock} state={state} />
        </screenLock.TopLayer>
      )}
    </AppLockContext>
  );
}

export function useAppLock(): AppLock {
  return requireValue(use(AppLockContext), 'AppLockContext');
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
