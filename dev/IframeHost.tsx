import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import type { WebViewHostProps } from '../src/device/webViewHost';

// Gives the page the globals that react-native-webview gives it. The page's own `message`
// listeners do not see the host's messages, as on the phone.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
  addEventListener('message', (event) => {
    if (event.source !== parent) return;
    event.stopImmediatePropagation();
    window.receiveHostMessage?.(event.data);
  });
</script>`;

interface IframeHostProps extends WebViewHostProps {
  sandbox?: string;
}

/** Stands in for a WebView. */
export function IframeHost({ ref, html, title, sandbox, onMessage }: IframeHostProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [source] = useState(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`));

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
      requestFocus: () => frameRef.current?.focus(),
    }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
  });
  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <iframe
      ref={frameRef}
      name={title}
      title={title}
      sandbox={sandbox}
      srcDoc={source}
      style={FRAME_STYLE}
    />
  );
}

/** Chromium runs a sandboxed frame in a process of its own, as a phone runs a WebView. */
export function IsolatedIframeHost(props: WebViewHostProps): ReactNode {
  return <IframeHost {...props} sandbox="allow-scripts" />;
}

const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };
