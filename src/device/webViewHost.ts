import type { Ref } from 'react';

export interface WebViewHostHandle {
  /** Delivers `message` to the WebView's side of the channel. */
  postMessage(message: string): void;
  /** Gives the native view input focus, which Android needs before it shows the keyboard. */
  requestFocus(): void;
}

/** A host shows one self-contained HTML document and exchanges string messages with it. */
export interface WebViewHostProps {
  ref: Ref<WebViewHostHandle>;
  /** Read once, at mount. */
  html: string;
  /** Accessible name of the frame. */
  title: string;
  onMessage(message: string): void;
  /** The system killed the web process. The host is unusable until it is remounted. */
  onCrash(): void;
}
