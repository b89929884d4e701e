import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewHostProps } from '../device/webViewHost';
import { createDeliveryScript } from '../webview/channel/bridge';

// WebView hands any URL outside this list to the system browser, so all of them must reach
// onShouldStartLoadWithRequest, which refuses them.
const ALL_ORIGINS = ['*'];

export function PhoneWebViewHost({
  ref,
  html,
  title,
  onMessage,
  onCrash,
}: WebViewHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.injectJavaScript(createDeliveryScript(message)),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={{ html }}
      accessibilityLabel={title}
      textZoom={100}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
    />
  );
}
