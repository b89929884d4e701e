import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useErrorLogPersistence, useErrorLogSharing } from '../../hooks/errorLogData';
import { useLaunch } from '../../hooks/settingsData';
import { useShowToast } from '../../hooks/toasts';
import { usePalette } from '../../theme/PaletteProvider';
import { FONT_ASSETS } from '../../theme/typography';
import { listUnsavedErrors } from '../../utils/errorLog/errorLog';
import { Button } from '../controls/Button';
import { ErrorState } from '../display/ErrorState';

// The splash would otherwise give way to an empty page, drawn before the stored theme is known.
void SplashScreen.preventAutoHideAsync();

function LaunchFailure({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const shareEntries = useErrorLogSharing();
  const entries = listUnsavedErrors();
  return (
    <SafeAreaView style={styles.page}>
      <ErrorState title={t('app.launchFailedTitle')} error={error} onRetry={onRetry} />
      {/* About, which otherwise shows the log, cannot be reached from here. */}
      {entries.length > 0 && (
        <Button
          variant="text"
          label={t('errorLog.share')}
          onPress={() => shareEntries(entries)}
          style={styles.shareButton}
        />
      )}
    </SafeAreaView>
  );
}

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
  useErrorLogPersistence(launch.isSuccess);
  useEffect(() => {
    if (hasContent) SplashScreen.hide();
  }, [hasContent]);

  return (
    <View style={[styles.page, { backgroundColor: palette.page }]}>
      {areFontsSettled && launch.isSuccess && children}
      {areFontsSettled && launch.isError && (
        <LaunchFailure error={launch.error} onRetry={launch.refetch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  shareButton: { margin: 16 },
});
