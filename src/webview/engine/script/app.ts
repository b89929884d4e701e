import { connectToApp } from '../../channel/bridge';
import type { Endpoint } from '../../channel/Endpoint';
import { createDecodingReader, createRemoteSource } from '../../channel/remoteSources';
import type { AssetPath } from '../AssetReader';
import type { AppMethods, WebViewMethods } from '../messages';

let endpoint: Endpoint<WebViewMethods, AppMethods>;

/** Must run before anything else in this module is called. */
export function serveApp(methods: WebViewMethods): void {
  endpoint = connectToApp(methods);
  endpoint.signalReady();
}

export const app: AppMethods = {
  readSourceAsBase64: (...args) => endpoint.callMethod('readSourceAsBase64', ...args),
  openAsset: (...args) => endpoint.callMethod('openAsset', ...args),
  callArgument: (...args) => endpoint.callMethod('callArgument', ...args),
  createOutput: (...args) => endpoint.callMethod('createOutput', ...args),
  writeOutput: (...args) => endpoint.callMethod('writeOutput', ...args),
  reopenOutput: (...args) => endpoint.callMethod('reopenOutput', ...args),
  reportProgress: (...args) => endpoint.notify('reportProgress', ...args),
};

export const readAppSource = createDecodingReader(app.readSourceAsBase64);

export async function readAsset(path: AssetPath): Promise<Uint8Array<ArrayBuffer>> {
  const source = createRemoteSource(await app.openAsset(path), readAppSource);
  return (await source.read(0, source.size)) as Uint8Array<ArrayBuffer>;
}
