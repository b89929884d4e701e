import { Endpoint, type Methods } from './Endpoint';
import { decodeMessage, encodeMessage } from './messageCodec';
import { limitScriptCache } from './scriptCache';

/** The globals through which a WebView and the app exchange string messages. */
interface BridgeGlobals {
  /** Defined by react-native-webview before the WebView's scripts run. */
  ReactNativeWebView: { postMessage(message: string): void };
  receiveHostMessage?: (message: string) => void;
}

const bridgeGlobals = globalThis as unknown as BridgeGlobals;

/** In a WebView: returns its side of the channel to the app. */
export function connectToApp<Local extends Methods, Remote extends Methods>(
  methods: Local,
): Endpoint<Local, Remote> {
  const endpoint = new Endpoint<Local, Remote>({
    methods,
    sendMessage: (message) => bridgeGlobals.ReactNativeWebView.postMessage(encodeMessage(message)),
  });
  bridgeGlobals.receiveHostMessage = (text) => {
    endpoint.receiveMessage(decodeMessage(text));
    limitScriptCache(text);
  };
  return endpoint;
}

/** In a worker: returns its side of the channel to the WebView's main thread. */
export function connectToMainThread<Local extends Methods, Remote extends Methods>(
  methods: Local,
): Endpoint<Local, Remote> {
  const endpoint = new Endpoint<Local, Remote>({
    methods,
    sendMessage: (message) => self.postMessage(message),
  });
  self.addEventListener('message', ({ data }) => endpoint.receiveMessage(data));
  return endpoint;
}

/** In the app: returns the script that delivers `message` when a WebView evaluates it. */
export function createDeliveryScript(message: string): string {
  return `globalThis.receiveHostMessage?.(${JSON.stringify(message)}); true;`;
}
