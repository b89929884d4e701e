import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';

import type { WebViewHostProps } from '../device/webViewHost';
import { createDeliveryScript } from '../webview/channel/bridge';

declare module 'react-native-pell-rich-editor' {
  interface RichEditorProps {
    /** Replaces the page. The component reads this prop, but its declarations omit it. */
    html?: string;
  }
}

export function PhoneEditorHost({ ref, html, onMessage, onCrash }: WebViewHostProps): ReactElement {
  const editorRef = useRef<RichEditor>(null);
  // RichEditor blurs the page when it initialises, which would undo an earlier focus command, so
  // the page's messages are queued until then. Null once it has initialised.
  const queuedMessagesRef = useRef<string[] | null>([]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => editorRef.current?.injectJavascript(createDeliveryScript(message)),
      requestFocus: () => editorRef.current?.focusContentEditor(),
    }),
    [],
  );

  function handleMessage(parsedMessage: unknown): void {
    const message = JSON.stringify(parsedMessage);
    if (queuedMessagesRef.current) queuedMessagesRef.current.push(message);
    // RichEditor swallows exceptions from its callbacks, so the receiver runs outside this one.
    else queueMicrotask(() => onMessage(message));
  }

  function handleInitialized(): void {
    const queuedMessages = queuedMessagesRef.current ?? [];
    queuedMessagesRef.current = null;
    queuedMessages.forEach((message) => onMessage(message));
  }

  return (
    <RichEditor
      ref={editorRef}
      html={html}
      useContainer={false}
      // The page applies the system font scale itself, which Android would otherwise repeat.
      textZoom={100}
      overScrollMode="never"
      allowsLinkPreview={false}
      editorInitializedCallback={handleInitialized}
      onMessage={handleMessage}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
    />
  );
}
