import { chromium, type Browser, type CDPSession } from '@playwright/test';

import { createDeliveryScript } from '../src/webview/channel/bridge';
import type { RunningWebView, WebViewOptions } from '../src/webview/engine/WebViewConnection';
import { findChromium } from './findChromium';

// Over the DevTools protocol, because Playwright's own calls would copy each message several times.
async function loadHtml(browser: Browser, options: WebViewOptions): Promise<CDPSession> {
  const tab = await browser.newPage();
  tab.on('crash', options.onCrash);
  const devTools = await tab.context().newCDPSession(tab);
  devTools.on('Runtime.bindingCalled', ({ payload }) => options.onMessage(payload));
  await devTools.send('Runtime.addBinding', { name: 'postToNode' });
  await tab.evaluate('window.ReactNativeWebView = { postMessage: (text) => postToNode(text) }');
  await tab.setContent(options.html);
  return devTools;
}

/** Stands in for Android's WebView: `html` runs in Chromium and exchanges string messages. */
export function startChromiumWebView(options: WebViewOptions, args: string[] = []): RunningWebView {
  let isStopped = false;
  function reportFailure(error: unknown): void {
    if (isStopped) return;
    console.error(error);
    options.onCrash();
  }

  const pendingBrowser = chromium.launch({ executablePath: findChromium(), args });
  const pendingDevTools = pendingBrowser.then((browser) => loadHtml(browser, options));
  pendingDevTools.catch(reportFailure);

  return {
    postMessage(message) {
      const expression = createDeliveryScript(message);
      pendingDevTools
        .then((devTools) => devTools.send('Runtime.evaluate', { expression }))
        .catch(reportFailure);
    },
    stop() {
      isStopped = true;
      pendingBrowser.then((browser) => browser.close()).catch(reportFailure);
    },
  };
}
