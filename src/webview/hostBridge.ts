/** The globals through which a page and its host exchange string messages. */
interface BridgeGlobals {
  /** Defined by the host before the page's scripts run. */
  ReactNativeWebView: { postMessage(message: string): void };
  receiveHostMessage?: (message: string) => void;
}

const bridgeGlobals = globalThis as unknown as BridgeGlobals;

/** Page side: registers the only receiver of the host's messages. */
export function listenToHost(listener: (message: string) => void): void {
  bridgeGlobals.receiveHostMessage = listener;
}

/** Page side. */
export function postToHost(message: string): void {
  bridgeGlobals.ReactNativeWebView.postMessage(message);
}

/** Host side: the script that delivers `message` when it is evaluated in the page. */
export function createDeliveryScript(message: string): string {
  return `globalThis.receiveHostMessage?.(${JSON.stringify(message)}); true;`;
}
