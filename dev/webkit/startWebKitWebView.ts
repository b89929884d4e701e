import { createDeliveryScript } from '../../src/webview/channel/bridge';
import type { WebViewOptions } from '../../src/webview/engine/WebViewConnection';
import { WebKitSession } from './WebKitSession';

// WebDriver runs one command at a time, so an outgoing message waits for the current poll.
const POLL_TIMEOUT_MS = 10;

const BRIDGE_SCRIPT = `
  window.outbox = { messages: [], notify() {} };
  window.ReactNativeWebView = {
    postMessage(message) { outbox.messages.push(message); outbox.notify(); },
  }`;
const POLL_SCRIPT = `
  return new Promise((resolve) => {
    outbox.notify = resolve;
    if (outbox.messages.length > 0) resolve();
    else setTimeout(resolve, ${POLL_TIMEOUT_MS});
  }).then(() => outbox.messages.splice(0));`;

interface RunningWebView {
  postMessage(message: string): void;
  /** Resolves once the browser has ended. */
  stop(): Promise<void>;
}

/** Stands in for an iPhone's WebView: `html` runs in WebKitGTK and exchanges string messages. */
export function startWebKitWebView({ html, onMessage, onCrash }: WebViewOptions): RunningWebView {
  const queuedMessages: string[] = [];
  let isStopped = false;

  async function exchangeMessages(): Promise<void> {
    const session = await WebKitSession.launch();
    try {
      await session.loadHtml(html, BRIDGE_SCRIPT);
      while (!isStopped) {
        const deliveryScript = queuedMessages.splice(0).map(createDeliveryScript).join('\n');
        const messages = await session.executeScript<string[]>(deliveryScript + POLL_SCRIPT);
        if (!isStopped) messages.forEach((message) => onMessage(message));
      }
    } finally {
      await session.close();
    }
  }

  const completion = exchangeMessages().catch((error: unknown) => {
    if (isStopped) return;
    console.error(error);
    onCrash();
  });

  return {
    postMessage: (message) => queuedMessages.push(message),
    stop() {
      isStopped = true;
      return completion;
    },
  };
}
