import { chromium, type Browser, type Page } from '@playwright/test';

import { findChromium } from '../../dev/findChromium';
import { createDeliveryScript } from '../../src/webview/hostBridge';
import type { PageOptions, RunningPage } from '../../src/webview/renderer/PageConnection';

async function createBridgedPage(browser: Browser, options: PageOptions): Promise<Page> {
  const page = await browser.newPage();
  page.on('crash', options.onCrash);
  await page.exposeFunction('postToNode', options.onMessage);
  await page.evaluate('window.ReactNativeWebView = { postMessage: (text) => postToNode(text) }');
  return page;
}

/** Runs the renderer page in headless Chromium. Pass it to `new RendererClient(...)`. */
export function startChromiumPage(options: PageOptions): RunningPage {
  let isStopped = false;
  function reportFailure(error: unknown): void {
    if (isStopped) return;
    console.error(error);
    options.onCrash();
  }

  const pendingBrowser = chromium.launch({ executablePath: findChromium() });
  const pendingPage = pendingBrowser.then((browser) => createBridgedPage(browser, options));
  // Like `injectJavaScript` on the phone. `page.evaluate` would copy each message several times.
  const pendingDevTools = pendingPage.then((page) => page.context().newCDPSession(page));
  Promise.all([pendingPage, pendingDevTools])
    .then(([page]) => page.setContent(options.html))
    .catch(reportFailure);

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
