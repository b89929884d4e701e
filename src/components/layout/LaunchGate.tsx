import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLaunch } from '../../hooks/settingsData';
import { useShowToast } from '../../hooks/toasts';
import { usePalette } from '../../theme/PaletteProvider';
import { FONT_ASSETS } from '../../theme/typography';
import { ErrorState } from '../display/ErrorState';

// The splash would otherwise give way to an empty page, drawn before the stored theme is known.
void SplashScreen.preventAutoHideAsync();

/** Renders `children` once the fonts have loaded and the storage has opened. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const showToast = useShowToast();
  const launch = useLaunch();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // Without Inter the text is still readable in the system font.
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const hasContent = areFontsSettled && !launch.isPending;
  const wasJobInterrupted = launch.data?.wasJobInterrupted;

  const reportInterruptedJob = useEffectEvent(() =>
    showToast({ tone: 'warning', message: t('app.jobInterrupted') }),
  );
  useEffect(() => {
    if (wasJobInterrupted) reportInterruptedJob();
  }, [wasJobInterrupted]);
  useEffect(() => {
    if (hasContent) SplashScreen.hide();
  }, [hasContent]);

  return (
    <View style={[styles.page, { backgroundColor: palette.page }]}>
      {areFontsSettled && launch.isSuccess && children}
      {areFontsSettled && launch.isError && (
        <ErrorState
          title={t('app.launchFailedTitle')}
          error={launch.error}
          onRetry={launch.refetch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
