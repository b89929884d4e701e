import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLockGate } from './components/appLock/AppLockGate';
import { PressGuard } from './components/controls/PressGuard';
import { LaunchGate } from './components/layout/LaunchGate';
import { ModalHost } from './components/overlays/ModalHost';
import { RecoveryBoundary } from './components/layout/RecoveryBoundary';
import { ToastHost } from './components/overlays/ToastHost';
import { UnfinishedTransferDialog } from './components/transfer/UnfinishedTransferDialog';
import type { Device } from './device/device';
import { useFileIndexing } from './hooks/fileIndexData';
import { createQueryClient } from './hooks/queryCache';
import { EngineProvider } from './hooks/EngineProvider';
import { DeviceContext, StorageContext, useDevice } from './hooks/services';
import { useSetting } from './hooks/settingsData';
import { LocaleProvider } from './i18n/LocaleProvider';
import { StackNavigator } from './navigation/StackNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import type { Storage } from './storage/storage';
import { PaletteProvider } from './theme/PaletteProvider';

interface AppProps {
  storage: Storage;
  device: Device;
}

function PreferenceProviders({ children }: { children: ReactNode }): ReactNode {
  const theme = useSetting('theme');
  const language = useSetting('language');
  const { useLocaleTags, SystemAppearance } = useDevice();
  const deviceTags = useLocaleTags();
  return (
    <PaletteProvider theme={theme}>
      <SystemAppearance theme={theme} />
      <LocaleProvider language={language} deviceTags={deviceTags}>
        {children}
      </LocaleProvider>
    </PaletteProvider>
  );
}

function FileIndexer(): ReactNode {
  useFileIndexing();
  return null;
}

function AppShell(): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PressGuard>
          <AppLockGate>
            <ToastHost>
              <LaunchGate>
                <RecoveryBoundary>
                  <ThemedNavigationContainer>
                    <ModalHost>
                      <StackNavigator />
                      <UnfinishedTransferDialog />
                      <FileIndexer />
                    </ModalHost>
                  </ThemedNavigationContainer>
                </RecoveryBoundary>
              </LaunchGate>
            </ToastHost>
          </AppLockGate>
        </PressGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ storage, device }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <StorageContext value={storage}>
      <DeviceContext value={device}>
        <QueryClientProvider client={queryClient}>
          <PreferenceProviders>
            <EngineProvider device={device}>
              <AppShell />
            </EngineProvider>
          </PreferenceProviders>
        </QueryClientProvider>
      </DeviceContext>
    </StorageContext>
  );
}
