import { createContext, createRef, use, useEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import type { Device } from '../device/device';
import type { WebViewHostHandle, WebViewHostProps } from '../device/webViewHost';
import type { Renderer } from '../pdf/renderer';
import { requireValue } from '../utils/requireValue';
import type { Engine } from '../webview/engine/engine';
import { EngineClient } from '../webview/engine/EngineClient';

interface EngineProviderProps {
  device: Pick<Device, 'WebViewHost' | 'openAssetPack'>;
  children: ReactNode;
}

interface MountedHost {
  /** Differs for each start, because a host that has crashed must be remounted. */
  key: number;
  props: Omit<WebViewHostProps, 'title'>;
}

const EngineContext = createContext<EngineClient | undefined>(undefined);

function createClient(
  setHost: (host: MountedHost | undefined) => void,
  openAssetPack: Device['openAssetPack'],
): EngineClient {
  let startCount = 0;
  return new EngineClient((options) => {
    const ref = createRef<WebViewHostHandle>();
    setHost({ key: ++startCount, props: { ...options, ref } });
    return {
      postMessage: (message) => ref.current?.postMessage(message),
      stop: () => setHost(undefined),
    };
  }, openAssetPack);
}

/** Provides the engine and the renderer, whose hidden WebView is mounted on first use. */
export function EngineProvider({ device, children }: EngineProviderProps): ReactNode {
  const [host, setHost] = useState<MountedHost>();
  const [client] = useState(() => createClient(setHost, device.openAssetPack));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      client.setAppActive(state !== 'background'),
    );
    return () => {
      subscription.remove();
      void client.stop();
    };
  }, [client]);

  return (
    <EngineContext value={client}>
      {children}
      {host && (
        <View aria-hidden style={styles.hidden}>
          <device.WebViewHost key={host.key} title="engine" {...host.props} />
        </View>
      )}
    </EngineContext>
  );
}

// The results of the hooks below keep their identity for the life of the provider.
function useClient(): EngineClient {
  return requireValue(use(EngineContext), 'EngineContext');
}

export function useEngine(): Engine {
  return useClient();
}

export function useRenderer(): Renderer {
  return useClient().renderer;
}

/** Its calls give way to the user's jobs and to the calls of `useRenderer`. */
export function useBackgroundRenderer(): Renderer {
  return useClient().backgroundRenderer;
}

/** Starts the hidden WebView while the user is still choosing. */
export function useEngineWarmUp(): void {
  const client = useClient();
  useEffect(() => {
    // The first job starts it again, and reports a failure.
    client.start().catch(() => undefined);
  }, [client]);
}

const styles = StyleSheet.create({
  // iOS suspends a WebView that is not in the window, so it is transparent rather than removed.
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
