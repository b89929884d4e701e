import { useFonts } from 'expo-font';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackAction } from '../../hooks/useBackAction';
import { usePalette } from '../../theme/PaletteProvider';
import { FONT_ASSETS } from '../../theme/typography';
import { EmptyState } from '../display/EmptyState';
import { Icon } from '../display/Icon';
import type { AppLock, AppLockState } from './AppLock';

interface LockScreenProps {
  lock: AppLock;
  state: AppLockState;
}

function UnlockRequest({
  lock,
  state: { isAway, isPromptDue, lastResult },
}: LockScreenProps): ReactNode {
  const { t } = useTranslation();
  const prompt = { message: t('appLock.unlockPrompt'), cancelLabel: t('common.cancel') };
  const isExplained = lastResult === 'failed' || lastResult === 'noScreenLock';
  const hint = t(`appLock.hints.${isExplained ? lastResult : 'locked'}`);

  const openPrompt = useEffectEvent(() => void lock.authenticateOwner(prompt));
  useEffect(() => {
    if (isPromptDue && !isAway) openPrompt();
  }, [isPromptDue, isAway]);
  // The keyboard would type into the hidden screen, and Back would close it.
  useEffect(() => Keyboard.dismiss(), []);
  useBackAction(() => {});
  useAnnouncement(hint);

  return (
    <View style={StyleSheet.absoluteFill}>
      <EmptyState
        icon={LockKeyhole}
        title={t('appLock.lockedTitle')}
        hint={hint}
        // The promise is not returned, so that a prompt that never answers cannot disable the button.
        action={{ label: t('appLock.unlock'), onPress: () => void lock.unlockApp(prompt) }}
      />
    </View>
  );
}

/** The opaque cover over the app. It asks to unlock if the app is locked, and not merely away. */
export function LockScreen({ lock, state }: LockScreenProps): ReactNode {
  const palette = usePalette();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const canShowText = areFontsLoaded || fontError !== null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: palette.page }]}>
      {!state.isUnlocked && canShowText ? (
        <UnlockRequest lock={lock} state={state} />
      ) : (
        <Icon icon={LockKeyhole} size={64} color="secondaryText" strokeWidth={1.1} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
