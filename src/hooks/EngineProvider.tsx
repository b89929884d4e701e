import { createContext, createRef, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '../device/device';
import type { WebViewHostHandle, WebViewHostProps } from '../device/webViewHost';
import type { Renderer } from '../pdf/renderer';
import { requireValue } from '../utils/requireValue';
import { createLocalEngine } from '../webview/engine/createLocalEngine';
import type { Engine } from '../webview/engine/engine';
import { RendererClient } from '../webview/renderer/RendererClient';

interface EngineProviderProps {
  Host: Device['RendererHost'];
  children: ReactNode;
}

interface MountedHost {
  /** Differs for each start, because a host that has crashed must be remounted. */
  key: number;
  props: Omit<WebViewHostProps, 'title'>;
}

const RendererContext = createContext<Renderer | undefined>(undefined);

function createClient(setHost: (host: MountedHost | undefined) => void): RendererClient {
  let startCount = 0;
  return new RendererClient((options) => {
    const ref = createRef<WebViewHostHandle>();
    setHost({ key: ++startCount, props: { ...options, ref } });
    return {
      postMessage: (message) => ref.current?.postMessage(message),
      stop: () => setHost(undefined),
    };
  });
}

/** Provides the `Renderer`, whose hidden WebView is mounted on first use. */
export function EngineProvider({ Host, children }: EngineProviderProps): ReactNode {
  const [host, setHost] = useState<MountedHost>();
  const [client] = useState(() => createClient(setHost));

  useEffect(() => () => client.stop(), [client]);

  return (
    <RendererContext value={client}>
      {children}
      {host && (
        <View aria-hidden style={styles.hidden}>
          <Host key={host.key} title="renderer" {...host.props} />
        </View>
      )}
    </RendererContext>
  );
}

/** The result keeps its identity for the life of the provider. */
export function useRenderer(): Renderer {
  return requireValue(use(RendererContext), 'RendererContext');
}

export function useEngine(): Engine {
  const renderer = useRenderer();
  return useMemo(() => createLocalEngine(renderer), [renderer]);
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
