import { readFileSync } from 'node:fs';

import { startChromiumWebView } from '../../dev/startChromiumWebView';
import { startWebKitWebView } from '../../dev/webkit/startWebKitWebView';
import { getAssetPackPath } from '../../scripts/assetPacks';
import type { AssetPackName } from '../../src/device/assetPacks';
import { createMemorySource } from '../../src/utils/byteStreams';
import { EngineClient } from '../../src/webview/engine/EngineClient';
import type { StartWebView } from '../../src/webview/engine/WebViewConnection';
import { WEBVIEW_ENGINE } from './webViewEngine';
import { assertBrowserSuite } from './assertBrowserSuite';

export const startWebView: StartWebView =
  WEBVIEW_ENGINE === 'webkit' ? startWebKitWebView : startChromiumWebView;

/** Opens a pack that `npm run prepare` has built. */
export async function openAssetPack(name: AssetPackName) {
  return createMemorySource(new Uint8Array(readFileSync(getAssetPackPath(name))));
}

/** Returns a client of the hidden WebView as it ships, which is stopped after the test file. */
export function setUpEngine(): EngineClient {
  assertBrowserSuite();
  const client = new EngineClient(startWebView, openAssetPack);
  afterAll(() => client.stop());
  return client;
}
