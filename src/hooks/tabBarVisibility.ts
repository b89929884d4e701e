import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

export const SetTabBarHiddenContext = createContext<(isHidden: boolean) => void>(() => {});

/** Hides the tab bar while `isHidden` is true and the caller's screen is focused. */
export function useHiddenTabBar(isHidden: boolean): void {
  const setTabBarHidden = use(SetTabBarHiddenContext);
  useFocusEffect(
    useCallback(() => {
      setTabBarHidden(isHidden);
      return () => setTabBarHidden(false);
    }, [isHidden, setTabBarHidden]),
  );
}
